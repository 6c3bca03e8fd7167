import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/sync/ports";
import { clearAnswers } from "./answerCache";

export const memberStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  // On a full device the catalogue gives up its space: it can be fetched again.
  multiSet: (pairs) =>
    AsyncStorage.multiSet(pairs).catch(async () => {
      await clearAnswers();
      await AsyncStorage.multiSet(pairs);
    }),
};
