import Check from "lucide-react-native/icons/check";
import Lock from "lucide-react-native/icons/lock";
import Play from "lucide-react-native/icons/play";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Badge } from "@/src/components/ui/Badge";
import { Icon } from "@/src/components/ui/Icon";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import type { LessonAccess } from "@/src/domain/lessons/access";
import { getLessonStatus, type Lesson } from "@/src/domain/lessons/lesson";
import type { LessonProgress } from "@/src/domain/records";
import { formatPlaybackTime } from "@/src/domain/time";
import { useHasLargeText, useIsNarrow } from "@/src/theme/breakpoints";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { LessonThumbnail } from "./LessonThumbnail";

type Props = {
  lesson: Lesson;
  progress: LessonProgress | undefined;
  access: LessonAccess;
  isNext?: boolean;
  /** Shown before the duration. */
  context?: string;
  hasDescription?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

function formatTimeLeft(lesson: Lesson, progress: LessonProgress | undefined): string {
  const status = getLessonStatus(lesson, progress);
  if (status === "watched") return "Watched";
  if (status !== "started" || !progress) return formatPlaybackTime(lesson.durationSec);
  return `${formatPlaybackTime(lesson.durationSec - progress.positionSec)} left`;
}

export function LessonRow(props: Props) {
  const { lesson, progress, access, isNext, context, hasDescription, onPress, style } = props;
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow() || hasLargeText;
  const status = getLessonStatus(lesson, progress);
  const isComplete = status === "complete";
  const isLocked = access === "locked";
  const isFree = access === "free" && !isComplete;
  const watchedFraction = Math.min(1, (progress?.positionSec ?? 0) / lesson.durationSec);
  const details = [context, formatTimeLeft(lesson, progress)].filter(Boolean);
  const states = [
    isNext && "next",
    isComplete && "complete",
    isLocked && "locked",
    isFree && "free",
  ];

  return (
    <Touchable
      aria-label={[lesson.title, ...details, ...states].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.row, isNext && { backgroundColor: colors.accentSoft }, style]}
    >
      <LessonThumbnail
        lesson={lesson}
        artSize={34}
        style={isNarrow ? styles.narrowThumbnail : styles.thumbnail}
      >
        {isNext && !isLocked && (
          <View style={[StyleSheet.absoluteFill, styles.play, { backgroundColor: colors.hero }]}>
            <Icon source={Play} color="onHero" isFilled />
          </View>
        )}
        {watchedFraction > 0 && !isComplete && (
          <View style={[styles.track, { backgroundColor: colors.surface }]}>
            <View style={{ flex: watchedFraction, backgroundColor: colors.inTune }} />
          </View>
        )}
      </LessonThumbnail>
      <View style={styles.texts}>
        <Text variant="bodyBold">{lesson.title}</Text>
        <Row gap="sm" style={styles.details}>
          <Text variant="small" color={isNext ? "onAccentSoft" : "textMuted"} style={styles.shrink}>
            {details.join(" · ")}
          </Text>
          {isNext && <Badge label="Next" variant="accent" />}
          {isFree && <Badge label="Free" variant="positive" />}
        </Row>
        {hasDescription && (
          <Text variant="small" color={isNext ? "onAccentSoft" : "textMuted"} numberOfLines={2}>
            {lesson.description}
          </Text>
        )}
      </View>
      {isComplete && (
        <View style={[styles.check, { backgroundColor: colors.inTune }]}>
          <Icon source={Check} color="surface" size={16} />
        </View>
      )}
      {isLocked && <Icon source={Lock} color="textMuted" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  thumbnail: { width: 92, height: 52 },
  narrowThumbnail: { width: 72, height: 44 },
  play: { alignItems: "center", justifyContent: "center" },
  track: { position: "absolute", left: 0, right: 0, bottom: 0, height: 5, flexDirection: "row" },
  texts: { flex: 1, gap: 3 },
  details: { flexWrap: "wrap", rowGap: spacing.xs },
  shrink: { flexShrink: 1 },
  check: { padding: spacing.xs, borderRadius: radii.pill },
});
