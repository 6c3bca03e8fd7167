import { MINUTE_MS } from "@lhf/domain/cityTime";
import { isUsableFix, type Fix } from "@lhf/domain/position";
import { isInForeground, onForeground } from "@/lib/foreground";
import { usePositionStore } from "@/store/positionStore";
import { deviceLocation as source } from "./deviceLocation";

const FIX_TIMEOUT_MS = 10_000;
const SETTINGS_CHECK_MS = 2000;

let latestAttempt = 0;
let wasGranted = false;

const isUpToSettings = (status: string) => status === "denied" || status === "switchedOff";

function accept(fix: Fix | null) {
  const held = usePositionStore.getState().fix;
  if (!fix || !isUsableFix(fix, Date.now())) return;
  usePositionStore.setState({ fix: held && held.at > fix.at ? held : fix, status: "located" });
}

async function isAllowed(ask: boolean) {
  const permission = await (ask ? source.askPermission() : source.permission());
  // Safari still reports "undetermined" after the user has allowed it for this visit.
  if (permission !== "undetermined") wasGranted = permission === "granted";
  return wasGranted;
}

/** Renews the position. With `ask`, the system's permission prompt comes first. */
export async function locate({ ask = false } = {}) {
  const attempt = ++latestAttempt;
  const isLatest = () => attempt === latestAttempt;
  const giveUp = () => {
    if (isLatest()) usePositionStore.setState({ status: "timedOut" });
  };
  if (ask) usePositionStore.setState({ status: "locating" });
  // A fix that comes after the timer is still taken.
  const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
  try {
    const isGranted = await isAllowed(ask);
    // The switch comes first: while it is off, iOS reports every app as denied.
    if (!(await source.isSwitchedOn())) {
      usePositionStore.setState({ fix: null, status: "switchedOff" });
    } else if (!isGranted) {
      usePositionStore.setState({ fix: null, status: "denied" });
    } else {
      if (isUpToSettings(usePositionStore.getState().status))
        usePositionStore.setState({ status: "locating" });
      accept(await source.lastKnown());
      const fix = await source.current();
      // It was taken just now, whatever clock stamped it.
      if (wasGranted) accept({ ...fix, at: Date.now() });
    }
  } catch {
    giveUp();
  } finally {
    clearTimeout(timer);
  }
}

/** Follows a user on the move, and notices a change made in the device's settings. */
export function keepLocating({ ask }: { ask: boolean }) {
  void locate({ ask });
  const timer = setInterval(() => isInForeground() && void locate(), MINUTE_MS);
  const stopListening = onForeground(() => void locate());
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

/** Android's quick settings and a browser's site settings change without the app being left. */
export function watchSettings() {
  const timer = setInterval(() => {
    if (isInForeground() && isUpToSettings(usePositionStore.getState().status)) void locate();
  }, SETTINGS_CHECK_MS);
  return () => clearInterval(timer);
}
