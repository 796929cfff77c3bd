import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import Lock from "lucide-react-native/icons/lock";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { ErrorView } from "@/src/components/ui/ErrorView";
import { Screen } from "@/src/components/ui/Screen";
import { Skeleton } from "@/src/components/ui/Skeleton";
import { StatusView } from "@/src/components/ui/StatusView";
import { Text } from "@/src/components/ui/Text";
import { TitleHeader } from "@/src/components/ui/TitleHeader";
import { formatCount } from "@/src/domain/text";
import {
  useAskCoach,
  useCoachMessages,
  useCoachQuota,
  useCoachSuggestions,
} from "@/src/hooks/useCoach";
import { useIsOnline } from "@/src/hooks/useConnectivity";
import { usePremium } from "@/src/hooks/useEntitlement";
import { useIsShort } from "@/src/theme/breakpoints";

import { CoachThread } from "./CoachThread";
import { QuestionInput } from "./QuestionInput";
import { SuggestionChips } from "./SuggestionChips";

const PAGE_SIZE = 30;

function formatLocalTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
}

/** Without premium, an existing thread stays readable. */
export function CoachScreen() {
  const navigation = useNavigation();
  const { isPremium } = usePremium();
  const isOnline = useIsOnline();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const thread = useCoachMessages(limit);
  const messages = thread.data ?? [];
  const suggestions = useCoachSuggestions(messages);
  const quota = useCoachQuota(isPremium);
  const request = useAskCoach();
  const isQuotaUsed = quota?.remainingCount === 0;
  const isShort = useIsShort();
  const hasSuggestions = isOnline && !isQuotaUsed && !(isShort && messages.length > 0);
  const canSend = isPremium && isOnline && !isQuotaUsed && !request.isPending;

  function sendQuestion(text: string): void {
    request.mutate(
      { id: randomUUID(), text },
      { onSuccess: () => AccessibilityInfo.announceForAccessibility("The coach has replied.") },
    );
  }

  const header = (
    <TitleHeader title="Coach">
      {isPremium && quota && (
        <Text variant="small" color="textMuted">
          {formatCount(quota.remainingCount, "question")} left today
        </Text>
      )}
    </TitleHeader>
  );

  const composer = (
    <>
      {!isOnline && (
        <Banner variant="offline" message="You're offline. Connect to ask the coach." />
      )}
      {isOnline && isQuotaUsed && (
        <Banner
          message={`That's all your questions for today. You can ask again from ${formatLocalTime(quota.resetsAt)}.`}
        />
      )}
      {hasSuggestions && (
        <SuggestionChips
          key={messages.length}
          suggestions={suggestions}
          disabled={!canSend}
          onSelect={sendQuestion}
        />
      )}
      <QuestionInput canSend={canSend} onSend={sendQuestion} />
    </>
  );
  const unlockButton = (
    <Button
      label="Unlock with Premium"
      icon={Lock}
      onPress={() => navigation.navigate("Paywall")}
    />
  );

  return (
    <Screen
      header={header}
      footer={isPremium ? composer : unlockButton}
      isScrollable={messages.length === 0}
    >
      {thread.isPending && <Skeleton height={120} />}
      {thread.isError && (
        <ErrorView title="Couldn't open your conversation" onRetry={() => void thread.refetch()} />
      )}
      {thread.data?.length === 0 && (
        <StatusView
          icon={MessageCircle}
          title={isPremium ? "What shall we work on?" : "A coach that knows your practice"}
          message="Ask about tone, tuning, nerves or what to play next. Answers draw on your practice log and your latest scores."
        />
      )}
      {messages.length > 0 && (
        <CoachThread
          messages={messages}
          request={request}
          canSend={canSend}
          onShowEarlier={messages.length === limit ? () => setLimit(limit + PAGE_SIZE) : null}
        />
      )}
    </Screen>
  );
}
