import { useQueryClient } from "@tanstack/react-query";

import { Field } from "@/src/components/ui/Field";
import { TextInput } from "@/src/components/ui/TextInput";
import { recheckEntitlement } from "@/src/hooks/useEntitlement";
import { useServices } from "@/src/hooks/useServices";

import { postDevRoute } from "../devRoutes";
import { LOGIN_MODES, useTestLogin } from "../testLogins";
import { DevAction } from "./DevAction";
import { ModeField } from "./ModeField";

type Props = { onDone: () => void };

export function AccountSection({ onDone }: Props) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { email, mode } = useTestLogin();

  async function revokeToken(): Promise<void> {
    await postDevRoute(api, "/dev/token/revoke");
    void recheckEntitlement(queryClient);
  }

  return (
    <>
      <Field label="Test login" hint="The address that Apple and Google sign in as.">
        <TextInput
          aria-label="Test login"
          inputMode="email"
          autoCapitalize="none"
          value={email}
          onChangeText={(text) => useTestLogin.setState({ email: text })}
        />
      </Field>
      <ModeField
        label="Apple and Google"
        modes={LOGIN_MODES}
        value={mode}
        onChange={(value) => useTestLogin.setState({ mode: value })}
      />
      <DevAction label="Revoke token" run={revokeToken} onDone={onDone} />
    </>
  );
}
