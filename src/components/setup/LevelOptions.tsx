import { StyleSheet, View } from "react-native";

import { RadioCard } from "@/src/components/ui/RadioCard";
import { Text } from "@/src/components/ui/Text";
import { LEVELS, type Level } from "@/src/domain/music/instruments";
import { capitalize } from "@/src/domain/text";
import { spacing } from "@/src/theme/tokens";

const DESCRIPTIONS: Record<Level, string> = {
  beginner: "In my first year or two, or starting again",
  intermediate: "I know several scales and play with others",
  advanced: "Working towards solos, auditions or contests",
};

type Props = { value: Level; onChange: (level: Level) => void };

export function LevelOptions({ value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label="Level" style={styles.options}>
      {LEVELS.map((level) => (
        <RadioCard key={level} isSelected={level === value} onPress={() => onChange(level)}>
          <Text variant="strong">{capitalize(level)}</Text>
          <Text variant="small" color="textMuted">
            {DESCRIPTIONS[level]}
          </Text>
        </RadioCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
