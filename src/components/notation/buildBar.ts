import { Accidental, Articulation, Beam, StaveNote, Voice } from "vexflow/core";

import { getPitchClass, splitNoteName } from "@/src/domain/music/notes";
import { NOTE_VALUE_BEATS, type Phrase, type PhraseNote } from "@/src/domain/music/phrase";

const DURATION_CODES: Record<number, string> = { 0.5: "8", 1: "q", 2: "h", 4: "w" };
/** Least horizontal space, in staff units. */
const NOTE_WIDTHS: Record<number, number> = { 0.5: 22, 1: 25, 2: 34, 4: 40 };
const ACCIDENTAL_WIDTH = 11;
const BAR_PADDING = 18;
const BEATS_PER_BEAM = 2;
/** VexFlow's default of 20 takes a quarter of the layout time and looks no different. */
const BEAM_SLOPE_ITERATIONS = 4;

export type Bar = {
  phraseNotes: PhraseNote[];
  staveNotes: StaveNote[];
  voice: Voice;
  beams: Beam[];
  minWidth: number;
};

function buildStaveNote({ name, beats, hasFermata }: PhraseNote, phrase: Phrase): StaveNote {
  const staveNote = new StaveNote({
    clef: phrase.clef,
    keys: [`${getPitchClass(name)}/${splitNoteName(name).octave}`],
    duration: DURATION_CODES[beats],
    autoStem: true,
  });
  return hasFermata ? staveNote.addModifier(new Articulation("a@a")) : staveNote;
}

/** Joins adjacent eighths, but never across the middle of the bar. */
function buildBeams(phraseNotes: PhraseNote[], staveNotes: StaveNote[]): Beam[] {
  const groups: StaveNote[][] = [];
  let elapsedBeats = 0;
  phraseNotes.forEach(({ beats }, index) => {
    const isEighth = beats === NOTE_VALUE_BEATS.eighth;
    if (!isEighth || elapsedBeats % BEATS_PER_BEAM === 0) groups.push([]);
    if (isEighth) groups[groups.length - 1].push(staveNotes[index]);
    elapsedBeats += beats;
  });
  return groups
    .filter((group) => group.length > 1)
    .map((group) => {
      const beam = new Beam(group, true);
      beam.renderOptions.slopeIterations = BEAM_SLOPE_ITERATIONS;
      return beam;
    });
}

/** Creates one bar's VexFlow objects, with the accidentals that its key signature calls for. */
export function buildBar(phraseNotes: PhraseNote[], phrase: Phrase): Bar {
  const staveNotes = phraseNotes.map((note) => buildStaveNote(note, phrase));
  const voice = new Voice().setMode(Voice.Mode.SOFT).addTickables(staveNotes);
  Accidental.applyAccidentals([voice], phrase.keySignature);
  const beams = buildBeams(phraseNotes, staveNotes);
  const minWidth = staveNotes.reduce((width, staveNote, index) => {
    const accidentalCount = staveNote.getModifiersByType(Accidental.CATEGORY).length;
    return width + NOTE_WIDTHS[phraseNotes[index].beats] + accidentalCount * ACCIDENTAL_WIDTH;
  }, BAR_PADDING);
  return { phraseNotes, staveNotes, voice, beams, minWidth };
}
