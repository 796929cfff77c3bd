import type { AudioMode, AudioPlayerOptions, AudioStatus, AudioStreamBuffer } from "expo-audio";

/** Stands in for expo-audio's native half, and logs the calls whose order matters on iOS. */
export const device = {
  calls: [] as string[],
  wasPermissionGranted: false,
  isPermissionGranted: true,
  isMicrophoneBusy: false,
  emitBuffer: undefined as ((buffer: AudioStreamBuffer) => void) | undefined,
  emitStatus: undefined as ((status: Partial<AudioStatus>) => void) | undefined,
};

export function resetDevice() {
  Object.assign(device, {
    calls: [],
    wasPermissionGranted: false,
    isPermissionGranted: true,
    isMicrophoneBusy: false,
    emitBuffer: undefined,
    emitStatus: undefined,
  });
}

export async function getRecordingPermissionsAsync() {
  return { granted: device.wasPermissionGranted };
}

export async function requestRecordingPermissionsAsync() {
  device.calls.push("requestPermission");
  return { granted: device.isPermissionGranted };
}

export async function setAudioModeAsync({ playsInSilentMode }: Partial<AudioMode>) {
  device.calls.push(`setAudioMode playsInSilentMode=${playsInSilentMode}`);
}

export function createAudioPlayer(
  _source: unknown,
  { keepAudioSessionActive }: AudioPlayerOptions,
) {
  return {
    addListener(_event: string, listener: typeof device.emitStatus) {
      device.emitStatus = listener;
      return { remove: () => (device.emitStatus = undefined) };
    },
    play: () => device.calls.push(`player.play keepAudioSessionActive=${keepAudioSessionActive}`),
    pause: () => undefined,
    remove: () => undefined,
    release: () => device.calls.push("player.release"),
  };
}

class AudioStream {
  constructor(
    private readonly options: { sampleRate: number; channels: number; encoding: string },
  ) {}

  addListener(_event: string, listener: typeof device.emitBuffer) {
    device.emitBuffer = listener;
    return { remove: () => (device.emitBuffer = undefined) };
  }

  async start() {
    device.calls.push(`stream.start ${Object.values(this.options).join(" ")}`);
    if (device.isMicrophoneBusy) throw new Error("Failed to start the audio stream");
  }

  stop() {
    device.calls.push("stream.stop");
  }

  release() {
    device.calls.push("stream.release");
  }
}

export const AudioModule = { AudioStream };
