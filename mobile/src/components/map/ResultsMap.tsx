import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutChangeEvent } from "react-native";
import { Strip } from "@/components/ui/Strip";
import type { Size } from "./camera";
import { useMapProblem } from "./MapCanvas";
import { SizedMap, type MapContent } from "./SizedMap";

type Props = MapContent & {
  /** The same rooms as a list, for when no map can be drawn. */
  fallback: ReactNode;
};

export function ResultsMap({ fallback, ...content }: Props) {
  const { t } = useTranslation();
  const { problem, retry } = useMapProblem();
  const [size, setSize] = useState<Size>();

  if (problem) {
    const action = retry && { label: t("common.retry"), onPress: retry };
    return (
      <>
        <Strip icon="map-outline" message={t(`map.${problem}`)} action={action} />
        {fallback}
      </>
    );
  }

  const measure = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // Under another screen a browser reports no size, and the map must stay as it was left.
    const isNew = width !== size?.width || height !== size.height;
    if (isNew && width > 0 && height > 0) setSize({ width, height });
  };
  return (
    <View testID="results-map" className="flex-1 overflow-hidden bg-map-land" onLayout={measure}>
      {size && <SizedMap {...content} size={size} />}
    </View>
  );
}
