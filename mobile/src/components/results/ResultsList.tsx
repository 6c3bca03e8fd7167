import type { Listing } from "@lhf/domain/matching";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { ListCell } from "@/components/ui/ListCell";
import { useEffect, useRef, type ReactElement } from "react";
import { RefreshControl, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColours } from "@/hooks/useColours";
import type { CardProps } from "./cardProps";
import { GridCard } from "./GridCard";
import { ListCard } from "./ListCard";
import { CARD_GAP, useColumns } from "./useColumns";
import type { Refresh } from "./useRefresh";

type Props = Omit<CardProps, "listing"> & {
  layout: "list" | "grid";
  listings: Listing[];
  /** A new key starts again from the top. */
  searchKey: string;
  footer: ReactElement;
  refresh: Refresh;
  onDrag: () => void;
};

const CELL = { flexGrow: 1, padding: CARD_GAP / 2 };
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
  const { columns, sidePadding } = useColumns(layout);
  const Card = layout === "list" ? ListCard : GridCard;

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [searchKey]);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      key={layout}
      ref={list}
      testID={`results-${layout}`}
      data={listings}
      numColumns={columns}
      keyExtractor={roomIdOf}
      maintainVisibleContentPosition={FROM_THE_TOP}
      renderItem={({ item }) => (
        <View style={CELL}>
          <Card listing={item} origin={origin} now={now} prices={prices} date={date} />
        </View>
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
      onScrollBeginDrag={onDrag}
    />
  );
}
