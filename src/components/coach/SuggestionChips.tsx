import { ScrollView, StyleSheet } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

type Props = { suggestions: string[]; disabled: boolean; onSelect: (text: string) => void };

export function SuggestionChips({ suggestions, disabled, onSelect }: Props) {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((text) => (
        <Touchable
          key={text}
          disabled={disabled}
          onPress={() => onSelect(text)}
          style={[styles.chip, { backgroundColor: colors.surface }]}
        >
          <Text variant="smallBold">{text}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  chip: { justifyContent: "center", paddingHorizontal: spacing.lg, borderRadius: radii.pill },
});
