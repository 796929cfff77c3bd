import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Touchable } from "@/src/components/ui/Touchable";
import { sumMinutes } from "@/src/domain/progress/dailyMinutes";
import type { ListedSession } from "@/src/domain/progress/sessionDays";
import { SESSION_TYPE_LABELS } from "@/src/domain/progress/sessionTypes";
import { formatCount } from "@/src/domain/text";
import { formatMinutes } from "@/src/domain/time";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { SessionRow } from "./SessionRow";
import { SessionSummary } from "./SessionSummary";

type Props = { sessions: ListedSession[]; isExpanded: boolean; onToggle: () => void };

/** Consecutive automatic sessions of one type, as one row that expands. */
export function SessionGroup({ sessions, isExpanded, onToggle }: Props) {
  const { colors } = useTheme();
  const { type } = sessions[0];
  const title = SESSION_TYPE_LABELS[type];
  const figures = [formatMinutes(sumMinutes(sessions)), formatCount(sessions.length, "session")];
  return (
    <>
      <Touchable
        aria-label={[title, ...figures].join(", ")}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <SessionSummary title={title} detail={figures.join(" · ")} type={type} />
        <Icon source={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <View style={[styles.members, { borderColor: colors.border }]}>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} isInGroup />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingRight: spacing.lg },
  // The rule hangs from the centre of the group's icon.
  members: { marginLeft: 33, borderLeftWidth: 2 },
});
