import { CATALOGUE_LIMITS } from "@lhf/domain/catalogueRules";
import { Plus, Trash2 } from "lucide-react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/forms/TextField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import type { RoomValues } from "@/lib/recordKinds";

export function StaysField() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<RoomValues, "stayOptions">({
    name: "stayOptions",
  });
  return (
    <Card
      title={t("fields.stayOptions")}
      hint={t("stays.hint")}
      action={
        <Button
          icon={Plus}
          disabled={fields.length >= CATALOGUE_LIMITS.staysPerRoom}
          onClick={() => append({ hours: "", label: "" })}
        >
          {t("stays.add")}
        </Button>
      }
    >
      {fields.map((stay, position) => (
        <div
          key={stay.id}
          role="group"
          aria-label={t("stays.numbered", { number: position + 1 })}
          className="grid max-w-xl grid-cols-[3.5rem_1fr_auto] items-start gap-2 sm:grid-cols-[6rem_1fr_auto] sm:gap-3"
        >
          <TextField
            name={`stayOptions.${position}.hours`}
            label={t("stays.hours")}
            inputMode="numeric"
          />
          <TextField name={`stayOptions.${position}.label`} label={t("stays.label")} />
          <div className="pt-6">
            <IconButton
              icon={Trash2}
              label={t("stays.remove")}
              disabled={fields.length === 1}
              onClick={() => remove(position)}
            />
          </div>
        </div>
      ))}
    </Card>
  );
}
