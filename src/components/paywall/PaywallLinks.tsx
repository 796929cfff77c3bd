import { openURL } from "expo-linking";
import { StyleSheet } from "react-native";

import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { showToast } from "@/src/components/ui/Toast";
import { Touchable } from "@/src/components/ui/Touchable";
import { getAppConfig } from "@/src/services/config";

type LinkProps = { label: string; role?: "link"; disabled?: boolean; onPress: () => void };

function SmallLink({ label, ...props }: LinkProps) {
  return (
    <Touchable {...props} style={styles.link}>
      <Text variant="smallBold" color="accent" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

function openPage(url: string): void {
  openURL(url).catch(() => showToast({ message: "Couldn't open that page." }));
}

type Props = { isBusy: boolean; isRestoring: boolean; onRestore: () => void };

export function PaywallLinks({ isBusy, isRestoring, onRestore }: Props) {
  const { termsUrl, privacyUrl } = getAppConfig();
  return (
    <Row gap="lg" style={styles.links}>
      <SmallLink
        label={isRestoring ? "Restoring…" : "Restore purchase"}
        disabled={isBusy}
        onPress={onRestore}
      />
      {termsUrl && <SmallLink role="link" label="Terms" onPress={() => openPage(termsUrl)} />}
      {privacyUrl && <SmallLink role="link" label="Privacy" onPress={() => openPage(privacyUrl)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center", flexWrap: "wrap" },
  link: { justifyContent: "center" },
});
