import type { CityDate } from "@lhf/domain/catalogue";
import type { Listing } from "@lhf/domain/matching";
import type { Viewpoint } from "@/components/catalogue/listingFacts";

/** Flat and stable, so that a card whose room stays is not drawn again. */
export type CardProps = Viewpoint & { listing: Listing; date: CityDate | undefined };
