import AudioLines from "lucide-react-native/icons/audio-lines";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Ear from "lucide-react-native/icons/ear";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { StyleSheet, View } from "react-native";

import { IconBadge } from "@/src/components/ui/IconBadge";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { spacing } from "@/src/theme/tokens";

const BENEFITS = [
  { icon: AudioLines, text: "Scores for pitch, rhythm and tone" },
  { icon: CirclePlay, text: "Every lesson for all ten instruments" },
  { icon: MessageCircle, text: "A coach that knows your practice" },
  { icon: Ear, text: "Theory, ear training and solfège" },
];

export function BenefitList() {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, text }) => (
        <Row key={text}>
          <IconBadge icon={icon} size={36} />
          <Text style={styles.text}>{text}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, marginBottom: spacing.sm },
  text: { flex: 1 },
});
