import { ratingGate } from "@lhf/domain/rating";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { SheetFrame } from "@/components/ui/SheetFrame";
import { useRoomSummary } from "@/hooks/useRoomSummary";
import { markVisited, recordVisitNow } from "@/lib/member/writes";
import { goBack } from "@/lib/navigation";
import { useMember, useMemberNow } from "@/store/memberStore";
import { RatingForm } from "./RatingForm";

/** The form, or the gate's refusal with its way forward. */
export function RateSheet() {
  const { t } = useTranslation();
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const { room } = useRoomSummary(roomId);
  const agenda = useMember((member) => member.agenda);
  const gate = ratingGate(
    agenda.filter((entry) => entry.roomId === roomId),
    useMemberNow(),
  );
  if (gate.allowed) return <RatingForm visit={gate.visit} />;
  return (
    <SheetFrame
      title={t("rating.refused")}
      subtitle={t(`rating.why.${gate.reason}`)}
      onClose={goBack}
      footer={
        <>
          <Button kind="secondary" className="flex-1" label={t("common.cancel")} onPress={goBack} />
          {gate.reason === "not_yet" ? (
            <Button
              className="flex-1"
              label={t("rating.went")}
              onPress={() => void markVisited(gate.entry)}
            />
          ) : (
            room && (
              <Button
                className="flex-1"
                label={t("rating.record")}
                onPress={() => void recordVisitNow(room)}
              />
            )
          )}
        </>
      }
    />
  );
}
