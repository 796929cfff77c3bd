import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import { Button } from "@/src/components/ui/Button";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Screen } from "@/src/components/ui/Screen";
import { StatusView } from "@/src/components/ui/StatusView";
import { Text } from "@/src/components/ui/Text";
import { useSignOut } from "@/src/hooks/useAuth";
import { useIsOnline } from "@/src/hooks/useConnectivity";
import { useManualSync, useSyncState } from "@/src/hooks/useSync";

/** Stands before Home and Setup until the first sync shows whether the account has a profile. */
export function RestoreScreen() {
  const { phase, receivedCount, remainingCount } = useSyncState();
  const isOnline = useIsOnline();
  const manualSync = useManualSync();
  const signOut = useSignOut();
  const totalCount = receivedCount + remainingCount;

  return (
    <Screen footer={<Button label="Sign out" variant="plain" onPress={() => signOut.mutate()} />}>
      {phase === "failed" || !isOnline ? (
        <StatusView
          icon={CloudAlert}
          title="Couldn't fetch your practice"
          message="It's safe in your account. Check your connection and try again."
        >
          <Button label="Try again" icon={RotateCcw} onPress={() => manualSync.mutate()} />
        </StatusView>
      ) : (
        <StatusView
          icon={CloudDownload}
          title="Fetching your practice"
          message="Your log, scores and lessons are on their way."
        >
          <ProgressBar fraction={totalCount > 0 ? receivedCount / totalCount : 0} />
          <Text role="status" variant="small" color="textMuted" align="center">
            {totalCount > 0
              ? `${receivedCount.toLocaleString()} of ${totalCount.toLocaleString()} entries`
              : "Connecting…"}
          </Text>
        </StatusView>
      )}
    </Screen>
  );
}
