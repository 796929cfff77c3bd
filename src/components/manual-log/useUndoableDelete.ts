import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { showToast } from "@/src/components/ui/Toast";
import type { PracticeSession } from "@/src/domain/records";
import { useDeleteSession, useRestoreSession } from "@/src/hooks/useSessions";

/** Deletes a session and offers Undo in a toast, which outlives the calling screen. */
export function useUndoableDelete(): UseMutationResult<void, Error, PracticeSession> {
  const deletion = useDeleteSession();
  const restoration = useRestoreSession();

  function undoDeletion(session: PracticeSession): void {
    restoration.mutateAsync(session).catch(() =>
      showToast({
        message: "Couldn't bring that session back.",
        action: { label: "Try again", onPress: () => undoDeletion(session) },
      }),
    );
  }

  return useMutation({
    mutationFn: (session: PracticeSession) => deletion.mutateAsync(session.id),
    onSuccess: (_, session) =>
      showToast({
        message: "Session deleted",
        action: { label: "Undo", onPress: () => undoDeletion(session) },
      }),
    onError: () => showToast({ message: "Couldn't delete that session. Try again." }),
  });
}
