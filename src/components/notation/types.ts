/** Positions are in dp from the system's top left corner. */
export type NoteLayout = {
  /** Index in the phrase. */
  index: number;
  /** Centre of the notehead. */
  x: number;
  path: string;
};

/** One line of music. Paths are in staff units; `viewBox` maps them to `width` by `height` dp. */
export type SystemLayout = {
  width: number;
  height: number;
  viewBox: string;
  staffPath: string;
  /** Clef, signatures, barlines and dynamics. */
  symbolPath: string;
  beamPath: string;
  notes: NoteLayout[];
};

export type PhraseLayout = {
  /** Dp per staff unit. One staff space is 10 units. */
  scale: number;
  systems: SystemLayout[];
};
