import { useState } from "react";

import { Button } from "@/src/components/ui/Button";
import { Field } from "@/src/components/ui/Field";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { TextInput } from "@/src/components/ui/TextInput";
import { useSendCode } from "@/src/hooks/useAuth";
import type { ScreenProps } from "@/src/navigation/routes";
import { getErrorCode } from "@/src/services/api/apiError";

import { getSignInErrorMessage } from "./signInErrors";

const MAX_EMAIL_LENGTH = 254;

/** The server alone decides what a valid address is. */
function getEmailErrorMessage(error: Error): string {
  return getErrorCode(error) === "invalid_request"
    ? "That doesn't look like an email address."
    : getSignInErrorMessage(error);
}

export function EmailSignInScreen({ navigation }: ScreenProps<"EmailSignIn">) {
  const [email, setEmail] = useState("");
  const sendCode = useSendCode();
  const isBlank = email.trim() === "";

  function changeEmail(text: string): void {
    setEmail(text);
    if (sendCode.isError) sendCode.reset();
  }

  function submitEmail(): void {
    if (isBlank || sendCode.isPending) return;
    sendCode.mutate(email, { onSuccess: (sentCode) => navigation.navigate("EmailCode", sentCode) });
  }

  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <Button
          label="Send code"
          disabled={isBlank}
          isLoading={sendCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      <Text role="heading" variant="title">
        {"What's your email?"}
      </Text>
      <Text color="textMuted">
        {"We'll send you a code to sign in or create your account. There's no password."}
      </Text>
      <Field
        label="Email address"
        error={sendCode.error ? getEmailErrorMessage(sendCode.error) : undefined}
      >
        <TextInput
          aria-label="Email address"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          submitBehavior="submit"
          maxLength={MAX_EMAIL_LENGTH}
          hasError={sendCode.isError}
          value={email}
          onChangeText={changeEmail}
          onSubmitEditing={submitEmail}
        />
      </Field>
    </Screen>
  );
}
