import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import type { CoachMessage } from "@/src/domain/coach/messages";
import { getErrorCode, NETWORK_ERROR_CODE } from "@/src/services/api/apiError";
import { spacing } from "@/src/theme/tokens";

import { Bubble } from "./Bubble";
import { CoachLinkRow } from "./CoachLinkRow";

const DEFAULT_FAILURE_TEXT = "The coach couldn't answer";
const FAILURE_TEXTS: Record<string, string> = {
  [NETWORK_ERROR_CODE]: "Couldn't reach the coach",
  quota_exceeded: "No questions left today",
  reply_refused: "The coach can't help with that",
};

type Props = {
  message: CoachMessage;
  /** Why the message failed, if that happened since the app started. */
  error: Error | null;
  canRetry: boolean;
  onRetry: () => void;
};

export function MessageRow({ message, error, canRetry, onRetry }: Props) {
  if (message.role === "coach") {
    return (
      <Bubble author="coach" testID="coach-reply">
        {message.text.split("\n\n").map((paragraph, index) => (
          <Text key={index} selectable style={styles.paragraph}>
            {paragraph}
          </Text>
        ))}
        {message.links.map((link) => (
          <CoachLinkRow key={link.label} link={link} />
        ))}
      </Bubble>
    );
  }
  return (
    <>
      <Bubble author="user">
        <Text selectable color="onHero">
          {message.text}
        </Text>
      </Bubble>
      {message.status === "failed" && (
        <Row gap="xs" style={styles.failure}>
          <Text role="alert" variant="small" color="danger">
            {FAILURE_TEXTS[getErrorCode(error) ?? ""] ?? DEFAULT_FAILURE_TEXT}
          </Text>
          <Button
            label="Retry"
            icon={RotateCcw}
            variant="plain"
            isCompact
            disabled={!canRetry}
            onPress={onRetry}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginBottom: spacing.xs },
  failure: { justifyContent: "flex-end", flexWrap: "wrap" },
});
