import type { Room } from "@lhf/domain/catalogue";
import { useTranslation } from "react-i18next";
import { IconButton, type IconButtonLook } from "@/components/ui/IconButton";
import { tick } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import { COMPARED, pickRoom, unpickRoom, useIsPicked } from "@/store/compareStore";

type Props = { room: Room; look?: IconButtonLook; className?: string };

export function CompareButton({ room, look = "tinted", className }: Props) {
  const { t } = useTranslation();
  const isPicked = useIsPicked(room.id);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isPicked}
      icon={isPicked ? "checkmark" : "git-compare-outline"}
      look={isPicked ? "solid" : look}
      label={t("compare.pick", { name: room.name })}
      className={className}
      onPress={() => {
        tick();
        if (isPicked) unpickRoom(room.id);
        else if (!pickRoom(room)) showToast(t("compare.full", COMPARED));
      }}
    />
  );
}
