import { Drawer } from "expo-router/drawer";
import { useTranslation } from "react-i18next";
import { DrawerMenu } from "@/components/shell/DrawerMenu";

export default function DrawerLayout() {
  const { t } = useTranslation();
  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: { width: 280 },
        overlayAccessibilityLabel: t("common.close"),
      }}
    />
  );
}
