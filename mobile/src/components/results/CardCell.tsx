import { memo } from "react";
import { View } from "react-native";
import { shallow } from "zustand/shallow";
import type { CardProps } from "./cardProps";
import { RoomGridCard } from "./RoomGridCard";
import { RoomListCard } from "./RoomListCard";
import { CARD_GAP, MIN_ROW_HEIGHT } from "./useColumns";

type Props = CardProps & {
  layout: "list" | "grid";
  /** Out of view for now: the cell stays as it is, and a new one only holds its place. */
  waits: boolean;
};

const CELL = { flexGrow: 1, padding: CARD_GAP / 2 };

export const CardCell = memo(
  function CardCell({ layout, waits, ...card }: Props) {
    if (waits) return <View style={{ height: MIN_ROW_HEIGHT[layout] }} />;
    const Card = layout === "list" ? RoomListCard : RoomGridCard;
    return (
      <View style={CELL}>
        <Card {...card} />
      </View>
    );
  },
  (before, after) => after.waits || shallow(before, after),
);
