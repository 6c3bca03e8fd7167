import type { Listing } from "@lhf/domain/matching";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { startTransition, useEffect, useRef, useState, type ReactElement } from "react";
import { RefreshControl } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ListCell } from "@/components/ui/ListCell";
import { useColours } from "@/hooks/useColours";
import { afterPaint } from "@/lib/afterPaint";
import type { CardProps } from "./cardProps";
import { CardCell } from "./CardCell";
import { CARD_GAP, useColumns } from "./useColumns";
import type { Refresh } from "./useRefresh";

type Props = Omit<CardProps, "listing" | "isCramped"> & {
  layout: "list" | "grid";
  listings: Listing[];
  /** A new key starts again from the top. */
  searchKey: string;
  footer: ReactElement;
  refresh: Refresh;
  onDrag: () => void;
};

const FROM_THE_TOP = { disabled: true };
const roomIdOf = ({ room }: Listing) => room.id;

export function ResultsList({
  layout,
  listings,
  searchKey,
  footer,
  refresh,
  onDrag,
  origin,
  now,
  prices,
  date,
}: Props) {
  const list = useRef<FlashListRef<Listing>>(null);
  const insets = useSafeAreaInsets();
  const colours = useColours();
  const { columns, sidePadding, isCramped, cardsInView } = useColumns(layout);

  // A new search draws the cards in view first. The rest follow its paint, or a scroll.
  const [drawnKey, setDrawnKey] = useState<string>();
  const isCatchingUp = drawnKey !== searchKey;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
    return afterPaint(() => startTransition(() => setDrawnKey(searchKey)));
  }, [searchKey]);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      testID={`results-${layout}`}
      data={listings}
      numColumns={columns}
      overrideProps={{ initialDrawBatchSize: cardsInView / columns }}
      keyExtractor={roomIdOf}
      maintainVisibleContentPosition={FROM_THE_TOP}
      renderItem={({ item, index }) => (
        <CardCell
          layout={layout}
          waits={isCatchingUp && index >= cardsInView}
          listing={item}
          origin={origin}
          now={now}
          prices={prices}
          date={date}
          isCramped={isCramped}
        />
      )}
      ListFooterComponent={footer}
      contentContainerStyle={{
        paddingHorizontal: sidePadding,
        paddingTop: CARD_GAP / 2,
        paddingBottom: insets.bottom + 24,
      }}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={refresh.run}
          tintColor={colours.primary}
          colors={[colours.primary]}
          progressBackgroundColor={colours.surface}
        />
      }
      onScroll={({ nativeEvent }) => {
        if (isCatchingUp && nativeEvent.contentOffset.y > 0) setDrawnKey(searchKey);
      }}
      onScrollBeginDrag={onDrag}
    />
  );
}
