import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  /** The way forward. */
  children?: ReactNode;
};

export function EmptyNotice({ icon, title, message, children }: Props) {
  return (
    <ScrollView contentContainerClassName="w-full max-w-md grow justify-center self-center px-4 pb-24 pt-8">
      <View className="items-center gap-2">
        <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-tint">
          <Icon name={icon} size={36} tone="primary" />
        </View>
        <AppText role="heading" aria-level={2} size="title" strong className="text-center">
          {title}
        </AppText>
        {message && (
          <AppText tone="muted" className="text-center">
            {message}
          </AppText>
        )}
      </View>
      <View className="mt-6 gap-3">{children}</View>
    </ScrollView>
  );
}
