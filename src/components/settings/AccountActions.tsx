import { useState } from "react";

import { Card } from "@/src/components/ui/Card";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { ListRow } from "@/src/components/ui/ListRow";
import { formatCount } from "@/src/domain/text";
import { useIsLinked } from "@/src/hooks/useAccount";
import { useDeleteAccount, useSignOut } from "@/src/hooks/useAuth";
import { useSyncSummary } from "@/src/hooks/useSync";

const SUBSCRIPTION_NOTICE =
  "It can't be undone, and it doesn't cancel a subscription: do that in your app store.";
const DELETION_TEXTS = {
  linked: {
    label: "Delete account",
    title: "Delete your account?",
    message: `This erases your log, scores, recordings and lesson progress, here and on your other devices, and your access to Premium. ${SUBSCRIPTION_NOTICE}`,
  },
  guest: {
    label: "Delete my data",
    title: "Delete your data?",
    message: `This erases your log, scores, recordings and lesson progress, and your access to Premium. ${SUBSCRIPTION_NOTICE}`,
  },
};

function getSignOutMessage(unsyncedCount: number): string {
  if (unsyncedCount === 0) return "Your practice is backed up, and will be here when you return.";
  return `You have ${formatCount(unsyncedCount, "unsynced change")}. This phone keeps your work, and syncs it when you sign in here again.`;
}

/** Sign-out and deletion. A guest cannot sign out, having no way to sign back in. */
export function AccountActions() {
  const isLinked = useIsLinked();
  const { data: summary } = useSyncSummary();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [openSheet, setOpenSheet] = useState<"signOut" | "deletion" | null>(null);
  const deletionTexts = DELETION_TEXTS[isLinked ? "linked" : "guest"];

  function closeSheet(): void {
    setOpenSheet(null);
    if (deleteAccount.isError) deleteAccount.reset();
  }

  return (
    <>
      <Card isFlush>
        {isLinked && (
          <ListRow title="Sign out" trailing={null} onPress={() => setOpenSheet("signOut")} />
        )}
        <ListRow
          title={deletionTexts.label}
          titleColor="danger"
          trailing={null}
          onPress={() => setOpenSheet("deletion")}
        />
      </Card>
      <ConfirmSheet
        isVisible={openSheet === "signOut"}
        title="Sign out?"
        message={getSignOutMessage(summary ? summary.pendingCount + summary.rejectedCount : 0)}
        confirmLabel="Sign out"
        isLoading={signOut.isPending}
        error={signOut.isError ? "Couldn't sign out. Please try again." : undefined}
        onConfirm={() => signOut.mutate()}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === "deletion"}
        title={deletionTexts.title}
        message={deletionTexts.message}
        confirmLabel="Delete everything"
        isLoading={deleteAccount.isPending}
        error={
          deleteAccount.isError
            ? "Couldn't delete. Check your connection and try again."
            : undefined
        }
        onConfirm={() => deleteAccount.mutate()}
        onClose={closeSheet}
      />
    </>
  );
}
