import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ApiError } from "@/api/client";
import { MemberList } from "@/components/member/MemberList";
import { SavedRoomRow } from "@/components/member/SavedRoomRow";
import { Screen } from "@/components/shell/Screen";
import { ScrollColumn } from "@/components/shell/ScrollColumn";
import { Button } from "@/components/ui/Button";
import { EmptyNotice } from "@/components/ui/EmptyNotice";
import { Icon } from "@/components/ui/Icon";
import { Skeleton } from "@/components/ui/Skeleton";
import { describeRefusal } from "@/lib/member/describeRefusal";
import type { PlanParams } from "@/lib/member/routes";
import { goBack } from "@/lib/navigation";
import { useIsMember, useMember } from "@/store/memberStore";
import { PlanForm } from "./PlanForm";
import { SignInFirst } from "./SignInFirst";
import { usePlanSubject } from "./usePlanSubject";

function FavouriteChoice() {
  const { t } = useTranslation();
  const favourites = useMember((member) => member.favourites);
  return (
    <MemberList
      data={favourites.filter(({ room }) => room.active)}
      keyExtractor={({ roomId }) => roomId}
      renderItem={({ item: { room } }) => (
        <View className="rounded-xl border border-line bg-surface p-3">
          <SavedRoomRow room={room} onPress={() => router.setParams({ roomId: room.id })}>
            <Icon name="chevron-forward" size={16} />
          </SavedRoomRow>
        </View>
      )}
      empty={{
        icon: "heart-outline",
        title: t("favourites.empty"),
        message: t("agenda.noFavouritesHint"),
      }}
    />
  );
}

/** Adds or edits an agenda entry. Given no room, it first offers the member's favourites. */
export function PlanScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<PlanParams>();
  const isMember = useIsMember();
  const { subject, error, retry } = usePlanSubject(params);
  if (subject) return <PlanForm subject={subject} />;

  const isChoosing = !params.roomId && !params.entry && !params.refused;

  function body() {
    if (!isMember) return <SignInFirst />;
    if (isChoosing) return <FavouriteChoice />;
    if (params.roomId && !error) {
      return (
        <ScrollColumn>
          <Skeleton className="h-24" />
        </ScrollColumn>
      );
    }
    const isUnknownRoom = error instanceof ApiError && error.status === 404;
    const failure = isUnknownRoom ? { code: "room_not_found" } : error;
    const title = failure ? describeRefusal(t, failure) : t("agenda.gone");
    return (
      <EmptyNotice icon="calendar-outline" title={title}>
        {error && !isUnknownRoom && <Button label={t("common.retry")} onPress={retry} />}
        <Button kind="secondary" label={t("common.back")} onPress={goBack} />
      </EmptyNotice>
    );
  }

  return (
    <Screen title={t(isChoosing ? "agenda.chooseRoom" : "agenda.plan")} leading="back">
      {body()}
    </Screen>
  );
}
