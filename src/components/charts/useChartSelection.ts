import { useState } from "react";

import type { ChartSelection } from "./ChartFrame";

/** Holds the selection by key, so that it survives, or ends with, a change of the chart's data. */
export function useChartSelection(keys: string[]): ChartSelection {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const index = selectedKey === null ? -1 : keys.indexOf(selectedKey);
  return {
    selectedIndex: index < 0 ? null : index,
    onSelect: (nextIndex) => setSelectedKey(nextIndex === null ? null : keys[nextIndex]),
  };
}
