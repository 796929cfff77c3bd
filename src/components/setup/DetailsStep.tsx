import { useState } from "react";

import { ReferencePitchField } from "@/src/components/profile/ReferencePitchField";
import { TranspositionField } from "@/src/components/profile/TranspositionField";
import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { TitleHeader } from "@/src/components/ui/TitleHeader";
import { getInstrument, type Instrument } from "@/src/domain/music/instruments";
import {
  DEFAULT_A4_HZ,
  DEFAULT_DAILY_TARGET_MIN,
  type ProfileSettings,
} from "@/src/domain/records";
import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import { useSaveProfile } from "@/src/hooks/useProfile";

import { LevelOptions } from "./LevelOptions";

type Props = { instrument: Instrument; onBack: () => void };

export function DetailsStep({ instrument, onBack }: Props) {
  const { name, defaultTransposition } = getInstrument(instrument);
  const [settings, setSettings] = useState<ProfileSettings>({
    instrument,
    transposition: defaultTransposition,
    level: "beginner",
    dailyTargetMin: DEFAULT_DAILY_TARGET_MIN,
    a4Hz: DEFAULT_A4_HZ,
  });
  const saveProfile = useSaveProfile();
  useHardwareBack(onBack);

  const changeSettings = (changes: Partial<ProfileSettings>) =>
    setSettings({ ...settings, ...changes });

  return (
    <Screen
      header={<TitleHeader overline={`Step 2 of 2 · ${name}`} title="Your playing" />}
      footer={
        <>
          {saveProfile.isError && (
            <Banner variant="error" message="Couldn't save. Please try again." />
          )}
          <Button
            label="Start practising"
            isLoading={saveProfile.isPending}
            onPress={() => saveProfile.mutate(settings)}
          />
          <Button label="Change instrument" variant="plain" isCompact onPress={onBack} />
        </>
      }
    >
      <LevelOptions value={settings.level} onChange={(level) => changeSettings({ level })} />
      <TranspositionField
        value={settings.transposition}
        onChange={(transposition) => changeSettings({ transposition })}
      />
      <ReferencePitchField value={settings.a4Hz} onChange={(a4Hz) => changeSettings({ a4Hz })} />
    </Screen>
  );
}
