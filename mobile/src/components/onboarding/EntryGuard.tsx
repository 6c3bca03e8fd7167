import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FullPage } from "@/components/shell/FullPage";
import { Button } from "@/components/ui/Button";
import { keepLocating } from "@/lib/location/locator";
import { useDeviceStore } from "@/store/deviceStore";
import { AgeGate } from "./AgeGate";

/** Stands in place of every route until the first-launch steps are done, so a link keeps its target. */
export function EntryGuard({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isAdult = useDeviceStore((device) => device.ageConfirmedAt !== null);
  const isExplained = useDeviceStore((device) => device.locationExplained);
  const [isFirstLaunch] = useState(!isExplained);

  useEffect(() => {
    if (isAdult && isExplained) return keepLocating({ ask: isFirstLaunch });
  }, [isAdult, isExplained, isFirstLaunch]);

  if (!isAdult) return <AgeGate />;
  if (isExplained) return children;
  return (
    <FullPage
      icon="navigate-outline"
      title={t("onboarding.locationTitle")}
      message={t("onboarding.locationHint")}
    >
      <Button
        label={t("onboarding.continue")}
        onPress={() => useDeviceStore.setState({ locationExplained: true })}
      />
    </FullPage>
  );
}
