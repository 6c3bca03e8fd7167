import type { Listing } from "@lhf/domain/matching";
import { useTranslation } from "react-i18next";
import { IconButton, type IconButtonLook } from "@/components/ui/IconButton";
import { tick } from "@/lib/haptics";
import { asMember } from "@/lib/member/asMember";
import { roomSummary } from "@/lib/member/roomSummary";
import { removeFavourite } from "@/lib/member/writes";
import { memberState, useMember } from "@/store/memberStore";

type Props = { listing: Listing; look?: IconButtonLook; className?: string };

function toggle(listing: Listing) {
  tick();
  const favourite = memberState().favourites.find(({ roomId }) => roomId === listing.room.id);
  if (favourite) void removeFavourite(favourite);
  else asMember({ favourite: roomSummary(listing) });
}

export function FavouriteButton({ listing, ...button }: Props) {
  const { t } = useTranslation();
  const { id, name } = listing.room;
  const isFavourite = useMember(({ favouriteRoomIds }) => favouriteRoomIds.has(id));
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      icon={isFavourite ? "heart" : "heart-outline"}
      label={t("favourites.heart", { name })}
      onPress={() => toggle(listing)}
      {...button}
    />
  );
}
