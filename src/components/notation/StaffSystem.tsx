import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/src/theme/useTheme";

import type { SystemLayout } from "./types";

type Props = { system: SystemLayout; noteColors?: readonly (string | undefined)[] };

export const StaffSystem = memo(function StaffSystem({ system, noteColors }: Props) {
  const { colors } = useTheme();
  return (
    // The staff's fixed width must not stop its container from shrinking when the phone rotates.
    <View aria-hidden style={{ height: system.height, pointerEvents: "none" }}>
      <Svg
        width={system.width}
        height={system.height}
        viewBox={system.viewBox}
        style={{ position: "absolute" }}
      >
        <Path d={system.staffPath} fill={colors.textMuted} />
        <Path d={system.symbolPath} fill={colors.text} />
        {system.notes.map(({ index, path }) => (
          <Path key={index} d={path} fill={noteColors?.[index] ?? colors.text} />
        ))}
        {system.beamPath !== "" && <Path d={system.beamPath} fill={colors.text} />}
      </Svg>
    </View>
  );
});
