import { useState } from "react";
import { refreshCatalogue } from "@/api/catalogue";
import { locate } from "@/lib/location/locator";

export type Refresh = { isRunning: boolean; run: () => void };

/** A refresh that the user asked for: rooms and position. Its changes need no further tap. */
export function useRefresh(showChanges: () => void): Refresh {
  const [isRunning, setIsRunning] = useState(false);
  const run = async () => {
    setIsRunning(true);
    void locate();
    await refreshCatalogue();
    showChanges();
    setIsRunning(false);
  };
  return { isRunning, run };
}
