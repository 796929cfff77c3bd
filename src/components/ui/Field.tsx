import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/src/theme/tokens";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

/** A labelled control or group, with its hint or its error under it. */
export function Field({ label, hint, error, children }: Props) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="smallBold" color="danger">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="small" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginTop: spacing.xs },
});
