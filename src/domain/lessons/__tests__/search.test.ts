import * as fc from "fast-check";

import { buildLesson } from "@/src/testing/lessonFixtures";

import { buildSearchIndex, searchLessons } from "../search";

const INDEX = buildSearchIndex([
  buildLesson({ id: "dvorak", title: "Dvořák's Largo", level: "advanced", category: "repertoire" }),
  buildLesson({ id: "low-note", title: "Low notes", order: 2, description: "Start on B♭3." }),
  buildLesson({ id: "b-natural", title: "Tuning B", order: 3, description: "It often goes flat." }),
  buildLesson({ id: "b-flat", title: "The B♭ major scale", order: 4 }),
  buildLesson({ id: "f-sharp", title: "Long tones", order: 5, practiceSteps: ["Hold F♯4."] }),
]);

const searchIds = (query: string) => searchLessons(INDEX, query).map(({ id }) => id);

test.each(["B♭", "Bb", "bb", "b flat", "B-flat", " B   FLAT "])("%p finds only B♭", (query) => {
  expect(searchIds(query).sort()).toEqual(["b-flat", "low-note"]);
});

test.each([
  ["case and accents are ignored", "DVORAK", ["dvorak"]],
  ["a phone's apostrophe matches a straight one", "dvořák’s", ["dvorak"]],
  ["a word matches from its start", "lar", ["dvorak"]],
  ["a word does not match from its middle", "argo", []],
  ["every word must match, in any order", "scale major", ["b-flat"]],
  ["an octave narrows a note", "Bb3", ["low-note"]],
  ["practice steps are searched", "f#", ["f-sharp"]],
  ["level and category are searched", "advanced repertoire", ["dvorak"]],
  ["a lone note letter is not a prefix", "d", []],
  ["a match in the title comes first", "b flat", ["b-flat", "low-note"]],
  ["punctuation alone finds nothing", ".*", []],
  ["an empty query finds nothing", "", []],
])("%s", (_, query, expectedIds) => {
  expect(searchIds(query)).toEqual(expectedIds);
});

test("a lesson is found by its own title, whatever characters it has", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      const lesson = buildLesson({ title: `Study ${text}` });
      expect(searchLessons(buildSearchIndex([lesson]), lesson.title)).toEqual([lesson]);
    }),
  );
});
