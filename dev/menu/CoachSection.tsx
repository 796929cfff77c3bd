import { useMutation } from "@tanstack/react-query";
import { create } from "zustand";

import { Banner } from "@/src/components/ui/Banner";
import { useServices } from "@/src/hooks/useServices";

import { postDevRoute } from "../devRoutes";
import { ModeField } from "./ModeField";

const COACH_MODES = ["composer", "canned", "fail", "refuse", "slow"] as const;
type CoachMode = (typeof COACH_MODES)[number];

/** The last mode that the server accepted. */
const useCoachMode = create<{ mode: CoachMode }>(() => ({ mode: "composer" }));

export function CoachSection() {
  const { api, auth } = useServices();
  const currentMode = useCoachMode((state) => state.mode);
  const change = useMutation({
    mutationFn: async (mode: CoachMode) => {
      await auth.ensureToken();
      await postDevRoute(api, "/dev/coach", { mode });
      useCoachMode.setState({ mode });
    },
  });
  return (
    <>
      <ModeField label="Coach" modes={COACH_MODES} value={currentMode} onChange={change.mutate} />
      {change.error && <Banner variant="error" message={change.error.message} />}
    </>
  );
}
