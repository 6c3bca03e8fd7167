import type { Point } from "@lhf/domain/distance";
import type { Listing } from "@lhf/domain/matching";
import { useIsFocused } from "expo-router";
import { useState } from "react";

type Results = { listings: Listing[]; origin: Point | null };

const sameRooms = (a: Listing[], b: Listing[]) =>
  a === b || (a.length === b.length && a.every(({ room }, at) => room.id === b[at]?.room.id));

/**
 * Once the user has touched the results, a position fix or a refresh may not reorder them: the
 * rooms stay put until `release`, or until the user changes the search (`searchKey`) or leaves.
 */
export function useSteadyResults<Latest extends Results>(
  latest: Latest | undefined,
  searchKey: string,
) {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState<{ results: Latest; searchKey: string }>();

  // A withdrawn position takes its distances with it at once.
  const lostOrigin = Boolean(held?.results.origin && !latest?.origin);
  const isHolding =
    held !== undefined &&
    latest !== undefined &&
    held.searchKey === searchKey &&
    isFocused &&
    !lostOrigin;
  if (held && !isHolding) setHeld(undefined);

  const isOutdated = isHolding && !sameRooms(held.results.listings, latest.listings);
  return {
    shown: isOutdated ? held.results : latest,
    isOutdated,
    hold: () => {
      if (!isHolding && latest?.listings.length) setHeld({ results: latest, searchKey });
    },
    release: () => setHeld(undefined),
  };
}
