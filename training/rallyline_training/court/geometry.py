"""A court as one camera sees it."""

import random
from dataclasses import dataclass, replace
from functools import cached_property

import cv2
import numpy as np

from rallyline_training.arrays import Array, Image
from rallyline_training.court.camera import FRAME_SIZE, Camera, sample_camera
from rallyline_training.synthesis.sampling import flip_coin

# The pairs of keypoints that the lines of each line map join. A beach court has only sidelines and end lines.
SIDELINES, END_LINES, ATTACK_LINES = [(0, 8), (1, 9)], [(0, 1), (8, 9)], [(2, 3), (6, 7)]
CENTER_LINE, NET_TOP = [(4, 5)], [(10, 11)]
# A straight line is drawn through these fractions of its length, so that lens distortion can bend it.
LINE_FRACTIONS = np.linspace(0, 1, 32)[:, None]
MIN_VISIBLE_KEYPOINT_COUNT = 6


@dataclass(frozen=True)
class Court:
    camera: Camera
    is_beach: bool
    net_height: float

    @cached_property
    def keypoints(self) -> Array:
        """[12, 3]: both ends of the five lines across the court, from negative y, then those of the net's top."""
        half_width = get_half_width(self.is_beach)
        floor = [(x, y, 0.0) for y in (-2, -2 / 3, 0, 2 / 3, 2) for x in (-1, 1)]
        return np.multiply([*floor, (-1, 0, 1), (1, 0, 1)], [half_width, half_width, self.net_height])

    def project_keypoints(self) -> Array:
        return self.camera.project_points(self.keypoints)

    def list_lines(self) -> list[list[Array]]:
        """Returns the points of each line, grouped by line map."""
        inner_lines = [[], []] if self.is_beach else [ATTACK_LINES, CENTER_LINE]
        return [
            [trace_path(self.keypoints[list(pair)]) for pair in pairs]
            for pairs in (SIDELINES, END_LINES, *inner_lines, NET_TOP)
        ]

    def trace_outline(self) -> Array:
        return trace_path(self.keypoints[[0, 1, 9, 8, 0]])

    def mirror_view(self) -> "Court":
        return replace(self, camera=self.camera.mirror_view())


def get_half_width(is_beach: bool) -> float:
    return 4 if is_beach else 4.5


def is_in_frame(pixels: Array) -> Array:
    return np.asarray(((pixels >= 0) & (pixels < FRAME_SIZE)).all(axis=1))


def trace_path(corners: Array) -> Array:
    return np.asarray(corners[:-1, None] + LINE_FRACTIONS * (corners[1:] - corners[:-1])[:, None]).reshape(-1, 3)


def sample_court() -> Court:
    is_beach = flip_coin(0.25)
    while True:
        court = Court(sample_camera(get_half_width(is_beach)), is_beach, random.uniform(2.18, 2.46))
        is_visible = is_in_frame(court.project_keypoints())
        if is_visible.sum() >= MIN_VISIBLE_KEYPOINT_COUNT and is_visible[10:].any():
            return court


def map_texture(texture: Image, positions: Array, border_mode: int = cv2.BORDER_REFLECT) -> Image:
    """Returns a frame. positions holds the x and y in texture for each ray of Camera.cast_rays."""
    columns, rows = (cv2.resize(channel, FRAME_SIZE) for channel in cv2.split(positions.astype(np.float32) - 0.5))
    return cv2.remap(texture, columns, rows, cv2.INTER_LINEAR, borderMode=border_mode)
