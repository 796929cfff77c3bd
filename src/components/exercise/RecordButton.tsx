import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import Mic from "lucide-react-native/icons/mic";

import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import type { Exercise } from "@/src/domain/music/exercise";
import { findRangeNotice } from "@/src/domain/music/exerciseSettings";
import { usePremium } from "@/src/hooks/useEntitlement";

type Props = { exercise: Exercise; onRecord: () => void };

/** Opens the Paywall for a free player, and says why an exercise out of range is disabled. */
export function RecordButton({ exercise, onRecord }: Props) {
  const navigation = useNavigation();
  const { isPremium, isLoading } = usePremium();
  const isLocked = !isPremium && !isLoading;
  const rangeNotice = findRangeNotice(exercise);
  const isPlayable = rangeNotice?.isPlayable ?? true;

  function record(): void {
    if (isLocked) return navigation.navigate("Paywall");
    onRecord();
    navigation.navigate("Recording", { exercise });
  }

  return (
    <>
      {rangeNotice && (
        <Text
          role="status"
          aria-live="polite"
          variant="small"
          align="center"
          color={isPlayable ? "textMuted" : "danger"}
        >
          {rangeNotice.message}
        </Text>
      )}
      <Button
        label={isLocked ? "Record with Premium" : "Record"}
        icon={isLocked ? Lock : Mic}
        disabled={!isPlayable || isLoading}
        onPress={record}
      />
    </>
  );
}
