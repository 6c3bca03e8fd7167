import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/sync/ports";
import { makingRoomFor } from "./answerCache";

export const memberStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  multiSet: (pairs) => makingRoomFor(() => AsyncStorage.multiSet(pairs)),
};
