import type { AudioClip } from "./audioClip";

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;

/** Copies the samples as one block, which relies on the little-endian order of every phone CPU. */
export function encodeWav({ samples, sampleRate }: AudioClip): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string): void =>
    bytes.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );

  writeTag(0, "RIFF");
  header.setUint32(4, bytes.length - 8, true);
  writeTag(8, "WAVEfmt ");
  header.setUint32(16, FORMAT_CHUNK_BYTES, true);
  header.setUint16(20, PCM_FORMAT, true);
  header.setUint16(22, CHANNEL_COUNT, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, "data");
  header.setUint32(40, samples.byteLength, true);
  bytes.set(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength), HEADER_BYTES);
  return bytes;
}
