import { createMp3Encoder } from 'wasm-media-encoders';

const SAMPLE_RATE = 24_000;
const FRAME = SAMPLE_RATE / 100;
const LEAD_FRAMES = 4;
const TAIL_FRAMES = 10;
const SILENCE_BELOW_LOUDEST = 0.01;
const SPEECH_ABOVE_LOUDEST = 0.1;
const TARGET_RMS = 0.11;
const PEAK_LIMIT = 0.85;

function rms(values: Float32Array | number[]): number {
  let sum = 0;
  for (const value of values) sum += value * value;
  return Math.sqrt(sum / values.length);
}

/** Cuts the silence at both ends and brings the speech to one loudness. */
function master(samples: Float32Array): Float32Array {
  const levels = Array.from({ length: Math.floor(samples.length / FRAME) }, (_, frame) =>
    rms(samples.subarray(frame * FRAME, (frame + 1) * FRAME)),
  );
  const loudest = Math.max(...levels);
  const isSound = (level: number): boolean => level > loudest * SILENCE_BELOW_LOUDEST;
  const kept = samples.subarray(
    Math.max(0, levels.findIndex(isSound) - LEAD_FRAMES) * FRAME,
    (levels.findLastIndex(isSound) + TAIL_FRAMES) * FRAME,
  );
  const speech = rms(levels.filter((level) => level > loudest * SPEECH_ABOVE_LOUDEST));
  const peak = kept.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  const gain = Math.min(TARGET_RMS / speech, PEAK_LIMIT / peak);
  return kept.map((sample, at) => sample * gain * Math.min(1, at / FRAME, (kept.length - at) / FRAME));
}

export async function toMp3(samples: Float32Array): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate: SAMPLE_RATE, outputSampleRate: SAMPLE_RATE, channels: 1, bitrate: 32 });
  // The encoder reuses its buffer, so each part is copied before the next call.
  return Buffer.concat([Buffer.from(encoder.encode([master(samples)])), Buffer.from(encoder.finalize())]);
}
