import { Card } from "@/src/components/ui/Card";
import { ListRow } from "@/src/components/ui/ListRow";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { openPage } from "@/src/components/ui/openPage";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import type { ScreenProps } from "@/src/navigation/routes";
import { getAppConfig, getAppVersion } from "@/src/services/config";

import { AccountActions } from "./AccountActions";
import { AccountCard } from "./AccountCard";
import { PlayingSection } from "./PlayingSection";
import { SettingsSection } from "./SettingsSection";
import { SubscriptionSection } from "./SubscriptionSection";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { termsUrl, privacyUrl } = getAppConfig();
  return (
    <Screen header={<NavigationHeader title="Settings" />}>
      <AccountCard />
      <PlayingSection />
      <SubscriptionSection />
      <SettingsSection title="About">
        <Card isFlush>
          {termsUrl && <ListRow title="Terms" onPress={() => openPage(termsUrl)} />}
          {privacyUrl && <ListRow title="Privacy" onPress={() => openPage(privacyUrl)} />}
          <ListRow title="Licences" onPress={() => navigation.navigate("Licences")} />
          <ListRow title="Version" trailing={<Text color="textMuted">{getAppVersion()}</Text>} />
        </Card>
      </SettingsSection>
      <AccountActions />
    </Screen>
  );
}
