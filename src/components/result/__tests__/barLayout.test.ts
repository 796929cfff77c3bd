import type { NoteFeedback } from "@/src/domain/feedback/noteFeedback";

import { getLimitCents, LABEL_HEIGHT, layoutNoteBars, MAX_BAR_HEIGHT } from "../barLayout";

function buildNote(centsAvg: number | null, verdict: NoteFeedback["verdict"]): NoteFeedback {
  const status = verdict === "wrongPitch" || verdict === "undetected" ? verdict : "detected";
  return {
    index: 0,
    name: "C4",
    expectedMidi: 60,
    status,
    centsAvg,
    onsetErrMs: 0,
    stability: 90,
    timing: "onTime",
    verdict,
  };
}

function layoutNotes(notes: NoteFeedback[], spacing = 40) {
  return layoutNoteBars(
    notes.map((note, index) => ({ note, x: index * spacing })),
    getLimitCents(notes),
  );
}

test("a sharp bar rises from the baseline and a flat bar hangs from it", () => {
  const [sharp, flat] = layoutNotes([buildNote(40, "sharp"), buildNote(-20, "flat")]);
  expect(sharp).toMatchObject({ top: -MAX_BAR_HEIGHT, height: MAX_BAR_HEIGHT });
  expect(flat).toMatchObject({ top: 0, height: MAX_BAR_HEIGHT / 2 });
});

test("every verdict but in tune has a label, so colour is not the only signal", () => {
  const notes = [
    buildNote(3, "inTune"),
    buildNote(-14, "flat"),
    buildNote(200, "wrongPitch"),
    buildNote(null, "undetected"),
  ];
  expect(layoutNotes(notes).map(({ label }) => label?.text)).toEqual([undefined, "−14", "×", "?"]);
});

test("a wrong note does not flatten the other bars", () => {
  expect(getLimitCents([buildNote(700, "wrongPitch"), buildNote(30, "sharp")])).toBe(30);
});

test("the labels of close neighbours do not overlap", () => {
  const [first, second] = layoutNotes([buildNote(20, "sharp"), buildNote(22, "sharp")], 17);
  expect(Math.abs(first.label!.top - second.label!.top)).toBeGreaterThanOrEqual(LABEL_HEIGHT);
});
