import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Field } from "@/src/components/ui/Field";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { TextInput } from "@/src/components/ui/TextInput";
import { formatCount } from "@/src/domain/text";
import { getLoggedMinutes } from "@/src/domain/time";
import { useCodeSignIn } from "@/src/hooks/useAuth";
import type { ScreenProps } from "@/src/navigation/routes";
import { fonts } from "@/src/theme/tokens";

import { ResendButton } from "./ResendButton";
import { getSignInErrorMessage } from "./signInErrors";

export function EmailCodeScreen({ route }: ScreenProps<"EmailCode">) {
  const { email, codeLength, expiresInSec } = route.params;
  const [code, setCode] = useState("");
  const signIn = useCodeSignIn(email);
  const lifetime = formatCount(getLoggedMinutes(expiresInSec), "minute");

  // The input has no maxLength, which would cut a pasted code that contains spaces.
  function changeCode(text: string): void {
    const digits = text.normalize("NFKC").replace(/\D/g, "").slice(0, codeLength);
    if (signIn.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === codeLength) signIn.mutate(digits);
    else signIn.reset();
  }

  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <Button
          label="Sign in"
          disabled={code.length < codeLength}
          isLoading={signIn.isPending}
          onPress={() => signIn.mutate(code)}
        />
      }
    >
      <Text role="heading" variant="title">
        Check your email
      </Text>
      <Text color="textMuted">
        We sent a {codeLength}-digit code to <Text variant="bodyBold">{email}</Text>
      </Text>
      <Field
        label="Code"
        hint={`It works for ${lifetime}. If you can't see it, try your spam folder.`}
        error={signIn.error ? getSignInErrorMessage(signIn.error) : undefined}
      >
        <TextInput
          aria-label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          maxFontSizeMultiplier={1.4}
          hasError={signIn.isError}
          value={code}
          onChangeText={changeCode}
          style={styles.code}
        />
      </Field>
      <ResendButton email={email} onSent={() => changeCode("")} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 30, letterSpacing: 10, textAlign: "center" },
});
