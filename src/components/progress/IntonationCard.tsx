import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IntonationChart } from "@/src/components/charts/IntonationChart";
import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { MIN_JUDGED_ATTEMPT_COUNT, type IntonationMap } from "@/src/domain/progress/intonationMap";
import { spacing } from "@/src/theme/tokens";

import { Columns } from "./Columns";
import { OffNoteRow } from "./OffNoteRow";

const COLLAPSED_NOTE_COUNT = 3;

/** `map` must have notes. */
type Props = { map: IntonationMap };

export function IntonationCard({ map }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { notes, offNotes, retuneAdvice } = map;
  const hasVerdicts = notes.some((note) => note.verdict !== "unjudged");
  const visibleNotes = isExpanded ? offNotes : offNotes.slice(0, COLLAPSED_NOTE_COUNT);
  return (
    <Card>
      <Columns wideGap={spacing.xl}>
        <View style={styles.stack}>
          <View>
            <Text role="heading" variant="strong">
              Intonation map
            </Text>
            <Text variant="small" color="textMuted">
              Where each written note sits in your recent takes. The green band is in tune.
            </Text>
          </View>
          <IntonationChart map={map} />
        </View>
        <View style={styles.stack}>
          {retuneAdvice && <Banner message={retuneAdvice} />}
          {offNotes.length === 0 && (
            <Text variant="small" color="textMuted">
              {hasVerdicts
                ? "No note is consistently off. Keep it up."
                : `Play a note in ${MIN_JUDGED_ATTEMPT_COUNT} takes to see whether it leans sharp or flat.`}
            </Text>
          )}
          {visibleNotes.map((note, index) => (
            <OffNoteRow key={note.midi} note={note} hasDivider={index > 0} />
          ))}
          {offNotes.length > COLLAPSED_NOTE_COUNT && (
            <Button
              label={isExpanded ? "Show fewer" : `Show all ${offNotes.length} notes`}
              variant="secondary"
              isCompact
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </View>
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
