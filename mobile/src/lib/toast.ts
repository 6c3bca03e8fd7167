import { t } from "i18next";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export type ToastAction = { label: string; onPress: () => void };

export function showToast(message: string, action?: ToastAction, { autoHide = true } = {}) {
  Toast.show({
    type: "message",
    text1: message,
    props: { action },
    autoHide,
    visibilityTime: action ? 6000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** For something to read out or copy down: it stays until it is closed. */
export const showNote = (message: string) =>
  showToast(message, { label: t("common.close"), onPress: Toast.hide }, { autoHide: false });
