import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import type { ToastAction } from "@/lib/toast";

function MessageToast({
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>) {
  const { action } = props;
  if (!isVisible) return null;
  return (
    <View role="alert" className="mx-4 max-w-md flex-row items-center gap-2 rounded-xl bg-ink px-4">
      <AppText tone="surface" className="shrink py-3">
        {text1}
      </AppText>
      {action && (
        <Touchable
          className="min-h-11 justify-center pl-3"
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText tone="surface" strong className="underline">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const config = {
  message: (params: Parameters<typeof MessageToast>[0]) => <MessageToast {...params} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // Above the pinned main action. The default type would wait off screen, as a stop for Tab.
  return (
    <Toast type="message" config={config} position="bottom" bottomOffset={insets.bottom + 84} />
  );
}
