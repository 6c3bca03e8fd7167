import { cityDate } from "@lhf/domain/cityTime";
import type { Rating } from "@lhf/domain/member";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MemberList } from "@/components/member/MemberList";
import { SavedRoomRow } from "@/components/member/SavedRoomRow";
import { Screen } from "@/components/shell/Screen";
import { AppText } from "@/components/ui/AppText";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { SectionCard } from "@/components/ui/SectionCard";
import { formatDate } from "@/i18n/format";
import { rateRoom } from "@/lib/member/routes";
import { deleteRating } from "@/lib/member/writes";
import { useMember } from "@/store/memberStore";
import { OwnRating } from "./OwnRating";

export function RatingsScreen() {
  const { t } = useTranslation();
  const ratings = useMember((member) => member.ratings);
  const [toDelete, setToDelete] = useState<Rating>();
  const close = () => setToDelete(undefined);
  return (
    <Screen title={t("common.drawer.ratings")} leading="menu">
      <MemberList
        data={ratings}
        keyExtractor={({ roomId }) => roomId}
        empty={{ icon: "star-outline", title: t("rating.none"), message: t("rating.noneHint") }}
        renderItem={({ item }) => (
          <SectionCard>
            <SavedRoomRow room={item.room} waiting={item.waiting}>
              <IconButton
                icon="create-outline"
                label={t("rating.edit")}
                onPress={() => rateRoom(item.roomId)}
              />
              <IconButton
                icon="trash-outline"
                label={t("rating.delete")}
                onPress={() => setToDelete(item)}
              />
            </SavedRoomRow>
            <OwnRating rating={item} />
            <AppText size="hint" tone="muted">
              {formatDate(t, cityDate(Date.parse(item.updatedAt)), "dayAndYear")}
            </AppText>
          </SectionCard>
        )}
      />
      {toDelete && (
        <ConfirmSheet
          title={t("rating.delete")}
          message={t("rating.deleteHint")}
          confirmLabel={t("rating.delete")}
          onClose={close}
          onConfirm={() => {
            close();
            void deleteRating(toDelete);
          }}
        />
      )}
    </Screen>
  );
}
