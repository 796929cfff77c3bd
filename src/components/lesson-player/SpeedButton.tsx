import { useState } from "react";
import { StyleSheet } from "react-native";

import { ChipGroup } from "@/src/components/ui/ChipGroup";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { radii } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { usePlayerSettings } from "./playerSettings";

const RATE_OPTIONS = [0.5, 0.75, 1, 1.25, 1.5, 2].map((value) => ({ value, label: `${value}×` }));

export function SpeedButton() {
  const { colors } = useTheme();
  const { rate, setRate } = usePlayerSettings();
  const [isOpen, setIsOpen] = useState(false);

  function selectRate(selectedRate: number): void {
    setIsOpen(false);
    setRate(selectedRate);
  }

  return (
    <>
      <Touchable
        aria-label={`Speed, ${rate}×`}
        onPress={() => setIsOpen(true)}
        style={[styles.button, rate !== 1 && { backgroundColor: colors.heroOverlay }]}
      >
        <Text variant="smallBold" color="onHero" maxFontSizeMultiplier={1.1}>
          {rate}×
        </Text>
      </Touchable>
      <Sheet isVisible={isOpen} title="Speed" onClose={() => setIsOpen(false)}>
        <Text color="textMuted">The pitch stays the same, so you can play along.</Text>
        <ChipGroup
          label="Speed"
          options={RATE_OPTIONS}
          value={rate}
          onChange={selectRate}
          columnCount={3}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
