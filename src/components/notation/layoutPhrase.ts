import type { Phrase } from "@/src/domain/music/phrase";

import type { PhraseLayout } from "./types";

const WIDE_STAFF_DP = 440;
const NARROW_SCALE = 0.95;
const WIDE_SCALE = 1.35;

/** Evaluates VexFlow, which is large, on the first call instead of at app start. */
export function loadEngraver(): typeof import("./engravePhrase") {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require("./engravePhrase");
}

/** Breaks `phrase` into systems `width` dp wide, drawn at no more than `maxScale` dp per unit. */
export function layoutPhrase(
  phrase: Phrase,
  width: number,
  maxScale = width < WIDE_STAFF_DP ? NARROW_SCALE : WIDE_SCALE,
): PhraseLayout {
  return loadEngraver().engravePhrase(phrase, width, maxScale);
}

let latest: { key: string; layout: PhraseLayout } | undefined;

/** Reuses the latest layout, since the Scale, Recording and Result screens draw the same one in turn. */
export function getSharedLayout(phrase: Phrase, width: number, maxScale?: number): PhraseLayout {
  const key = JSON.stringify([phrase, width, maxScale]);
  if (latest?.key !== key) latest = { key, layout: layoutPhrase(phrase, width, maxScale) };
  return latest.layout;
}
