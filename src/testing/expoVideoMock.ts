import { useEffect, useState } from "react";

import { FakeVideoPlayer } from "./fakeVideoPlayer";

export const unreleasedPlayers = new Set<FakeVideoPlayer>();

export function useVideoPlayer(): FakeVideoPlayer {
  const [player] = useState(() => new FakeVideoPlayer());
  useEffect(() => {
    unreleasedPlayers.add(player);
    return () => void unreleasedPlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView(): null {
  return null;
}
