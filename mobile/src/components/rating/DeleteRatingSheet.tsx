import type { Rating } from "@lhf/domain/member";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { deleteRating } from "@/lib/member/writes";
import { showToast } from "@/lib/toast";
import { memberSync } from "@/store/memberStore";
import { dismissVisits } from "./useUnratedVisits";

type Props = Pick<ComponentProps<typeof ConfirmSheet>, "frame" | "onClose"> & {
  rating: Rating;
  onConfirmed: () => void;
};

export function DeleteRatingSheet({ rating, onConfirmed, ...sheet }: Props) {
  const { t } = useTranslation();
  const [isConfirmed, setIsConfirmed] = useState(false);

  async function confirm() {
    setIsConfirmed(true);
    onConfirmed();
    if (!(await deleteRating(rating))) return;
    memberSync.jot(`rating-draft/${rating.roomId}`, undefined);
    // Whoever deletes a rating does not want Home to ask for it again.
    dismissVisits(rating.roomId);
    showToast(t("rating.deleted"));
  }

  return (
    <ConfirmSheet
      {...sheet}
      title={t("rating.deleteTitle")}
      message={t("rating.deleteHint")}
      confirmLabel={t("member.delete")}
      busy={isConfirmed}
      onConfirm={() => void confirm()}
    />
  );
}
