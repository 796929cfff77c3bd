import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "./tokenStore";

const TOKEN_KEY = "sessionToken";

export const secureTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY),
  write: (token) =>
    token === null
      ? SecureStore.deleteItemAsync(TOKEN_KEY)
      : SecureStore.setItemAsync(TOKEN_KEY, token),
};
