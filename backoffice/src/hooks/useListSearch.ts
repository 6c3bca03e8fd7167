import { useSearchParams } from "next/navigation";
import { useState } from "react";
import { useDebouncedCallback } from "use-debounce";

const TYPING_PAUSE_MS = 120;

/** A list's search, filter and page. They live in the address, so Back returns to the same rows. */
export function useListSearch() {
  const params = useSearchParams();
  const q = params.get("q") ?? "";
  const [draft, setDraft] = useState<string | null>(null);
  if (draft === q) setDraft(null);

  const change = (changes: Record<string, string>) => {
    const next = {
      ...Object.fromEntries(new URLSearchParams(location.search)),
      page: "",
      ...changes,
    };
    const query = new URLSearchParams(Object.entries(next).filter(([, value]) => value !== ""));
    history.replaceState(null, "", `${location.pathname}${query.size ? `?${query}` : ""}`);
  };
  const search = useDebouncedCallback((text: string) => change({ q: text }), TYPING_PAUSE_MS);

  return {
    q,
    show: params.get("show"),
    page: Math.max(1, Number.parseInt(params.get("page") ?? "") || 1),
    text: draft ?? q,
    type: (text: string) => {
      setDraft(text);
      search(text);
    },
    change,
    turnTo: (page: number) => change({ page: String(page) }),
  };
}
