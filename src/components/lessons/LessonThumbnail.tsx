import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { InstrumentArt } from "@/src/components/ui/InstrumentArt";
import { StaffLines } from "@/src/components/ui/StaffLines";
import type { Lesson } from "@/src/domain/lessons/lesson";
import { useServices } from "@/src/hooks/useServices";
import { radii } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

export const VIDEO_ASPECT_RATIO = 16 / 9;
const FADE_DURATION_MS = 150;

type Props = { lesson: Lesson; artSize: number; style: StyleProp<ViewStyle>; children?: ReactNode };

/** The drawing under the image shows while it loads, and when it cannot load. */
export function LessonThumbnail({ lesson, artSize, style, children }: Props) {
  const { colors } = useTheme();
  const { apiBaseUrl } = useServices();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.accentSoft }, style]}>
      <StaffLines color={colors.accent} style={styles.lines} />
      <InstrumentArt instrument={lesson.instrument} size={artSize} color={colors.accent} />
      <Image
        source={`${apiBaseUrl}${lesson.thumbPath}`}
        recyclingKey={lesson.id}
        cachePolicy="memory-disk"
        transition={FADE_DURATION_MS}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.small,
    overflow: "hidden",
  },
  lines: { bottom: 0, height: "60%" },
});
