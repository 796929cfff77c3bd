import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { CompanionScreen } from "@/src/components/companion/CompanionScreen";
import { DrillScreen } from "@/src/components/companion/DrillScreen";
import { LongToneScreen } from "@/src/components/exercise/LongToneScreen";
import { ScaleScreen } from "@/src/components/exercise/ScaleScreen";
import { LessonPlayerScreen } from "@/src/components/lesson-player/LessonPlayerScreen";
import { ManualLogScreen } from "@/src/components/manual-log/ManualLogScreen";
import { PaywallScreen } from "@/src/components/paywall/PaywallScreen";
import { RecordingScreen } from "@/src/components/recording/RecordingScreen";
import { ResultScreen } from "@/src/components/result/ResultScreen";
import { LicencesScreen } from "@/src/components/settings/LicencesScreen";
import { SettingsScreen } from "@/src/components/settings/SettingsScreen";
import { SetupScreen } from "@/src/components/setup/SetupScreen";
import { EmailCodeScreen } from "@/src/components/sign-in/EmailCodeScreen";
import { EmailSignInScreen } from "@/src/components/sign-in/EmailSignInScreen";
import { LinkAccountScreen } from "@/src/components/sign-in/LinkAccountScreen";
import { RestoreScreen } from "@/src/components/sign-in/RestoreScreen";
import { TunerScreen } from "@/src/components/tuner/TunerScreen";
import { WelcomeScreen } from "@/src/components/welcome/WelcomeScreen";
import { useTheme } from "@/src/theme/useTheme";

import type { RootParams } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootParams>();

export type Stage = "welcome" | "restore" | "setup" | "main";

type Props = { stage: Stage };

/** With inline requires, `getComponent` leaves a screen's modules unevaluated until it opens. */
export function RootNavigator({ stage }: Props) {
  const { colors, scheme } = useTheme();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === "welcome" && <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />}
        {stage === "restore" && <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />}
        {stage === "setup" && <Stack.Screen name="Setup" getComponent={() => SetupScreen} />}
        {stage === "main" && (
          <Stack.Group>
            <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
            <Stack.Screen name="Scale" getComponent={() => ScaleScreen} />
            <Stack.Screen name="LongTone" getComponent={() => LongToneScreen} />
            <Stack.Screen
              name="Recording"
              getComponent={() => RecordingScreen}
              options={{ animation: "fade", gestureEnabled: false }}
            />
            <Stack.Screen name="Result" getComponent={() => ResultScreen} />
            <Stack.Screen name="Tuner" getComponent={() => TunerScreen} />
            <Stack.Screen name="ManualLog" getComponent={() => ManualLogScreen} />
            <Stack.Screen name="LessonPlayer" getComponent={() => LessonPlayerScreen} />
            <Stack.Screen name="Companion" getComponent={() => CompanionScreen} />
            <Stack.Screen name="Drill" getComponent={() => DrillScreen} />
            <Stack.Screen
              name="Paywall"
              getComponent={() => PaywallScreen}
              options={{ animation: "slide_from_bottom" }}
            />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
            <Stack.Screen name="LinkAccount" getComponent={() => LinkAccountScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="EmailSignIn" getComponent={() => EmailSignInScreen} />
        <Stack.Screen name="EmailCode" getComponent={() => EmailCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
