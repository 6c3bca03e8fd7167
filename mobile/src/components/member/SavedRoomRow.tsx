import type { RoomSummary } from "@lhf/domain/member";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RoomPhoto } from "@/components/catalogue/RoomPhoto";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Touchable } from "@/components/ui/Touchable";
import { openRoom } from "@/lib/navigation";
import { WaitingBadge } from "./WaitingBadge";

type Props = {
  room: RoomSummary;
  waiting?: boolean;
  /** Opens the room unless given. */
  onPress?: () => void;
  /** Buttons at the row's end. */
  children?: ReactNode;
};

/** The room of a favourite, an agenda entry or a rating. */
export function SavedRoomRow({ room, waiting, onPress, children }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <Touchable
        className="flex-1 flex-row items-center gap-3"
        onPress={onPress ?? (() => openRoom(room.id))}
      >
        <RoomPhoto
          url={room.photo}
          thumbHash={room.coverHash}
          className={`h-16 w-16 rounded-lg ${room.active ? "opacity-100" : "opacity-50"}`}
        />
        <View className="flex-1 items-start gap-0.5">
          <AppText size="name" strong numberOfLines={2}>
            {room.name}
          </AppText>
          <AppText size="hint" tone="muted" numberOfLines={2}>
            {room.venue.name} · {t(`catalogue.zones.${room.venue.zone}`)}
          </AppText>
          {!room.active && <Badge tone="warning" label={t("member.unavailable")} />}
          {waiting && <WaitingBadge />}
        </View>
      </Touchable>
      {children}
    </View>
  );
}
