import { useEffect, useRef, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  View,
  type LayoutChangeEvent,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./AppText";

export type SheetProps = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons pinned under the content, in one row. Give each `flex-1`. */
  footer?: ReactNode;
  /** The content ends in a text field, which stays in view when the keyboard takes its space. */
  endsInField?: boolean;
};

const IS_WEB = Platform.OS === "web";

/** In a browser a `Pressable` can take focus, and Enter would then close the sheet. */
const Scrim = ({ onPress }: { onPress: () => void }) =>
  IS_WEB ? (
    <View className="absolute inset-0" {...{ onClick: onPress }} />
  ) : (
    <Pressable accessible={false} className="absolute inset-0" onPress={onPress} />
  );

/** In a browser, focus starts here, and comes back when new content replaces the focused control. */
function Heading({ title, subtitle }: Pick<SheetProps, "title" | "subtitle">) {
  const heading = useRef<View>(null);
  useEffect(() => {
    if (IS_WEB && document.activeElement === document.body) heading.current?.focus();
  }, [title]);
  return (
    <View ref={heading} tabIndex={-1} className="gap-0.5" style={{ outlineWidth: 0 }}>
      <AppText role="heading" aria-level={2} size="title" strong className="text-center">
        {title}
      </AppText>
      {subtitle && (
        <AppText tone="muted" className="text-center">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

/** A sheet's scrim and panel, to go inside `Sheet` or `SheetRoute`. */
export function SheetFrame({
  title,
  subtitle,
  onClose,
  children,
  footer,
  endsInField,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const content = useRef<ScrollView>(null);
  const lastHeight = useRef(0);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (endsInField && layout.height < lastHeight.current) content.current?.scrollToEnd();
    lastHeight.current = layout.height;
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 justify-end bg-black/40" style={{ paddingTop: insets.top + 24 }}>
        <Scrim onPress={onClose} />
        <View
          onAccessibilityEscape={onClose}
          className="w-full max-w-column shrink self-center rounded-t-2xl bg-surface"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <ScrollView
            ref={content}
            onLayout={onLayout}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4 pt-5"
          >
            <Heading title={title} subtitle={subtitle} />
            {children}
          </ScrollView>
          {footer && <View className="flex-row gap-3 px-4 pt-4">{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
