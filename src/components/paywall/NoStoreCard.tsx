import { useNavigation } from "@react-navigation/native";

import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { useIsLinked } from "@/src/hooks/useAccount";

export function NoStoreCard() {
  const navigation = useNavigation();
  const isGuest = !useIsLinked();
  return (
    <Card>
      <Text variant="strong">{"Premium isn't on sale here yet"}</Text>
      <Text color="textMuted">
        If you already have Premium, {isGuest ? "sign in to bring it here" : "restore it below"}.
        The free lessons, the tuner and your practice log are yours either way.
      </Text>
      {isGuest && (
        <Button
          label="Sign in"
          variant="secondary"
          onPress={() => navigation.navigate("LinkAccount")}
        />
      )}
    </Card>
  );
}
