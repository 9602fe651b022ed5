import { MPEGDecoder } from 'mpg123-decoder';
import type { createMp3Encoder } from 'wasm-media-encoders';

import type { Signal } from './signal';

type Mp3Encoder = Awaited<ReturnType<typeof createMp3Encoder>>;

/** At 32 kbit/s, the encoder's low-pass filter cuts into the female voice's s, which lies above 7 kHz. */
const BITRATE_KBPS = 40;

/** The first frame of each source file holds this tag and no audio. */
const INFO_TAG = 'Info';
/** The offset in the tag of the encoder's delay and padding, which are sample counts of 12 bits each. */
const GAPLESS_FIELDS_OFFSET = 141;
const SAMPLES_PER_FRAME = 1152;
const DECODER_DELAY_SAMPLES = 529;

/**
 * Creates a decoder that reads many files as one stream. Resetting it per file would instantiate its WebAssembly
 * module each time, which takes several times as long as the decoding.
 */
export async function createMp3Decoder(): Promise<MPEGDecoder> {
  const decoder = new MPEGDecoder({ enableGapless: false });
  await decoder.ready;
  return decoder;
}

/** Returns the first channel of a source file without the codec's padding, or null if `bytes` is not valid MP3. */
export function decodeMp3(decoder: MPEGDecoder, bytes: Buffer): Signal | null {
  const tagOffset = bytes.indexOf(INFO_TAG);
  if (tagOffset === -1) return null;
  const { channelData, sampleRate, errors } = decoder.decode(bytes);
  const [samples] = channelData;
  if (samples === undefined || samples.length === 0 || errors.length > 0) return null;

  const gaplessFields = bytes.readUIntBE(tagOffset + GAPLESS_FIELDS_OFFSET, 3);
  const startIndex = SAMPLES_PER_FRAME + DECODER_DELAY_SAMPLES + (gaplessFields >> 12);
  const endIndex = samples.length + DECODER_DELAY_SAMPLES - (gaplessFields & 0xfff);
  return { samples: samples.subarray(startIndex, endIndex), sampleRate };
}

/** Encodes at a constant bitrate: the encoder writes no Xing header, which VBR needs for its duration. */
export function encodeMp3(encoder: Mp3Encoder, { samples, sampleRate }: Signal): Buffer {
  encoder.configure({ channels: 1, sampleRate, bitrate: BITRATE_KBPS, outputSampleRate: sampleRate as 22050 | 32000 });
  // `finalize` overwrites the buffer that `encode` returns, so it is copied first.
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}
