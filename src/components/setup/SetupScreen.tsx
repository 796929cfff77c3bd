import { useState } from "react";

import { InstrumentGrid } from "@/src/components/profile/InstrumentGrid";
import { Button } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { TitleHeader } from "@/src/components/ui/TitleHeader";
import type { Instrument } from "@/src/domain/music/instruments";
import { ThemeProvider } from "@/src/theme/useTheme";

import { DetailsStep } from "./DetailsStep";

export function SetupScreen() {
  const [instrument, setInstrument] = useState<Instrument | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  return (
    <ThemeProvider instrument={instrument ?? undefined}>
      {instrument && isConfirmed ? (
        <DetailsStep instrument={instrument} onBack={() => setIsConfirmed(false)} />
      ) : (
        <Screen
          header={<TitleHeader overline="Step 1 of 2" title="What do you play?" />}
          footer={
            <Button label="Continue" disabled={!instrument} onPress={() => setIsConfirmed(true)} />
          }
        >
          <InstrumentGrid value={instrument} onChange={setInstrument} />
        </Screen>
      )}
    </ThemeProvider>
  );
}
