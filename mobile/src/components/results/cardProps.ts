import type { CityDate } from "@lhf/domain/catalogue";
import type { Listing } from "@lhf/domain/matching";
import type { Viewpoint } from "@/components/catalogue/listingFacts";

/** Flat and stable, so that a card whose room stays is not drawn again. */
export type CardProps = Viewpoint & {
  listing: Listing;
  date: CityDate | undefined;
  /** The text is too large to share a row with a photo. */
  isCramped: boolean;
};
