import { AppState } from "react-native";

export const isInForeground = () => AppState.currentState !== "background";

/** Calls back whenever the user returns to the app. Returns the way to stop. */
export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}
