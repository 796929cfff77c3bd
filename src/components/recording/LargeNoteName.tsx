import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { formatSpokenNoteName, splitNoteName } from "@/src/domain/music/notes";

const FONT_SIZE_PER_WINDOW_HEIGHT = 0.135;
const FONT_SIZE_LIMITS = { min: 60, max: 168 };
const SUFFIX_RATIO = 0.45;
const LINE_HEIGHT_RATIO = 1.15;

type Props = { text: string; suffix?: string; spokenLabel?: string };

/** Type that reads from a music stand. It is sized by the window, not by the system's text size. */
export function LargeText({ text, suffix, spokenLabel }: Props) {
  const { height } = useWindowDimensions();
  const fontSize = Math.min(
    FONT_SIZE_LIMITS.max,
    Math.max(FONT_SIZE_LIMITS.min, height * FONT_SIZE_PER_WINDOW_HEIGHT),
  );
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  return (
    <View
      accessible
      role="img"
      aria-label={spokenLabel ?? text}
      style={[styles.line, { height: lineHeight }]}
    >
      <Text
        variant="display"
        color="onHero"
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
      >
        {text}
        {suffix && (
          <Text
            variant="display"
            color="onHero"
            allowFontScaling={false}
            style={{ fontSize: fontSize * SUFFIX_RATIO, lineHeight }}
          >
            {suffix}
          </Text>
        )}
      </Text>
    </View>
  );
}

export function LargeNoteName({ name }: { name: string }) {
  const { letter, accidental, octave } = splitNoteName(name);
  return (
    <LargeText
      text={letter + accidental}
      suffix={octave}
      spokenLabel={formatSpokenNoteName(name)}
    />
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "center" },
});
