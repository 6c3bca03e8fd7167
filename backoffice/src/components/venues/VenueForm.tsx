import type { EditorVenue } from "@lhf/domain/editorApi";
import { positionProblem, zoneOfPosition } from "@lhf/domain/metroArea";
import { useRouter } from "next/navigation";
import { useRef, type ClipboardEvent } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChipsField } from "@/components/forms/ChipsField";
import { SaveBar } from "@/components/forms/SaveBar";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { QueryView } from "@/components/ui/QueryView";
import { useDesires } from "@/hooks/useDesires";
import { useRecordForm } from "@/hooks/useRecordForm";
import { PATHS } from "@/lib/paths";
import { BLANK_VENUE, VENUE_KIND } from "@/lib/recordKinds";
import { HoursField } from "./HoursField";

/** What a map puts on the clipboard: `19.4326, -99.1332`. */
const COORDINATE_PAIR = /^\s*([-−]?\d+\.\d+)[,;\s]+([-−]?\d+\.\d+)\s*$/;

type VenueFormProps = { venue?: EditorVenue };

export function VenueForm({ venue }: VenueFormProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const desires = useDesires();
  const { form, state, submit } = useRecordForm(VENUE_KIND, {
    record: venue,
    blank: BLANK_VENUE,
    onSaved: (saved) => venue ?? router.replace(PATHS.venue(saved.id)),
  });
  const isZoneChosen = useRef(venue !== undefined);
  const edited = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  function suggestZone() {
    const position = VENUE_KIND.toInput(form.getValues());
    if (isZoneChosen.current || positionProblem(position)) return;
    form.setValue("zone", zoneOfPosition(position), edited);
  }

  function pastePair(event: ClipboardEvent) {
    const [, lat, lon] = COORDINATE_PAIR.exec(event.clipboardData.getData("text")) ?? [];
    if (!lat || !lon) return;
    event.preventDefault();
    form.setValue("lat", lat, edited);
    form.setValue("lon", lon, edited);
    suggestZone();
  }

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit()} className="space-y-5">
        <Card title={t("form.details")}>
          <div className="grid gap-4 sm:grid-cols-2">
            <TextField name="name" label={t("fields.name")} />
            <TextField name="phoneForVenue" type="tel" label={t("fields.phoneForVenue")} />
            <TextField
              name="addressText"
              label={t("fields.addressText")}
              className="sm:col-span-2"
            />
          </div>
          <div className="grid gap-4 sm:grid-cols-2" onPaste={pastePair} onChange={suggestZone}>
            <TextField name="lat" label={t("fields.lat")} hint={t("venues.latHint")} />
            <TextField name="lon" label={t("fields.lon")} hint={t("venues.lonHint")} />
          </div>
          <div onClick={() => (isZoneChosen.current = true)}>
            <QueryView query={desires.query}>
              {() => (
                <ChipsField
                  name="zone"
                  label={t("fields.zone")}
                  options={desires.choicesOf("zone")}
                />
              )}
            </QueryView>
          </div>
        </Card>
        <HoursField />
        <SaveBar state={state} />
      </form>
    </FormProvider>
  );
}
