import { router, usePathname } from "expo-router";
import { useDrawerStatus, type DrawerContentComponentProps } from "expo-router/drawer";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";

const ENTRIES = [
  { name: "home", path: "/", icon: "home-outline" },
  { name: "favourites", path: "/favourites", icon: "heart-outline" },
  { name: "agenda", path: "/agenda", icon: "calendar-outline" },
  { name: "ratings", path: "/ratings", icon: "star-outline" },
  { name: "settings", path: "/settings", icon: "options-outline" },
  { name: "account", path: "/account", icon: "person-circle-outline" },
] as const;

function Entries({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  return (
    <ScrollView>
      <View
        role="navigation"
        className="gap-1 px-3"
        style={{ paddingTop: insets.top + 6, paddingBottom: insets.bottom }}
      >
        <IconButton icon="close" label={t("common.close")} className="mb-2" onPress={onClose} />
        {ENTRIES.map(({ name, path, icon }) => (
          <Touchable
            key={name}
            role="link"
            aria-label={t(`common.drawer.${name}`)}
            aria-current={path === pathname ? "page" : undefined}
            className={`min-h-12 flex-row items-center gap-3 rounded-xl px-3 ${path === pathname ? "bg-tint" : ""}`}
            onPress={() => {
              onClose();
              router.navigate(path);
            }}
          >
            <Icon name={icon} size={22} tone="primary" />
            <AppText size="name" strong className="flex-1">
              {t(`common.drawer.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

export function DrawerMenu({ navigation }: DrawerContentComponentProps) {
  // A closed drawer would stay within reach of the keyboard and screen readers.
  return useDrawerStatus() === "open" ? <Entries onClose={() => navigation.closeDrawer()} /> : null;
}
