import type { Favourite } from "@lhf/domain/member";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Swipeable } from "@/components/gestures/Swipeable";
import { SavedRoomRow } from "@/components/member/SavedRoomRow";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { tick } from "@/lib/haptics";
import { planVisit } from "@/lib/member/routes";
import { addFavourite, removeFavourite } from "@/lib/member/writes";
import { openRoom } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import type { Shown } from "@/sync/overlay";

type Props = { favourite: Shown<Favourite> };

const renderBin = () => (
  <View className="w-24 items-center justify-center">
    <Icon name="trash-outline" size={24} tone="danger" />
  </View>
);

export function FavouriteCard({ favourite }: Props) {
  const { t } = useTranslation();
  const { room } = favourite;
  // In a browser, a drag with the mouse also ends in a click.
  const draggedId = useRef<string>(undefined);
  const unlessDragged = (action: () => void) => {
    if (draggedId.current !== favourite.id) action();
  };

  async function remove() {
    tick();
    if (!(await removeFavourite(favourite))) return;
    showToast(t("favourites.removed"), {
      label: t("member.undo"),
      onPress: () => void addFavourite(room),
    });
  }

  return (
    <View className="overflow-hidden rounded-xl bg-danger-fill">
      {/* The key keeps a recycled row from starting swiped open. */}
      <Swipeable
        key={favourite.id}
        renderRightActions={renderBin}
        rightThreshold={72}
        onSwipeableOpenStartDrag={() => (draggedId.current = favourite.id)}
        onSwipeableClose={() => (draggedId.current = undefined)}
        onSwipeableOpen={() => void remove()}
      >
        <View className="rounded-xl border border-line bg-surface p-3 pr-1">
          <SavedRoomRow
            room={room}
            waiting={favourite.waiting}
            onPress={() => unlessDragged(() => openRoom(room.id))}
          >
            <View className="min-[360px]:flex-row">
              {room.active && (
                <IconButton
                  look="tinted"
                  icon="calendar-outline"
                  label={t("favourites.plan", { name: room.name })}
                  onPress={() => unlessDragged(() => planVisit(room.id))}
                />
              )}
              <IconButton
                icon="trash-outline"
                label={t("favourites.remove", { name: room.name })}
                onPress={() => unlessDragged(() => void remove())}
              />
            </View>
          </SavedRoomRow>
        </View>
      </Swipeable>
    </View>
  );
}
