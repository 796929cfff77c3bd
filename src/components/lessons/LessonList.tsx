import { useScrollToTop } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { FlatList, RefreshControl, StyleSheet, View } from "react-native";

import { Row } from "@/src/components/ui/Row";
import { getContentStyle } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { getLessonAccess } from "@/src/domain/lessons/access";
import type { ProgressByLessonId } from "@/src/domain/lessons/lesson";
import { capitalize } from "@/src/domain/text";
import { useOpenLesson, useViewer } from "@/src/hooks/useLessonAccess";
import { useIsWide } from "@/src/theme/breakpoints";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { LessonRow } from "./LessonRow";
import { buildListItems, type HeadingItem, type ListSection, type RowItem } from "./listItems";

/** In viewport heights. */
const RENDER_WINDOW_SIZE = 7;

type Props = {
  sections: ListSection[];
  progress: ProgressByLessonId;
  nextLessonId: string | undefined;
  /** Search results mix levels, so each row names its level and shows its description. */
  isSearchResult?: boolean;
  header?: ReactElement;
  emptyView: ReactElement;
  onRefresh: () => Promise<unknown>;
};

function SectionHeading({ title, detail }: Pick<HeadingItem, "title" | "detail">) {
  return (
    <Row isSpread style={styles.heading}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {detail && (
        <Text variant="small" color="textMuted">
          {detail}
        </Text>
      )}
    </Row>
  );
}

export function LessonList(props: Props) {
  const { sections, progress, nextLessonId, isSearchResult, header, emptyView, onRefresh } = props;
  const { colors } = useTheme();
  const viewer = useViewer();
  const openLesson = useOpenLesson();
  const columnCount = useIsWide() ? 2 : 1;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  function refreshLessons(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  const renderRow = ({ lessons, isFirst, isLast }: RowItem) => (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.surface },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {lessons.map((lesson) => (
        <LessonRow
          key={lesson.id}
          lesson={lesson}
          progress={progress.get(lesson.id)}
          access={getLessonAccess(lesson, viewer)}
          isNext={lesson.id === nextLessonId}
          context={isSearchResult ? capitalize(lesson.level) : undefined}
          hasDescription={isSearchResult}
          onPress={() => openLesson(lesson)}
          style={{ width: `${100 / columnCount}%` }}
        />
      ))}
    </View>
  );

  return (
    <FlatList
      ref={listRef}
      data={buildListItems(sections, columnCount)}
      renderItem={({ item }) =>
        item.kind === "row" ? (
          renderRow(item)
        ) : (
          <SectionHeading title={item.title} detail={item.detail} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[getContentStyle(true), styles.content]}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshLessons}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.gutter },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: "row", overflow: "hidden" },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
