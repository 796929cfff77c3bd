import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { DrillKind } from "@/src/domain/drills/types";
import type { Exercise, LongToneExercise, ScaleExercise } from "@/src/domain/music/exercise";
import type { Instrument } from "@/src/domain/music/instruments";

export type TabParams = {
  Home: undefined;
  Lessons: undefined;
  Practice: undefined;
  Coach: undefined;
  Progress: undefined;
};

export type RootParams = {
  Welcome: undefined;
  /** Sign-in for a guest who is linking an account. */
  LinkAccount: undefined;
  EmailSignIn: undefined;
  EmailCode: { email: string; codeLength: number; expiresInSec: number };
  Restore: undefined;
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Without `exercise`, the screen opens with the player's last settings. */
  Scale: { exercise: ScaleExercise } | undefined;
  LongTone: { exercise: LongToneExercise } | undefined;
  Recording: { exercise: Exercise };
  /** `isNew` is true straight after the recording. */
  Result: { attemptId: string; isNew?: boolean };
  Tuner: undefined;
  /** With `sessionId`, it edits that session. */
  ManualLog: { sessionId: string } | undefined;
  LessonPlayer: { instrument: Instrument; lessonId: string };
  Companion: undefined;
  Drill: { kind: DrillKind };
  Paywall: undefined;
  Settings: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It must be an interface.
    interface RootParamList extends RootParams {}
  }
}
