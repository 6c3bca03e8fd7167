import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";

type Props = { title?: string; hint?: string; children: ReactNode };

export function SectionCard({ title, hint, children }: Props) {
  return (
    <View className="gap-3 rounded-xl border border-line bg-surface p-4">
      {title && (
        <View className="gap-1">
          <AppText role="heading" aria-level={2} size="name" strong>
            {title}
          </AppText>
          {hint && <AppText tone="muted">{hint}</AppText>}
        </View>
      )}
      {children}
    </View>
  );
}
