import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { TextInput } from "@/src/components/ui/TextInput";
import { MAX_QUESTION_LENGTH } from "@/src/domain/coach/messages";
import { formatCount, getTrimmedLength } from "@/src/domain/text";
import { useProfile } from "@/src/hooks/useProfile";
import { useHasLargeText } from "@/src/theme/breakpoints";
import { sizes, spacing } from "@/src/theme/tokens";

/** The count appears when this few characters are left. */
const COUNTER_THRESHOLD = 100;
const BUTTON_INSET = (sizes.button - sizes.touchTarget) / 2;

type Props = { canSend: boolean; onSend: (text: string) => void };

/** Text past the limit is kept and flagged, so that a paste loses nothing. */
export function QuestionInput({ canSend, onSend }: Props) {
  const { instrument } = useProfile();
  const hasLargeText = useHasLargeText();
  const [text, setText] = useState("");
  const length = getTrimmedLength(text);
  const remainingCount = MAX_QUESTION_LENGTH - length;
  const isTooLong = remainingCount < 0;

  function sendText(): void {
    onSend(text.trim());
    setText("");
  }

  return (
    <>
      {remainingCount <= COUNTER_THRESHOLD && (
        <Text
          variant="small"
          color={isTooLong ? "danger" : "textMuted"}
          align="right"
          aria-live="polite"
        >
          {formatCount(Math.abs(remainingCount), "character")} {isTooLong ? "too many" : "left"}
        </Text>
      )}
      <View>
        <TextInput
          aria-label="Your question"
          placeholder={hasLargeText ? "Ask" : `Ask about the ${instrument}`}
          multiline
          value={text}
          hasError={isTooLong}
          onChangeText={setText}
          numberOfLines={text === "" ? 1 : undefined}
          style={styles.input}
        />
        <View style={styles.button}>
          <IconButton
            icon={ArrowUp}
            label="Send"
            color="onAccent"
            background="accent"
            disabled={!canSend || length === 0 || isTooLong}
            onPress={sendText}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    maxHeight: 132,
    paddingTop: 15,
    paddingBottom: 15,
    paddingLeft: spacing.gutter,
    paddingRight: sizes.button + spacing.xs,
    borderRadius: sizes.button / 2,
  },
  button: { position: "absolute", right: BUTTON_INSET, bottom: BUTTON_INSET },
});
