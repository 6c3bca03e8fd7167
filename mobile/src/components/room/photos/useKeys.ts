import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** Answers these keys in a browser. With a modifier held, a key is left to the browser. */
export function useKeys(actions: Record<string, () => void>) {
  const answer = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key];
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const listener = (event: KeyboardEvent) => answer(event);
    window.addEventListener("keydown", listener, true);
    return () => window.removeEventListener("keydown", listener, true);
  }, []);
}
