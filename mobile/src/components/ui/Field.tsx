import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";

export type FieldProps = { label: string; hint?: string; error?: string; counter?: string };

export const inputClasses = (error?: string) =>
  `min-h-12 rounded-xl border bg-page px-3 py-2.5 font-regular text-base text-ink ${error ? "border-danger" : "border-line"}`;

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  counter,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <AppText strong>{label}</AppText>
      {children}
      {Boolean(error || hint || counter) && (
        <View className="flex-row gap-3">
          <AppText
            role={error ? "alert" : undefined}
            size="hint"
            tone={error ? "danger" : "muted"}
            className="flex-1"
          >
            {error ?? hint}
          </AppText>
          {counter && (
            <AppText size="hint" tone={error ? "danger" : "muted"}>
              {counter}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
