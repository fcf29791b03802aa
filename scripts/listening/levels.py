"""Length, loudness, clipping and the start of a clip, as decoded from its MP3."""

from dataclasses import dataclass

import numpy as np
import soundfile

from course import Clip

HEADWORD_SECONDS = (0.3, 2.0)
LETTERS_PER_SECOND = (7, 26)
SPEECH_DBFS = (-24, -17)
CLIPPING_PEAK = 0.99
VOICELESS_STARTS = ("s", "f", "ʃ", "θ", "tʃ")
MOST_STRAY_VOICE_MS = 20


@dataclass(frozen=True)
class Levels:
    seconds: float
    speech_dbfs: float
    peak: float
    voiced_start_ms: int


def voiced_start_ms(frames: np.ndarray, power: np.ndarray) -> int:
    """Voice in the first 60 ms of sound. Kokoro may hum before a lone word, which turns "fast" into "vast"."""
    start = int(np.argmax(power > 10**-4))
    opening = slice(start, start + 6)
    spectra = np.abs(np.fft.rfft(frames[opening] * np.hanning(frames.shape[1]))) ** 2
    mostly_under_600_hz = spectra[:, :6].sum(axis=1) > spectra.sum(axis=1) / 2
    return 10 * int((mostly_under_600_hz & (power[opening] > 10**-3.2)).sum())


def measure(clip: Clip) -> Levels:
    samples, rate = soundfile.read(clip.file, dtype="float32")
    frame = rate // 100
    frames = samples[: len(samples) // frame * frame].reshape(-1, frame)
    power = np.square(frames).mean(axis=1)
    # Frames 20 dB under the loudest are pauses.
    speech = power[power >= power.max() / 100].mean()
    return Levels(
        seconds=len(samples) / rate,
        speech_dbfs=float(10 * np.log10(speech + 1e-12)),
        peak=float(np.abs(samples).max()),
        voiced_start_ms=voiced_start_ms(frames, power),
    )


def faults(clip: Clip, levels: Levels) -> list[str]:
    pace = len(clip.text) / levels.seconds
    checks = [
        (levels.seconds, HEADWORD_SECONDS, "seconds")
        if clip.is_headword
        else (pace, LETTERS_PER_SECOND, "letters a second"),
        (levels.speech_dbfs, SPEECH_DBFS, "dBFS"),
        (levels.peak, (0, CLIPPING_PEAK), "of full scale at its peak"),
    ]
    if clip.ipa.lstrip("ˈˌ").startswith(VOICELESS_STARTS):
        checks.append((levels.voiced_start_ms, (0, MOST_STRAY_VOICE_MS), "ms of voice before a voiceless sound"))
    return [f"{value:.2f} {unit}" for value, (least, most), unit in checks if not least <= value <= most]
