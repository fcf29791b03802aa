"""Whisper transcripts of runs of clips, kept on disk by the hashes of the clips."""

import json
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor, as_completed
from typing import NamedTuple

import numpy as np
import soundfile
import soxr
from faster_whisper import WhisperModel

from course import ROOT, Clip

CACHE_FILE = ROOT / ".cache/listening.jsonl"
WHISPER_RATE = 16_000
PAUSE_SECONDS = 0.7
# Whisper pays for a 30-second window however little is in it.
LONGEST_RUN_SECONDS = 28

Run = list[Clip]


class Call(NamedTuple):
    digests: list[str]
    # Kept so that a call can still be scored after one of its clips is remade.
    texts: list[str]
    transcript: str


def runs_of(clips: list[Clip]) -> Iterator[Run]:
    run: Run = []
    seconds = 0.0
    for clip in clips:
        length = soundfile.info(clip.file).duration + PAUSE_SECONDS
        if run and seconds + length > LONGEST_RUN_SECONDS:
            yield run
            run, seconds = [], 0.0
        run.append(clip)
        seconds += length
    if run:
        yield run


def sound_of(run: Run) -> np.ndarray:
    pause = np.zeros(int(PAUSE_SECONDS * WHISPER_RATE), "float32")
    parts = []
    for clip in run:
        samples, rate = soundfile.read(clip.file, dtype="float32")
        parts += [soxr.resample(samples, rate, WHISPER_RATE), pause]
    return np.concatenate(parts)


class Recognizer:
    def __init__(self, model_directory: str, cores: int) -> None:
        self.model = WhisperModel(model_directory, compute_type="int8", cpu_threads=1, num_workers=cores)
        self.cores = cores
        CACHE_FILE.parent.mkdir(exist_ok=True)
        CACHE_FILE.touch()
        calls = (Call(*json.loads(line)) for line in CACHE_FILE.read_text("utf8").splitlines())
        self.calls = {tuple(call.digests): call for call in calls}

    def transcribe(self, run: Run) -> str:
        # No prompt: it would leak the answer.
        segments, _ = self.model.transcribe(
            sound_of(run), language="en", beam_size=1, temperature=0, without_timestamps=True, max_new_tokens=160
        )
        return " ".join(segment.text.strip() for segment in segments)

    def hear(self, runs: list[Run]) -> None:
        wanted = {tuple(clip.digest for clip in run): run for run in runs}
        with ThreadPoolExecutor(self.cores) as pool:
            jobs = {pool.submit(self.transcribe, run): key for key, run in wanted.items() if key not in self.calls}
            for done, job in enumerate(as_completed(jobs), 1):
                key = jobs[job]
                self.calls[key] = Call(list(key), [clip.text for clip in wanted[key]], job.result())
                with CACHE_FILE.open("a", encoding="utf8") as file:
                    print(json.dumps(self.calls[key]), file=file)
                if done % 10 == 0:
                    print(f"{done} / {len(jobs)} calls", flush=True)

    def hear_in_runs(self, clips: list[Clip]) -> list[Call]:
        """Every call that held one of the clips, oldest first. Only clips never heard before cost a new one."""
        heard = {digest for key in self.calls for digest in key}
        self.hear(list(runs_of([clip for clip in clips if clip.digest not in heard])))
        digests = {clip.digest for clip in clips}
        return [call for call in self.calls.values() if not digests.isdisjoint(call.digests)]

    def hear_alone(self, clips: list[Clip]) -> list[str]:
        self.hear([[clip] for clip in clips])
        return [self.calls[(clip.digest,)].transcript for clip in clips]
