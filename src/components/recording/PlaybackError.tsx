import { Banner } from "@/src/components/ui/Banner";

export function PlaybackError() {
  return (
    <Banner
      variant="error"
      message="We couldn't play that. If you're on a call, try again after it."
    />
  );
}
