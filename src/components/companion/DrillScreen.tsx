import { useState } from "react";

import type { ScreenProps } from "@/src/navigation/routes";

import { DrillRoundView } from "./DrillRoundView";

export function DrillScreen({ route }: ScreenProps<"Drill">) {
  const [roundCount, setRoundCount] = useState(0);
  return (
    <DrillRoundView
      key={roundCount}
      kind={route.params.kind}
      onRestart={() => setRoundCount(roundCount + 1)}
    />
  );
}
