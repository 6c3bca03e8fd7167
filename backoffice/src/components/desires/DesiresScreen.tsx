import { DESIRE_KINDS, type DesireKind } from "@lhf/domain/catalogue";
import { slugOf } from "@lhf/domain/catalogueRules";
import type { EditorDesire } from "@lhf/domain/editorApi";
import { Pencil, Plus } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { DataTable } from "@/components/ui/DataTable";
import { PageHeader } from "@/components/ui/PageHeader";
import { QueryView } from "@/components/ui/QueryView";
import { SearchInput } from "@/components/ui/SearchInput";
import { useDesires } from "@/hooks/useDesires";
import { DesireDialog } from "./DesireDialog";

type Editing = { kind: DesireKind; desire?: EditorDesire };

export function DesiresScreen() {
  const { t } = useTranslation();
  const { query } = useDesires();
  const [text, setText] = useState("");
  const [editing, setEditing] = useState<Editing | null>(null);
  const ofKind = (kind: DesireKind) => query.data?.filter((desire) => desire.kind === kind) ?? [];
  const matches = ({ id, label, labelEs }: EditorDesire) =>
    slugOf(`${id} ${label} ${labelEs}`).includes(slugOf(text));

  const kindCard = (kind: DesireKind) => {
    const rows = ofKind(kind).filter(matches);
    const title = t(`desires.kinds.${kind}`);
    const add = kind !== "zone" && (
      <Button icon={Plus} onClick={() => setEditing({ kind })}>
        {t(`desires.add.${kind}`)}
      </Button>
    );
    return (
      <Card key={kind} title={title} hint={add ? undefined : t("desires.zonesFixed")} action={add}>
        {rows.length === 0 ? (
          <p className="text-muted">{t("list.noMatch")}</p>
        ) : (
          <DataTable
            label={title}
            rows={rows}
            keyOf={(desire) => desire.id}
            isEven
            columns={[
              {
                head: t("fields.label"),
                cell: (desire) => (
                  <button
                    onClick={() => setEditing({ kind, desire })}
                    className="text-link min-h-6 text-left after:absolute after:inset-0"
                  >
                    <Pencil size={14} className="mr-2 inline text-muted max-sm:hidden" />
                    {desire.label}
                  </button>
                ),
              },
              { head: t("fields.labelEs"), cell: (desire) => desire.labelEs },
              {
                head: t("fields.id"),
                wideOnly: true,
                cell: (desire) => <code className="text-xs">{desire.id}</code>,
              },
              { head: t("fields.order"), wideOnly: true, cell: (desire) => desire.order },
            ]}
          />
        )}
      </Card>
    );
  };

  return (
    <>
      <PageHeader title={t("desires.title")} subtitle={t("desires.subtitle")} />
      <SearchInput label={t("desires.search")} value={text} onChange={setText} />
      <QueryView query={query}>{() => DESIRE_KINDS.map(kindCard)}</QueryView>
      {editing && (
        <DesireDialog
          desire={editing.desire}
          blank={{
            kind: editing.kind,
            label: "",
            labelEs: "",
            order: Math.max(-1, ...ofKind(editing.kind).map(({ order }) => order)) + 1,
          }}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
