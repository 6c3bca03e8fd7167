import { STANDARD_DESIRES, usableDesires } from "@lhf/domain/desires";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { desiresQuery } from "@/api/catalogue";
import { showToast } from "@/lib/toast";

const heldDesires = { ...desiresQuery, refetchOnMount: false, retryOnMount: false };

/** Every desire. The standard ones stand in until the server's list is held. */
export const useDesires = () => useQuery(heldDesires).data ?? STANDARD_DESIRES;

/** `chosen` without unknown or surplus ids. Once that is certain, says so and calls `replace`. */
export function useUsableDesires(chosen: readonly string[], replace: (usable: string[]) => void) {
  const { t } = useTranslation();
  const known = useDesires();
  const { isFetching } = useQuery(heldDesires);
  const usable = useMemo(() => usableDesires(chosen, known), [chosen, known]);

  const mustDrop = !isFetching && usable.length < chosen.length;
  const drop = useEffectEvent(() => {
    showToast(t("home.dropped"));
    replace(usable);
  });
  useEffect(() => {
    if (!mustDrop) return;
    // The router ignores a change made while a link's screen is still mounting.
    const timer = setTimeout(() => drop());
    return () => clearTimeout(timer);
  }, [mustDrop]);
  return usable;
}
