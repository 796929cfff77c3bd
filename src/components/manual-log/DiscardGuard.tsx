import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";

import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";

type Props = { hasChanges: boolean };

/** Asks before the screen closes with unsaved changes, by button, gesture or Android's back. */
export function DiscardGuard({ hasChanges }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
