"""The course's clips, with the text that each should say."""

import hashlib
import json
import random
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

ROOT = Path(__file__).resolve().parents[2]


@dataclass(frozen=True)
class Clip:
    name: str
    text: str
    file: Path | None
    other_spellings: tuple[str, ...] = ()
    ipa: str = ""

    @property
    def is_headword(self) -> bool:
        return self.name.startswith("w_")

    @cached_property
    def digest(self) -> str:
        return hashlib.sha256(self.file.read_bytes()).hexdigest()[:16]


def read_clips() -> list[Clip]:
    files = {file.stem: file for file in (ROOT / "assets/audio").glob("*/*.mp3")}
    clips: list[Clip] = []

    def add(name: str, text: str, other_spellings: tuple[str, ...] = (), ipa: str = "") -> None:
        clips.append(Clip(name, text, files.get(name), other_spellings, ipa))

    for lesson in sorted((ROOT / "content/lessons").glob("*/*.json")):
        for word in json.loads(lesson.read_text("utf8"))["words"]:
            add(f"w_{word['id']}", word["lemma"], tuple(word["alsoAccept"]), word["ipa"])
            for number, example in enumerate(word["examples"], 1):
                add(f"e_{word['id']}_{number}", example)
    for category in sorted((ROOT / "content/phrases").glob("*.json")):
        for phrase in json.loads(category.read_text("utf8")):
            add(f"p_{phrase['id']}", phrase["text"])
    return clips


def shuffled(clips: list[Clip], seed: int) -> list[Clip]:
    """Each clip draws its own place, so a new lesson leaves most of a sample, and of the cache, as it was."""
    return sorted(clips, key=lambda clip: random.Random(f"{seed} {clip.name}").random())
