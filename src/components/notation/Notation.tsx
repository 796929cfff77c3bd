import { memo, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";

import { describePhrase, type Phrase } from "@/src/domain/music/phrase";

import { getSharedLayout } from "./layoutPhrase";
import { NoteCursor, type CursorStore } from "./NoteCursor";
import { StaffSystem } from "./StaffSystem";
import type { SystemLayout } from "./types";

/** Holds the space of one system until the width is known. */
const MIN_HEIGHT = 72;

type Props = {
  /** Memoize it: a new object lays the music out again. */
  phrase: Phrase;
  /** The largest size, in dp per tenth of a staff space. The default suits the width. */
  maxScale?: number;
  /** Colours by note index. Notes without one have the text colour. */
  noteColors?: readonly (string | undefined)[];
  /** Moves a highlight from note to note without drawing the staff again. */
  cursor?: CursorStore;
  /** Receives the top of each system that the cursor enters, in dp. */
  onCursorSystemChange?: (top: number) => void;
  /** Wraps each system, to add parts that align with its notes. */
  renderSystem?: (system: SystemLayout, staff: ReactNode) => ReactNode;
  /** Replaces the spoken list of notes, for a question that it would answer. */
  spokenLabel?: string;
};

/** Draws a phrase across the available width, on as many systems as it needs. */
export const Notation = memo(function Notation(props: Props) {
  const { phrase, maxScale, noteColors, cursor, onCursorSystemChange, renderSystem } = props;
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () => (width > 0 ? getSharedLayout(phrase, width, maxScale) : null),
    [phrase, width, maxScale],
  );
  // With `renderSystem` the notes are controls, which an image role would hide from screen readers.
  const accessibility = renderSystem
    ? ({ role: "group" } as const)
    : ({ role: "img", accessible: true } as const);

  return (
    <View
      {...accessibility}
      aria-label={props.spokenLabel ?? describePhrase(phrase)}
      testID="notation"
      style={{ minHeight: MIN_HEIGHT }}
      onLayout={({ nativeEvent }) => {
        // A hidden screen can report no width, which must not discard the layout.
        if (nativeEvent.layout.width > 0) setWidth(Math.floor(nativeEvent.layout.width));
      }}
    >
      {layout && cursor && (
        <NoteCursor layout={layout} store={cursor} onSystemChange={onCursorSystemChange} />
      )}
      {layout?.systems.map((system, index) => {
        const staff = <StaffSystem system={system} noteColors={noteColors} />;
        return <View key={index}>{renderSystem ? renderSystem(system, staff) : staff}</View>;
      })}
    </View>
  );
});
