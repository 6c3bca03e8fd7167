import { agendaStateAt, MAX_NOTE_LENGTH, plannedInstant } from "@lhf/domain/agenda";
import { cityDate } from "@lhf/domain/cityTime";
import { textLength } from "@lhf/domain/text";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SavedRoomRow } from "@/components/member/SavedRoomRow";
import { Screen } from "@/components/shell/Screen";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { PickerField } from "@/components/ui/PickerField";
import { SectionCard } from "@/components/ui/SectionCard";
import { TextField } from "@/components/ui/TextField";
import { formatDay } from "@/i18n/format";
import { saveAgendaEntry } from "@/lib/member/writes";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { memberSync, useMember, useMemberNow } from "@/store/memberStore";
import { ClosedWarning } from "./ClosedWarning";
import { draftAt, draftProblems, instantOf, type PlanDraft } from "./planDraft";
import { SignInFirst } from "./SignInFirst";
import { useLeaveGuard } from "./useLeaveGuard";
import type { PlanSubject } from "./usePlanSubject";

type Props = { subject: PlanSubject };

export function PlanForm({ subject }: Props) {
  const { t } = useTranslation();
  const { id, room } = subject;
  const now = useMemberNow();
  const isOwner = useMember(({ account }) => account?.id === subject.memberId);
  const latest = useMember(({ agenda }) => agenda.find((other) => other.id === id));
  const entry = subject.entry && (latest ?? subject.entry);
  const [draft, setDraft] = useState(subject.draft);
  const [triedAt, setTriedAt] = useState<number>();
  const [stage, setStage] = useState<"editing" | "saving" | "saved">("editing");
  const guard = useLeaveGuard(isOwner && stage === "editing" && draft !== subject.draft);

  // Leaving waits for this render, in which the guard is down.
  useEffect(() => {
    if (stage === "saved") goBack();
  }, [stage]);

  const previous = entry && plannedInstant(entry);
  const hasFixedTime = entry && agendaStateAt(entry, now) !== "planned";
  const timed = hasFixedTime ? { ...draftAt(previous!), note: draft.note } : draft;
  const at = instantOf(timed, previous);
  const problems = draftProblems(timed, triedAt ?? now, previous);
  const say = (problem: (typeof problems)[keyof PlanDraft]) =>
    problem && t(`agenda.problems.${problem}`, { limit: MAX_NOTE_LENGTH });
  const edit = (field: keyof PlanDraft) => (value: string) =>
    setDraft({ ...draft, [field]: value });

  async function save() {
    const savedAt = memberSync.now();
    setTriedAt(savedAt);
    if (!at || Object.values(draftProblems(timed, savedAt, previous)).some(Boolean)) return;
    setStage("saving");
    const plannedAt = new Date(at).toISOString();
    const state = entry?.state ?? "planned";
    const isSaved = await saveAgendaEntry({ id, room, plannedAt, note: draft.note.trim(), state });
    setStage(isSaved ? "saved" : "editing");
    if (isSaved) showToast(t(entry ? "agenda.saved" : "agenda.added"));
  }

  const title = t(entry ? "agenda.edit" : "agenda.plan");
  if (!isOwner) {
    return (
      <Screen title={title} leading="back">
        <SignInFirst />
      </Screen>
    );
  }
  return (
    <Screen title={title} leading="back">
      <ScrollColumn>
        <SectionCard>
          <SavedRoomRow room={room} />
          {hasFixedTime ? (
            <AppText size="name" strong>
              {`${formatDay(t, timed.date, cityDate(now))} · ${timed.time}`}
            </AppText>
          ) : (
            <>
              <View className="flex-row flex-wrap gap-3">
                <View className="grow basis-40">
                  <PickerField
                    mode="date"
                    label={t("agenda.date")}
                    min={cityDate(now)}
                    value={draft.date}
                    error={triedAt ? say(problems.date) : undefined}
                    onChange={edit("date")}
                  />
                </View>
                <View className="grow basis-32">
                  <PickerField
                    mode="time"
                    label={t("agenda.time")}
                    value={draft.time}
                    error={triedAt ? say(problems.time) : undefined}
                    onChange={edit("time")}
                  />
                </View>
              </View>
              {at !== undefined && <ClosedWarning hours={room.venue.openHours} at={at} />}
            </>
          )}
          <TextField
            multiline
            label={t("agenda.note")}
            hint={t("agenda.noteHint")}
            counter={`${textLength(draft.note)}/${MAX_NOTE_LENGTH}`}
            value={draft.note}
            error={say(problems.note)}
            onChangeText={edit("note")}
          />
        </SectionCard>
        <Button
          label={t(entry ? "member.save" : "agenda.add")}
          busy={stage !== "editing"}
          onPress={() => void save()}
        />
        <AppText size="hint" tone="muted" className="text-center">
          {t("agenda.notReservation")}
        </AppText>
      </ScrollColumn>
      {guard && (
        <ConfirmSheet
          title={t("agenda.leaveTitle")}
          message={t("agenda.leaveHint")}
          confirmLabel={t("member.discard")}
          cancelLabel={t("agenda.keepEditing")}
          onConfirm={guard.leave}
          onClose={guard.stay}
        />
      )}
    </Screen>
  );
}
