import CalendarX from "lucide-react-native/icons/calendar-x";
import { useState } from "react";

import { ErrorView } from "@/src/components/ui/ErrorView";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen } from "@/src/components/ui/Screen";
import { Skeleton } from "@/src/components/ui/Skeleton";
import { StatusView } from "@/src/components/ui/StatusView";
import { useSession } from "@/src/hooks/useSessions";

import { SessionForm } from "./SessionForm";

type Props = { sessionId: string };

/** Keeps the form open, with the last version of the session, if another device deletes it. */
export function SessionEditor({ sessionId }: Props) {
  const { data, isPending, isError, refetch } = useSession(sessionId);
  const [lastVersion, setLastVersion] = useState(data);
  if (data && data !== lastVersion) setLastVersion(data);

  if (lastVersion) return <SessionForm session={lastVersion} isDeleted={data === null} />;
  return (
    <Screen header={<NavigationHeader title="Edit session" />}>
      {isPending && <Skeleton height={320} />}
      {isError && <ErrorView title="Couldn't open this session" onRetry={refetch} />}
      {data === null && (
        <StatusView
          icon={CalendarX}
          title="This session has been deleted"
          message="Go back to see the rest of your practice."
        />
      )}
    </Screen>
  );
}
