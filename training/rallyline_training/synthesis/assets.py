"""The files of the data directory."""

import json
import random
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from typing import Any, Literal

import numpy as np

from rallyline_training.arrays import Array, Image
from rallyline_training.synthesis.imaging import read_image, resize_image
from rallyline_training.synthesis.sampling import sample_log_uniform
from rallyline_training.synthesis.text import Font

FONT_SUFFIXES = {".otf", ".ttf", ".woff"}


def read_label(media_path: Path) -> dict[str, Any]:
    """Returns the JSON file beside a video or an image."""
    return dict(json.loads(media_path.with_suffix(".json").read_text()))


@dataclass
class Photograph:
    path: Path

    @property
    def people_path(self) -> Path:
        return self.path.with_suffix(".people.npy")

    @cached_property
    def image(self) -> Image:
        return read_image(self.path)

    @cached_property
    def people(self) -> Array:
        """Rows of left, top, right and bottom in pixels, and the label's confidence."""
        if not self.people_path.exists():
            raise FileNotFoundError(f"{self.people_path} does not exist; run the label-people command first")
        return np.asarray(np.load(self.people_path))


class Assets:
    def __init__(self, data_directory: Path) -> None:
        self.validation_directory = data_directory / "validation"
        self.video_paths = sorted(data_directory.glob("videos/*.mp4"))
        self.court_paths = sorted(data_directory.glob("courts/*.jpg"))
        self.texture_directory = data_directory / "textures"
        self.textures = {
            directory.name: [Photograph(path) for path in sorted(directory.glob("*.jpg"))]
            for directory in self.texture_directory.glob("*")
        }
        self.fonts = [Font(path) for path in sorted(data_directory.glob("fonts/*")) if path.suffix in FONT_SUFFIXES]
        venue_paths = (sorted(directory.glob("*.jpg")) for directory in sorted(data_directory.glob("photographs/*")))
        self.venues = [[Photograph(path) for path in paths] for paths in venue_paths if paths]
        if not self.fonts:
            raise FileNotFoundError(f"{data_directory / 'fonts'} holds no OTF, TTF or WOFF file")
        if not self.venues:
            raise FileNotFoundError(f"{data_directory / 'photographs'} holds no file that matches VENUE/*.jpg")

    def sample_font(self) -> Font:
        return random.choice(self.fonts)

    def sample_texture(self, kind: Literal["indoor", "outdoor", "sand"]) -> Image:
        if not self.textures.get(kind):
            raise FileNotFoundError(f"{self.texture_directory / kind} holds no JPEG file")
        return random.choice(self.textures[kind]).image

    def sample_photograph(self) -> Photograph:
        """Weights a venue by the square root of its size, because its photographs resemble each other."""
        (venue,) = random.choices(self.venues, [len(venue) ** 0.5 for venue in self.venues])
        return random.choice(venue)

    def sample_background(self, width: int, height: int, max_zoom: float) -> Image:
        """Returns a part of a photograph, enlarged by at most max_zoom unless the photograph is too small."""
        image = self.sample_photograph().image
        zoom = max(sample_log_uniform(0.8, max_zoom), width / image.shape[1], height / image.shape[0])
        crop_width, crop_height = int(width / zoom), int(height / zoom)
        left, top = random.randint(0, image.shape[1] - crop_width), random.randint(0, image.shape[0] - crop_height)
        return resize_image(image[top : top + crop_height, left : left + crop_width], width, height)
