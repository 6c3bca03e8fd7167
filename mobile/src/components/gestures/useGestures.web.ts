import { useQuery } from "@tanstack/react-query";
import { laterCodeQuery } from "@/api/laterCode";

const gesturesQuery = laterCodeQuery("gestures", () => import("./parts"));

export const useGestures = (isWanted = true) =>
  useQuery({ ...gesturesQuery, enabled: isWanted }).data;
