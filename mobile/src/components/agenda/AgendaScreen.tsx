import { cityDate } from "@lhf/domain/cityTime";
import type { AgendaEntry } from "@lhf/domain/member";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { MemberList } from "@/components/member/MemberList";
import { Screen } from "@/components/shell/Screen";
import { AppText } from "@/components/ui/AppText";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { formatDay } from "@/i18n/format";
import { openPlan } from "@/lib/member/routes";
import { deleteAgendaEntry } from "@/lib/member/writes";
import { showToast } from "@/lib/toast";
import { useMember, useMemberNow } from "@/store/memberStore";
import { AgendaCard } from "./AgendaCard";
import { agendaRows, type AgendaRow } from "./agendaRows";

export function AgendaScreen() {
  const { t } = useTranslation();
  const now = useMemberNow();
  const agenda = useMember((member) => member.agenda);
  const rows = useMemo(() => agendaRows(agenda, now), [agenda, now]);
  const [toDelete, setToDelete] = useState<AgendaEntry>();

  function renderRow({ item }: { item: AgendaRow }) {
    if (item.kind === "entry") return <AgendaCard entry={item.entry} onDelete={setToDelete} />;
    return item.kind === "day" ? (
      <AppText role="heading" aria-level={2} size="name" strong>
        {formatDay(t, item.date, cityDate(now))}
      </AppText>
    ) : (
      <AppText size="hint" tone="muted" strong className="-mb-1 pt-2 uppercase">
        {t("agenda.earlier")}
      </AppText>
    );
  }

  async function deleteEntry(entry: AgendaEntry) {
    setToDelete(undefined);
    if (await deleteAgendaEntry(entry)) showToast(t("agenda.deleted"));
  }

  return (
    <Screen
      title={t("common.drawer.agenda")}
      leading="menu"
      actions={
        <IconButton look="solid" icon="add" label={t("agenda.plan")} onPress={() => openPlan()} />
      }
    >
      <MemberList
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderRow}
        empty={{
          icon: "calendar-outline",
          title: t("agenda.empty"),
          message: t("agenda.emptyHint"),
        }}
      />
      {toDelete && (
        <ConfirmSheet
          title={t("agenda.deleteTitle")}
          message={t("agenda.deleteHint")}
          confirmLabel={t("member.delete")}
          onConfirm={() => void deleteEntry(toDelete)}
          onClose={() => setToDelete(undefined)}
        />
      )}
    </Screen>
  );
}
