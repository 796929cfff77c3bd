import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { InstrumentGrid } from "@/src/components/profile/InstrumentGrid";
import { Icon } from "@/src/components/ui/Icon";
import { InstrumentArt } from "@/src/components/ui/InstrumentArt";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { getInstrument, type Instrument } from "@/src/domain/music/instruments";
import { useIsNarrow } from "@/src/theme/breakpoints";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

type Props = { instrument: Instrument; onChange: (instrument: Instrument) => void };

export function InstrumentSwitcher({ instrument, onChange }: Props) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const [isOpen, setIsOpen] = useState(false);
  const { name } = getInstrument(instrument);

  function selectInstrument(selected: Instrument): void {
    setIsOpen(false);
    onChange(selected);
  }

  return (
    <>
      <Touchable
        aria-label={`${name}, switch instrument`}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, isNarrow && styles.narrowPill, { backgroundColor: colors.accentSoft }]}
      >
        {!isNarrow && <InstrumentArt instrument={instrument} size={22} color={colors.accent} />}
        <Text variant="smallBold" color="onAccentSoft">
          {name}
        </Text>
        <Icon source={ChevronDown} color="onAccentSoft" size={16} />
      </Touchable>
      <Sheet isVisible={isOpen} title="Browse lessons for" onClose={() => setIsOpen(false)}>
        <Text variant="small" color="textMuted">
          Your own instrument stays the same. You can change that in Settings.
        </Text>
        <InstrumentGrid isCompact value={instrument} onChange={selectInstrument} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  narrowPill: { gap: 0, paddingLeft: 10, paddingRight: spacing.xs },
});
