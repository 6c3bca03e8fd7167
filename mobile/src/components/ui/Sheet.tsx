import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { SheetFrame, type SheetProps } from "./SheetFrame";

type LayerProps = { label: string; onClose: () => void; children: ReactNode };

/** In a browser it also traps focus, closes on Escape, and gives focus back. */
function ModalLayer({ label, onClose, children }: LayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // A browser's modal ignores Escape and focus until its animation ends.
      animationType={Platform.OS === "web" ? "none" : "fade"}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** Open for as long as it is mounted. Back, Escape and the scrim call `onClose`. */
export function Sheet(props: SheetProps) {
  return (
    <ModalLayer label={props.title} onClose={props.onClose}>
      <SheetFrame {...props} />
    </ModalLayer>
  );
}

/** The root of a modal route, around its `SheetFrame`. On phones the route is modal already. */
export function SheetRoute(props: LayerProps) {
  const isFocused = useIsFocused();
  if (Platform.OS !== "web") return props.children;
  // A modal would stay above a screen that is pushed over the route.
  return isFocused && <ModalLayer {...props} />;
}
