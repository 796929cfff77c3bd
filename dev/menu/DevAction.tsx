import { useMutation } from "@tanstack/react-query";

import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";

type Props = { label: string; run: () => Promise<unknown>; onDone: () => void };

export function DevAction({ label, run, onDone }: Props) {
  const action = useMutation({ mutationFn: run, onSuccess: onDone });
  return (
    <>
      <Button
        label={label}
        variant="secondary"
        isCompact
        isLoading={action.isPending}
        onPress={() => action.mutate()}
      />
      {action.error && <Banner variant="error" message={action.error.message} />}
    </>
  );
}
