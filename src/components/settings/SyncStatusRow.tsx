import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RefreshCw from "lucide-react-native/icons/refresh-cw";

import { IconBadge } from "@/src/components/ui/IconBadge";
import { IconButton } from "@/src/components/ui/IconButton";
import { ListRow } from "@/src/components/ui/ListRow";
import { useIsOnline } from "@/src/hooks/useConnectivity";
import { useServices } from "@/src/hooks/useServices";
import { useManualSync, useSyncState, useSyncSummary } from "@/src/hooks/useSync";

import { getSyncStatus } from "./syncStatus";

const ICONS = { synced: CloudCheck, active: CloudUpload, offline: CloudOff, problem: CloudAlert };

export function SyncStatusRow() {
  const { clock } = useServices();
  const state = useSyncState();
  const { data: summary } = useSyncSummary();
  const isOnline = useIsOnline();
  const manualSync = useManualSync();
  if (!summary) return null;
  const { kind, title, detail } = getSyncStatus({ state, summary, isOnline, now: clock.getNow() });
  return (
    <ListRow
      title={title}
      titleColor={kind === "problem" ? "danger" : undefined}
      subtitle={detail}
      leading={<IconBadge icon={ICONS[kind]} />}
      trailing={
        <IconButton
          icon={RefreshCw}
          label="Sync now"
          color="accent"
          disabled={!isOnline}
          onPress={() => manualSync.mutate()}
        />
      }
    />
  );
}
