import CloudUpload from "lucide-react-native/icons/cloud-upload";

import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen } from "@/src/components/ui/Screen";
import { StatusView } from "@/src/components/ui/StatusView";
import { Text } from "@/src/components/ui/Text";

import { SignInOptions } from "./SignInOptions";

export function LinkAccountScreen() {
  return (
    <Screen header={<NavigationHeader title="Link an account" />}>
      <StatusView
        icon={CloudUpload}
        title="Keep every minute"
        message="Sign in to back up your practice and carry on from any phone. Your log, scores, lessons and Premium all come with you."
      />
      <SignInOptions />
      <Text variant="small" color="textMuted" align="center">
        Already have an account? It keeps its instrument and settings, and gains this practice.
      </Text>
    </Screen>
  );
}
