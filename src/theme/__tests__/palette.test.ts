import { rgb } from "d3-color";

import { INSTRUMENTS } from "@/src/domain/music/instruments";

import { getColors } from "../palette";

const WCAG_TEXT_CONTRAST = 4.5;
const TEXT_COLORS_BY_BACKGROUND = {
  background: ["text", "textMuted", "accent", "inTune", "sharp", "flat", "danger"],
  surface: ["text", "textMuted", "accent", "inTune", "sharp", "flat", "danger"],
  surfaceMuted: ["text", "textMuted"],
  surfaceRaised: ["text"],
  accentSoft: ["text", "textMuted", "accent", "onAccentSoft"],
  accent: ["onAccent"],
  hero: ["onHero"],
  inTuneSoft: ["inTune"],
  dangerSoft: ["danger"],
};

function getLuminance(color) {
  const { r, g, b } = rgb(color);
  const [red, green, blue] = [r, g, b]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const themes = INSTRUMENTS.flatMap(({ id }) => [
  [id, "light"],
  [id, "dark"],
]);

test.each(themes)("%s in %s keeps text contrast", (instrument, scheme) => {
  const colors = getColors(instrument, scheme);

  const lowContrastPairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(
    ([background, textNames]) =>
      textNames
        .filter((name) => getContrast(colors[name], colors[background]) < WCAG_TEXT_CONTRAST)
        .map((name) => `${name} on ${background}`),
  );

  expect(lowContrastPairs).toEqual([]);
});
