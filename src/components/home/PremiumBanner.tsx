import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { usePremium } from "@/src/hooks/useEntitlement";

const CONTENT = {
  free: {
    title: "Go further with Premium",
    message: "Every lesson for all ten instruments, scoring and your own coach.",
  },
  expired: {
    title: "Your Premium has ended",
    message: "Your history is all here. Renew to pick up where you left off.",
  },
  unverified: {
    title: "Connect to confirm Premium",
    message: "It unlocks again as soon as we can check your subscription.",
  },
};

export function PremiumBanner() {
  const navigation = useNavigation();
  const { status } = usePremium();
  if (status === "active") return null;
  const { title, message } = CONTENT[status];
  return (
    <Card background="accentSoft" onPress={() => navigation.navigate("Paywall")}>
      <Row>
        <Icon source={Sparkles} color="accent" size={24} />
        <View style={styles.texts}>
          <Text variant="bodyBold" color="onAccentSoft">
            {title}
          </Text>
          <Text variant="small" color="onAccentSoft">
            {message}
          </Text>
        </View>
        <Icon source={ChevronRight} color="onAccentSoft" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
});
