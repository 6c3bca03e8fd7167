import type { RoomRow } from "@lhf/domain/editorApi";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import { DataTable } from "@/components/ui/DataTable";
import { GuardedLink } from "@/components/ui/GuardedLink";
import { RowLink } from "@/components/ui/RowLink";
import { useDesires } from "@/hooks/useDesires";
import { useLocale } from "@/hooks/useLocale";
import { useOverview } from "@/hooks/useOverview";
import { PATHS } from "@/lib/paths";
import { PhotoFrame } from "./PhotoFrame";

function RoomCell({ room }: { room: RoomRow }) {
  return (
    <div className="flex items-center gap-3">
      <PhotoFrame
        src={room.cover}
        alt=""
        className="hidden h-11 w-14 shrink-0 rounded-lg sm:grid"
      />
      <RowLink href={PATHS.room(room.id)} name={room.name} detail={room.venueName} />
    </div>
  );
}

function PricesCell({ room: { id, active, unpricedFrom } }: { room: RoomRow }) {
  const { t } = useTranslation();
  const { formatDay } = useLocale();
  const { today } = useOverview();
  if (!active) return <Badge tone="neutral">{t("rooms.inactive")}</Badge>;
  return (
    <GuardedLink
      href={PATHS.prices(id)}
      prefetch={false}
      className="relative inline-flex min-h-11 items-center hover:brightness-95"
    >
      {unpricedFrom === undefined ? (
        <Badge tone="good">{t("rooms.priced")}</Badge>
      ) : unpricedFrom === today ? (
        <Badge tone="danger">{t("rooms.unpricedToday")}</Badge>
      ) : (
        <Badge tone="warning">{t("rooms.unpricedOn", { day: formatDay(unpricedFrom) })}</Badge>
      )}
    </GuardedLink>
  );
}

type RoomsTableProps = { rooms: RoomRow[] };

export function RoomsTable({ rooms }: RoomsTableProps) {
  const { t } = useTranslation();
  const { labelOf } = useDesires();
  return (
    <DataTable
      label={t("rooms.title")}
      rows={rooms}
      keyOf={(room) => room.id}
      columns={[
        { head: t("rooms.one"), width: "w-3/5 md:w-2/5", cell: (room) => <RoomCell room={room} /> },
        { head: t("fields.zone"), wideOnly: true, cell: (room) => labelOf(room.zone) },
        {
          head: t("fields.stayOptions"),
          wideOnly: true,
          cell: (room) => room.stayHours.map((hours) => t("stays.short", { hours })).join(" · "),
        },
        { head: t("prices.title"), cell: (room) => <PricesCell room={room} /> },
      ]}
    />
  );
}
