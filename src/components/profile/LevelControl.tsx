import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import { LEVELS, type Level } from "@/src/domain/music/instruments";
import { capitalize } from "@/src/domain/text";

const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, label: capitalize(value) }));

type Props = { value: Level; onChange: (level: Level) => void };

export function LevelControl(props: Props) {
  return <SegmentedControl {...props} label="Level" options={LEVEL_OPTIONS} />;
}
