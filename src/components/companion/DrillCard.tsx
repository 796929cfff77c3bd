import BookOpen from "lucide-react-native/icons/book-open";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Ear from "lucide-react-native/icons/ear";
import Lock from "lucide-react-native/icons/lock";
import MicVocal from "lucide-react-native/icons/mic-vocal";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { DRILL_TITLES, ROUND_LENGTH } from "@/src/domain/drills/round";
import type { DrillKind } from "@/src/domain/drills/types";

const DRILLS = {
  theory: { icon: BookOpen, description: "Note names, key signatures and concert pitch" },
  ear: { icon: Ear, description: "Intervals, and whether a note is sharp or flat" },
  solfege: { icon: MicVocal, description: "Sing or play a short phrase at sight" },
};

type Props = { kind: DrillKind; best: number | undefined; isLocked: boolean; onPress: () => void };

export function DrillCard({ kind, best, isLocked, onPress }: Props) {
  const { icon, description } = DRILLS[kind];
  return (
    <Card onPress={onPress}>
      <Row gap="lg">
        <IconBadge icon={icon} size={56} />
        <View style={styles.fill}>
          <Text variant="subheadline">{DRILL_TITLES[kind]}</Text>
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        </View>
        <Icon source={isLocked ? Lock : ChevronRight} color="textMuted" />
      </Row>
      <Row>
        <View style={styles.fill}>
          <ProgressBar fraction={(best ?? 0) / ROUND_LENGTH} />
        </View>
        <Text variant="smallBold" color={best === undefined ? "textMuted" : "accent"}>
          {best === undefined ? "Not tried yet" : `Best ${best} of ${ROUND_LENGTH}`}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
