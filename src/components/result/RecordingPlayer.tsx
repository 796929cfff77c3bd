import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { useMemo } from "react";

import { PlaybackError } from "@/src/components/recording/PlaybackError";
import { Card } from "@/src/components/ui/Card";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ListRow } from "@/src/components/ui/ListRow";
import { Text } from "@/src/components/ui/Text";
import type { Attempt } from "@/src/domain/records";
import { formatPlaybackTime } from "@/src/domain/time";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useServices } from "@/src/hooks/useServices";
import { MAX_RECORDING_COUNT } from "@/src/services/audio/types";

type Props = Pick<Attempt, "audioPath" | "durationSec">;

export function RecordingPlayer({ audioPath, durationSec }: Props) {
  const { recordingFiles } = useServices();
  const { isPlaying, hasFailed, playFile, stop } = usePlayback();
  const uri = useMemo(
    () => (audioPath === null ? null : recordingFiles.findUri(audioPath)),
    [audioPath, recordingFiles],
  );
  if (uri === null) {
    return (
      <Text variant="small" color="textMuted" align="center">
        No audio for this take. Each device keeps its own latest {MAX_RECORDING_COUNT} recordings.
      </Text>
    );
  }
  return (
    <>
      <Card isFlush>
        <ListRow
          title={isPlaying ? "Stop your take" : "Hear your take"}
          leading={<IconBadge icon={isPlaying ? Square : Play} />}
          trailing={
            <Text variant="small" color="textMuted">
              {formatPlaybackTime(durationSec)}
            </Text>
          }
          onPress={isPlaying ? stop : () => playFile(uri)}
        />
      </Card>
      {hasFailed && <PlaybackError />}
    </>
  );
}
