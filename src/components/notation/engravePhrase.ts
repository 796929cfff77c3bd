import { BarlineType, Element, Formatter, Stave } from "vexflow/core";

import type { Dynamic } from "@/src/domain/music/exercise";
import { splitIntoBars, type Phrase } from "@/src/domain/music/phrase";

import { buildBar, type Bar } from "./buildBar";
import { measureGlyph } from "./glyphMetrics";
import { fitLines } from "./lineBreaks";
import { PathContext } from "./PathContext";
import type { NoteLayout, PhraseLayout, SystemLayout } from "./types";

// Lengths are in staff units, 10 to a staff space.
const SYSTEM_MARGIN = 3;
/** Room above and below the staff lines, so that systems without ledger lines match in height. */
const STAFF_CLEARANCE = 17;
const DYNAMIC_CLEARANCE = 20;
const LONE_NOTE_POSITION = 0.3;

/** SMuFL code points. */
const DYNAMIC_GLYPHS: Record<Dynamic, string> = {
  pp: "\ue52b",
  p: "\ue520",
  mp: "\ue52c",
  mf: "\ue52d",
  f: "\ue522",
  ff: "\ue52f",
};

const measurementContext = { measureText: measureGlyph };
Element.setTextMeasurementCanvas({
  getContext: () => measurementContext,
} as unknown as HTMLCanvasElement);

type SystemOptions = { width: number; scale: number; firstNoteIndex: number; isLast: boolean };

function addSignatures(stave: Stave, phrase: Phrase, isFirstSystem: boolean): Stave {
  stave.addClef(phrase.clef).addKeySignature(phrase.keySignature);
  return isFirstSystem && phrase.hasTimeSignature ? stave.addTimeSignature("4/4") : stave;
}

function measureSignatures(phrase: Phrase, isFirstSystem: boolean): number {
  return addSignatures(new Stave(0, 0, 0), phrase, isFirstSystem).getNoteStartX();
}

function drawBar(context: PathContext, bar: Bar, stave: Stave, firstNoteIndex: number): void {
  context.assignLayer(stave.getAttribute("id"), "staff");
  stave.setContext(context).drawWithStyle();
  if (bar.staveNotes.length === 0) return;

  bar.beams.forEach((beam) => context.assignLayer(beam.getAttribute("id"), "beams"));
  bar.staveNotes.forEach((note, offset) => {
    const layer = `note${firstNoteIndex + offset}`;
    context.assignLayer(note.getAttribute("id"), layer);
    context.assignLayer(note.checkStem().getAttribute("id"), layer);
  });
  new Formatter().joinVoices([bar.voice]).formatToStave([bar.voice], stave);
  if (bar.staveNotes.length === 1) {
    const tickContext = bar.staveNotes[0].getTickContext();
    const spareWidth = stave.getNoteEndX() - stave.getNoteStartX() - bar.minWidth;
    tickContext.setX(tickContext.getX() + Math.max(0, spareWidth) * LONE_NOTE_POSITION);
  }
  bar.voice.draw(context, stave);
  bar.beams.forEach((beam) => beam.setContext(context).drawWithStyle());
  bar.phraseNotes.forEach(({ dynamic }, offset) => {
    if (!dynamic) return;
    const x = bar.staveNotes[offset].getNoteHeadBeginX();
    context.fillText(DYNAMIC_GLYPHS[dynamic], x, context.bottom + DYNAMIC_CLEARANCE);
  });
}

function engraveSystem(phrase: Phrase, bars: Bar[], options: SystemOptions): SystemLayout {
  const { width, scale, firstNoteIndex, isLast } = options;
  const context = new PathContext();
  const signatureWidth = measureSignatures(phrase, firstNoteIndex === 0);
  // The last unit is left for the width of the closing barline.
  const stretch =
    (width / scale - 1 - signatureWidth) / bars.reduce((sum, bar) => sum + bar.minWidth, 0);
  const notes: NoteLayout[] = [];
  const staves: Stave[] = [];
  let x = 0;

  bars.forEach((bar, barIndex) => {
    const barWidth = bar.minWidth * stretch + (barIndex === 0 ? signatureWidth : 0);
    const stave = new Stave(x, 0, barWidth, { leftBar: false });
    if (barIndex === 0) addSignatures(stave, phrase, firstNoteIndex === 0);
    if (isLast && barIndex === bars.length - 1) stave.setEndBarType(BarlineType.END);
    drawBar(context, bar, stave, firstNoteIndex + notes.length);
    for (const note of bar.staveNotes) {
      const index = firstNoteIndex + notes.length;
      const centre = (note.getNoteHeadBeginX() + note.getNoteHeadEndX()) / 2;
      notes.push({ index, x: centre * scale, path: context.getPath(`note${index}`) });
    }
    staves.push(stave);
    x += barWidth;
  });

  const top = Math.min(context.top, staves[0].getYForLine(0) - STAFF_CLEARANCE) - SYSTEM_MARGIN;
  const bottom =
    Math.max(context.bottom, staves[0].getYForLine(4) + STAFF_CLEARANCE) + SYSTEM_MARGIN;
  return {
    width,
    height: (bottom - top) * scale,
    viewBox: `0 ${top} ${width / scale} ${bottom - top}`,
    staffPath: context.getPath("staff"),
    symbolPath: context.getPath("symbols"),
    beamPath: context.getPath("beams"),
    notes,
  };
}

/** See `layoutPhrase`, which loads this module on first use. */
export function engravePhrase(phrase: Phrase, width: number, maxScale: number): PhraseLayout {
  const bars = splitIntoBars(phrase).map((notes) => buildBar(notes, phrase));
  const signatureWidth = measureSignatures(phrase, false);
  const barWidths = bars.map((bar) => bar.minWidth);
  barWidths[0] += measureSignatures(phrase, true) - signatureWidth;

  const { scale, lines } = fitLines(barWidths, signatureWidth, width, maxScale);
  let firstNoteIndex = 0;
  const systems = lines.map((barIndexes, lineIndex) => {
    const isLast = lineIndex === lines.length - 1;
    const lineBars = barIndexes.map((index) => bars[index]);
    const system = engraveSystem(phrase, lineBars, { width, scale, firstNoteIndex, isLast });
    firstNoteIndex += system.notes.length;
    return system;
  });
  return { scale, systems };
}
