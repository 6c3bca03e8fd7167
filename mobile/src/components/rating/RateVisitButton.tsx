import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { rateRoom } from "@/lib/member/routes";
import { useMember } from "@/store/memberStore";
import { OwnStars } from "./Stars";

/** Under a past agenda entry: the way to rate its room, or the stars already given. */
export function RateVisitButton({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const stars = useMember(({ ratings }) => ratings.find((own) => own.roomId === roomId)?.stars);
  const open = () => rateRoom(roomId);
  if (stars === undefined) {
    return <Button kind="secondary" icon="star-outline" label={t("agenda.rate")} onPress={open} />;
  }
  return (
    <Touchable
      className="min-h-11 flex-row items-center justify-between rounded-xl bg-page px-3"
      onPress={open}
    >
      <OwnStars stars={stars} labelled />
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}
