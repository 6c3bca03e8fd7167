import { useQuery } from "@tanstack/react-query";
import { useSearchParams } from "next/navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { roomListQuery, venueCalls } from "@/api/records";
import { RoomsTable } from "@/components/rooms/RoomsTable";
import { AddLink } from "@/components/ui/AddLink";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { PageHeader } from "@/components/ui/PageHeader";
import { Pager } from "@/components/ui/Pager";
import { QueryView } from "@/components/ui/QueryView";
import { useOverview } from "@/hooks/useOverview";
import { PATHS } from "@/lib/paths";
import { VenueForm } from "./VenueForm";

function VenueRooms({ venueId }: { venueId: string }) {
  const { t } = useTranslation();
  const [wantedPage, setPage] = useState(1);
  const rooms = useQuery(roomListQuery({ q: "", venueId, page: wantedPage }));
  return (
    <Card
      title={t("rooms.title")}
      action={<AddLink href={PATHS.newRoom(venueId)} label={t("rooms.add")} />}
    >
      <QueryView query={rooms}>
        {({ items, page, total }) =>
          total === 0 ? (
            <p className="text-muted">{t("venues.noRooms")}</p>
          ) : (
            <>
              <RoomsTable rooms={items} />
              {total > items.length && <Pager page={page} total={total} onPage={setPage} />}
            </>
          )
        }
      </QueryView>
    </Card>
  );
}

function StoredVenue({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <QueryView query={useQuery(venueCalls.query(id))}>
      {(venue) => (
        <>
          <PageHeader
            title={venue.name}
            subtitle={<code className="break-all text-xs">{venue.id}</code>}
            back={{ href: PATHS.venues, label: t("venues.title") }}
          />
          <VenueForm venue={venue} />
          <VenueRooms venueId={id} />
        </>
      )}
    </QueryView>
  );
}

export function VenueScreen() {
  const { t } = useTranslation();
  const { demo } = useOverview();
  const id = useSearchParams().get("id");
  if (id) return <StoredVenue key={id} id={id} />;
  return (
    <>
      <PageHeader title={t("venues.add")} back={{ href: PATHS.venues, label: t("venues.title") }} />
      {demo ? <Notice tone="neutral">{t("errors.demo_loaded")}</Notice> : <VenueForm />}
    </>
  );
}
