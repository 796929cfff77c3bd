import { useState } from "react";
import { SectionList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Card } from "@/src/components/ui/Card";
import { ListRow } from "@/src/components/ui/ListRow";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { getContentStyle, Screen } from "@/src/components/ui/Screen";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { spacing } from "@/src/theme/tokens";

import { CREDIT_SECTIONS, type Credit } from "./credits";

export function LicencesScreen() {
  const insets = useSafeAreaInsets();
  const [credit, setCredit] = useState<Credit | null>(null);
  // Apart from `credit`, so that the text stays while the sheet fades out.
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openCredit(item: Credit): void {
    setCredit(item);
    setIsSheetVisible(true);
  }

  return (
    <Screen header={<NavigationHeader title="Licences" />} isScrollable={false}>
      <SectionList
        sections={CREDIT_SECTIONS}
        keyExtractor={({ name }) => name}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        contentContainerStyle={[getContentStyle(), { paddingBottom: insets.bottom + spacing.lg }]}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="section" style={styles.sectionTitle}>
            {section.title}
          </Text>
        )}
        renderItem={({ item }) => (
          <Card isFlush style={styles.row}>
            <ListRow title={item.name} subtitle={item.summary} onPress={() => openCredit(item)} />
          </Card>
        )}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={credit?.name ?? ""}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text selectable variant="small">
          {credit?.getText()}
        </Text>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginVertical: spacing.md },
  row: { marginBottom: spacing.sm },
});
