import { useTranslation } from "react-i18next";
import { MemberList } from "@/components/member/MemberList";
import { Screen } from "@/components/shell/Screen";
import { useMember } from "@/store/memberStore";
import { FavouriteCard } from "./FavouriteCard";

export function FavouritesScreen() {
  const { t } = useTranslation();
  const favourites = useMember((member) => member.favourites);
  return (
    <Screen title={t("common.drawer.favourites")} leading="menu">
      <MemberList
        data={favourites}
        keyExtractor={({ roomId }) => roomId}
        renderItem={({ item }) => <FavouriteCard favourite={item} />}
        empty={{
          icon: "heart-outline",
          title: t("favourites.empty"),
          message: t("favourites.emptyHint"),
        }}
      />
    </Screen>
  );
}
