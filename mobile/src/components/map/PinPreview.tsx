import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, PanResponder, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { FLOATING, FLOATING_PILL } from "./floating";
import { usePreviewFocus } from "./usePreviewFocus";

type Props = {
  venueName: string;
  page: number;
  pages: number;
  onTurn: (by: number) => void;
  onClose: () => void;
  children: ReactNode;
};

const SWIPE = { starts: 12, turns: 40 };

/** The chosen pin's rooms, one card at a time, over the foot of the map. */
export function PinPreview({ venueName, page, pages, onTurn, onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const focus = usePreviewFocus({ venueName, onTurn, onClose });
  const position = t("map.page", { page: page + 1, count: pages });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${venueName}, ${position}`);
  }, [venueName, position]);

  const [isSwiping, setIsSwiping] = useState(false);
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > SWIPE.starts && Math.abs(dx) > Math.abs(dy),
        onPanResponderGrant: () => setIsSwiping(true),
        onPanResponderTerminate: () => setIsSwiping(false),
        onPanResponderRelease: (_, { dx }) => {
          setIsSwiping(false);
          if (Math.abs(dx) > SWIPE.turns) onTurn(dx < 0 ? 1 : -1);
        },
      }),
    [onTurn],
  );

  return (
    <View
      {...focus}
      role="group"
      aria-label={venueName}
      testID="pin-preview"
      pointerEvents="box-none"
      className="absolute bottom-0 z-10 max-h-full w-full max-w-[480px] gap-2 self-center px-3 outline-none"
      style={{ paddingBottom: insets.bottom + 20 }}
    >
      <View pointerEvents="box-none" className="flex-row items-center justify-between gap-2">
        <View pointerEvents="none" className="w-11 shrink-[100]" />
        {pages > 1 && (
          <View className={`shrink flex-row items-center ${FLOATING_PILL}`} style={FLOATING}>
            <IconButton icon="chevron-back" label={t("map.previous")} onPress={() => onTurn(-1)} />
            <AppText aria-live="polite" size="hint" strong className="shrink text-center">
              {position}
            </AppText>
            <IconButton icon="chevron-forward" label={t("map.next")} onPress={() => onTurn(1)} />
          </View>
        )}
        <View className={FLOATING_PILL} style={FLOATING}>
          <IconButton icon="close" label={t("map.closePreview")} onPress={onClose} />
        </View>
      </View>
      <ScrollView bounces={false} className="grow-0 rounded-xl" style={FLOATING}>
        <View className="select-none" {...swipe.panHandlers}>
          {/* A mouse let go over the card would click it. */}
          <View pointerEvents={isSwiping ? "none" : "auto"}>{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}
