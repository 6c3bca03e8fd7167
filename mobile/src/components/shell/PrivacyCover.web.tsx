import { useEffect } from "react";

/** Leaves only the page's colour while the tab is hidden, for browsers that picture it then. */
export function PrivacyCover() {
  useEffect(() => {
    const follow = () => {
      document.body.style.opacity = document.hidden ? "0" : "";
    };
    document.addEventListener("visibilitychange", follow);
    return () => document.removeEventListener("visibilitychange", follow);
  }, []);
  return null;
}
