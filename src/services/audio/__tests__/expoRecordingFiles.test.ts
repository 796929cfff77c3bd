import { createExpoRecordingFiles } from "../expoRecordingFiles";
import { MAX_RECORDING_COUNT } from "../types";

const mockModifiedTimes = new Map<string, number>();

jest.mock("expo-file-system", () => {
  class File {
    uri: string;
    constructor(...parts: ({ uri: string } | string)[]) {
      this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    }
    get name() {
      return this.uri.split("/").at(-1);
    }
    get exists() {
      return mockModifiedTimes.has(this.uri);
    }
    get lastModified() {
      return mockModifiedTimes.get(this.uri);
    }
    create() {}
    write() {
      mockModifiedTimes.set(this.uri, Date.now());
    }
    delete() {
      mockModifiedTimes.delete(this.uri);
    }
  }
  class Directory extends File {
    list() {
      return [...mockModifiedTimes.keys()].map((uri) => new File(uri));
    }
  }
  return { File, Directory, Paths: { document: "documents" } };
});

const clip = { samples: new Int16Array(4), sampleRate: 44100 };
const files = createExpoRecordingFiles();

async function saveRecordingAt(timeMs: number) {
  jest.setSystemTime(timeMs);
  return files.save(`attempt-${timeMs}`, clip);
}

async function fillStorage() {
  const paths: string[] = [];
  for (let index = 0; index < MAX_RECORDING_COUNT; index++)
    paths.push(await saveRecordingAt(1000 + index));
  return paths;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockModifiedTimes.clear();
});

test("a saved path is relative to the document directory", async () => {
  expect(files.findUri(await saveRecordingAt(1))).toBe("documents/recordings/attempt-1.wav");
});

test("the twenty-first recording replaces only the oldest", async () => {
  const paths = await fillStorage();
  await saveRecordingAt(2000);
  expect(paths.filter((path) => files.findUri(path) === null)).toEqual([paths[0]]);
});

test("a new recording is kept after the clock is set back", async () => {
  await fillStorage();
  expect(files.findUri(await saveRecordingAt(1))).not.toBeNull();
});

test("deleting skips paths that no longer exist", async () => {
  const path = await saveRecordingAt(1);
  await files.delete(["recordings/missing.wav", path]);
  expect(files.findUri(path)).toBeNull();
});
