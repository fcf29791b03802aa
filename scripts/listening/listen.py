"""Checks the clips by speech recognition and by their levels. See docs/content.md."""

import argparse
import sys

from course import Clip, read_clips, shuffled
from levels import faults, measure
from recognizer import Recognizer
from scoring import Hearing, align, words_of

LEAST_HEADWORDS_HEARD = 0.95
MOST_WORD_ERRORS = 0.03


def errors(hearing: Hearing) -> int:
    return hearing.wrong + hearing.extra


def listen(recognizer: Recognizer, clips: list[Clip]) -> tuple[dict[Clip, Hearing], dict[Clip, Hearing]]:
    """What was heard in runs of clips, and the same after hearing each miss on its own."""
    earliest: dict[str, Hearing] = {}
    for call in reversed(recognizer.hear_in_runs(clips)):
        earliest.update(zip(call.digests, align(call.texts, call.transcript)))
    first = {clip: earliest[clip.digest] for clip in clips}
    missed = [clip for clip in clips if errors(first[clip])]
    final = dict(first)
    for clip, transcript in zip(missed, recognizer.hear_alone(missed)):
        final[clip] = min((align([text], transcript)[0] for text in (clip.text, *clip.other_spellings)), key=errors)
        if errors(final[clip]):
            print(f'{clip.name}: "{clip.text}" was heard as "{transcript}"')
    return first, final


def check_headwords(recognizer: Recognizer, clips: list[Clip]) -> bool:
    first, final = (sum(not errors(heard[clip]) for clip in clips) for heard in listen(recognizer, clips))
    total = len(clips)
    print(f"Headwords heard, of {total}: {first} ({first / total:.2%}), then {final} ({final / total:.2%})")
    return final / total >= LEAST_HEADWORDS_HEARD


def check_sentences(recognizer: Recognizer, clips: list[Clip]) -> bool:
    first, final = (sum(errors(heard[clip]) for clip in clips) for heard in listen(recognizer, clips))
    total = sum(len(words_of(clip.text)) for clip in clips)
    print(
        f"Word errors in {len(clips)} sentences of {total} words: "
        f"{first} ({first / total:.2%}), then {final} ({final / total:.2%})"
    )
    return final / total <= MOST_WORD_ERRORS


def check_levels(clips: list[Clip]) -> bool:
    measured = {clip: measure(clip) for clip in clips}
    found = [f"{clip.name}: {fault}" for clip, levels in measured.items() for fault in faults(clip, levels)]
    for line in found:
        print(line)
    for quantity in ("seconds", "speech_dbfs", "peak"):
        values = [getattr(levels, quantity) for levels in measured.values()]
        print(f"{quantity}: {min(values):.2f} to {max(values):.2f}")
    print(f"Faults in the sound of {len(clips)} clips: {len(found)}")
    return not found


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("model", help="folder of a Whisper model in CTranslate2 format")
    parser.add_argument("--cores", type=int, default=1)
    parser.add_argument("--seed", type=int, default=1, help="picks the tenth of the sentences")
    options = parser.parse_args()

    clips = shuffled(read_clips(), options.seed)
    if missing := [clip.name for clip in clips if clip.file is None]:
        sys.exit(f"{len(missing)} clips are missing, such as {missing[0]}. Run npm run speech.")
    sentences = [clip for clip in clips if not clip.is_headword]
    recognizer = Recognizer(options.model, options.cores)
    passed = [
        check_levels(clips),
        check_headwords(recognizer, [clip for clip in clips if clip.is_headword]),
        check_sentences(recognizer, sentences[: len(sentences) // 10]),
    ]
    sys.exit(0 if all(passed) else 1)


if __name__ == "__main__":
    main()
