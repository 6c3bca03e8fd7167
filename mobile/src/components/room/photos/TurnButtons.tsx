import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";

type Props = { count: number; at: number; onTurn: (at: number) => void };

export const turned = (at: number, by: number, count: number) => (at + by + count) % count;

/** `‹ 2/4 ›` over a photo. Past either end it goes round. */
export function TurnButtons({ count, at, onTurn }: Props) {
  const { t } = useTranslation();
  if (count < 2) return null;
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        look="onPhoto"
        label={t("room.previous")}
        onPress={() => onTurn(turned(at, -1, count))}
      />
      <AppText
        aria-live="polite"
        size="hint"
        tone="on-hero"
        strong
        maxFontSizeMultiplier={1.5}
        className="overflow-hidden rounded-xl bg-black/60 px-2 py-1"
      >
        {`${at + 1}/${count}`}
      </AppText>
      <IconButton
        icon="chevron-forward"
        look="onPhoto"
        label={t("room.next")}
        onPress={() => onTurn(turned(at, 1, count))}
      />
    </View>
  );
}
