"""A training example of the ball detector, and the drawing on its gray frames."""

import random
from dataclasses import dataclass, field

import cv2
import numpy as np

from rallyline_training.arrays import Array, Image
from rallyline_training.ball.network import FRAME_COUNT

WINDOW_WIDTH, WINDOW_HEIGHT = 160, 128
WINDOW_SIZE = (WINDOW_WIDTH, WINDOW_HEIGHT)
# Frame indices relative to the middle of the window.
FRAME_TIMES = np.arange(FRAME_COUNT) - FRAME_COUNT // 2
MOTION_CANDIDATE_COUNT = 400


@dataclass(frozen=True)
class Track:
    # A ball's x and y in pixels in each frame, or NaN where it is not seen.
    positions: Array
    # In pixels. That of a real ball is unknown.
    radius: float | None = None


@dataclass
class Window:
    # uint8 [frame, height, width].
    frames: Array
    tracks: list[Track] = field(default_factory=list)
    # Whether tracks holds every ball of each frame.
    is_labelled: Array = field(default_factory=lambda: np.full(FRAME_COUNT, True))

    def list_positions(self, frame_index: int) -> list[Array]:
        """Returns the positions of the balls inside one frame."""
        positions = (track.positions[frame_index] for track in self.tracks)
        return [point for point in positions if 0 <= point[0] < WINDOW_WIDTH and 0 <= point[1] < WINDOW_HEIGHT]

    def select_frames(self, indices: Array) -> "Window":
        tracks = [Track(track.positions[indices], track.radius) for track in self.tracks]
        return Window(self.frames[indices], tracks, self.is_labelled[indices])

    def mirror_frames(self) -> "Window":
        tracks = [Track([WINDOW_WIDTH, 0] + track.positions * [-1, 1], track.radius) for track in self.tracks]
        return Window(self.frames[..., ::-1], tracks, self.is_labelled)


def sample_position() -> Array:
    return np.random.uniform(0, WINDOW_SIZE)


def sample_moving_position(frames: Array) -> Array:
    """Returns the x and y of a pixel that probably changes during frames, and so shows a player."""
    candidates = np.random.randint(frames.shape[:0:-1], size=(MOTION_CANDIDATE_COUNT, 2))
    changes = np.ptp(frames[:, candidates[:, 1], candidates[:, 0]], axis=0).clip(1, 60).astype(float)
    (position,) = random.choices(candidates, (changes**3).tolist())
    return np.asarray(position, float)


def draw_layer(frame: Image, layer: Array, center: Array, degrees: float = 0, scale: float = 1) -> None:
    """Draws layer rotated about its middle. Its two float32 channels are premultiplied luma and opacity from 0 to 1."""
    size = np.array(layer.shape[1::-1])
    transform: Array = cv2.getRotationMatrix2D(((size - 1) / 2).tolist(), degrees, scale)
    half_extent = np.abs(transform[:, :2]) @ size / 2 + 1
    left, top = np.maximum(center - half_extent, 0).astype(int)
    right, bottom = np.maximum(center + half_extent, 0).astype(int)
    region = frame[top:bottom, left:right]
    if region.size:
        transform[:, 2] += center - size / 2 - (left, top)
        warped = cv2.warpAffine(layer, transform, region.shape[::-1])
        region[:] = region * (1 - warped[..., 1]) + warped[..., 0] + 0.5
