import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StatusStrips } from "@/components/shell/StatusStrips";
import { AppText } from "@/components/ui/AppText";
import { IconButton, type IconButtonLook } from "@/components/ui/IconButton";
import { goBack } from "@/lib/navigation";

const BAR_HEIGHT = 56;
const COLUMN_WIDTH = 640;

type Props = {
  title: string;
  strips: ReactNode;
  photo: ReactNode;
  renderAction: (look: IconButtonLook) => ReactNode;
  footer: ReactNode;
  children: ReactNode;
};

/** A screen that opens on a photo. Its bar floats there, and turns solid as the photo scrolls away. */
export function PhotoPage({ title, strips, photo, renderAction, footer, children }: Props) {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const photoHeight = Math.round(Math.min(0.7 * Math.min(width, COLUMN_WIDTH), 0.45 * height));
  const [isSolid, setIsSolid] = useState(false);
  const look = isSolid ? "bare" : "onPhoto";
  return (
    <View
      className={`flex-1 ${isSolid ? "bg-surface" : "bg-page"}`}
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <StatusStrips />
      {strips}
      <View role="main" className="flex-1 bg-page">
        <View
          pointerEvents={isSolid ? "auto" : "box-none"}
          className={`absolute inset-x-0 top-0 z-10 border-b ${isSolid ? "border-line bg-surface" : "border-transparent bg-transparent"}`}
        >
          <View
            pointerEvents="box-none"
            className="w-full max-w-column flex-row items-center justify-between gap-1 self-center px-2"
            style={{ height: BAR_HEIGHT }}
          >
            <IconButton icon="arrow-back" look={look} label={t("common.back")} onPress={goBack} />
            {isSolid && (
              <AppText
                aria-hidden
                size="name"
                strong
                numberOfLines={1}
                maxFontSizeMultiplier={1.5}
                className="flex-1"
              >
                {title}
              </AppText>
            )}
            {renderAction(look)}
          </View>
        </View>
        <ScrollView
          scrollEventThrottle={1}
          contentContainerClassName="w-full max-w-column self-center"
          onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
            // A browser's last report may come once the screen is covered, and has no size.
            if (layoutMeasurement.height > 0)
              setIsSolid(contentOffset.y > photoHeight - BAR_HEIGHT);
          }}
        >
          <View style={{ height: photoHeight }}>{photo}</View>
          <View className="gap-4 p-4">{children}</View>
        </ScrollView>
        <View className="border-t border-line bg-surface" style={{ paddingBottom: bottom }}>
          <View className="w-full max-w-column self-center px-4 py-3">{footer}</View>
        </View>
      </View>
    </View>
  );
}
