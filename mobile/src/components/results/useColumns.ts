import type { Layout } from "@lhf/domain/member";
import { useWindowDimensions } from "react-native";
import { useTextScale } from "@/hooks/useTextScale";

export const CARD_GAP = 12;
/** A row of cards with its gap, when no line wraps. */
export const MIN_ROW_HEIGHT = { list: 154, grid: 246 };
const MIN_HEADER_HEIGHT = 148;
const GUTTER = 16;
const MAX_WIDTH = { list: 640, grid: 1120 };
const GRID_CARD = { narrowest: 136, roomy: 200 };
const NARROWEST_LIST = 270;

/** How many cards go side by side, and the padding that centres them. A card brings half a gap. */
export function useColumns(layout: Exclude<Layout, "map">) {
  const { width: screen, height } = useWindowDimensions();
  const scale = useTextScale();
  const width = Math.min(screen, MAX_WIDTH[layout]);
  const fit = (card: number) =>
    Math.floor((width - 2 * GUTTER + CARD_GAP) / (card * scale + CARD_GAP));
  const columns =
    layout === "list"
      ? 1
      : Math.max(1, Math.min(2, fit(GRID_CARD.narrowest)), fit(GRID_CARD.roomy));
  return {
    columns,
    sidePadding: (screen - width) / 2 + GUTTER - CARD_GAP / 2,
    isCramped: width < NARROWEST_LIST * scale,
    cardsInView: columns * Math.ceil((height - MIN_HEADER_HEIGHT) / MIN_ROW_HEIGHT[layout]),
  };
}
