import { interpolateRgb } from "d3-interpolate";

import type { Instrument } from "@/src/domain/music/instruments";

import instrumentColors from "./instrumentColors.json";

export type ColorScheme = "light" | "dark";

/** The colours of Welcome, the Paywall header, the icon and the splash screen, in both schemes. */
export const brandColors = {
  background: "#192C6B",
  text: "#FFFFFF",
  textMuted: "#DFE6FA",
  highlight: "#F6CD7C",
};

/** Behind a video, and over it under controls, in both schemes. */
export const videoColors = { background: "#0B0A0E", scrim: "#0B0A0EB3" };

const NEUTRAL_COLORS = {
  light: {
    background: "#F7F5F1",
    surface: "#FFFFFF",
    surfaceMuted: "#ECE9E3",
    /** The selected segment of a control whose track is `surfaceMuted`. */
    surfaceRaised: "#FFFFFF",
    border: "#E2DED6",
    text: "#1C1B22",
    textMuted: "#63606E",
    inTune: "#17704A",
    inTuneSoft: "#DCF0E4",
    sharp: "#B9480F",
    flat: "#6B46C1",
    danger: "#B3261E",
    dangerSoft: "#FBE6E3",
    scrim: "#1C1B2280",
    /** One chart colour per session type. */
    scaleMark: "#2B4FB8",
    longToneMark: "#C27C0E",
    repertoireMark: "#0F7B84",
    lessonMark: "#8A3A62",
    etudesMark: "#5E9436",
    ensembleMark: "#D1543F",
    otherMark: "#7C7987",
  },
  dark: {
    background: "#131217",
    surface: "#1F1E25",
    surfaceMuted: "#2B2A33",
    surfaceRaised: "#474553",
    border: "#34333D",
    text: "#F3F1EC",
    textMuted: "#A9A6B4",
    inTune: "#6FD6A4",
    inTuneSoft: "#1F382E",
    sharp: "#FF9F6B",
    flat: "#B9A2F5",
    danger: "#FFA69E",
    dangerSoft: "#3F2424",
    scrim: "#000000A6",
    scaleMark: "#8FA9FF",
    longToneMark: "#F0BA62",
    repertoireMark: "#4FC4CC",
    lessonMark: "#E08FC0",
    etudesMark: "#A5D178",
    ensembleMark: "#F5836E",
    otherMark: "#9794A3",
  },
};

const DARK_ACCENTS: Record<Instrument, string> = {
  flute: "#6CCBE0",
  oboe: "#EBA0C4",
  clarinet: "#B0B4F0",
  bassoon: "#E2AD8C",
  saxophone: "#F0BA62",
  trumpet: "#9DB5FF",
  horn: "#92D29B",
  trombone: "#FA9F93",
  euphonium: "#68D2BF",
  tuba: "#ABBDD6",
};

const WHITE = "#FFFFFF";
const BLACK = "#000000";

export type AccentColors = {
  /** Buttons, links and chart marks. */
  accent: string;
  onAccent: string;
  accentSoft: string;
  onAccentSoft: string;
  /** Between `accentSoft` and `accent`, for secondary chart marks. */
  accentMuted: string;
  /** Large filled areas. It is dark in both schemes. */
  hero: string;
  onHero: string;
  /** A translucent fill for controls and tracks on `hero`. */
  heroOverlay: string;
  inTuneOnHero: string;
};

export type Colors = (typeof NEUTRAL_COLORS)[ColorScheme] & AccentColors;
export type ColorName = keyof Colors;

const mixColors = (from: string, to: string, fraction: number): string =>
  interpolateRgb(from, to)(fraction);

function getAccentColors(instrument: Instrument, scheme: ColorScheme): AccentColors {
  const { accent, accentSoft } = instrumentColors[instrument];
  const heroContent = { onHero: WHITE, heroOverlay: "#FFFFFF24", inTuneOnHero: "#8CF0C0" };
  if (scheme === "light") {
    return {
      ...heroContent,
      accent,
      onAccent: WHITE,
      accentSoft,
      onAccentSoft: mixColors(accent, BLACK, 0.4),
      accentMuted: mixColors(accentSoft, accent, 0.32),
      hero: accent,
    };
  }
  const darkAccent = DARK_ACCENTS[instrument];
  const { background, surface } = NEUTRAL_COLORS.dark;
  return {
    ...heroContent,
    accent: darkAccent,
    onAccent: background,
    accentSoft: mixColors(surface, accent, 0.3),
    onAccentSoft: mixColors(darkAccent, WHITE, 0.55),
    accentMuted: mixColors(surface, darkAccent, 0.42),
    hero: mixColors(accent, BLACK, 0.25),
  };
}

export function getColors(instrument: Instrument, scheme: ColorScheme): Colors {
  return { ...NEUTRAL_COLORS[scheme], ...getAccentColors(instrument, scheme) };
}
