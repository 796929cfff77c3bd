/** Writes the outlines and metrics of the Bravura glyphs that the notation uses. */
import { readFileSync, writeFileSync } from "node:fs";

import { parse, type PathCommand } from "opentype.js";

const FONT_PATH = "node_modules/@vexflow-fonts/bravura/bravura.otf";
const OUTPUT_PATH = "src/components/notation/glyphs.json";
/** VexFlow draws music at 30 pt, which makes one staff space 10 units. */
const FONT_SIZE = 40;

/** SMuFL code points. */
const CODE_POINTS = {
  gClef: 0xe050,
  fClef: 0xe062,
  timeSig4: 0xe084,
  noteheadWhole: 0xe0a2,
  noteheadHalf: 0xe0a3,
  noteheadBlack: 0xe0a4,
  flag8thUp: 0xe240,
  flag8thDown: 0xe241,
  accidentalFlat: 0xe260,
  accidentalNatural: 0xe261,
  accidentalSharp: 0xe262,
  accidentalDoubleSharp: 0xe263,
  accidentalDoubleFlat: 0xe264,
  fermataAbove: 0xe4c0,
  dynamicPiano: 0xe520,
  dynamicForte: 0xe522,
  dynamicPP: 0xe52b,
  dynamicMP: 0xe52c,
  dynamicMF: 0xe52d,
  dynamicFF: 0xe52f,
};

function round(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Uses relative commands, so that one leading `M x y` positions the whole glyph. */
function formatRelativePath(commands: PathCommand[]): string {
  let current = { x: 0, y: 0 };
  let subpathStart = current;
  const formatOffset = (x: number, y: number): string =>
    `${round(round(x) - current.x)} ${round(round(y) - current.y)}`;

  const segments = commands.map((command) => {
    if (command.type === "Z") {
      current = subpathStart;
      return "z";
    }
    const offsets = [formatOffset(command.x, command.y)];
    if (command.type === "C") offsets.unshift(formatOffset(command.x2, command.y2));
    if (command.type === "C" || command.type === "Q") {
      offsets.unshift(formatOffset(command.x1, command.y1));
    }
    current = { x: round(command.x), y: round(command.y) };
    if (command.type === "M") subpathStart = current;
    return command.type.toLowerCase() + offsets.join(" ");
  });
  return segments.join("");
}

const font = parse(new Uint8Array(readFileSync(FONT_PATH)).buffer);
const entries = Object.entries(CODE_POINTS).map(([name, codePoint]) => {
  const character = String.fromCodePoint(codePoint);
  const path = font.charToGlyph(character).getPath(0, 0, FONT_SIZE);
  const { x1, x2, y1, y2 } = path.getBoundingBox();
  const glyph = {
    name,
    width: round(font.getAdvanceWidth(character, FONT_SIZE)),
    left: round(-x1),
    right: round(x2),
    ascent: round(-y1),
    descent: round(y2),
    outline: formatRelativePath(path.commands),
  };
  return [codePoint.toString(16), glyph];
});
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
