import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "./tokenStore";

export const secureTokenStore: TokenStore = {
  read: (kind) => SecureStore.getItemAsync(`${kind}Token`),
  write: (kind, token) =>
    token === null
      ? SecureStore.deleteItemAsync(`${kind}Token`)
      : SecureStore.setItemAsync(`${kind}Token`, token),
};
