import { useQuery } from "@tanstack/react-query";
import { useSearchParams } from "next/navigation";
import { useTranslation } from "react-i18next";
import { roomCalls } from "@/api/records";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryView } from "@/components/ui/QueryView";
import { PATHS } from "@/lib/paths";
import { RoomForm } from "./RoomForm";
import { RoomHeader } from "./RoomHeader";

function StoredRoom({ id }: { id: string }) {
  return (
    <QueryView query={useQuery(roomCalls.query(id))}>
      {(room) => (
        <>
          <RoomHeader room={room} current="room" />
          <RoomForm room={room} />
        </>
      )}
    </QueryView>
  );
}

export function RoomScreen() {
  const { t } = useTranslation();
  const params = useSearchParams();
  const id = params.get("id");
  if (id) return <StoredRoom key={id} id={id} />;
  return (
    <>
      <PageHeader title={t("rooms.add")} back={{ href: PATHS.rooms, label: t("rooms.title") }} />
      <RoomForm venueId={params.get("venueId") ?? undefined} />
    </>
  );
}
