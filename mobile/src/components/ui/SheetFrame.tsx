import type { ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./AppText";

export type SheetProps = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons pinned under the content, in one row. Give each `flex-1`. */
  footer?: ReactNode;
};

/** A sheet's scrim and panel. A modal route renders it directly; `Sheet` wraps it for the rest. */
export function SheetFrame({ title, subtitle, onClose, children, footer }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 justify-end bg-black/40" style={{ paddingTop: insets.top + 24 }}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="absolute inset-0"
          onPress={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          className="w-full max-w-column shrink self-center rounded-t-2xl bg-surface"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4 pt-5"
          >
            <View className="gap-0.5">
              <AppText role="heading" aria-level={2} size="title" strong className="text-center">
                {title}
              </AppText>
              {subtitle && (
                <AppText tone="muted" className="text-center">
                  {subtitle}
                </AppText>
              )}
            </View>
            {children}
          </ScrollView>
          {footer && <View className="flex-row gap-3 px-4 pt-4">{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
