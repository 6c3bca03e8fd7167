import type { EditorRoom } from "@lhf/domain/editorApi";
import { useIsMutating } from "@tanstack/react-query";
import { useRouter } from "next/navigation";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { hasCode } from "@/api/client";
import { ChipsField } from "@/components/forms/ChipsField";
import { SaveBar } from "@/components/forms/SaveBar";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { CheckboxRow } from "@/components/ui/CheckboxRow";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { QueryView } from "@/components/ui/QueryView";
import { useDesires } from "@/hooks/useDesires";
import { useRecordForm } from "@/hooks/useRecordForm";
import { PATHS } from "@/lib/paths";
import { blankRoom, ROOM_KIND } from "@/lib/recordKinds";
import { PhotosField, UPLOADS } from "./PhotosField";
import { StaysField } from "./StaysField";
import { VenueField } from "./VenueField";

type RoomFormProps = { room?: EditorRoom; venueId?: string };

export function RoomForm({ room, venueId }: RoomFormProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const desires = useDesires();
  const isUploading = useIsMutating(UPLOADS) > 0;
  const { form, state, submit, dismissError } = useRecordForm(ROOM_KIND, {
    record: room,
    blank: blankRoom(venueId),
    onSaved: (saved) => room ?? router.replace(PATHS.prices(saved.id)),
  });
  const clearsPrices = hasCode(state.error, "clears_prices");

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit()} className="space-y-5">
        <Card title={t("form.details")}>
          <div className="grid gap-4 sm:grid-cols-2">
            <TextField name="name" label={t("fields.name")} />
            <VenueField />
          </div>
          <CheckboxRow
            label={t("fields.active")}
            hint={t("rooms.activeHint")}
            {...form.register("active")}
          />
        </Card>
        <Card title={t("desires.title")} hint={t("rooms.desiresHint")}>
          <QueryView query={desires.query}>
            {() => (
              <>
                <ChipsField
                  name="moods"
                  label={t("fields.moods")}
                  options={desires.choicesOf("mood")}
                />
                <ChipsField
                  name="attractions"
                  label={t("fields.attractions")}
                  options={desires.choicesOf("attraction")}
                />
              </>
            )}
          </QueryView>
        </Card>
        <StaysField />
        <PhotosField />
        <SaveBar
          state={{
            ...state,
            isSaving: state.isSaving || isUploading,
            error: clearsPrices ? null : state.error,
          }}
          label={room ? undefined : t("rooms.saveAndPrice")}
        />
      </form>
      {clearsPrices && (
        <ConfirmDialog
          title={t("stays.clearTitle")}
          description={t("errors.clears_prices")}
          confirmLabel={t("stays.clearConfirm")}
          onConfirm={submit({ allowClear: true })}
          onClose={dismissError}
        />
      )}
    </FormProvider>
  );
}
