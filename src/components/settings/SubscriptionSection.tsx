import { useNavigation } from "@react-navigation/native";
import Ear from "lucide-react-native/icons/ear";
import Sparkles from "lucide-react-native/icons/sparkles";
import { Platform } from "react-native";

import { Badge } from "@/src/components/ui/Badge";
import { Card } from "@/src/components/ui/Card";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ListRow } from "@/src/components/ui/ListRow";
import { Text } from "@/src/components/ui/Text";
import { formatDate } from "@/src/domain/progress/dates";
import { usePremium, type Premium } from "@/src/hooks/useEntitlement";

import { SettingsSection } from "./SettingsSection";

const CANCELLATION_PATH = Platform.select({
  ios: "your phone's Settings, under your name and then Subscriptions",
  default: "Google Play, under Payments & subscriptions",
});

function describeSubscription({ status, expiresAt }: Premium): { title: string; subtitle: string } {
  const date = expiresAt && formatDate(expiresAt, "d MMMM yyyy");
  switch (status) {
    case "active":
      return { title: "Premium", subtitle: date ? `Paid until ${date}` : "With no end date" };
    case "expired":
      return { title: "Premium has ended", subtitle: "Renew or restore it" };
    case "unverified":
      return { title: "Premium is paused", subtitle: "Go online to confirm your subscription" };
    case "free":
      return { title: "Free plan", subtitle: "See what Premium unlocks" };
  }
}

export function SubscriptionSection() {
  const navigation = useNavigation();
  const premium = usePremium();
  const isSubscribed = premium.isPremium || premium.status === "unverified";
  return (
    <SettingsSection title="Subscription">
      <Card isFlush>
        <ListRow
          {...describeSubscription(premium)}
          leading={<IconBadge icon={Sparkles} />}
          trailing={premium.isPremium ? <Badge label="Active" variant="positive" /> : undefined}
          onPress={premium.isPremium ? undefined : () => navigation.navigate("Paywall")}
        />
        <ListRow
          title="Theory & Ear"
          subtitle={`Drills and solfège${premium.isPremium ? "" : ", with Premium"}`}
          leading={<IconBadge icon={Ear} />}
          onPress={() => navigation.navigate("Companion")}
        />
      </Card>
      {isSubscribed && (
        <Text variant="small" color="textMuted">
          Cancel at any time in {CANCELLATION_PATH}. Premium lasts until the end of the time you
          have paid for.
        </Text>
      )}
    </SettingsSection>
  );
}
