import { createContext, useContext, useMemo, type ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";

import type { Instrument } from "@/src/domain/music/instruments";

import { getColors, type Colors, type ColorScheme } from "./palette";
import { sizes } from "./tokens";

export type Theme = { colors: Colors; scheme: ColorScheme };

const DEFAULT_INSTRUMENT: Instrument = "trumpet";
const LARGE_FONT_SCALE = 1.3;

const ThemeContext = createContext<Theme>({
  colors: getColors(DEFAULT_INSTRUMENT, "light"),
  scheme: "light",
});

type Props = { instrument?: Instrument; children: ReactNode };

/** Colours its children for `instrument`, in the system's scheme. It can be nested. */
export function ThemeProvider({ instrument = DEFAULT_INSTRUMENT, children }: Props) {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = useMemo<Theme>(
    () => ({ colors: getColors(instrument, scheme), scheme }),
    [instrument, scheme],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < sizes.narrowBreakpoint;
}

/** True when the system's text size calls for a row to become a column. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
