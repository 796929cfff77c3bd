import { useNavigation } from "@react-navigation/native";
import Trash2 from "lucide-react-native/icons/trash-2";
import { StyleSheet, View } from "react-native";

import { useUndoableDelete } from "@/src/components/manual-log/useUndoableDelete";
import { Badge } from "@/src/components/ui/Badge";
import { IconButton } from "@/src/components/ui/IconButton";
import { Touchable } from "@/src/components/ui/Touchable";
import { formatDate } from "@/src/domain/progress/dates";
import type { ListedSession } from "@/src/domain/progress/sessionDays";
import { getSessionTitle } from "@/src/domain/progress/sessionTypes";
import { formatMinutes } from "@/src/domain/time";
import { spacing } from "@/src/theme/tokens";

import { SessionSummary } from "./SessionSummary";

type Props = { session: ListedSession; isInGroup?: boolean };

export function SessionRow({ session, isInGroup }: Props) {
  const navigation = useNavigation();
  const deletion = useUndoableDelete();
  const { id, source, attempt } = session;
  const title = getSessionTitle(session);
  const minutes = formatMinutes(session.minutes);
  const detail = source === "auto" ? formatDate(session.startedAt, "HH:mm") : session.note;
  const description = [title, minutes, detail].filter(Boolean).join(", ");
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Edit ${description}`}
        onPress={() => navigation.navigate("ManualLog", { sessionId: id })}
        style={styles.main}
      >
        <SessionSummary
          title={title}
          detail={[minutes, detail].filter(Boolean).join(" · ")}
          type={isInGroup ? undefined : session.type}
        />
      </Touchable>
      {attempt && (
        <Touchable
          aria-label={`See result, ${title}, scored ${attempt.overall}`}
          onPress={() => navigation.navigate("Result", { attemptId: attempt.id })}
          style={styles.score}
        >
          <Badge label={`${attempt.overall} ›`} />
        </Touchable>
      )}
      <IconButton
        icon={Trash2}
        label={`Delete ${description}`}
        color="textMuted"
        disabled={deletion.isPending}
        onPress={() => deletion.mutate(session)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  main: { flex: 1, flexDirection: "row" },
  score: { alignItems: "center", justifyContent: "center" },
});
