import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { formatDate } from "@/i18n/format";
import { AppText } from "./AppText";
import { Field, inputClasses } from "./Field";
import type { PickerFieldProps } from "./PickerField.types";
import { Touchable } from "./Touchable";

// The picker is run in UTC, so its fields are the city's wall clock whatever the device's zone.
const toPicker = (mode: PickerFieldProps["mode"], value: string) =>
  new Date(mode === "date" ? `${value}T12:00:00Z` : `2027-01-15T${value}:00Z`);

export function PickerField({ mode, value, onChange, min, ...field }: PickerFieldProps) {
  const { t } = useTranslation();
  const picker = {
    mode,
    timeZoneName: "UTC",
    value: toPicker(mode, value),
    minimumDate: min ? new Date(`${min}T00:00:00Z`) : undefined,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(
        mode === "date" ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16),
      ),
  };
  const shown = mode === "date" ? formatDate(t, value) : value;
  return (
    <Field {...field}>
      {Platform.OS === "android" ? (
        <Touchable
          aria-label={`${field.label}: ${shown}`}
          className={`justify-center ${inputClasses(field.error)}`}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
        >
          <AppText size="name">{shown}</AppText>
        </Touchable>
      ) : (
        <View className="min-h-12 items-start justify-center">
          <DateTimePicker
            {...picker}
            aria-label={field.label}
            display="compact"
            locale={t("common.locale")}
          />
        </View>
      )}
    </Field>
  );
}
