import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * FlashList's cell. A browser reports a layout late, and FlashList throws when that is for a cell
 * that a shorter list has since removed or moved.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const current = useRef<ViewProps["onLayout"]>(undefined);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => {
      current.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => current.current?.(event)} />;
}
