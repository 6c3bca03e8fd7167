import { agendaStateAt, plannedInstant } from "@lhf/domain/agenda";
import { cityClock } from "@lhf/domain/cityTime";
import type { AgendaEntry } from "@lhf/domain/member";
import { allowsRating } from "@lhf/domain/rating";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SavedRoomRow } from "@/components/member/SavedRoomRow";
import { RateVisitButton } from "@/components/rating/RateVisitButton";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { tick } from "@/lib/haptics";
import { openPlan, rateRoom } from "@/lib/member/routes";
import { cancelVisit, markVisited, saveAgendaEntry } from "@/lib/member/writes";
import { showToast } from "@/lib/toast";
import { useMemberNow } from "@/store/memberStore";
import type { Shown } from "@/sync/overlay";
import { ClosedWarning } from "./ClosedWarning";

type Props = { entry: Shown<AgendaEntry>; onDelete: (entry: AgendaEntry) => void };

const STATE_TONES = { planned: "ink", visited: "open", cancelled: "danger" } as const;

export function AgendaCard({ entry, onDelete }: Props) {
  const { t } = useTranslation();
  const now = useMemberNow();
  const { room, note } = entry;
  const at = plannedInstant(entry);
  const state = agendaStateAt(entry, now);

  async function went() {
    tick();
    if (await markVisited(entry)) rateRoom(room.id);
  }

  async function cancel() {
    if (!(await cancelVisit(entry))) return;
    const undo = { label: t("member.undo"), onPress: () => void saveAgendaEntry(entry) };
    showToast(t("agenda.cancelled"), undo);
  }

  return (
    <View testID="agenda-entry" className="gap-3 rounded-xl border border-line bg-surface p-3 pt-1">
      <View className="-mb-2 -mr-2 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <AppText size="price" strong>
            {cityClock(at)}
          </AppText>
          <Badge tone={STATE_TONES[state]} label={t(`agenda.state.${state}`)} />
        </View>
        <IconButton
          icon="create-outline"
          label={t("agenda.editNamed", { name: room.name })}
          onPress={() => openPlan({ entry: entry.id })}
        />
        <IconButton
          icon="trash-outline"
          label={t("agenda.deleteNamed", { name: room.name })}
          onPress={() => onDelete(entry)}
        />
      </View>
      <SavedRoomRow room={room} waiting={entry.waiting} />
      {note !== "" && <AppText>{note}</AppText>}
      {state === "planned" && (
        <>
          <ClosedWarning hours={room.venue.openHours} at={at} />
          <View className="flex-row gap-3">
            <Button
              kind="secondary"
              className="flex-1"
              label={t("common.cancel")}
              onPress={() => void cancel()}
            />
            <Button
              kind="secondary"
              className="flex-1"
              icon="checkmark"
              label={t("agenda.went")}
              onPress={() => void went()}
            />
          </View>
        </>
      )}
      {allowsRating(entry, now) && <RateVisitButton roomId={room.id} />}
    </View>
  );
}
