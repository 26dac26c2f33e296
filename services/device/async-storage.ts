import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "@/services/services";

export const asyncStorage: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  delete: (key) => AsyncStorage.removeItem(key),
};
