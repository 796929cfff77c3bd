import Search from "lucide-react-native/icons/search";
import { useState } from "react";

import { IconButton } from "@/src/components/ui/IconButton";
import { Screen } from "@/src/components/ui/Screen";
import { TitleHeader } from "@/src/components/ui/TitleHeader";
import { findNextLesson } from "@/src/domain/lessons/nextLesson";
import type { Profile } from "@/src/domain/records";
import { useCatalogue } from "@/src/hooks/useCatalogue";
import { useLessonProgress } from "@/src/hooks/useLessonProgress";
import { useProfile } from "@/src/hooks/useProfile";
import { ThemeProvider } from "@/src/theme/useTheme";

import { EmptyCatalogueView } from "./EmptyCatalogueView";
import { InstrumentSwitcher } from "./InstrumentSwitcher";
import { LessonSearch } from "./LessonSearch";
import { LevelBrowser } from "./LevelBrowser";

type Props = { profile: Profile };

function CatalogueBrowser({ profile }: Props) {
  const [instrument, setInstrument] = useState(profile.instrument);
  const [level, setLevel] = useState(profile.level);
  const [isSearching, setIsSearching] = useState(false);
  const catalogue = useCatalogue(instrument);
  const progress = useLessonProgress();
  const list =
    progress && !catalogue.emptyReason
      ? {
          catalogue,
          progress,
          nextLessonId: findNextLesson(catalogue.lessons, profile.level, progress)?.id,
        }
      : null;

  const header = (
    <TitleHeader title="Lessons">
      {list && (
        <IconButton
          icon={Search}
          label="Search"
          background="surface"
          onPress={() => setIsSearching(true)}
        />
      )}
      <InstrumentSwitcher instrument={instrument} onChange={setInstrument} />
    </TitleHeader>
  );

  return (
    <ThemeProvider instrument={instrument}>
      {list && isSearching ? (
        <LessonSearch {...list} instrument={instrument} onClose={() => setIsSearching(false)} />
      ) : (
        <Screen isWide isScrollable={!list} header={header}>
          {list ? (
            <LevelBrowser key={instrument} {...list} level={level} onChangeLevel={setLevel} />
          ) : (
            <EmptyCatalogueView
              emptyReason={catalogue.emptyReason ?? "loading"}
              onRetry={catalogue.refresh}
            />
          )}
        </Screen>
      )}
    </ThemeProvider>
  );
}

export function LessonsScreen() {
  const profile = useProfile();
  // The key returns the list to the player's instrument and level when either changes.
  return <CatalogueBrowser key={`${profile.instrument}:${profile.level}`} profile={profile} />;
}
