import type { DesireKind } from "@lhf/domain/catalogue";
import { useQuery } from "@tanstack/react-query";
import { desireListQuery } from "@/api/records";
import { useLocale } from "./useLocale";

/** The desires as choices, in the editor's language. */
export function useDesires() {
  const query = useQuery({ ...desireListQuery, staleTime: 60_000 });
  const { desireLabel } = useLocale();
  const all = query.data ?? [];
  return {
    query,
    choicesOf: (kind: DesireKind) =>
      all
        .filter((desire) => desire.kind === kind)
        .map((desire) => ({ value: desire.id, label: desireLabel(desire) })),
    labelOf: (id: string) => {
      const desire = all.find((candidate) => candidate.id === id);
      return desire ? desireLabel(desire) : "";
    },
  };
}
