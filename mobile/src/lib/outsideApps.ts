import { isPickupFix } from "@lhf/domain/position";
import { t } from "i18next";
import { Platform } from "react-native";
import { usePositionStore } from "@/store/positionStore";
import { openFirst } from "./openFirst";
import { callLinks, rideLinks, routeLinks, type Place } from "./outsideLinks";
import { showNote } from "./toast";

async function travel(links: string[], { addressText }: Place) {
  if (!(await openFirst(links))) showNote(t("room.nothingOpened", { address: addressText }));
}

export const openRoute = (place: Place) => travel(routeLinks(place, Platform.OS), place);

export function openRide(place: Place) {
  const { fix } = usePositionStore.getState();
  const pickup = fix && isPickupFix(fix, Date.now()) ? fix : null;
  return travel(rideLinks(place, pickup, process.env.EXPO_PUBLIC_UBER_CLIENT_ID), place);
}

export async function callVenue(phone: string) {
  if (!(await openFirst(callLinks(phone)))) showNote(t("room.cannotCall", { phone }));
}
