import { StyleSheet, View } from "react-native";

import { Badge } from "@/src/components/ui/Badge";
import { RadioCard } from "@/src/components/ui/RadioCard";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { capitalize } from "@/src/domain/text";
import type { BillingPackage } from "@/src/services/billing/billing";
import { spacing } from "@/src/theme/tokens";

const MONTHS_PER_YEAR = 12;

function formatPrice(price: number, currency: string): string {
  return new Intl.NumberFormat(undefined, { style: "currency", currency }).format(price);
}

/** Rounded down, so that the saving is never overstated. */
function getSavingPercent(yearly: BillingPackage, packages: BillingPackage[]): number {
  const monthly = packages.find(({ period }) => period === "monthly");
  return monthly ? Math.floor(100 * (1 - yearly.price / (monthly.price * MONTHS_PER_YEAR))) : 0;
}

type Props = {
  packages: BillingPackage[];
  selectedProductId: string;
  disabled: boolean;
  onSelect: (productId: string) => void;
};

export function PackageOptions({ packages, selectedProductId, disabled, onSelect }: Props) {
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.options}>
      {packages.map((billingPackage) => {
        const { productId, period, price, currencyCode } = billingPackage;
        const isYearly = period === "yearly";
        const savingPercent = isYearly ? getSavingPercent(billingPackage, packages) : 0;
        return (
          <RadioCard
            key={productId}
            isSelected={productId === selectedProductId}
            disabled={disabled}
            onPress={() => onSelect(productId)}
          >
            <Row isSpread>
              <Text variant="strong">{capitalize(period)}</Text>
              <Text variant="strong">
                {formatPrice(price, currencyCode)} a {isYearly ? "year" : "month"}
              </Text>
            </Row>
            {isYearly && (
              <Row isSpread>
                <Text variant="small" color="textMuted">
                  {formatPrice(price / MONTHS_PER_YEAR, currencyCode)} a month
                </Text>
                {savingPercent > 0 && <Badge variant="positive" label={`Save ${savingPercent}%`} />}
              </Row>
            )}
          </RadioCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
