import Hourglass from "lucide-react-native/icons/hourglass";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/src/components/ui/Banner";
import { StatusView } from "@/src/components/ui/StatusView";
import type { ProgressByLessonId } from "@/src/domain/lessons/lesson";
import { buildLevelOutline } from "@/src/domain/lessons/outline";
import type { Level } from "@/src/domain/music/instruments";
import { capitalize } from "@/src/domain/text";
import type { Catalogue } from "@/src/hooks/useCatalogue";
import { useIsOnline } from "@/src/hooks/useConnectivity";
import { spacing } from "@/src/theme/tokens";

import { LessonList } from "./LessonList";
import { LevelTabs } from "./LevelTabs";

type Props = {
  catalogue: Catalogue;
  progress: ProgressByLessonId;
  nextLessonId: string | undefined;
  level: Level;
  onChangeLevel: (level: Level) => void;
};

export function LevelBrowser({ catalogue, progress, nextLessonId, level, onChangeLevel }: Props) {
  const isOnline = useIsOnline();
  const outline = buildLevelOutline(catalogue.lessons, level, progress);
  const sections = outline.sections.map(({ category, lessons, completeCount }) => ({
    title: capitalize(category),
    detail: `${completeCount} of ${lessons.length}`,
    lessons,
  }));

  const header = (
    <View style={styles.header}>
      {!isOnline && (
        <Banner variant="offline" message="You're offline. Videos need a connection." />
      )}
      {isOnline && catalogue.hasCheckFailed && (
        <Banner
          variant="offline"
          message="Windway isn't answering. These are your saved lessons."
          action={{ label: "Retry", onPress: catalogue.refresh }}
        />
      )}
      <LevelTabs level={level} outline={outline} onChange={onChangeLevel} />
    </View>
  );

  return (
    <LessonList
      sections={sections}
      progress={progress}
      nextLessonId={nextLessonId}
      header={header}
      emptyView={
        <StatusView
          icon={Hourglass}
          title={`No ${level} lessons yet`}
          message="Try another level for now."
        />
      }
      onRefresh={catalogue.refresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs },
});
