import type { EditorRoom } from "@lhf/domain/editorApi";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { venueCalls } from "@/api/records";
import { GuardedLink } from "@/components/ui/GuardedLink";
import { PageHeader } from "@/components/ui/PageHeader";
import { PATHS } from "@/lib/paths";

type RoomHeaderProps = { room: EditorRoom; current: "room" | "prices" };

export function RoomHeader({ room, current }: RoomHeaderProps) {
  const { t } = useTranslation();
  const venue = useQuery(venueCalls.query(room.venueId));
  const tabs = [
    { name: "room", label: t("form.details") },
    { name: "prices", label: t("prices.title") },
  ] as const;
  return (
    <div>
      <PageHeader
        title={room.name}
        back={{ href: PATHS.rooms, label: t("rooms.title") }}
        subtitle={
          <>
            {venue.data && (
              <GuardedLink
                href={PATHS.venue(room.venueId)}
                className="mr-3 underline underline-offset-2"
              >
                {venue.data.name}
              </GuardedLink>
            )}
            <code className="inline-block text-xs [overflow-wrap:anywhere]">{room.id}</code>
          </>
        }
      />
      <nav aria-label={t("rooms.one")} className="mt-3 flex border-b">
        {tabs.map(({ name, label }) => (
          <GuardedLink
            key={name}
            href={PATHS[name](room.id)}
            aria-current={name === current ? "page" : undefined}
            className="-mb-px flex min-h-11 items-center border-b-2 border-transparent px-4 font-semibold text-muted hover:text-ink aria-[current=page]:border-primary aria-[current=page]:text-ink"
          >
            {label}
          </GuardedLink>
        ))}
      </nav>
    </div>
  );
}
