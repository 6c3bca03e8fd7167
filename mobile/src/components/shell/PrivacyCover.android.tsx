import { usePreventScreenCapture } from "expo-screen-capture";

/**
 * Android takes the switcher's picture before the app hears that it is leaving. A secure window,
 * which sheets inherit, shows there as a blank card. It also refuses screenshots.
 */
export function PrivacyCover() {
  usePreventScreenCapture();
  return null;
}
