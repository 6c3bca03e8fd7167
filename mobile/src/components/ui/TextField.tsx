import { TextInput, type TextInputProps } from "react-native";
import { useColours } from "@/hooks/useColours";
import { Field, inputClasses, type FieldProps } from "./Field";

type Props = FieldProps & TextInputProps;

export function TextField({ label, hint, error, counter, ...input }: Props) {
  const colours = useColours();
  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colours.muted}
        textAlignVertical={input.multiline ? "top" : "center"}
        className={`${inputClasses(error)} ${input.multiline ? "h-24" : ""}`}
        {...input}
      />
    </Field>
  );
}
