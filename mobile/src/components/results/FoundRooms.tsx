import type { CityDate } from "@lhf/domain/catalogue";
import type { Layout } from "@lhf/domain/member";
import { ResultsMap } from "@/components/map/ResultsMap";
import type { Found } from "@/hooks/useResults";
import { useNow } from "@/store/clockStore";
import { BeyondLimit } from "./BeyondLimit";
import { RoomListCard } from "./RoomListCard";
import { ResultsList } from "./ResultsList";
import { useColumns } from "./useColumns";
import type { Refresh } from "./useRefresh";

type Props = {
  found: Found;
  layout: Layout;
  date: CityDate | undefined;
  searchKey: string;
  refresh: Refresh;
  onDrag: () => void;
};

/** One search's rooms in the chosen layout. */
export function FoundRooms({ found, layout, date, searchKey, refresh, onDrag }: Props) {
  const { listings, origin, prices, query } = found;
  const card = { origin, prices, date, now: useNow() };
  const { isCramped } = useColumns("list");
  const list = (
    <ResultsList
      key={layout}
      {...card}
      layout={layout === "grid" ? "grid" : "list"}
      listings={listings}
      searchKey={searchKey}
      footer={<BeyondLimit found={found} look="footer" />}
      refresh={refresh}
      onDrag={onDrag}
    />
  );
  if (layout !== "map") return list;
  return (
    <>
      <BeyondLimit found={found} look="strip" />
      <ResultsMap
        listings={listings}
        origin={origin}
        limitKm={query.limitKm}
        searchKey={searchKey}
        renderPreview={(listing) => (
          <RoomListCard {...card} listing={listing} isCramped={isCramped} />
        )}
        fallback={list}
      />
    </>
  );
}
