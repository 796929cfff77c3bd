import { createContext, useContext } from "react";

/** "stacked" puts the details under the video, and "split" puts them beside it. */
export type PlayerLayout = "stacked" | "split" | "fullScreen";

/** What outlasts one video: it carries over to a retry and to the next lesson. */
export type PlayerSettings = {
  layout: PlayerLayout;
  rate: number;
  setRate(rate: number): void;
  setIsFullScreen(isFullScreen: boolean): void;
};

export const PlayerSettingsContext = createContext<PlayerSettings | null>(null);

export function usePlayerSettings(): PlayerSettings {
  const settings = useContext(PlayerSettingsContext);
  if (!settings) throw new Error("usePlayerSettings was called outside PlayerSettingsContext");
  return settings;
}
