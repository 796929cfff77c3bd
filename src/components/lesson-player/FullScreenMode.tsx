import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";

import { useHardwareBack } from "@/src/hooks/useHardwareBack";
import type { ScreenProps } from "@/src/navigation/routes";

type Props = { onExit: () => void };

/** While it is mounted, the screen is in landscape without system bars, and Back calls `onExit`. */
export function FullScreenMode({ onExit }: Props) {
  const navigation = useNavigation<ScreenProps<"LessonPlayer">["navigation"]>();
  useHardwareBack(onExit);
  useEffect(() => {
    const setFullScreen = (isFullScreen: boolean): void =>
      navigation.setOptions({
        orientation: isFullScreen ? "landscape" : "default",
        navigationBarHidden: isFullScreen,
        autoHideHomeIndicator: isFullScreen,
        gestureEnabled: !isFullScreen,
      });
    setFullScreen(true);
    return () => setFullScreen(false);
  }, [navigation]);
  return <StatusBar hidden />;
}
