import { StyleSheet, View } from "react-native";

import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { PERIOD_DAY_COUNTS } from "@/src/domain/progress/dailyMinutes";
import type { IntonationMap } from "@/src/domain/progress/intonationMap";
import type { PeriodReport } from "@/src/domain/progress/periodReport";
import { spacing } from "@/src/theme/tokens";

import { Columns } from "./Columns";
import { ContentTypeCard } from "./ContentTypeCard";
import { IntonationCard } from "./IntonationCard";
import { NoScoresCard } from "./NoScoresCard";
import { PracticeTimeCard } from "./PracticeTimeCard";
import { ScoreTrendCard } from "./ScoreTrendCard";

const PERIOD_OPTIONS = PERIOD_DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

type Props = {
  report: PeriodReport;
  intonationMap: IntonationMap;
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
};

export function ProgressCharts({ report, intonationMap, dayCount, onDayCountChange }: Props) {
  const { days, types, trends } = report;
  return (
    <View style={styles.cards}>
      <SegmentedControl<number>
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={onDayCountChange}
      />
      <Columns>
        <PracticeTimeCard days={days} />
        {types.length > 0 && <ContentTypeCard types={types} />}
      </Columns>
      {trends.length > 0 ? (
        <ScoreTrendCard trends={trends} />
      ) : (
        <NoScoresCard dayCount={days.length} />
      )}
      {intonationMap.notes.length > 0 && <IntonationCard map={intonationMap} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.gutter },
});
