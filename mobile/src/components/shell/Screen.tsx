import { useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { useTextScale } from "@/hooks/useTextScale";
import { goBack } from "@/lib/navigation";
import { StatusStrips } from "./StatusStrips";

const NARROW = 360;
const SHORT_TITLE = 10;

type Props = {
  title: string;
  /** Drawer screens lead with the menu, the others with Back. */
  leading: "menu" | "back";
  /** At the end of the title's row. */
  actions?: ReactNode;
  /** Under the title, inside the header. */
  toolbar?: ReactNode;
  /** The main action, pinned at the bottom. Without it, content keeps clear of the home bar itself. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({ title, leading, actions, toolbar, footer, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const insets = useSafeAreaInsets();
  const isTight = actions !== undefined && width < NARROW * textScale;
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="border-b border-line bg-surface" style={{ paddingTop: insets.top }}>
        <View className="w-full max-w-column self-center">
          <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-3">
            {leading === "menu" ? (
              <IconButton
                icon="menu"
                label={t("common.menu")}
                onPress={() => navigation.dispatch({ type: "OPEN_DRAWER" })}
              />
            ) : (
              <IconButton icon="arrow-back" label={t("common.back")} onPress={goBack} />
            )}
            <AppText
              role="heading"
              aria-live="polite"
              size={!isTight ? "title" : title.length > SHORT_TITLE ? "label" : "name"}
              strong
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
              className="min-w-0 flex-1"
            >
              {title}
            </AppText>
            {actions}
          </View>
          {toolbar}
        </View>
      </View>
      <StatusStrips />
      <View role="main" className="flex-1">
        {children}
      </View>
      {footer && (
        <View
          className="w-full max-w-column self-center px-4 pt-2"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          {footer}
        </View>
      )}
    </View>
  );
}
