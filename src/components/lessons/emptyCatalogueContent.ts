import CloudOff from "lucide-react-native/icons/cloud-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import WifiOff from "lucide-react-native/icons/wifi-off";

import type { IconSource } from "@/src/components/ui/Icon";
import type { EmptyReason } from "@/src/hooks/useCatalogue";

/** `retryLabel` is absent where the app retries by itself. */
type EmptyContent = { icon: IconSource; title: string; message: string; retryLabel?: string };

export const EMPTY_CATALOGUE_CONTENT: Record<Exclude<EmptyReason, "loading">, EmptyContent> = {
  offline: {
    icon: WifiOff,
    title: "No lessons available offline",
    message: "They'll appear as soon as you're back online. You can still practise and log it.",
  },
  unreachable: {
    icon: CloudOff,
    title: "Couldn't load lessons",
    message: "Windway isn't answering just now. You can still practise and log it.",
    retryLabel: "Try again",
  },
  empty: {
    icon: Hourglass,
    title: "Lessons are on their way",
    message: "Nothing has been published for this instrument yet.",
    retryLabel: "Check again",
  },
};
