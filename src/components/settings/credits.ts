import generated from "./licences.json";

export type Credit = { name: string; summary: string; getText(): string };

/** A text is stored as indexes into `paragraphs`, since most licences share theirs. */
type Entry = [name: string, licence: string, paragraphIndexes: number[]];

const { fonts, packages, paragraphs } = generated as {
  fonts: Entry[];
  packages: Entry[];
  paragraphs: string[];
};

const ART_CREDIT: Credit = {
  name: "Instrument art",
  summary: "Icons made by Caro Asercion and Delapouite, from game-icons.net · CC BY 3.0",
  getText: () =>
    [
      "The bassoon, clarinet, horn, trombone and tuba were made by Caro Asercion, and the saxophone and trumpet by Delapouite. They are available at https://game-icons.net, and Windway shows them in other colours.",
      "They are used under the Creative Commons Attribution 3.0 licence: https://creativecommons.org/licenses/by/3.0/",
    ].join("\n\n"),
};

const FONT_NOTES: Record<string, string> = {
  Figtree: "Text, with Bravura's accidentals added",
  Fraunces: "Titles, with Bravura's accidentals added",
  Bravura: "Music notation, by Steinberg",
};

function createCredit([name, licence, paragraphIndexes]: Entry, note?: string): Credit {
  return {
    name,
    summary: note ? `${note} · ${licence}` : licence,
    getText: () =>
      paragraphIndexes.map((index) => paragraphs[index]).join("\n\n") ||
      `Published under the ${licence} licence: https://spdx.org/licenses/${licence}`,
  };
}

const iconCredits = packages
  .filter(([name]) => name === "lucide-react-native")
  .map((entry) => ({ ...createCredit(entry, "Icons"), name: "Lucide" }));

export const CREDIT_SECTIONS = [
  {
    title: "Art and type",
    data: [
      ART_CREDIT,
      ...iconCredits,
      ...fonts.map((entry) => createCredit(entry, FONT_NOTES[entry[0]])),
    ],
  },
  { title: "Software", data: packages.map((entry) => createCredit(entry)) },
];
