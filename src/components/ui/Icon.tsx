import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import type { ColorName } from "@/src/theme/palette";
import { sizes } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

/** Import each icon by its own path: `import Mic from "lucide-react-native/icons/mic"`. */
export type IconSource = LucideIcon;

type Props = { source: IconSource; color?: ColorName; size?: number; isFilled?: boolean };

/** Decorative: screen readers skip it. */
export function Icon({ source: Source, color = "text", size = sizes.icon, isFilled }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} fill={isFilled ? colors[color] : "none"} />
    </View>
  );
}
