import { cityDate } from "@lhf/domain/cityTime";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { passkeysQuery, removePasskey } from "@/api/account";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { SectionCard } from "@/components/ui/SectionCard";
import { formatDate } from "@/i18n/format";
import { createPasskey } from "@/lib/member/passkeys";
import { canUsePasskeys } from "@/lib/member/passkeySupport";
import { showToast } from "@/lib/toast";
import { FailureText } from "./FailureText";

type Props = { memberId: string };

export function PasskeysCard({ memberId }: Props) {
  const { t } = useTranslation();
  const { data: passkeys = [], refetch } = useQuery(passkeysQuery(memberId));
  const confirm = (message: string) => () => {
    showToast(message);
    return refetch();
  };
  const adding = useMutation({
    mutationFn: createPasskey,
    onSuccess: confirm(t("account.passkeyAdded")),
  });
  const removing = useMutation({
    mutationFn: removePasskey,
    onSuccess: confirm(t("account.passkeyRemoved")),
  });
  if (!canUsePasskeys() && passkeys.length === 0) return null;

  return (
    <SectionCard title={t("account.passkeys")} hint={t("account.passkeysHint")}>
      {passkeys.map(({ id, createdAt }) => {
        const date = formatDate(t, cityDate(Date.parse(createdAt)), "dayAndYear");
        return (
          <View key={id} className="flex-row items-center gap-3">
            <Icon name="key-outline" tone="primary" />
            <AppText className="flex-1">{t("account.passkeyFrom", { date })}</AppText>
            <IconButton
              icon="trash-outline"
              label={t("account.removePasskey", { date })}
              disabled={removing.isPending}
              onPress={() => removing.mutate(id)}
            />
          </View>
        );
      })}
      <FailureText error={adding.error ?? removing.error} />
      {canUsePasskeys() && (
        <Button
          kind="secondary"
          icon="finger-print"
          label={t("account.addPasskey")}
          busy={adding.isPending}
          onPress={() => adding.mutate()}
        />
      )}
    </SectionCard>
  );
}
