import { AppText } from "@/components/ui/AppText";
import { Skeleton } from "@/components/ui/Skeleton";
import type { ListingFacts } from "./listingFacts";

type Props = {
  facts: Pick<ListingFacts, "price" | "missingPrice" | "isPriceLoading">;
  size?: "name" | "price" | "title";
};

export function PriceLine({
  facts: { price, missingPrice, isPriceLoading },
  size = "price",
}: Props) {
  if (!price && isPriceLoading) return <Skeleton className="my-1 h-5 w-24" />;
  return (
    <AppText size="hint" tone="muted" className="shrink">
      {price ? (
        <>
          <AppText size={size} tone="primary" strong>
            {price.amount}
          </AppText>
          {` MXN\u00a0·\u00a0${price.hours}\u00a0h`}
        </>
      ) : (
        missingPrice
      )}
    </AppText>
  );
}
