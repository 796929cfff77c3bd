import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { SystemLayout } from "@/src/components/notation/types";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import type { NoteFeedback } from "@/src/domain/feedback/noteFeedback";
import { formatNoteName, getPitchClass } from "@/src/domain/music/notes";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { getLimitCents, layoutBars } from "./barLayout";
import { CentsBars } from "./CentsBars";
import { formatSpokenResult } from "./noteLabels";

const HIGHLIGHT_WIDTH = 26;
const EDGE_TOUCH_WIDTH = 22;
const NAME_HEIGHT = 16;
const TIMING_ICON_SIZE = 14;

export const TIMING_ICONS = { early: ChevronsLeft, late: ChevronsRight };

type Props = {
  system: SystemLayout;
  staff: ReactNode;
  /** Every note of the attempt. */
  notes: NoteFeedback[];
  selectedIndex: number | null;
  onSelect: (index: number) => void;
};

/** One system of the staff, with each note's cents bar, name and timing in a column under it. */
export function ScoredSystem({ system, staff, notes, selectedIndex, onSelect }: Props) {
  const { colors } = useTheme();
  const limitCents = getLimitCents(notes);
  const bars = layoutBars(
    system.notes.flatMap(({ index, x }) => (notes[index] ? [{ note: notes[index], x }] : [])),
    limitCents,
  );
  const selectedBar = bars.find(({ note }) => note.index === selectedIndex);
  const hasTimingMarks = bars.some(({ note }) => note.timing === "early" || note.timing === "late");

  return (
    <View style={styles.system}>
      {selectedBar && (
        <View
          style={[
            styles.highlight,
            { left: selectedBar.x - HIGHLIGHT_WIDTH / 2, backgroundColor: colors.background },
          ]}
        />
      )}
      {staff}
      <CentsBars bars={bars} width={system.width} limitCents={limitCents} />
      <View aria-hidden style={{ height: NAME_HEIGHT + (hasTimingMarks ? TIMING_ICON_SIZE : 0) }}>
        {bars.map(({ note, x }) => (
          <View key={note.index} style={[styles.name, { left: x - HIGHLIGHT_WIDTH / 2 }]}>
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              variant={note.index === selectedIndex ? "captionBold" : "caption"}
              color={note.index === selectedIndex ? "text" : "textMuted"}
            >
              {formatNoteName(getPitchClass(note.name))}
            </Text>
            {(note.timing === "early" || note.timing === "late") && (
              <Icon source={TIMING_ICONS[note.timing]} size={TIMING_ICON_SIZE} color="accent" />
            )}
          </View>
        ))}
      </View>
      {bars.map(({ note, x }, column) => {
        const left = column > 0 ? (bars[column - 1].x + x) / 2 : x - EDGE_TOUCH_WIDTH;
        const right =
          column < bars.length - 1 ? (bars[column + 1].x + x) / 2 : x + EDGE_TOUCH_WIDTH;
        return (
          <Pressable
            key={note.index}
            role="button"
            aria-label={formatSpokenResult(note)}
            onPress={() => onSelect(note.index)}
            style={[styles.column, { left, width: right - left }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  system: { paddingBottom: spacing.xs },
  highlight: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: HIGHLIGHT_WIDTH,
    borderRadius: radii.small,
  },
  name: { position: "absolute", width: HIGHLIGHT_WIDTH, alignItems: "center" },
  column: { position: "absolute", top: 0, bottom: 0 },
});
