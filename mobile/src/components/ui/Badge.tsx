import { AppText } from "./AppText";
import { FILL_CLASSES, type FillTone } from "./tones";

type Props = { label: string; tone?: FillTone; className?: string };

export function Badge({ label, tone = "ink", className = "" }: Props) {
  return (
    <AppText
      size="hint"
      strong
      tone={tone}
      className={`overflow-hidden rounded-md px-1.5 py-0.5 ${FILL_CLASSES[tone]} ${className}`}
    >
      {label}
    </AppText>
  );
}
