import { AutoTokenizer, StyleTextToSpeech2Model } from '@huggingface/transformers';
import { KokoroTTS } from 'kokoro-js';

import type { Voice } from '../content/clips';

const MODEL = 'onnx-community/Kokoro-82M-v1.0-ONNX';

export type Speaker = (phonemes: string, voice: Voice, speed: number) => Promise<Float32Array>;

/** One thread each: a process for every core makes 2.5 times as much speech as one process on all cores. */
export async function loadSpeaker(): Promise<Speaker> {
  const model = await StyleTextToSpeech2Model.from_pretrained(MODEL, {
    dtype: 'fp32',
    session_options: { intraOpNumThreads: 1 },
  });
  const kokoro = new KokoroTTS(model, await AutoTokenizer.from_pretrained(MODEL));
  return async (phonemes, voice, speed) => {
    const { audio } = await kokoro.generate_from_ids(kokoro.tokenizer(phonemes).input_ids, { voice, speed });
    return audio;
  };
}
