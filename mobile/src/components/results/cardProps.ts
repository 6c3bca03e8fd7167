import type { Listing } from "@lhf/domain/matching";
import type { Viewpoint } from "@/components/catalogue/listingFacts";

/** Flat and stable, so that a card whose room stays is not drawn again. */
export type CardProps = Viewpoint & {
  listing: Listing;
  /** The text is too large to share a row with a photo. */
  isCramped: boolean;
};
