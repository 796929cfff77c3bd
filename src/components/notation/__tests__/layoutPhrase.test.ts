import {
  createDefaultLongTone,
  createDefaultScale,
  updateScale,
} from "@/src/domain/music/exerciseSettings";
import { DYNAMICS } from "@/src/domain/music/exercise";
import { buildExercisePhrase, type Phrase } from "@/src/domain/music/phrase";
import { listScaleKeys, SCALE_MODES } from "@/src/domain/music/scales";

import glyphs from "../glyphs.json";
import { layoutPhrase } from "../layoutPhrase";

const NARROW_WIDTH = 256;
const NOTEHEAD_WIDTH = 12;

function listGlyphNames(path: string) {
  return Object.values(glyphs)
    .filter((glyph) => path.includes(glyph.outline))
    .map((glyph) => glyph.name);
}

function layoutScale(changes: Parameters<typeof updateScale>[1], width = 326) {
  return layoutPhrase(
    buildExercisePhrase(updateScale(createDefaultScale("trumpet"), changes)),
    width,
  );
}

function listNotes(layout: ReturnType<typeof layoutPhrase>) {
  return layout.systems.flatMap((system) => system.notes);
}

// The highest part in the treble clef and the lowest in the bass clef.
describe.each(["flute", "tuba"] as const)("%s", (transposition) => {
  test.each(SCALE_MODES)(
    "every %s scale keeps its notes apart and inside a narrow staff",
    (mode) => {
      for (const key of listScaleKeys(mode)) {
        const scale = updateScale(createDefaultScale(transposition), {
          key,
          mode,
          octaves: 2,
          noteValue: "eighth",
        });
        const layout = layoutPhrase(buildExercisePhrase(scale), NARROW_WIDTH);
        const gaps = layout.systems.flatMap(({ notes }) =>
          notes.map((note, index) => (notes[index + 1]?.x ?? NARROW_WIDTH) - note.x),
        );
        expect(Math.min(...gaps)).toBeGreaterThan(NOTEHEAD_WIDTH * layout.scale);
      }
    },
  );
});

test("notes keep their phrase index across systems", () => {
  const indexes = listNotes(layoutScale({ mode: "chromatic", octaves: 2 })).map(
    (note) => note.index,
  );
  expect(indexes).toEqual(Array.from({ length: 49 }, (_, index) => index));
});

test("a one-octave scale takes two systems on a phone", () => {
  expect(layoutScale({}).systems).toHaveLength(2);
});

test("a note in the key signature has no accidental", () => {
  expect(listGlyphNames(listNotes(layoutScale({ key: "F#" }))[6].path)).toEqual(["noteheadBlack"]);
});

test("the leading note of G♯ harmonic minor has a double sharp", () => {
  const notes = listNotes(layoutScale({ key: "G#", mode: "harmonicMinor" }));
  expect(listGlyphNames(notes[6].path)).toContain("accidentalDoubleSharp");
});

test("a natural cancels a flat earlier in the bar", () => {
  const notes = listNotes(layoutScale({ key: "Db", mode: "chromatic" }));
  expect(listGlyphNames(notes[1].path)).toContain("accidentalNatural");
});

test("every eighth of a scale is beamed", () => {
  const names = listNotes(layoutScale({ noteValue: "eighth" })).flatMap((note) =>
    listGlyphNames(note.path),
  );
  expect(new Set(names)).toEqual(new Set(["noteheadBlack"]));
});

test.each(DYNAMICS)("a long tone prints %s", (dynamic) => {
  const [system] = layoutPhrase(
    buildExercisePhrase({ ...createDefaultLongTone("tuba"), dynamic }),
    326,
  ).systems;
  expect(listGlyphNames(system.symbolPath)).toContainEqual(expect.stringMatching(/^dynamic/));
});

test("a phrase without notes is a bare key signature", () => {
  const phrase: Phrase = { clef: "bass", keySignature: "Db", hasTimeSignature: false, notes: [] };
  expect(listGlyphNames(layoutPhrase(phrase, 200).systems[0].symbolPath)).toEqual([
    "fClef",
    "accidentalFlat",
  ]);
});
