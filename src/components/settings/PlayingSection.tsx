import { useState } from "react";

import { InstrumentGrid } from "@/src/components/profile/InstrumentGrid";
import { LevelControl } from "@/src/components/profile/LevelControl";
import { ReferencePitchField } from "@/src/components/profile/ReferencePitchField";
import { TranspositionField } from "@/src/components/profile/TranspositionField";
import { Card } from "@/src/components/ui/Card";
import { Field } from "@/src/components/ui/Field";
import { InstrumentArt } from "@/src/components/ui/InstrumentArt";
import { ListRow } from "@/src/components/ui/ListRow";
import { Sheet } from "@/src/components/ui/Sheet";
import { Stepper } from "@/src/components/ui/Stepper";
import { showToast } from "@/src/components/ui/Toast";
import { getInstrument, type Instrument } from "@/src/domain/music/instruments";
import { DAILY_TARGET_LIMITS_MIN, type ProfileSettings } from "@/src/domain/records";
import { useProfile, useSaveProfile } from "@/src/hooks/useProfile";
import { useTheme } from "@/src/theme/useTheme";

import { SettingsSection } from "./SettingsSection";

const DAILY_TARGET_STEP_MIN = 5;

/** The profile. Each change is saved at once. */
export function PlayingSection() {
  const { colors } = useTheme();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const [isChoosingInstrument, setIsChoosingInstrument] = useState(false);
  // Shown until the latest save settles, since a held stepper outpaces the database.
  const [draft, setDraft] = useState<ProfileSettings | null>(null);
  const settings = draft ?? profile;

  function changeSettings(changes: Partial<ProfileSettings>): void {
    const nextSettings = { ...settings, ...changes };
    setDraft(nextSettings);
    saveProfile.mutate(nextSettings, {
      onError: () => showToast({ message: "Couldn't save that change. Please try again." }),
      onSettled: () => setDraft(null),
    });
  }

  function changeInstrument(instrument: Instrument): void {
    setIsChoosingInstrument(false);
    if (instrument === settings.instrument) return;
    changeSettings({ instrument, transposition: getInstrument(instrument).defaultTransposition });
  }

  return (
    <SettingsSection title="Your playing">
      <Card isFlush>
        <ListRow
          title={getInstrument(settings.instrument).name}
          subtitle="Change instrument"
          leading={
            <InstrumentArt instrument={settings.instrument} size={40} color={colors.accent} />
          }
          onPress={() => setIsChoosingInstrument(true)}
        />
      </Card>
      <TranspositionField
        value={settings.transposition}
        onChange={(transposition) => changeSettings({ transposition })}
      />
      <Field label="Level">
        <LevelControl value={settings.level} onChange={(level) => changeSettings({ level })} />
      </Field>
      <Field label="Daily target">
        <Stepper
          label="daily target"
          value={settings.dailyTargetMin}
          limits={DAILY_TARGET_LIMITS_MIN}
          step={DAILY_TARGET_STEP_MIN}
          unit="min"
          onChange={(dailyTargetMin) => changeSettings({ dailyTargetMin })}
        />
      </Field>
      <ReferencePitchField value={settings.a4Hz} onChange={(a4Hz) => changeSettings({ a4Hz })} />
      <Sheet
        isVisible={isChoosingInstrument}
        title="What do you play?"
        onClose={() => setIsChoosingInstrument(false)}
      >
        <InstrumentGrid isCompact value={settings.instrument} onChange={changeInstrument} />
      </Sheet>
    </SettingsSection>
  );
}
