import Wrench from "lucide-react-native/icons/wrench";
import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Sheet } from "@/src/components/ui/Sheet";
import { useTheme } from "@/src/theme/useTheme";

import { MICROPHONE_MODES, useMicrophoneMode } from "../audio/microphoneMode";
import { AccountSection } from "./AccountSection";
import { CoachSection } from "./CoachSection";
import { HistorySection } from "./HistorySection";
import { ModeField } from "./ModeField";
import { PremiumSection } from "./PremiumSection";

/** A handle in the screen's gutter, and the sheet of stand-in commands that it opens. */
export function DevMenu() {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  const microphoneMode = useMicrophoneMode((state) => state.mode);
  const closeMenu = () => setIsVisible(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        testID="dev-menu-handle"
        hitSlop={{ left: 12 }}
        onPress={() => setIsVisible(true)}
        style={[styles.handle, { backgroundColor: colors.surfaceMuted }]}
      >
        <Icon source={Wrench} color="textMuted" size={12} />
      </Pressable>
      <Sheet isVisible={isVisible} title="Dev menu" onClose={closeMenu}>
        <ModeField
          label="Microphone"
          modes={MICROPHONE_MODES}
          value={microphoneMode}
          onChange={(mode) => useMicrophoneMode.setState({ mode })}
        />
        <PremiumSection onDone={closeMenu} />
        <CoachSection />
        <AccountSection onDone={closeMenu} />
        <HistorySection onDone={closeMenu} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: "45%",
    right: 0,
    width: 16,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
});
