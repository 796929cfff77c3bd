import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { InstrumentArt } from "@/src/components/ui/InstrumentArt";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import {
  getTransposition,
  INSTRUMENTS,
  type Instrument,
  type InstrumentRow,
} from "@/src/domain/music/instruments";
import { formatNoteName, formatSpokenNoteName } from "@/src/domain/music/notes";
import { useHasLargeText } from "@/src/theme/breakpoints";
import { radii, spacing } from "@/src/theme/tokens";
import { ThemeProvider, useTheme } from "@/src/theme/useTheme";

type TileProps = {
  row: InstrumentRow;
  isSelected: boolean;
  isCompact?: boolean;
  onPress: () => void;
};

function InstrumentTile({ row, isSelected, isCompact, onPress }: TileProps) {
  const { colors } = useTheme();
  const { key } = getTransposition(row.defaultTransposition);
  const flexBasis = useHasLargeText() ? "100%" : "40%";
  const borderColor = isSelected ? colors.accent : colors.accentSoft;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${row.name}, in ${formatSpokenNoteName(key)}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis, backgroundColor: colors.accentSoft, borderColor }]}
    >
      <InstrumentArt instrument={row.id} size={isCompact ? 40 : 68} color={colors.accent} />
      <Row isSpread gap="xs">
        <Text variant="strong">{row.name}</Text>
        <Text variant="smallBold" color="accent">
          in {formatNoteName(key)}
        </Text>
      </Row>
      {isSelected && (
        <View style={[styles.check, { backgroundColor: colors.accent }]}>
          <Icon source={Check} color="onAccent" size={16} />
        </View>
      )}
    </Touchable>
  );
}

type Props = {
  value: Instrument | null;
  onChange: (instrument: Instrument) => void;
  isCompact?: boolean;
};

/** The ten instruments, each in its own colours. */
export function InstrumentGrid({ value, onChange, isCompact }: Props) {
  return (
    <View role="radiogroup" aria-label="Instrument" style={styles.grid}>
      {INSTRUMENTS.map((row) => (
        <ThemeProvider key={row.id} instrument={row.id}>
          <InstrumentTile
            row={row}
            isSelected={row.id === value}
            isCompact={isCompact}
            onPress={() => onChange(row.id)}
          />
        </ThemeProvider>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  tile: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md - 1,
    borderWidth: 2.5,
    borderRadius: radii.card,
  },
  check: { position: "absolute", top: 10, right: 10, padding: 5, borderRadius: radii.pill },
});
