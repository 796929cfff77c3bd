import { Directory, File, Paths } from "expo-file-system";

import { encodeWav } from "@/src/domain/synthesis/wav";

import { MAX_RECORDING_COUNT, type RecordingFiles } from "./types";

const DIRECTORY_NAME = "recordings";

/** Never deletes `newestFile`, even if the device's clock has been set back. */
function deleteOldRecordings(directory: Directory, newestFile: File): void {
  directory
    .list()
    .filter((entry): entry is File => entry instanceof File && entry.name !== newestFile.name)
    .sort((a, b) => (b.lastModified ?? 0) - (a.lastModified ?? 0))
    .slice(MAX_RECORDING_COUNT - 1)
    .forEach((file) => file.delete());
}

export function createExpoRecordingFiles(): RecordingFiles {
  return {
    async save(attemptId, clip) {
      const directory = new Directory(Paths.document, DIRECTORY_NAME);
      directory.create({ idempotent: true });
      const file = new File(directory, `${attemptId}.wav`);
      file.create({ overwrite: true });
      file.write(encodeWav(clip));
      deleteOldRecordings(directory, file);
      return `${DIRECTORY_NAME}/${file.name}`;
    },

    findUri(audioPath) {
      const file = new File(Paths.document, audioPath);
      return file.exists ? file.uri : null;
    },

    async delete(audioPaths) {
      for (const audioPath of audioPaths) {
        const file = new File(Paths.document, audioPath);
        if (file.exists) file.delete();
      }
    },
  };
}
