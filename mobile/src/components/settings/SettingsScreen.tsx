import { LAYOUTS } from "@lhf/domain/member";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SignOutButton } from "@/components/account/SignOutButton";
import { DistanceSlider } from "@/components/catalogue/DistanceSlider";
import { LAYOUT_ICONS } from "@/components/results/LayoutSwitch";
import { Screen } from "@/components/shell/Screen";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { SectionCard } from "@/components/ui/SectionCard";
import { openSignIn } from "@/lib/member/signInProgress";
import { LANGUAGES, useDeviceStore } from "@/store/deviceStore";
import { useIsMember } from "@/store/memberStore";
import { usePreferencesStore } from "@/store/preferencesStore";

/** Each in its own tongue, for someone who cannot read the present one. */
const LANGUAGE_NAMES = { es: "Español", en: "English" };

export function SettingsScreen() {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const chosenLayout = usePreferencesStore(({ layout }) => layout);
  const chosenLanguage = useDeviceStore(({ language }) => language);
  return (
    <Screen title={t("common.drawer.settings")} leading="menu">
      <ScrollColumn>
        <SectionCard title={t("results.limit")} hint={t("settings.distanceHint")}>
          <DistanceSlider />
        </SectionCard>
        <SectionCard title={t("settings.layout")}>
          <View
            role="radiogroup"
            aria-label={t("settings.layout")}
            className="flex-row flex-wrap gap-x-2"
          >
            {LAYOUTS.map((layout) => (
              <Chip
                key={layout}
                role="radio"
                icon={LAYOUT_ICONS[layout]}
                label={t(`results.layouts.${layout}`)}
                chosen={layout === chosenLayout}
                onPress={() => usePreferencesStore.setState({ layout })}
              />
            ))}
          </View>
        </SectionCard>
        <SectionCard title={t("settings.language")}>
          <View
            role="radiogroup"
            aria-label={t("settings.language")}
            className="flex-row flex-wrap gap-x-2"
          >
            {[...LANGUAGES, null].map((language) => (
              <Chip
                key={language}
                role="radio"
                label={language ? LANGUAGE_NAMES[language] : t("settings.deviceLanguage")}
                chosen={language === chosenLanguage}
                onPress={() => useDeviceStore.setState({ language })}
              />
            ))}
          </View>
        </SectionCard>
        <AppText tone="muted" className="text-center">
          {t(isMember ? "settings.synced" : "settings.local")}
        </AppText>
        {isMember ? (
          <SignOutButton />
        ) : (
          <Button kind="secondary" label={t("account.signIn")} onPress={() => openSignIn()} />
        )}
      </ScrollColumn>
    </Screen>
  );
}
