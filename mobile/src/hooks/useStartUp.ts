import { focusManager } from "@tanstack/react-query";
import { SplashScreen } from "expo-router";
import { useEffect, useState } from "react";
import { watchConnectivity } from "@/lib/connectivity";
import { loadFonts } from "@/lib/fonts";
import { onForeground } from "@/lib/foreground";
import { restoreDevice } from "@/storage/restoreDevice";
import { runClock } from "@/store/clockStore";

void SplashScreen.preventAutoHideAsync();

/** Starts the app's background parts, and says when the first screen can be drawn. */
export function useStartUp() {
  const [isReady, setIsReady] = useState(false);
  useEffect(runClock, []);
  useEffect(() => onForeground(() => focusManager.onFocus()), []);
  useEffect(() => {
    watchConnectivity();
    void Promise.allSettled([restoreDevice(), loadFonts()]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, []);
  return isReady;
}
