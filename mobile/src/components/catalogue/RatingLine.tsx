import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { ListingFacts } from "./listingFacts";

type Props = { facts: Pick<ListingFacts, "rating" | "unrated">; after?: string };

/** `★ 4.7 (128) · 1.2 km`, or "New" for an unrated room. */
export function RatingLine({ facts: { rating, unrated }, after }: Props) {
  return (
    <AppText size="hint" tone="muted" className="shrink">
      {rating && <Icon name="star" size={12} tone="star" />}
      <AppText size="hint" strong>
        {rating ? `\u00a0${rating.average}` : unrated}
      </AppText>
      {(rating ? `\u00a0(${rating.count})` : "") + (after ? ` · ${after}` : "")}
    </AppText>
  );
}
