import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";

import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import type { Answer } from "@/src/domain/drills/types";
import { spacing } from "@/src/theme/tokens";

type Props = { answer: Answer };

export function AnswerFeedback({ answer: { isCorrect, explanation } }: Props) {
  const verdict = isCorrect ? "That's right" : "Not quite";
  const color = isCorrect ? "inTune" : "danger";
  useAnnouncement(`${verdict}. ${explanation}`);
  return (
    <Card
      role="status"
      background={isCorrect ? "inTuneSoft" : "dangerSoft"}
      style={{ gap: spacing.xs }}
    >
      <Row gap="sm">
        <Icon source={isCorrect ? CircleCheck : CircleX} color={color} />
        <Text variant="strong" color={color}>
          {verdict}
        </Text>
      </Row>
      <Text>{explanation}</Text>
    </Card>
  );
}
