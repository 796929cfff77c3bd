import { useIsFocused } from "@react-navigation/native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { getContentStyle } from "@/src/components/ui/Screen";
import { showToast } from "@/src/components/ui/Toast";
import { useBillingRequest } from "@/src/hooks/useBilling";
import { usePremium } from "@/src/hooks/useEntitlement";
import type { ScreenProps } from "@/src/navigation/routes";
import { brandColors } from "@/src/theme/palette";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { BenefitList } from "./BenefitList";
import { PaywallHero } from "./PaywallHero";
import { PaywallOffer } from "./PaywallOffer";

export function PaywallScreen({ navigation }: ScreenProps<"Paywall">) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isPremium } = usePremium();
  const request = useBillingRequest();
  const frame = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  function closeAfterUnlock(): void {
    void notificationAsync(NotificationFeedbackType.Success);
    showToast({ message: "Premium is on. Everything is unlocked." });
    navigation.goBack();
  }

  return (
    <View style={[styles.screen, frame]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={styles.scrollContent}
      >
        <PaywallHero />
        <View
          style={[getContentStyle(), styles.body, { paddingBottom: insets.bottom + spacing.sm }]}
        >
          <BenefitList />
          {isPremium && request.isIdle ? (
            <>
              <Banner message="You have Premium. Everything is unlocked." />
              <Button label="Done" onPress={() => navigation.goBack()} />
            </>
          ) : (
            <PaywallOffer request={request} onUnlocked={closeAfterUnlock} />
          )}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: brandColors.background },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.gutter },
});
