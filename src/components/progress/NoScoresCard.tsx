import { useNavigation } from "@react-navigation/native";

import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";

type Props = { dayCount: number };

export function NoScoresCard({ dayCount }: Props) {
  const navigation = useNavigation();
  return (
    <Card>
      <Text role="heading" variant="overline" color="textMuted">
        Scores
      </Text>
      <Text color="textMuted">
        No scores in the last {dayCount} days. Record a scale or a long tone to follow your trend.
      </Text>
      <Button
        label="Record a scale"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate("Scale")}
      />
    </Card>
  );
}
