import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FullPage } from "@/components/shell/FullPage";
import { Button } from "@/components/ui/Button";
import { useDeviceStore } from "@/store/deviceStore";

const confirmAge = () => useDeviceStore.setState({ ageConfirmedAt: new Date().toISOString() });

export function AgeGate() {
  const { t } = useTranslation();
  // Not saved: the next launch asks again.
  const [hasExited, setHasExited] = useState(false);
  if (hasExited) {
    return (
      <FullPage
        icon="lock-closed-outline"
        title={t("onboarding.blocked")}
        message={t("onboarding.blockedHint")}
      />
    );
  }
  return (
    <FullPage
      icon="moon-outline"
      title={t("onboarding.ageQuestion")}
      message={t("onboarding.ageHint")}
    >
      <Button label={t("onboarding.yes")} onPress={confirmAge} />
      <Button kind="secondary" label={t("onboarding.exit")} onPress={() => setHasExited(true)} />
    </FullPage>
  );
}
