import { useIsFocused } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Row } from "@/src/components/ui/Row";
import { Screen } from "@/src/components/ui/Screen";
import { StatusView } from "@/src/components/ui/StatusView";
import { TextInput } from "@/src/components/ui/TextInput";
import type { ProgressByLessonId } from "@/src/domain/lessons/lesson";
import { buildSearchIndex, MAX_QUERY_LENGTH, searchLessons } from "@/src/domain/lessons/search";
import { getInstrument, type Instrument } from "@/src/domain/music/instruments";
import { formatCount } from "@/src/domain/text";
import type { Catalogue } from "@/src/hooks/useCatalogue";
import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import { sizes, spacing } from "@/src/theme/tokens";

import { LessonList } from "./LessonList";

type Props = {
  instrument: Instrument;
  catalogue: Catalogue;
  progress: ProgressByLessonId;
  nextLessonId: string | undefined;
  onClose: () => void;
};

function HardwareBack({ onBack }: { onBack: () => void }) {
  useHardwareBack(onBack);
  return null;
}

export function LessonSearch({ instrument, catalogue, onClose, ...listProps }: Props) {
  const isFocused = useIsFocused();
  const [input, setInput] = useState("");
  const query = useDeferredValue(input).trim();
  const index = useMemo(() => buildSearchIndex(catalogue.lessons), [catalogue.lessons]);
  const lessons = useMemo(() => searchLessons(index, query), [index, query]);
  const instrumentName = getInstrument(instrument).name.toLowerCase();

  const header = (
    <Row gap="xs" style={styles.header}>
      <TextInput
        aria-label="Search lessons"
        placeholder={`Search ${instrumentName} lessons`}
        value={input}
        onChangeText={setInput}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        style={styles.input}
      />
      <Button label="Cancel" variant="plain" isCompact onPress={onClose} style={styles.cancel} />
    </Row>
  );
  const emptyView = query ? (
    <StatusView
      icon={SearchX}
      title="No lessons match"
      message={`Nothing in the ${instrumentName} lessons mentions “${query}”. Try fewer words.`}
    />
  ) : (
    <StatusView
      icon={Search}
      title="Search every level"
      message="Try a skill, a piece or a note, such as “breath”, “vibrato” or “B flat”."
    />
  );

  return (
    <Screen isWide isScrollable={false} header={header}>
      {isFocused && <HardwareBack onBack={onClose} />}
      <LessonList
        {...listProps}
        isSearchResult
        sections={
          lessons.length > 0 ? [{ title: formatCount(lessons.length, "lesson"), lessons }] : []
        }
        emptyView={emptyView}
        onRefresh={catalogue.refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, paddingVertical: 10 },
  cancel: { marginRight: -spacing.md },
});
