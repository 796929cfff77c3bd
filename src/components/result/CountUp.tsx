import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { Text } from "@/src/components/ui/Text";

const DURATION_MS = 700;
const STEP_COUNT = 20;

type Props = { value: number; isAnimated: boolean };

/** Counts up to `value` in step with the ring around it. */
export function CountUp({ value, isAnimated }: Props) {
  const isReduced = useReducedMotion();
  const [step, setStep] = useState(isAnimated && !isReduced ? 0 : STEP_COUNT);
  useEffect(() => {
    if (step === STEP_COUNT) return;
    const timeout = setTimeout(() => setStep(step + 1), DURATION_MS / STEP_COUNT);
    return () => clearTimeout(timeout);
  }, [step]);
  const easedFraction = 1 - (1 - step / STEP_COUNT) ** 3;
  return (
    <Text variant="display" allowFontScaling={false}>
      {Math.round(value * easedFraction)}
    </Text>
  );
}
