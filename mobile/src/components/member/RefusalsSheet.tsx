import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { describeRefusal } from "@/lib/member/describeRefusal";
import { openPlan, rateRoom } from "@/lib/member/routes";
import { memberSync, useMember } from "@/store/memberStore";
import type { RefusedChange } from "@/sync/changes";

type Props = { onClose: () => void };

const titleOf = (t: TFunction, change: RefusedChange) =>
  change.entity === "preferences"
    ? t("common.drawer.settings")
    : t(`sync.subject.${change.entity}`, { name: change.payload.room.name });

/** The text that the member typed, and the screen where they can put it right. */
function draftOf(change: RefusedChange) {
  if (change.op === "delete") return undefined;
  if (change.entity === "agenda") {
    return { text: change.payload.note, edit: () => openPlan({ refused: change.id }) };
  }
  if (change.entity === "rating") {
    return { text: change.payload.comment, edit: () => rateRoom(change.payload.room.id) };
  }
}

function RefusalCard({ change, onClose }: Props & { change: RefusedChange }) {
  const { t } = useTranslation();
  const draft = draftOf(change);
  return (
    <View className="gap-2 rounded-xl border border-line p-3">
      <AppText size="name" strong>
        {titleOf(t, change)}
      </AppText>
      <AppText tone="danger">{describeRefusal(t, change.refusal)}</AppText>
      {draft?.text ? (
        <AppText selectable className="rounded-lg bg-page p-3">
          {draft.text}
        </AppText>
      ) : null}
      <View className="flex-row gap-3">
        <Button
          kind="secondary"
          className="flex-1"
          label={t("member.discard")}
          onPress={() => void memberSync.dismissRefusal(change.id)}
        />
        {draft && (
          <Button
            className="flex-1"
            label={t("member.edit")}
            onPress={() => {
              onClose();
              draft.edit();
            }}
          />
        )}
      </View>
    </View>
  );
}

export function RefusalsSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const refused = useMember((member) => member.refused);
  return (
    <Sheet
      title={t("sync.refused", { count: refused.length })}
      onClose={onClose}
      footer={
        <Button kind="secondary" className="flex-1" label={t("common.close")} onPress={onClose} />
      }
    >
      {refused.map((change) => (
        <RefusalCard key={change.id} change={change} onClose={onClose} />
      ))}
    </Sheet>
  );
}
