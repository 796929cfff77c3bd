import { useRecordMutation } from "@/src/hooks/useRecords";
import { useServices } from "@/src/hooks/useServices";

import { loadSampleHistory } from "../sampleHistory";
import { DevAction } from "./DevAction";

type Props = { onDone: () => void };

export function HistorySection({ onDone }: Props) {
  const { api } = useServices();
  const load = useRecordMutation<void>((scope, _, now) => loadSampleHistory(scope, api, now));
  return <DevAction label="Load sample history" run={() => load.mutateAsync()} onDone={onDone} />;
}
