import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SystemLayout } from "@/src/components/notation/types";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { NoteFeedback } from "@/src/domain/feedback/noteFeedback";
import { formatNoteName, getPitchClass } from "@/src/domain/music/notes";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { getLimitCents, layoutNoteBars } from "./barLayout";
import { CentsBars } from "./CentsBars";
import { formatSpokenResult } from "./noteLabels";

const HIGHLIGHT_WIDTH = 26;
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

/** One system of the staff, with each note's name, timing and cents bar in a column under it. */
export function ScoredSystem({ system, staff, notes, selectedIndex, onSelect }: Props) {
  const { colors } = useTheme();
  const limitCents = getLimitCents(notes);
  const bars = layoutNoteBars(
    system.notes.flatMap(({ index, x }) => (notes[index] ? [{ note: notes[index], x }] : [])),
    limitCents,
  );
  const selectedBar = bars.find(({ note }) => note.index === selectedIndex);
  const hasTimingMarks = bars.some(({ note }) => note.timing === "early" || note.timing === "late");
  const pressedX = useRef(0);

  /** The whole system is one target, since a note's column is narrower than a thumb. */
  function selectNearestNote(): void {
    const distances = bars.map(({ x }) => Math.abs(x - pressedX.current));
    const nearestBar = bars[distances.indexOf(Math.min(...distances))];
    if (nearestBar) onSelect(nearestBar.note.index);
  }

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
      <CentsBars
        bars={bars}
        width={system.width}
        limitCents={limitCents}
        hasAxisLabels={system.notes[0].index === 0}
      />
      <Touchable
        aria-label={bars.map(({ note }) => formatSpokenResult(note)).join(". ")}
        style={StyleSheet.absoluteFill}
        onPressIn={({ nativeEvent }) => (pressedX.current = nativeEvent.locationX ?? 0)}
        onPress={selectNearestNote}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  system: { marginBottom: spacing.sm },
  highlight: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: HIGHLIGHT_WIDTH,
    borderRadius: radii.small,
  },
  name: { position: "absolute", width: HIGHLIGHT_WIDTH, alignItems: "center" },
});
