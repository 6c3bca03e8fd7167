import type { Account } from "@lhf/domain/memberApi";
import { createStore } from "zustand/vanilla";
import { createCall, type CallFailure, type CallResult } from "./call";
import { recordKey, type Edit } from "./changes";
import { fetchEverything, sendChange, type Exchange } from "./exchange";
import { memberRows, type Jottings } from "./memberRows";
import { buildView, GUEST_VIEW, type MemberView } from "./overlay";
import type { ApiRequest, SyncPorts } from "./ports";
import { bestEffort, createRows } from "./rows";
import { createRunner, type Setback } from "./runner";
import { createServerClock } from "./serverClock";
import { createSession } from "./session";

export type SyncState = MemberView & {
  /** False until storage has been read. */
  ready: boolean;
  account: Account | null;
  /** How many changes wait for a member whose session ended. */
  paused: number;
  /** The last try did not get through; another is scheduled. */
  stalled: boolean;
  /** The server's clock less the device's. */
  clockOffsetMs: number;
};

/** A long replay redraws this often, since building the view takes a pass over all records. */
const REDRAW_MS = 250;

/** The member's data on one device, and the one path that every write takes. */
export function createSyncEngine(ports: SyncPorts) {
  const rows = createRows(ports.storage);
  const clock = createServerClock(rows, ports.deviceNow);
  const call = createCall(ports, clock);
  const session = createSession(rows, call);
  const store = createStore<SyncState>(() => ({
    ...GUEST_VIEW,
    ready: false,
    account: null,
    paused: 0,
    stalled: false,
    clockOffsetMs: 0,
  }));
  const expiryListeners = new Set<() => void>();
  let refreshWanted = false;

  function publish() {
    const account = session.account();
    const view = account ? buildView(memberRows(rows, account.id)) : GUEST_VIEW;
    const paused = session.pausedChangeKeys().length;
    const stalled = account !== null && store.getState().stalled;
    const clockOffsetMs = clock.offsetMs();
    store.setState({ ...view, ready: true, account, paused, stalled, clockOffsetMs }, true);
  }

  /** Shows the effect of `write` at once, and resolves when it is stored. */
  async function show(write: Promise<unknown>) {
    publish();
    await write;
  }

  async function expire() {
    await show(bestEffort(session.pause()));
    for (const listener of expiryListeners) listener();
  }

  async function sendQueue(exchange: Exchange): Promise<CallFailure | undefined> {
    let drawnAt = ports.deviceNow();
    for (const change of exchange.member.queue()) {
      if (!exchange.member.isWaiting(change.id)) continue;
      const failure = await sendChange(exchange, change);
      if (failure && failure.kind !== "refused") return failure;
      // A refusal often means that another device has changed something.
      if (failure) refreshWanted = true;
      if (ports.deviceNow() - drawnAt < REDRAW_MS) continue;
      publish();
      drawnAt = ports.deviceNow();
    }
  }

  async function refreshCopy(exchange: Exchange): Promise<CallFailure | undefined> {
    if (!refreshWanted) return;
    refreshWanted = false;
    publish();
    const result = await fetchEverything(exchange);
    if (result.kind !== "ok") {
      refreshWanted = true;
      return result;
    }
    await Promise.all([session.update(result.account), exchange.member.replaceCopy(result.data)]);
  }

  async function round(): Promise<Setback> {
    const account = session.account();
    if (!account) return session.payOwedSignOut();
    const exchange: Exchange = {
      member: memberRows(rows, account.id),
      call: session.callAs(account.id),
      onRatingSummary: ports.onRatingSummary,
    };
    const failure = (await sendQueue(exchange)) ?? (await refreshCopy(exchange));
    if (failure?.kind === "unauthenticated") return void (await expire());
    store.setState({ stalled: failure !== undefined });
    publish();
    return failure;
  }

  const send = createRunner(() => ports.exclusive(round), ports.schedule);

  function refresh() {
    refreshWanted = true;
    return send();
  }

  async function forgetMember() {
    const account = session.account();
    if (account) await show(Promise.all([session.erase(account.id), clock.forget()]));
  }

  return {
    store,
    call,
    now: clock.now,
    /** Sends the queue. Resolves when it is empty or has met a setback. */
    send,
    /** Sends the queue, then fetches what other devices have written. */
    refresh,
    /** Erases all that this device holds of the member, unsent changes included. */
    forgetMember,

    /** Calls back when the server ends the session. Returns the way to stop. */
    onExpiry(listener: () => void) {
      expiryListeners.add(listener);
      return () => void expiryListeners.delete(listener);
    },

    /** Reads storage: at launch, and when another tab has changed `keys`. */
    async load(keys?: string[]) {
      const before = session.account();
      await rows.reload(keys);
      // An answer may have been filed here just as another tab signed the member out.
      const left = before && before.id !== session.account()?.id;
      if (left) void bestEffort(memberRows(rows, before.id).eraseCopy());
      publish();
    },

    /** Shows the edit at once. Resolves when it is saved; if it cannot be, undoes it and rejects. */
    async enqueue(edit: Edit) {
      const account = session.account();
      if (!account) throw new Error("Only a member can queue a change");
      const member = memberRows(rows, account.id);
      const { pending, refused } = store.getState();
      const createdAt = clock.stamp(pending[pending.length - 1]?.createdAt);
      const change = { ...edit, id: ports.newId(), createdAt };
      try {
        await show(member.append(change));
      } catch (error) {
        await show(member.drop([change.id]));
        throw error;
      }
      // Nothing depends on a preference, so a dragged slider need not leave a trail of them.
      const replaceable = edit.entity === "preferences" ? [...refused, ...pending] : refused;
      const replaced = replaceable.filter((other) => recordKey(other) === recordKey(edit));
      if (replaced.length > 0) await show(member.drop(replaced.map(({ id }) => id)));
      void send();
    },

    /** Keeps or, given nothing, drops a jotting. It runs at each keystroke, so it rebuilds no list. */
    jot<Key extends keyof Jottings>(key: Key, value: Jottings[Key]) {
      const account = session.account();
      if (!account) return;
      const member = memberRows(rows, account.id);
      void bestEffort(member.jot(key, value));
      store.setState({ jottings: member.readJottings() });
    },

    async dismissRefusal(changeId: string) {
      const account = session.account();
      if (account) await show(memberRows(rows, account.id).drop([changeId]));
    },

    /** A call that needs its answer now, and so is not queued. */
    async callAsMember<Data>(request: ApiRequest): Promise<CallResult<Data>> {
      const account = session.account();
      if (!account) return { kind: "unauthenticated", status: 401, code: "unauthenticated" };
      const result = await session.callAs(account.id)<Data>(request);
      if (result.kind === "unauthenticated") await expire();
      return result;
    },

    async signIn(account: Account) {
      await show(session.begin(account));
      await refresh();
    },

    updateAccount: (account: Account) => show(session.update(account)),

    /** Erases the member at once. The next `send` that gets through tells the server. */
    signOut: () => Promise.all([session.oweSignOut(), forgetMember()]),

    discardPaused: () =>
      show(rows.remove([...session.pausedChangeKeys(), ...session.jottingKeys()])),
  };
}

export type SyncEngine = ReturnType<typeof createSyncEngine>;
