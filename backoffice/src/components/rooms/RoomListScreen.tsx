import { ROOM_FILTERS } from "@lhf/domain/editorApi";
import { PRICE_WARNING_DAYS } from "@lhf/domain/priceWarning";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { roomListQuery } from "@/api/records";
import { AddLink } from "@/components/ui/AddLink";
import { ChoiceChip } from "@/components/ui/ChoiceChip";
import { EmptyList } from "@/components/ui/EmptyList";
import { PageHeader } from "@/components/ui/PageHeader";
import { Pager } from "@/components/ui/Pager";
import { QueryView } from "@/components/ui/QueryView";
import { SearchInput } from "@/components/ui/SearchInput";
import { useListSearch } from "@/hooks/useListSearch";
import { useLocale } from "@/hooks/useLocale";
import { PATHS } from "@/lib/paths";
import { RoomsTable } from "./RoomsTable";

export function RoomListScreen() {
  const { t } = useTranslation();
  const { formatCount } = useLocale();
  const search = useListSearch();
  const show = ROOM_FILTERS.find((filter) => filter === search.show) ?? "all";
  const rooms = useQuery(roomListQuery({ q: search.q, page: search.page, show }));
  return (
    <>
      <PageHeader
        title={t("rooms.title")}
        subtitle={t("rooms.subtitle", { days: PRICE_WARNING_DAYS })}
        action={<AddLink href={PATHS.newRoom()} label={t("rooms.add")} />}
      />
      <div className="flex flex-wrap gap-3">
        <SearchInput label={t("rooms.search")} value={search.text} onChange={search.type} />
        <div role="radiogroup" aria-label={t("rooms.show")} className="flex flex-wrap gap-2">
          {ROOM_FILTERS.map((filter) => (
            <ChoiceChip
              key={filter}
              type="radio"
              name="show"
              label={`${t(`rooms.filters.${filter}`)}${rooms.data ? ` · ${formatCount(rooms.data.counts[filter])}` : ""}`}
              checked={filter === show}
              onChange={() => search.change({ show: filter })}
            />
          ))}
        </div>
      </div>
      <QueryView query={rooms}>
        {({ items, page, total }) =>
          total === 0 ? (
            <EmptyList
              kind="rooms"
              isNarrowed={search.q !== "" || show !== "all"}
              onWiden={() => search.change({ q: "", show: "" })}
            />
          ) : (
            <div className="space-y-2">
              <RoomsTable rooms={items} />
              <Pager page={page} total={total} onPage={search.turnTo} />
            </div>
          )
        }
      </QueryView>
    </>
  );
}
