import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export type ToastAction = { label: string; onPress: () => void };

export function showToast(message: string, action?: ToastAction) {
  Toast.show({
    type: "message",
    text1: message,
    props: { action },
    visibilityTime: action ? 6000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}
