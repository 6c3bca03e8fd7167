import type { AgendaEntry } from "@lhf/domain/member";
import { commentProblem, isStars, MAX_COMMENT_LENGTH } from "@lhf/domain/rating";
import { textLength } from "@lhf/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Strip } from "@/components/ui/Strip";
import { TextField } from "@/components/ui/TextField";
import { useIsHeldUp } from "@/hooks/useIsHeldUp";
import { saveRating } from "@/lib/member/writes";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { RateFrame } from "./RateFrame";
import { StarInput } from "./StarInput";
import { useRatingDraft } from "./useRatingDraft";
import { useVisitLine } from "./useVisitLine";

type Props = { visit: AgendaEntry; onDelete?: () => void };

export function RatingForm({ visit, onDelete }: Props) {
  const { t } = useTranslation();
  const { room } = visit;
  const { draft, isResumed, edit, discard } = useRatingDraft(room.id);
  const visitLine = useVisitLine(visit);
  const isHeldUp = useIsHeldUp();
  const [stage, setStage] = useState<"editing" | "saving" | "failed">("editing");
  // The form must not change shape as the new rating appears behind it.
  const [offersDelete] = useState(onDelete !== undefined);
  const problem = commentProblem(draft.comment);

  async function submit() {
    setStage("saving");
    const comment = draft.comment.trim() || null;
    if (!(await saveRating(room, { stars: draft.stars, comment }))) return setStage("failed");
    goBack();
    discard();
    showToast(t(isHeldUp ? "rating.savedForLater" : "rating.saved"));
  }

  return (
    <RateFrame
      endsInField
      title={t("rating.question", { name: room.name })}
      subtitle={visitLine}
      action={{
        label: t("rating.submit"),
        disabled: !isStars(draft.stars) || problem !== undefined,
        busy: stage === "saving",
        onPress: () => void submit(),
      }}
      hasFailed={stage === "failed"}
      onDelete={offersDelete ? onDelete : undefined}
    >
      <StarInput value={draft.stars} onChange={(stars) => edit({ stars })} />
      <TextField
        multiline
        label={t("rating.comment")}
        hint={t("rating.private")}
        error={problem && t(`rating.problems.${problem}`, { max: MAX_COMMENT_LENGTH })}
        counter={`${textLength(draft.comment)}/${MAX_COMMENT_LENGTH}`}
        value={draft.comment}
        onChangeText={(comment) => edit({ comment })}
      />
      {isResumed && (
        <View className="overflow-hidden rounded-xl">
          <Strip
            icon="create-outline"
            message={t("rating.draft")}
            action={{ label: t("rating.discardDraft"), onPress: discard }}
          />
        </View>
      )}
    </RateFrame>
  );
}
