import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";

const LINE_INDEXES = [0, 1, 2, 3, 4];
const LINE_SPACING = 9;

const getLinePath = (offset: number): string =>
  `M0 ${52 + offset} C 50 ${26 + offset} 90 ${38 + offset} 140 ${52 + offset}` +
  ` S 290 ${72 + offset} 400 ${2 + offset}`;

type Props = { color: string; opacity?: number; style?: StyleProp<ViewStyle> };

/** The brand's five flowing lines. They stretch to the box that `style` gives them. */
export function StaffLines({ color, opacity = 0.3, style }: Props) {
  return (
    <View aria-hidden style={[styles.lines, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 400 100" preserveAspectRatio="none">
        {LINE_INDEXES.map((index) => (
          <Path
            key={index}
            d={getLinePath(index * LINE_SPACING)}
            stroke={color}
            strokeOpacity={opacity}
            strokeWidth={1}
            fill="none"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
