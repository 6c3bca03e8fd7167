import { create } from "zustand";

type SearchState = {
  /** The desires chosen on Home. They are never saved: the next person to open the app sees none. */
  desires: string[];
  /** Set by a user who chose to browse the whole city. */
  ignoresLimit: boolean;
};

export const useSearchStore = create<SearchState>(() => ({ desires: [], ignoresLimit: false }));
