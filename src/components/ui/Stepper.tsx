import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { clampValue } from "@/src/domain/statistics";
import { spacing } from "@/src/theme/tokens";

import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const REPEAT_INTERVAL_MS = 90;

type Props = {
  /** Names the buttons: "Increase tempo". */
  label: string;
  value: number;
  limits: { min: number; max: number };
  step?: number;
  unit?: string;
  /** Shown in place of `value`. */
  valueText?: string;
  onChange: (value: number) => void;
};

/** Holding a button repeats its step. */
export function Stepper({ label, value, limits, step = 1, unit, valueText, onChange }: Props) {
  const [heldStep, setHeldStep] = useState(0);

  function changeBy(amount: number): void {
    const nextValue = clampValue(value + amount, limits.min, limits.max);
    if (nextValue === value) setHeldStep(0);
    else onChange(nextValue);
  }

  const repeatStep = useEffectEvent(() => changeBy(heldStep));
  useEffect(() => {
    if (heldStep === 0) return;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [heldStep]);

  const renderButton = (amount: number) => (
    <IconButton
      icon={amount < 0 ? Minus : Plus}
      label={`${amount < 0 ? "Decrease" : "Increase"} ${label}`}
      color="accent"
      background="accentSoft"
      disabled={amount < 0 ? value <= limits.min : value >= limits.max}
      onPress={() => changeBy(amount)}
      onLongPress={() => setHeldStep(amount)}
      onPressOut={() => setHeldStep(0)}
    />
  );

  return (
    <Card role="group" aria-label={label} style={styles.stepper}>
      {renderButton(-step)}
      <View accessible aria-live="polite" style={styles.value}>
        <Text variant="headline">{valueText ?? value}</Text>
        {unit && (
          <Text variant="small" color="textMuted">
            {unit}
          </Text>
        )}
      </View>
      {renderButton(step)}
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
  },
  value: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: spacing.xs,
  },
});
