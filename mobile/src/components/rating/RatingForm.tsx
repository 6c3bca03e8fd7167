import { cityDate } from "@lhf/domain/cityTime";
import type { AgendaEntry } from "@lhf/domain/member";
import { commentProblem, isStars, MAX_COMMENT_LENGTH, STARS } from "@lhf/domain/rating";
import { textLength } from "@lhf/domain/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { SheetFrame } from "@/components/ui/SheetFrame";
import { TextField } from "@/components/ui/TextField";
import { Touchable } from "@/components/ui/Touchable";
import { formatDate } from "@/i18n/format";
import { tick } from "@/lib/haptics";
import { saveRating } from "@/lib/member/writes";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { useMember } from "@/store/memberStore";
import { useRatingDrafts, type RatingDraft } from "@/store/ratingDraftStore";

export function RatingForm({ visit: { room, plannedAt } }: { visit: AgendaEntry }) {
  const { t } = useTranslation();
  const key = `${useMember(({ account }) => account?.id)}/${room.id}`;
  const saved = useMember(({ refused, ratings }) => {
    for (const change of refused) {
      if (
        change.entity === "rating" &&
        change.op !== "delete" &&
        change.payload.room.id === room.id
      )
        return change.payload;
    }
    return ratings.find(({ roomId }) => roomId === room.id);
  });
  const draft = useRatingDrafts((drafts) => drafts[key]) ?? {
    stars: saved?.stars ?? 0,
    comment: saved?.comment ?? "",
  };
  const edit = (changes: Partial<RatingDraft>) =>
    useRatingDrafts.setState({ [key]: { ...draft, ...changes } });
  const problem = commentProblem(draft.comment);
  const chosen = STARS.find((stars) => stars === draft.stars);

  async function submit() {
    if (!(await saveRating(room, { stars: draft.stars, comment: draft.comment.trim() || null })))
      return;
    useRatingDrafts.setState({ [key]: undefined });
    showToast(t("rating.saved"));
    goBack();
  }

  return (
    <SheetFrame
      title={t("rating.question", { name: room.name })}
      subtitle={t("rating.visitOn", { day: formatDate(t, cityDate(Date.parse(plannedAt))) })}
      onClose={goBack}
      footer={
        <>
          <Button kind="secondary" className="flex-1" label={t("common.cancel")} onPress={goBack} />
          <Button
            className="flex-1"
            label={t("rating.submit")}
            disabled={!isStars(draft.stars) || Boolean(problem)}
            onPress={submit}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label={t("rating.stars")} className="flex-row justify-center">
        {STARS.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-checked={stars === chosen}
            aria-label={t("rating.spoken", { stars, word: t(`rating.words.${stars}`) })}
            className="rounded-lg p-1.5"
            onPress={() => {
              tick();
              edit({ stars });
            }}
          >
            <Icon name={stars <= draft.stars ? "star" : "star-outline"} size={40} tone="star" />
          </Touchable>
        ))}
      </View>
      <AppText strong className="min-h-5 text-center">
        {chosen && t(`rating.words.${chosen}`)}
      </AppText>
      <TextField
        multiline
        label={t("rating.comment")}
        hint={t("rating.private")}
        error={
          problem
            ? t(problem === "too_long" ? "rating.problems.too_long" : "rating.problems.other", {
                max: MAX_COMMENT_LENGTH,
              })
            : undefined
        }
        counter={`${textLength(draft.comment)}/${MAX_COMMENT_LENGTH}`}
        value={draft.comment}
        onChangeText={(comment) => edit({ comment })}
      />
    </SheetFrame>
  );
}
