import { formatScoreChange, getGreeting } from "../phrases";

const NOW = new Date(2027, 2, 10, 9);

test.each([
  [11, "Good morning"],
  [12, "Good afternoon"],
  [18, "Good evening"],
])("at %i:00 the greeting is %p", (hour, expected) => {
  expect(getGreeting(new Date(2027, 2, 10, hour))).toBe(expected);
});

test.each([
  [82, new Date(2027, 2, 10, 8), "Up 4 since your last take"],
  [90, new Date(2027, 2, 9, 23), "Down 4 since yesterday"],
  [86, new Date(2027, 2, 4), "Steady since Thursday"],
  [80, new Date(2027, 2, 3), "Up 6 since 3 March"],
])("86 after %i on %p reads %p", (overall, recordedAt, expected) => {
  const previous = { overall, recordedAt: recordedAt.toISOString() };
  expect(formatScoreChange({ overall: 86 }, previous, NOW)).toBe(expected);
});
