import type { Listing } from "@lhf/domain/matching";
import { useTranslation } from "react-i18next";
import { IconButton, type IconButtonLook } from "@/components/ui/IconButton";
import { tick } from "@/lib/haptics";
import { asMember } from "@/lib/member/asMember";
import { roomSummary } from "@/lib/member/roomSummary";
import { addFavourite, removeFavourite } from "@/lib/member/writes";
import { memberState, useMember } from "@/store/memberStore";

type Props = { listing: Listing; look?: IconButtonLook; className?: string };

const favouriteOf = ({ room }: Listing) =>
  memberState().favourites.find(({ roomId }) => roomId === room.id);

function toggle(listing: Listing) {
  tick();
  const favourite = favouriteOf(listing);
  if (favourite) return void removeFavourite(favourite);
  // A guest's account may turn out to hold the room already.
  asMember(() => favouriteOf(listing) ?? addFavourite(roomSummary(listing)));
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
