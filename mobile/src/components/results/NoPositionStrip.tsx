import { useTranslation } from "react-i18next";
import { Strip } from "@/components/ui/Strip";
import { usePositionProblem } from "@/store/positionStore";

/** Why the cards show no distance. `onFix` leads to the way forward. */
export function NoPositionStrip({ onFix }: { onFix: () => void }) {
  const { t } = useTranslation();
  const problem = usePositionProblem();
  return (
    <Strip
      icon="navigate-outline"
      message={t(`position.${problem ?? "locating"}.title`)}
      action={problem && { label: t("position.fix"), onPress: onFix }}
    />
  );
}
