import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { ListCell } from "@/components/ui/ListCell";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { Button } from "@/components/ui/Button";
import { EmptyNotice } from "@/components/ui/EmptyNotice";
import type { IconName } from "@/components/ui/Icon";
import { Skeleton } from "@/components/ui/Skeleton";
import { useMemberScreen } from "@/hooks/useMemberScreen";
import { openSignIn } from "@/lib/member/signInProgress";
import { memberSync, useIsMember, useMember } from "@/store/memberStore";

type Props<Item> = Pick<FlashListProps<Item>, "keyExtractor" | "renderItem" | "getItemType"> & {
  data: readonly Item[];
  empty: { icon: IconName; title: string; message: string };
};

const Gap = () => <View className="h-3" />;

/** A list of the member's own records, with its loading, failed, empty and guest states. */
export function MemberList<Item>({ empty, ...list }: Props<Item>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMember = useIsMember();
  const loaded = useMember((member) => member.loaded);
  const stalled = useMember((member) => member.stalled);
  const [refreshing, setRefreshing] = useState(false);
  useMemberScreen();

  function refresh() {
    setRefreshing(true);
    void memberSync.refresh().finally(() => setRefreshing(false));
  }

  if (list.data.length > 0) {
    return (
      <View className="w-full max-w-column flex-1 self-center">
        <FlashList
          CellRendererComponent={ListCell}
          {...list}
          ItemSeparatorComponent={Gap}
          contentContainerStyle={{ padding: 16, paddingBottom: insets.bottom + 16 }}
          // Left on, a record added at the top would arrive out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={refreshing}
          onRefresh={refresh}
        />
      </View>
    );
  }
  if (loaded) {
    return (
      <EmptyNotice {...empty}>
        <Button label={t("common.goHome")} onPress={() => router.navigate("/")} />
        {!isMember && (
          <Button kind="secondary" label={t("account.signIn")} onPress={() => openSignIn()} />
        )}
      </EmptyNotice>
    );
  }
  if (stalled) {
    return (
      <EmptyNotice
        icon="cloud-offline-outline"
        title={t("member.notLoaded")}
        message={t("catalogue.unreachableHint")}
      >
        <Button label={t("common.retry")} busy={refreshing} onPress={refresh} />
      </EmptyNotice>
    );
  }
  return (
    <ScrollColumn>
      {[1, 2, 3].map((row) => (
        <Skeleton key={row} className="h-24 rounded-xl" />
      ))}
    </ScrollColumn>
  );
}
