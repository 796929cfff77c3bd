import { useEffect, useState } from "react";

import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { showToast } from "@/src/components/ui/Toast";
import { useSendCode } from "@/src/hooks/useAuth";

import { getSignInErrorMessage } from "./signInErrors";

/** A new code voids the one before it, so each message gets time to arrive. */
const COOLDOWN_MS = 30_000;
const SECOND_MS = 1000;

type Props = { email: string; onSent: () => void };

export function ResendButton({ email, onSent }: Props) {
  const sendCode = useSendCode();
  // Timers stop while the player is in the mail app, so the wait is measured on the clock.
  const [nowMs, setNowMs] = useState(Date.now);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingSec = Math.ceil((sentAtMs + COOLDOWN_MS - nowMs) / SECOND_MS);
  const isWaiting = remainingSec > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, [isWaiting]);

  function restartCooldown(): void {
    const startMs = Date.now();
    setNowMs(startMs);
    setSentAtMs(startMs);
    showToast({ message: "A new code is on its way." });
    onSent();
  }

  return (
    <>
      {sendCode.error && <Banner variant="error" message={getSignInErrorMessage(sendCode.error)} />}
      <Button
        label={isWaiting ? `Send a new code in ${remainingSec} s` : "Send a new code"}
        variant="plain"
        isCompact
        disabled={isWaiting}
        isLoading={sendCode.isPending}
        onPress={() => sendCode.mutate(email, { onSuccess: restartCooldown })}
      />
    </>
  );
}
