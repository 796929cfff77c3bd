import type { ReactNode } from "react";
import { FlatList, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Banner } from "@/src/components/ui/Banner";
import { Row } from "@/src/components/ui/Row";
import { Skeleton } from "@/src/components/ui/Skeleton";
import { Text } from "@/src/components/ui/Text";
import { useSessionDays } from "@/src/hooks/useSessions";
import { useToday } from "@/src/hooks/useToday";
import { spacing } from "@/src/theme/tokens";

import { SessionDayCard } from "./SessionDayCard";

/** A day's card is about a third of a phone's screen. */
const BATCH_DAY_COUNT = 3;
const WINDOW_SCREEN_COUNT = 7;

type Props = {
  /** Scrolls with the list, above its heading. */
  header?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
};

export function SessionList({ header, contentStyle }: Props) {
  const today = useToday();
  const { data, hasNextPage, isFetchNextPageError, fetchNextPage } = useSessionDays();
  // Cancelling a refetch that is under way would keep the loaded pages stale.
  const loadNextPage = () => void fetchNextPage({ cancelRefetch: false });
  return (
    <FlatList
      data={data}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => <SessionDayCard day={item} today={today} />}
      initialNumToRender={BATCH_DAY_COUNT}
      maxToRenderPerBatch={BATCH_DAY_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      onEndReached={hasNextPage && !isFetchNextPageError ? loadNextPage : undefined}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <>
          {header}
          <Row isSpread style={styles.heading}>
            <Text role="heading" variant="section">
              Sessions
            </Text>
            {!!data?.length && (
              <Text variant="small" color="textMuted">
                Tap one to edit it
              </Text>
            )}
          </Row>
        </>
      }
      ListEmptyComponent={
        <Text color="textMuted" style={styles.heading}>
          No sessions yet. Log one, and it will show here.
        </Text>
      }
      ListFooterComponent={
        isFetchNextPageError ? (
          <Banner
            variant="error"
            message="Couldn't load earlier sessions."
            action={{ label: "Try again", onPress: loadNextPage }}
          />
        ) : hasNextPage ? (
          <Skeleton height={120} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
