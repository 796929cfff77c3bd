import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { ErrorView } from "@/src/components/ui/ErrorView";
import { IconButton } from "@/src/components/ui/IconButton";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { Skeleton } from "@/src/components/ui/Skeleton";
import { StatusView } from "@/src/components/ui/StatusView";
import { showToast } from "@/src/components/ui/Toast";
import { formatExerciseSummary, type Exercise } from "@/src/domain/music/exercise";
import type { Attempt } from "@/src/domain/records";
import { useAttemptResult, useDeleteAttempt } from "@/src/hooks/useAttempts";
import { usePremium } from "@/src/hooks/useEntitlement";
import type { ScreenProps } from "@/src/navigation/routes";
import { useIsWide } from "@/src/theme/breakpoints";

import { ResultDetails } from "./ResultDetails";

export function ResultScreen({ navigation, route }: ScreenProps<"Result">) {
  const { attemptId, isNew = false } = route.params;
  const isWide = useIsWide();
  const { isPremium } = usePremium();
  const { data: result, isError, refetch } = useAttemptResult(attemptId);
  const deletion = useDeleteAttempt();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  useEffect(() => {
    if (isNew) void notificationAsync(NotificationFeedbackType.Success);
  }, [isNew]);

  function record(exercise: Exercise): void {
    if (isPremium) navigation.replace("Recording", { exercise });
    else navigation.navigate("Paywall");
  }

  function deleteAttempt(attempt: Attempt): void {
    deletion.mutate(attempt, {
      onSuccess: () => {
        navigation.goBack();
        showToast({ message: "Take deleted" });
      },
    });
  }

  if (!result) {
    const isDeletedElsewhere = result === null && deletion.isIdle;
    return (
      <Screen header={<NavigationHeader title="Result" />}>
        {isError && <ErrorView title="Couldn't open this result" onRetry={() => void refetch()} />}
        {isDeletedElsewhere && (
          <StatusView
            icon={Trash2}
            title="This take was deleted"
            message="Go back to see your other results."
          />
        )}
        {!isError &&
          result === undefined &&
          [160, 140, 320].map((height) => <Skeleton key={height} height={height} />)}
      </Screen>
    );
  }

  const { attempt } = result;
  return (
    <Screen
      isWide={isWide}
      header={
        <NavigationHeader
          title={formatExerciseSummary(attempt.exercise)}
          action={
            <IconButton
              icon={Trash2}
              label="Delete take"
              color="textMuted"
              onPress={() => setIsConfirmingDeletion(true)}
            />
          }
        />
      }
      footer={
        <Row>
          <Button
            label="Retry"
            icon={RotateCcw}
            variant="secondary"
            style={styles.action}
            onPress={() => record(attempt.exercise)}
          />
          <Button label="Done" style={styles.action} onPress={() => navigation.goBack()} />
        </Row>
      }
    >
      <ResultDetails result={result} isNew={isNew} />
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        title="Delete this take?"
        message="Its score, its recording and its minutes in your practice log will go too."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isLoading={deletion.isPending}
        error={deletion.isError ? "Couldn't delete it. Please try again." : undefined}
        onConfirm={() => deleteAttempt(attempt)}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
