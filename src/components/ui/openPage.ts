import { openURL } from "expo-linking";

import { showToast } from "./Toast";

/** Opens `url` in the browser, or says that it could not. */
export function openPage(url: string): void {
  openURL(url).catch(() => showToast({ message: "Couldn't open that page." }));
}
