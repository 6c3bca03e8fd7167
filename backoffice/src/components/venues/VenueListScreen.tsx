import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { venueListQuery } from "@/api/records";
import { AddLink } from "@/components/ui/AddLink";
import { Badge } from "@/components/ui/Badge";
import { DataTable } from "@/components/ui/DataTable";
import { EmptyList } from "@/components/ui/EmptyList";
import { PageHeader } from "@/components/ui/PageHeader";
import { Pager } from "@/components/ui/Pager";
import { QueryView } from "@/components/ui/QueryView";
import { RowLink } from "@/components/ui/RowLink";
import { SearchInput } from "@/components/ui/SearchInput";
import { useDesires } from "@/hooks/useDesires";
import { useListSearch } from "@/hooks/useListSearch";
import { PATHS } from "@/lib/paths";

export function VenueListScreen() {
  const { t } = useTranslation();
  const { labelOf } = useDesires();
  const search = useListSearch();
  const venues = useQuery(venueListQuery({ q: search.q, page: search.page }));
  return (
    <>
      <PageHeader
        title={t("venues.title")}
        subtitle={t("venues.subtitle")}
        action={<AddLink href={PATHS.newVenue} label={t("venues.add")} />}
      />
      <SearchInput label={t("venues.search")} value={search.text} onChange={search.type} />
      <QueryView query={venues}>
        {({ items, page, total }) =>
          total === 0 ? (
            <EmptyList
              kind="venues"
              isNarrowed={search.q !== ""}
              onWiden={() => search.change({ q: "" })}
            />
          ) : (
            <div className="space-y-2">
              <DataTable
                label={t("venues.title")}
                rows={items}
                keyOf={(venue) => venue.id}
                columns={[
                  {
                    head: t("fields.venueId"),
                    cell: (venue) => (
                      <RowLink
                        href={PATHS.venue(venue.id)}
                        name={venue.name}
                        detail={venue.addressText}
                      />
                    ),
                  },
                  { head: t("fields.zone"), wideOnly: true, cell: (venue) => labelOf(venue.zone) },
                  {
                    head: t("fields.openHours"),
                    wideOnly: true,
                    cell: ({ hasHours }) => (
                      <Badge tone={hasHours ? "good" : "warning"}>
                        {t(hasHours ? "hours.listed" : "hours.unlisted")}
                      </Badge>
                    ),
                  },
                  { head: t("rooms.title"), cell: (venue) => venue.roomCount },
                ]}
              />
              <Pager page={page} total={total} onPage={search.turnTo} />
            </div>
          )
        }
      </QueryView>
    </>
  );
}
