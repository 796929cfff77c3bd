import { createContext, useContext, useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import type { Instrument } from "@/src/domain/music/instruments";

import { getColors, type Colors, type ColorScheme } from "./palette";

export type Theme = { colors: Colors; scheme: ColorScheme };

const DEFAULT_INSTRUMENT: Instrument = "trumpet";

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
