import { StyleSheet, useWindowDimensions, View, type TextStyle } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { clampValue } from "@/src/domain/statistics";

const FONT_SIZE_PER_WINDOW_HEIGHT = 0.135;
const FONT_SIZE_LIMITS = { min: 60, max: 168 };
const SCRIPT_RATIO = 0.46;
const LINE_HEIGHT_RATIO = 1.2;

function getTextSize(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

type Props = { text: string; superscript?: string; subscript?: string; spokenLabel?: string };

/** Type that reads from a music stand. It is sized by the window, not by the system's text size. */
export function LargeText({ text, superscript, subscript, spokenLabel }: Props) {
  const { height } = useWindowDimensions();
  const fontSize = clampValue(
    height * FONT_SIZE_PER_WINDOW_HEIGHT,
    FONT_SIZE_LIMITS.min,
    FONT_SIZE_LIMITS.max,
  );
  const textProps = { variant: "display", color: "onHero", allowFontScaling: false } as const;
  const scriptSize = getTextSize(fontSize * SCRIPT_RATIO);
  return (
    <View accessible role="img" aria-label={spokenLabel ?? text} style={styles.line}>
      <Text {...textProps} style={getTextSize(fontSize)}>
        {text}
      </Text>
      {!!subscript && (
        <View style={styles.scripts}>
          <Text {...textProps} style={scriptSize}>
            {superscript || " "}
          </Text>
          <Text {...textProps} style={scriptSize}>
            {subscript}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", justifyContent: "center" },
  scripts: { alignItems: "center", marginLeft: 2 },
});
