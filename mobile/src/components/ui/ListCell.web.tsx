import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from "react";
import { View, type ViewProps } from "react-native";
import { placeInReadingOrder } from "./readingOrder";

type Props = ViewProps & { index: number; ref?: Ref<View> };

/** FlashList's cell. */
export function ListCell({ onLayout, index, ref, ...props }: Props) {
  const cell = useRef<View>(null);
  useImperativeHandle(ref, () => cell.current!, []);
  useLayoutEffect(() => placeInReadingOrder(cell.current as unknown as Element, index), [index]);

  // A browser reports a layout late, and FlashList throws when that is for a cell that a shorter
  // list has since removed or moved.
  const current = useRef<ViewProps["onLayout"]>(undefined);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => {
      current.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} ref={cell} onLayout={(event) => current.current?.(event)} />;
}
