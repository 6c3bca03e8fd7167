import { useQuery } from "@tanstack/react-query";
import { ChevronsUpDown } from "lucide-react";
import { useId, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { venueCalls, venueListQuery } from "@/api/records";
import { FieldProblem } from "@/components/forms/FieldProblem";
import { ModalDialog } from "@/components/ui/ModalDialog";
import { QueryView } from "@/components/ui/QueryView";
import { SearchInput } from "@/components/ui/SearchInput";

function VenueChoices({ onChoose }: { onChoose: (id: string) => void }) {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const venues = useQuery(venueListQuery({ q, page: 1 }));
  return (
    <>
      <SearchInput label={t("venues.search")} value={q} onChange={setQ} />
      <div className="-m-1 h-72 overflow-y-auto p-1">
        <QueryView query={venues}>
          {({ items, total }) => (
            <>
              {items.map((venue) => (
                <button
                  key={venue.id}
                  type="button"
                  onClick={() => onChoose(venue.id)}
                  className="block min-h-11 w-full rounded-lg px-3 py-2 text-left hover:bg-page"
                >
                  <span className="block font-semibold">{venue.name}</span>
                  <span className="text-xs text-muted">{venue.addressText}</span>
                </button>
              ))}
              <p role="status" className="px-3 py-2 text-muted">
                {total === 0 && t("rooms.noVenue")}
                {total > items.length && t("rooms.moreVenues")}
              </p>
            </>
          )}
        </QueryView>
      </div>
    </>
  );
}

/** Searches on the server, since a catalogue has too many venues for a drop-down. */
export function VenueField() {
  const { t } = useTranslation();
  const id = useId();
  const {
    field: { value, onChange, ref },
    fieldState: { error },
  } = useController<{ venueId: string }>({ name: "venueId" });
  const venue = useQuery({ ...venueCalls.query(value), enabled: value !== "" });
  const [isChoosing, setChoosing] = useState(false);
  return (
    <div className="min-w-0">
      <p id={`${id}-label`} className="mb-1 font-semibold">
        {t("fields.venueId")}
      </p>
      <button
        id={id}
        ref={ref}
        type="button"
        aria-haspopup="dialog"
        aria-labelledby={`${id}-label ${id}`}
        onClick={() => setChoosing(true)}
        aria-describedby={error && `${id}-problem`}
        className={`control flex items-center justify-between gap-2 text-left ${error ? "!border-danger" : ""}`}
      >
        <span className="truncate">{venue.data?.name ?? (value || t("rooms.chooseVenue"))}</span>
        <ChevronsUpDown size={16} className="shrink-0 text-muted" />
      </button>
      <FieldProblem id={`${id}-problem`} code={error?.type} />
      {isChoosing && (
        <ModalDialog
          title={t("rooms.chooseVenue")}
          description={t("rooms.chooseVenueHint")}
          onClose={() => setChoosing(false)}
        >
          <VenueChoices
            onChoose={(venueId) => {
              onChange(venueId);
              setChoosing(false);
            }}
          />
        </ModalDialog>
      )}
    </div>
  );
}
