import { formatSpokenNoteName, splitNoteName } from "@/src/domain/music/notes";

import { LargeText } from "./LargeText";

type Props = { name: string };

export function LargeNoteName({ name }: Props) {
  const { letter, accidental, octave } = splitNoteName(name);
  return (
    <LargeText
      text={letter}
      superscript={accidental}
      subscript={octave}
      spokenLabel={formatSpokenNoteName(name)}
    />
  );
}
