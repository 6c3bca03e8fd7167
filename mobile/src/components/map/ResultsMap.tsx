import type { Point } from "@lhf/domain/distance";
import type { Listing } from "@lhf/domain/matching";
import type { ReactNode } from "react";

type Props = {
  listings: Listing[];
  origin: Point | null;
  limitKm: number | null;
  /** Changes when the user changes the search; a position fix or a refresh leaves it alone. */
  searchKey: string;
  renderPreview: (listing: Listing) => ReactNode;
  /** The same rooms as a list, for when no map can be drawn. */
  fallback: ReactNode;
};

export function ResultsMap({ fallback }: Props) {
  return fallback;
}
