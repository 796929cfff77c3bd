import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { getContentStyle } from "@/src/components/ui/Screen";
import type { CoachMessage } from "@/src/domain/coach/messages";
import type { useAskCoach } from "@/src/hooks/useCoach";
import { spacing } from "@/src/theme/tokens";

import { MessageRow } from "./MessageRow";
import { TypingIndicator } from "./TypingIndicator";

type Props = {
  messages: CoachMessage[];
  request: ReturnType<typeof useAskCoach>;
  canSend: boolean;
  /** Null when the thread is complete. */
  onShowEarlier: (() => void) | null;
};

/** Keeps the latest question in view with its reply under it, so that a long reply reads from its start. */
export function CoachThread({ messages, request, canSend, onShowEarlier }: Props) {
  const scrollView = useRef<ScrollView>(null);
  const latestIndex = Math.max(0, messages.map(({ role }) => role).lastIndexOf("user"));
  const scrolledSize = useRef("");

  const renderMessage = (message: CoachMessage) => (
    <View key={message.id}>
      <MessageRow
        message={message}
        error={request.variables?.id === message.id ? request.error : null}
        canRetry={canSend}
        onRetry={() => request.mutate({ id: message.id, text: message.text })}
      />
    </View>
  );

  return (
    <ScrollView
      ref={scrollView}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[getContentStyle(), styles.messages]}
    >
      {onShowEarlier && (
        <Button label="Show earlier messages" variant="plain" isCompact onPress={onShowEarlier} />
      )}
      {messages.slice(0, latestIndex).map(renderMessage)}
      <View
        key={messages[latestIndex].id}
        style={styles.messages}
        onLayout={({ nativeEvent: { layout } }) => {
          // Earlier messages move this view without resizing it, and must not scroll the thread.
          const size = `${messages[latestIndex].id}:${layout.height}`;
          if (size !== scrolledSize.current) scrollView.current?.scrollTo({ y: layout.y });
          scrolledSize.current = size;
        }}
      >
        {messages.slice(latestIndex).map(renderMessage)}
        {messages[latestIndex].status === "sending" && <TypingIndicator />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  messages: { gap: spacing.md, paddingTop: spacing.xs },
});
