import { useNavigation } from "@react-navigation/native";

import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { usePremium } from "@/src/hooks/useEntitlement";

type Props = { dayCount: number };

export function NoScoresCard({ dayCount }: Props) {
  const navigation = useNavigation();
  const { isPremium } = usePremium();
  return (
    <Card>
      <Text role="heading" variant="overline" color="textMuted">
        Scores
      </Text>
      <Text color="textMuted">
        {isPremium
          ? `No scores in the last ${dayCount} days. Record a scale or a long tone to follow your trend.`
          : "Premium scores your scales and long tones, and charts them here."}
      </Text>
      <Button
        label={isPremium ? "Record a scale" : "See Premium"}
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate(isPremium ? "Scale" : "Paywall")}
      />
    </Card>
  );
}
