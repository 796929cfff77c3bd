import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore, type StoreApi } from "zustand";

import { radii } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import type { PhraseLayout } from "./types";

/** In staff units. */
const CURSOR_WIDTH = 24;

export type CursorStore = Pick<
  StoreApi<{ noteIndex: number | null }>,
  "getState" | "getInitialState" | "subscribe"
>;

type Props = { layout: PhraseLayout; store: CursorStore; onSystemChange?: (top: number) => void };

function locateNote(
  layout: PhraseLayout,
  noteIndex: number | null,
): { x: number; top: number; height: number } | null {
  let top = 0;
  for (const { notes, height } of layout.systems) {
    const note = notes.find(({ index }) => index === noteIndex);
    if (note) return { x: note.x, top, height };
    top += height;
  }
  return null;
}

/** The only part of the notation that renders when the current note changes. */
export function NoteCursor({ layout, store, onSystemChange }: Props) {
  const { colors } = useTheme();
  const position = locateNote(
    layout,
    useStore(store, (state) => state.noteIndex),
  );
  const top = position?.top;

  useEffect(() => {
    if (top !== undefined) onSystemChange?.(top);
  }, [top, onSystemChange]);

  if (!position) return null;
  const width = CURSOR_WIDTH * layout.scale;
  const frame = { top, left: position.x - width / 2, width, height: position.height };
  return (
    <View
      testID="note-cursor"
      style={[styles.cursor, frame, { backgroundColor: colors.accentMuted }]}
    />
  );
}

const styles = StyleSheet.create({
  cursor: { position: "absolute", borderRadius: radii.small },
});
