import { StyleSheet } from "react-native";

import { openPage } from "@/src/components/ui/openPage";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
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
