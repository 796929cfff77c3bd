import { useWindowDimensions } from "react-native";

import { sizes } from "./tokens";

const LARGE_FONT_SCALE = 1.3;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < sizes.narrowBreakpoint;
}

export function useIsShort(): boolean {
  return useWindowDimensions().height < sizes.shortBreakpoint;
}

/** True when the system's text size calls for a row to become a column. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
