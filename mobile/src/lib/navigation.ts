import { router } from "expo-router";

/** A screen opened from a link has nothing behind it, so Back leads Home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** `date` is the day that the user chose; without one, the room follows today. */
export const openRoom = (id: string, date?: string) =>
  router.push({ pathname: "/room/[id]", params: date ? { id, date } : { id } });
