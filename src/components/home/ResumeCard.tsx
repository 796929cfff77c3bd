import Lock from "lucide-react-native/icons/lock";
import Play from "lucide-react-native/icons/play";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { getResumePositionSec, type Lesson } from "@/src/domain/lessons/lesson";
import type { LessonProgress } from "@/src/domain/records";
import { formatPlaybackTime } from "@/src/domain/time";
import { radii, sizes } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { HeroCard } from "./HeroCard";

type Props = {
  lesson: Lesson;
  subtitle: string;
  progress: LessonProgress | undefined;
  isLocked: boolean;
  onPress: () => void;
};

export function ResumeCard({ lesson, subtitle, progress, isLocked, onPress }: Props) {
  const { colors } = useTheme();
  const positionSec = getResumePositionSec(lesson, progress);
  const timeLeft = `${formatPlaybackTime(lesson.durationSec - positionSec)} left`;
  return (
    <HeroCard
      overline="Next lesson"
      title={lesson.title}
      subtitle={subtitle}
      aria-label={`Next lesson: ${lesson.title}, ${subtitle}, ${isLocked ? "locked" : timeLeft}`}
      onPress={onPress}
    >
      <Row>
        <View style={[styles.disc, { backgroundColor: colors.onHero }]}>
          <Icon source={isLocked ? Lock : Play} color="hero" size={24} isFilled={!isLocked} />
        </View>
        {isLocked ? (
          <Text variant="strong" color="onHero" style={styles.detail}>
            Unlock with Premium
          </Text>
        ) : (
          <View style={styles.detail}>
            <ProgressBar
              fraction={positionSec / lesson.durationSec}
              color="onHero"
              trackColor="heroOverlay"
            />
            <Row isSpread>
              <Text variant="smallBold" color="onHero">
                {positionSec > 0
                  ? `Resume from ${formatPlaybackTime(positionSec)}`
                  : "Start watching"}
              </Text>
              <Text variant="small" color="onHero">
                {formatPlaybackTime(lesson.durationSec)}
              </Text>
            </Row>
          </View>
        )}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.button,
    height: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  detail: { flex: 1, gap: 6 },
});
