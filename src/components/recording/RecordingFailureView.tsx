import { openSettings } from "expo-linking";
import Ear from "lucide-react-native/icons/ear";
import MicOff from "lucide-react-native/icons/mic-off";
import Pause from "lucide-react-native/icons/pause";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Settings from "lucide-react-native/icons/settings";

import { Button } from "@/src/components/ui/Button";
import type { IconSource } from "@/src/components/ui/Icon";
import { StatusView } from "@/src/components/ui/StatusView";
import { showToast } from "@/src/components/ui/Toast";
import type { RecordingFailure } from "@/src/services/audio/recorder";

const FAILURES: Record<RecordingFailure, { icon: IconSource; title: string; message: string }> = {
  permissionDenied: {
    icon: MicOff,
    title: "Windway needs the microphone",
    message:
      "It has to hear you to measure your playing. Allow the microphone in your phone's settings. Your sound is never sent to us.",
  },
  unclear: {
    icon: Ear,
    title: "Couldn't hear clearly — move closer and try again",
    message: "A quiet room and about an arm's length work best. Nothing was saved.",
  },
  backgrounded: {
    icon: Pause,
    title: "Recording interrupted",
    message: "Windway has to stay on screen while you play. Nothing was saved.",
  },
  stalled: {
    icon: MicOff,
    title: "The microphone stopped",
    message: "A call or another app may have taken it. Nothing was saved.",
  },
  sampleRateChanged: {
    icon: MicOff,
    title: "The microphone changed",
    message: "This happens when headphones connect or disconnect. Nothing was saved.",
  },
  unavailable: {
    icon: MicOff,
    title: "Couldn't start listening",
    message: "End any call, close other apps that use sound, and try again.",
  },
};

function openSystemSettings(): void {
  openSettings().catch(() =>
    showToast({ message: "Open your settings and allow the microphone for Windway." }),
  );
}

type Props = { failure: RecordingFailure; onRetry: () => void };

export function RecordingFailureView({ failure, onRetry }: Props) {
  const isDenied = failure === "permissionDenied";
  return (
    <StatusView {...FAILURES[failure]}>
      {isDenied && <Button label="Open settings" icon={Settings} onPress={openSystemSettings} />}
      <Button
        label="Try again"
        icon={RotateCcw}
        variant={isDenied ? "secondary" : "primary"}
        onPress={onRetry}
      />
    </StatusView>
  );
}
