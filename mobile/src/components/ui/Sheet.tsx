import { Modal, Platform } from "react-native";
import { SheetFrame, type SheetProps } from "./SheetFrame";

/** Open for as long as it is mounted. Back, Escape and the scrim call `onClose`. */
export function Sheet(props: SheetProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // A browser's modal ignores Escape and focus until its animation ends.
      animationType={Platform.OS === "web" ? "none" : "fade"}
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetFrame {...props} />
    </Modal>
  );
}
