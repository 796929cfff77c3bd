import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { showToast } from "@/src/components/ui/Toast";
import {
  createDraft,
  getLatestDate,
  parseDraft,
  type SessionDraft,
} from "@/src/domain/progress/sessionForm";
import { listSelectableTypes } from "@/src/domain/progress/sessionTypes";
import type { PracticeSession } from "@/src/domain/records";
import { formatMinutes } from "@/src/domain/time";
import { useSaveSession } from "@/src/hooks/useSessions";
import { useToday } from "@/src/hooks/useToday";

import { DiscardGuard } from "./DiscardGuard";
import { SessionFields } from "./SessionFields";
import { useUndoableDelete } from "./useUndoableDelete";

type Props = {
  /** Null for a new session. */
  session: PracticeSession | null;
  /** True when `session` has been deleted since the form opened. */
  isDeleted?: boolean;
};

export function SessionForm({ session, isDeleted = false }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const save = useSaveSession(session);
  const deletion = useUndoableDelete();
  const [openingDate] = useState(today);
  // Only edited fields are held, so that the others follow changes synced from another device.
  const [edits, setEdits] = useState<Partial<SessionDraft>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isNoteFocused, setIsNoteFocused] = useState(false);

  const savedDraft = createDraft(openingDate, session);
  const draft = { ...savedDraft, ...edits };
  const latestDate = getLatestDate(today, session);
  const { values, errors } = parseDraft(draft, latestDate);
  const typingErrors = { ...errors, type: undefined, minutes: draft.minutes && errors.minutes };
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(savedDraft);
  const isFinished = save.isSuccess || deletion.isSuccess;
  const isBusy = isFinished || save.isPending || deletion.isPending;

  // An effect, so that DiscardGuard has been released by the time the screen closes.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function submitDraft(): void {
    setIsSubmitted(true);
    Keyboard.dismiss();
    if (!values || isBusy) return;
    const message = session ? "Session updated" : `Logged ${formatMinutes(values.minutes)}`;
    save.mutate(values, { onSuccess: () => showToast({ message }) });
  }

  return (
    <Screen
      header={<NavigationHeader title={session ? "Edit session" : "Manual Log"} />}
      // iOS does not scroll a focused multiline input above the keyboard. The note is the last field.
      scrollAnchor={isNoteFocused ? "end" : undefined}
      footer={
        <>
          {save.isError && (
            <Banner
              variant="error"
              message="Couldn't save. What you entered is still here, so try again."
            />
          )}
          {isSubmitted && !values && (
            <Text variant="smallBold" color="danger" align="center">
              Not saved yet. Check the fields above.
            </Text>
          )}
          <Button label="Save" isLoading={save.isPending} onPress={submitDraft} />
        </>
      }
    >
      {isDeleted && !isBusy && (
        <Banner message="This session was deleted on another device. Save to bring it back." />
      )}
      {session?.source === "auto" && !isDeleted && (
        <Banner message="This was logged for you. Changing or deleting it leaves your scores and lessons as they are." />
      )}
      <SessionFields
        draft={draft}
        errors={isSubmitted ? errors : typingErrors}
        latestDate={latestDate}
        types={listSelectableTypes(savedDraft.type)}
        onChange={(changes) => setEdits((previous) => ({ ...previous, ...changes }))}
        onNoteFocusChange={setIsNoteFocused}
      />
      {session && !isDeleted && (
        <Button
          label="Delete session"
          variant="plainDanger"
          disabled={isBusy}
          onPress={() => deletion.mutate(session)}
        />
      )}
      <DiscardGuard hasChanges={hasChanges && !isFinished} />
    </Screen>
  );
}
