import type { AgendaEntry, Rating } from "@lhf/domain/member";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MemberList } from "@/components/member/MemberList";
import { Screen } from "@/components/shell/Screen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { useMember } from "@/store/memberStore";
import { DeleteRatingSheet } from "./DeleteRatingSheet";
import { RatingCard } from "./RatingCard";
import { UnratedVisitCard } from "./UnratedVisitCard";
import { useUnratedVisits } from "./useUnratedVisits";

/** More would push the ratings out of sight. */
const VISITS_AT_FIRST = 2;

type Row =
  | { kind: "toRate" | "rated" | "showAll" }
  | { kind: "visit"; visit: AgendaEntry }
  | { kind: "rating"; rating: Rating };

function listRows(visits: AgendaEntry[], ratings: Rating[], showsAll: boolean): Row[] {
  const rated = ratings.map((rating): Row => ({ kind: "rating", rating }));
  if (visits.length === 0) return rated;
  const shown = showsAll || rated.length === 0 ? visits : visits.slice(0, VISITS_AT_FIRST);
  const rows: Row[] = [
    { kind: "toRate" },
    ...shown.map((visit): Row => ({ kind: "visit", visit })),
  ];
  if (shown.length < visits.length) rows.push({ kind: "showAll" });
  return rated.length > 0 ? [...rows, { kind: "rated" }, ...rated] : rows;
}

const keyOf = (row: Row) =>
  row.kind === "visit" ? row.visit.id : row.kind === "rating" ? `/${row.rating.roomId}` : row.kind;

export function RatingsScreen() {
  const { t } = useTranslation();
  const ratings = useMember((member) => member.ratings);
  const visits = useUnratedVisits();
  const [showsAll, setShowsAll] = useState(false);
  const [toDelete, setToDelete] = useState<Rating>();
  const close = () => setToDelete(undefined);

  function renderRow({ item }: { item: Row }) {
    if (item.kind === "rating") return <RatingCard rating={item.rating} onDelete={setToDelete} />;
    if (item.kind === "visit") return <UnratedVisitCard visit={item.visit} />;
    if (item.kind === "showAll") {
      const label = t("rating.showAll", { count: visits.length });
      return (
        <Button kind="quiet" className="-my-2" label={label} onPress={() => setShowsAll(true)} />
      );
    }
    return (
      <AppText role="heading" aria-level={2} size="name" strong>
        {t(`rating.${item.kind}`)}
      </AppText>
    );
  }

  return (
    <Screen title={t("common.drawer.ratings")} leading="menu">
      <MemberList
        data={listRows(visits, ratings, showsAll)}
        keyExtractor={keyOf}
        getItemType={({ kind }) => kind}
        renderItem={renderRow}
        empty={{ icon: "star-outline", title: t("rating.none"), message: t("rating.noneHint") }}
      />
      {toDelete && <DeleteRatingSheet rating={toDelete} onClose={close} onConfirmed={close} />}
    </Screen>
  );
}
