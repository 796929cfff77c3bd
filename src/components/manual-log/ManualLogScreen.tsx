import type { ScreenProps } from "@/src/navigation/routes";

import { SessionEditor } from "./SessionEditor";
import { SessionForm } from "./SessionForm";

export function ManualLogScreen({ route }: ScreenProps<"ManualLog">) {
  if (!route.params) return <SessionForm session={null} />;
  return <SessionEditor key={route.params.sessionId} sessionId={route.params.sessionId} />;
}
