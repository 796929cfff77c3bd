import { useNavigation } from "@react-navigation/native";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import { Button } from "@/src/components/ui/Button";
import { useIsOnline } from "@/src/hooks/useConnectivity";
import type { StreamFailure } from "@/src/hooks/useLessonStream";

import { StageOverlay } from "./StageOverlay";

export const WITHDRAWN_CONTENT = {
  title: "This lesson is no longer available",
  message: "The time you spent on it is still in your log.",
};

type Props = { failure: StreamFailure; onRetry: () => void };

export function FailureOverlay({ failure, onRetry }: Props) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (failure === "withdrawn") return <StageOverlay {...WITHDRAWN_CONTENT} />;
  if (failure === "locked") {
    return (
      <StageOverlay title="This lesson needs Premium" message="Your progress is saved.">
        <Button
          label="See Premium"
          variant="heroPrimary"
          isCompact
          onPress={() => navigation.navigate("Paywall")}
        />
      </StageOverlay>
    );
  }
  return (
    <StageOverlay
      title={isOnline ? "Couldn't play this video" : "You're offline"}
      message={isOnline ? "Check your connection and try again." : "Videos need a connection."}
    >
      <Button
        label="Try again"
        icon={RotateCcw}
        variant="heroPrimary"
        isCompact
        onPress={onRetry}
      />
    </StageOverlay>
  );
}
