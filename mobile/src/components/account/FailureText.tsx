import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { describeRefusal } from "@/lib/member/describeRefusal";

type Props = { error: Error | null };

export function FailureText({ error }: Props) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <AppText role="alert" tone="danger">
      {describeRefusal(t, error)}
    </AppText>
  );
}
