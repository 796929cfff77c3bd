import type { Option } from "@/src/components/ui/option";
import { formatNoteName, formatSpokenNoteName } from "@/src/domain/music/notes";

export function createNoteOption(name: string): Option<string> {
  return { value: name, label: formatNoteName(name), spokenLabel: formatSpokenNoteName(name) };
}
