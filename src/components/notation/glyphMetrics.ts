import glyphs from "./glyphs.json";

export type Glyph = (typeof glyphs)[keyof typeof glyphs];

const GLYPHS_BY_CODE_POINT: Record<string, Glyph | undefined> = glyphs;

/** Undefined for a character that `npm run generate:glyphs` does not include. */
export function findGlyph(character: string): Glyph | undefined {
  return GLYPHS_BY_CODE_POINT[character.charCodeAt(0).toString(16)];
}

/** VexFlow also measures empty strings and glyphs that it never draws; those have no size. */
export function measureGlyph(character: string): Partial<TextMetrics> {
  const { width = 0, left = 0, right = 0, ascent = 0, descent = 0 } = findGlyph(character) ?? {};
  return {
    width,
    actualBoundingBoxLeft: left,
    actualBoundingBoxRight: right,
    actualBoundingBoxAscent: ascent,
    actualBoundingBoxDescent: descent,
    fontBoundingBoxAscent: ascent,
    fontBoundingBoxDescent: descent,
  };
}
