"""Real videos, each with the ball's track in the JSON that `rallyline analyze` prints."""

from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise
from pathlib import Path

import cv2
import numpy as np

from rallyline_training.arrays import Array, Image
from rallyline_training.synthesis.assets import read_label

FRAME_RATE = 30
# Conversion from a lower frame rate repeats frames. No pixel of a repeated frame changes by this many levels.
MIN_FRAME_DIFFERENCE = 24
BACKGROUND_SAMPLE_COUNT = 15


@dataclass(frozen=True)
class Video:
    # uint8 [frame, height, width].
    frames: Array
    # The ball's x and y in pixels in each frame, or NaN.
    positions: Array
    # A labelled frame without a position shows no ball. An unlabelled one may show it anywhere.
    is_labelled: Array

    @cached_property
    def background(self) -> Image:
        samples = self.frames[np.linspace(0, len(self.frames) - 1, BACKGROUND_SAMPLE_COUNT).astype(int)]
        return np.asarray(np.median(samples, axis=0), np.uint8)


def read_gray_frames(path: Path) -> Array:
    capture, frames = cv2.VideoCapture(str(path)), []
    if round(capture.get(cv2.CAP_PROP_FPS)) != FRAME_RATE:
        raise ValueError(f"{path} is not a video with {FRAME_RATE} frames per second")
    while capture.grab():
        frames.append(cv2.cvtColor(capture.retrieve()[1], cv2.COLOR_BGR2GRAY))
    return np.stack(frames)


def read_video(path: Path) -> Video:
    """An empty `ball` array declares that no frame shows a ball."""
    frames, rows = read_gray_frames(path), read_label(path)["ball"]
    positions, is_labelled = np.full((len(frames), 2), np.nan), np.full(len(frames), not rows)
    for time_ms, *fractions in rows:
        index = round(time_ms * FRAME_RATE / 1000)
        positions[index], is_labelled[index] = np.array(fractions, float) * frames.shape[:0:-1], True
    return Video(frames, positions, is_labelled)


def read_training_video(path: Path) -> Video:
    """Drops repeated frames, and the track outside rallies, where it often follows a shoe."""
    video = read_video(path)
    times_ms = np.arange(len(video.frames)) * 1000 / FRAME_RATE
    is_trusted = np.isnan(video.positions[:, 0])
    for rally in read_label(path)["rallies"]:
        is_trusted |= (times_ms >= rally["startMs"]) & (times_ms <= rally["endMs"])
    positions, is_labelled = np.where(is_trusted[:, None], video.positions, np.nan), video.is_labelled & is_trusted
    if not is_labelled.any():
        raise ValueError(f"the label of {path} has no ball inside a rally")

    differences = [cv2.norm(previous, current, cv2.NORM_INF) for previous, current in pairwise(video.frames)]
    is_new = np.array([MIN_FRAME_DIFFERENCE, *differences]) >= MIN_FRAME_DIFFERENCE
    return Video(video.frames[is_new], positions[is_new], is_labelled[is_new])
