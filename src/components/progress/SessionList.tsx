import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Banner } from "@/src/components/ui/Banner";
import { Row } from "@/src/components/ui/Row";
import { getContentStyle } from "@/src/components/ui/Screen";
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
  header: ReactNode;
};

export function SessionList({ header }: Props) {
  const today = useToday();
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = useSessionDays();
  // A fetch of the next page would cancel a running refetch, and leave the loaded pages stale.
  const canLoadNextPage = hasNextPage && !isFetching && !isFetchNextPageError;
  const loadNextPage = () => void fetchNextPage();
  return (
    <FlatList
      data={data}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => <SessionDayCard day={item} today={today} />}
      initialNumToRender={BATCH_DAY_COUNT}
      maxToRenderPerBatch={BATCH_DAY_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      onEndReached={canLoadNextPage ? loadNextPage : undefined}
      contentContainerStyle={getContentStyle(true)}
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
