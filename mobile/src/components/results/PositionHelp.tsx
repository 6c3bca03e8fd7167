import { openSettings, sendIntent } from "expo-linking";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyNotice } from "@/components/ui/EmptyNotice";
import { locate, watchSettings } from "@/lib/location/locator";
import type { PositionProblem } from "@/store/positionStore";

type Props = { problem: PositionProblem; onBrowse: () => void };

/** Only Android lets an app open the page that has the device's own switch. */
const openSettingsFor = (problem: PositionProblem) =>
  problem === "switchedOff" && Platform.OS === "android"
    ? sendIntent("android.settings.LOCATION_SOURCE_SETTINGS").catch(() => openSettings())
    : openSettings();

/** Nearest now has nothing to show without a position: say why, and how to get one. */
export function PositionHelp({ problem, onBrowse }: Props) {
  const { t } = useTranslation();
  useEffect(() => watchSettings(), []);
  // A page cannot open the browser's settings, so it says where they are.
  const isWeb = Platform.OS === "web";
  const offersSettings = !isWeb && problem !== "timedOut";
  return (
    <EmptyNotice
      icon="navigate-outline"
      title={t(`position.${problem}.title`)}
      message={t(`position.${problem}.${isWeb ? "webHint" : "hint"}`)}
    >
      {offersSettings && (
        <Button label={t("position.openSettings")} onPress={() => void openSettingsFor(problem)} />
      )}
      <Button
        kind={offersSettings ? "secondary" : "primary"}
        label={t(problem === "denied" ? "position.allow" : "position.tryAgain")}
        onPress={() => void locate({ ask: true })}
      />
      <Button kind="quiet" label={t("position.browse")} onPress={onBrowse} />
    </EmptyNotice>
  );
}
