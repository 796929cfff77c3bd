import type { ComponentType } from "react";

import type { ApiSchemas } from "@/src/services/api/client";

export type ProviderCredential =
  ApiSchemas["AppleSignInRequest"] | ApiSchemas["GoogleSignInRequest"];

export const PROVIDER_BUTTON_HEIGHT = 48;

export interface IdentityProvider {
  id: ProviderCredential["provider"];
  /** The provider's own button, which fills the width of its parent. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Shows the provider's sheet. Resolves to null when the player closes it. */
  requestCredential(): Promise<ProviderCredential | null>;
}
