import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Props = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  /** Shown when the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isLoading,
  error,
  onConfirm,
  ...sheetProps
}: Props) {
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      {error && <Banner variant="error" message={error} />}
      <Button label={confirmLabel} variant="danger" isLoading={isLoading} onPress={onConfirm} />
      <Button label={cancelLabel} variant="plain" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
