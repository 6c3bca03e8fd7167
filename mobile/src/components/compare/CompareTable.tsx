import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { listingFacts } from "@/components/catalogue/listingFacts";
import type { ChosenDay } from "@/components/room/useChosenDay";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import type { RoomOnScreen } from "@/hooks/useRoom";
import { useTextScale } from "@/hooks/useTextScale";
import { openRoute } from "@/lib/outsideApps";
import { useNow, useToday } from "@/store/clockStore";
import { useOrigin } from "@/store/positionStore";
import { ComparedRoom } from "./ComparedRoom";
import { compareRows, type Cell } from "./compareRows";

/** Three of these fit 320 points. With enlarged text the table scrolls sideways instead. */
const LEAST_COLUMN = 96;

type Props = { rooms: RoomOnScreen[]; day: ChosenDay; onRemove: (id: string) => void };

/** Each line's title sits above its values, which leaves the whole width to the rooms. */
export function CompareTable({ rooms, day, onRemove }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const origin = useOrigin();
  const minWidth = rooms.length * LEAST_COLUMN * useTextScale();
  const columns = rooms.map(({ id, listing, prices }) => ({
    id,
    compared: listing && { ...listing, facts: listingFacts(t, listing, { origin, now, prices }) },
  }));
  const isToday = day.shown === useToday();
  const rows = compareRows(t, { date: day.shown, isToday, hasPosition: origin !== null });
  return (
    <ScrollView horizontal contentContainerStyle={{ width: "100%", minWidth }}>
      <View
        role="table"
        aria-label={t("compare.title")}
        className="flex-1 rounded-xl border border-line bg-surface"
      >
        <View role="row" className="flex-row gap-2 p-2">
          {rooms.map((shown) => (
            <ComparedRoom
              key={shown.id}
              shown={shown}
              date={day.date}
              onRemove={() => onRemove(shown.id)}
            />
          ))}
        </View>
        {rows.map(({ title, isPrice, cellOf }) => (
          <View key={title} role="row" className="border-t border-line px-2 py-2.5">
            <AppText aria-hidden size="hint" tone="muted" strong className="mb-1 uppercase">
              {title}
            </AppText>
            <View className="flex-row gap-2">
              {columns.map(({ id, compared }) => (
                <TableCell
                  key={id}
                  subject={`${title}, ${compared?.room.name ?? t("room.title")}`}
                  cell={compared ? cellOf(compared) : { note: "–" }}
                  isPrice={isPrice}
                />
              ))}
            </View>
          </View>
        ))}
        <View role="row" className="flex-row gap-2 border-t border-line px-2 py-1.5">
          {rooms.map(({ id, listing }) => (
            <View key={id} role="cell" className="flex-1">
              {listing && (
                <IconButton
                  icon="navigate"
                  look="tinted"
                  label={t("room.routeTo", { name: listing.venue.name })}
                  className="-ml-1"
                  onPress={() => void openRoute(listing.venue)}
                />
              )}
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

type CellProps = { subject: string; cell: Cell; isPrice?: boolean };

function TableCell({ subject, cell, isPrice }: CellProps) {
  const { value, isStarred, note, noteTone = "muted" } = cell;
  const said = [value, note].filter(Boolean).join(", ");
  return (
    <View accessible role="cell" aria-label={`${subject}: ${said}`} className="flex-1">
      {Boolean(value) && (
        <AppText strong size={isPrice ? "name" : "label"} tone={isPrice ? "primary" : "ink"}>
          {isStarred && <Icon name="star" size={14} tone="star" />}
          {isStarred ? ` ${value}` : value}
        </AppText>
      )}
      {Boolean(note) && (
        <AppText size="hint" tone={noteTone}>
          {note}
        </AppText>
      )}
    </View>
  );
}
