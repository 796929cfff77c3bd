import { buildSession, NOW } from "@/src/testing/fixtures";

import { getLatestDate, parseDraft, type SessionDraft } from "../sessionForm";

const TODAY = "2027-03-10";

function parseFields(fields: Partial<SessionDraft>) {
  return parseDraft({ date: TODAY, minutes: "25", type: "etudes", note: "", ...fields }, TODAY);
}

test.each([
  ["1", 1],
  ["600", 600],
  [" 25 ", 25],
  ["\u3000２５\u00A0", 25],
  ["025", 25],
])("minutes %j are read as %i", (minutes, expected) => {
  expect(parseFields({ minutes }).values?.minutes).toBe(expected);
});

test.each(["", " ", "0", "601", "-5", "2.5", "2,5", "1e2", "0x10", "1 30", "ten", "9".repeat(400)])(
  "minutes %#: anything but a whole number from 1 to 600 is refused",
  (minutes) => {
    expect(parseFields({ minutes }).errors.minutes).toBe("Enter whole minutes from 1 to 600.");
  },
);

test.each([
  ["2027-03-11", "Choose today or an earlier day."],
  ["2027-02-30", "Choose a date."],
  ["", "Choose a date."],
  ["0027-03-10", "Choose a more recent day."],
])("the date %j is refused", (date, expectedError) => {
  expect(parseFields({ date }).errors.date).toBe(expectedError);
});

test("a note of 500 code points is kept whole, though it has 1,000 UTF-16 units", () => {
  const note = "🎺".repeat(500);

  expect(parseFields({ note: ` ${note}\n` }).values?.note).toBe(note);
});

test("a note of 501 code points is refused", () => {
  expect(parseFields({ note: "音".repeat(501) }).errors.note).toMatch(/500 characters/);
});

test("half of a surrogate pair is replaced, since the server would refuse the note", () => {
  expect(parseFields({ note: "a\uD83C" }).values?.note).toBe("a\uFFFD");
});

test("each invalid field has its own error", () => {
  const { values, errors } = parseFields({ minutes: "", type: null });

  expect(values).toBeNull();
  expect(errors).toEqual({ minutes: expect.any(String), type: "Choose what you practised." });
});

test("a session logged further east may keep its later date", () => {
  const session = { ...buildSession({ date: "2027-03-11" }), updatedAt: NOW.toISOString() };

  expect(getLatestDate(TODAY, session)).toBe("2027-03-11");
});
