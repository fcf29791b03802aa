import type { Clip } from '../content/clips';
import { loadSpeaker } from './kokoro';
import { toMp3 } from './mp3';
import { phonemesOf } from './phonemes';

void loadSpeaker().then((speak) => {
  process.on('message', async (clip: Clip) => {
    process.send?.(await toMp3(await speak(await phonemesOf(clip), clip.voice, clip.take?.speed ?? 1)));
  });
  process.send?.('ready');
});
