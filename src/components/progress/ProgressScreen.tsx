import { useNavigation } from "@react-navigation/native";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { Button } from "@/src/components/ui/Button";
import { ErrorView } from "@/src/components/ui/ErrorView";
import { Screen } from "@/src/components/ui/Screen";
import { Skeleton } from "@/src/components/ui/Skeleton";
import { StatusView } from "@/src/components/ui/StatusView";
import { TitleHeader } from "@/src/components/ui/TitleHeader";
import { PERIOD_DAY_COUNTS } from "@/src/domain/progress/dailyMinutes";
import { useRecentAttempts } from "@/src/hooks/useAttempts";
import { useIntonationMap, usePeriodReport } from "@/src/hooks/useProgress";
import { useSessionDays } from "@/src/hooks/useSessions";

import { ProgressCharts } from "./ProgressCharts";
import { SessionList } from "./SessionList";

export function ProgressScreen() {
  const navigation = useNavigation();
  const [dayCount, setDayCount] = useState<number>(PERIOD_DAY_COUNTS[0]);
  const report = usePeriodReport(dayCount);
  const intonationMap = useIntonationMap();
  const sessionDays = useSessionDays();
  const latestAttempts = useRecentAttempts(1);
  const queries = [report, intonationMap, sessionDays, latestAttempts];
  const title = <TitleHeader title="Progress" />;
  const openManualLog = () => navigation.navigate("ManualLog");

  if (queries.some((query) => query.isLoadingError || query.isRefetchError)) {
    return (
      <Screen isWide header={title}>
        <ErrorView
          title="Couldn't load your progress"
          onRetry={() => queries.forEach((query) => void query.refetch())}
        />
      </Screen>
    );
  }
  if (!report.data || !intonationMap.data || !sessionDays.data || !latestAttempts.data) {
    return (
      <Screen isWide header={title}>
        <Skeleton height={50} />
        <Skeleton height={260} />
        <Skeleton height={140} />
      </Screen>
    );
  }
  if (sessionDays.data.length === 0 && latestAttempts.data.length === 0) {
    return (
      <Screen isWide header={title}>
        <StatusView
          icon={ChartColumn}
          title="Log your first practice to see charts."
          message="Lessons and recordings are logged for you. Add anything else you play."
        >
          <Button label="Log practice" icon={Plus} onPress={openManualLog} />
        </StatusView>
      </Screen>
    );
  }
  return (
    <Screen
      isWide
      isScrollable={false}
      header={
        <TitleHeader title="Progress">
          <Button
            label="Log"
            aria-label="Log practice"
            icon={Plus}
            variant="secondary"
            isCompact
            onPress={openManualLog}
          />
        </TitleHeader>
      }
    >
      <SessionList
        header={
          <ProgressCharts
            report={report.data}
            intonationMap={intonationMap.data}
            dayCount={dayCount}
            onDayCountChange={setDayCount}
          />
        }
      />
    </Screen>
  );
}
