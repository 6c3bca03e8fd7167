import type { RoomRow } from "@lhf/domain/editorApi";
import { ImageOff } from "lucide-react";
import Image from "next/image";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import { DataTable } from "@/components/ui/DataTable";
import { GuardedLink } from "@/components/ui/GuardedLink";
import { RowLink } from "@/components/ui/RowLink";
import { useDesires } from "@/hooks/useDesires";
import { useLocale } from "@/hooks/useLocale";
import { useOverview } from "@/hooks/useOverview";
import { PATHS } from "@/lib/paths";

function RoomCell({ room }: { room: RoomRow }) {
  const { t } = useTranslation();
  return (
    <div className="flex items-center gap-3">
      <span className="hidden h-11 w-14 shrink-0 place-items-center overflow-hidden rounded-lg bg-tint text-muted sm:grid">
        {room.cover ? (
          <Image src={room.cover} alt="" width={56} height={44} className="h-11 object-cover" />
        ) : (
          <ImageOff size={16} role="img" aria-label={t("photos.none")} />
        )}
      </span>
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
        { head: t("rooms.one"), cell: (room) => <RoomCell room={room} /> },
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
