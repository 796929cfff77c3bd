import { MAX_RECORDING_COUNT, type RecordingFiles } from "@/src/services/audio/types";

import { createClipUrl } from "./browserAudioOutput";

/** Keeps recordings as blobs, which last until the page reloads. */
export function createBrowserRecordingFiles(): RecordingFiles {
  const urlsByPath = new Map<string, string>();

  async function deleteRecordings(audioPaths: readonly string[]): Promise<void> {
    for (const audioPath of audioPaths) {
      const url = urlsByPath.get(audioPath);
      if (url) URL.revokeObjectURL(url);
      urlsByPath.delete(audioPath);
    }
  }

  return {
    async save(attemptId, clip) {
      const audioPath = `recordings/${attemptId}.wav`;
      urlsByPath.set(audioPath, createClipUrl(clip));
      await deleteRecordings([...urlsByPath.keys()].slice(0, -MAX_RECORDING_COUNT));
      return audioPath;
    },
    findUri: (audioPath) => urlsByPath.get(audioPath) ?? null,
    delete: deleteRecordings,
  };
}
