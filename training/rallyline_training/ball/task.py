"""Targets, losses and scoring of the ball detector."""

import math
from collections.abc import Iterator

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional
from torch.utils.data import default_collate

from rallyline_training.arrays import Array
from rallyline_training.ball.network import FRAME_COUNT, STRIDE, BallNetwork
from rallyline_training.ball.samples import WindowSampler
from rallyline_training.ball.videos import Video, read_video
from rallyline_training.ball.window import WINDOW_HEIGHT, WINDOW_WIDTH, Window
from rallyline_training.synthesis.assets import Assets
from rallyline_training.task import Batch, Outcome, Predictor, Task

# A whole frame has far more background for each ball than a training window has.
BACKGROUND_WEIGHT = 2.5
# A cell detects a ball within this many pixels of its center, so a ball on a border belongs to both cells.
DETECTION_DISTANCE = 5
# Up to this distance a cell learns the ball's position, and any confidence is right.
NEIGHBOR_DISTANCE = 10
# The position of a real ball is a network's estimate.
REAL_POSITION_WEIGHT = 0.3
# The column and row of each cell.
CELL_INDICES = np.indices((WINDOW_HEIGHT // STRIDE, WINDOW_WIDTH // STRIDE))[::-1]
MATCH_DISTANCE_PIXELS = 6
# The server discards weaker candidates.
MIN_CONFIDENCE = 0.15


def build_example(window: Window) -> dict[str, Array]:
    """maps and weights are [frame, 4, row, column], as BallNetwork.compute_maps returns, with 1 or 0 for the logit."""
    maps, weights = np.zeros((2, FRAME_COUNT, 4, *CELL_INDICES.shape[1:]), np.float32)
    weights[window.is_labelled, 0] = BACKGROUND_WEIGHT
    for track in window.tracks:
        offsets = track.positions[:, :, None, None] / STRIDE - CELL_INDICES
        distances = STRIDE * np.abs(offsets - 0.5).max(axis=1)
        frames, rows, columns = np.nonzero((distances < NEIGHBOR_DISTANCE) & (maps[:, 0] == 0))
        has_ball = distances[frames, rows, columns] < DETECTION_DISTANCE
        maps[frames, 0, rows, columns] = weights[frames, 0, rows, columns] = has_ball
        maps[frames, 1:3, rows, columns] = offsets[frames, :, rows, columns]
        maps[frames, 3, rows, columns] = math.log(track.radius or 1)
        geometry_weights = [1, 1, 1] if track.radius else [REAL_POSITION_WEIGHT, REAL_POSITION_WEIGHT, 0]
        weights[frames, 1:, rows, columns] = np.outer(np.where(has_ball, 1, 0.4), geometry_weights)
    return {"windows": window.frames, "maps": maps, "weights": weights}


def score_frame(frame_maps: Array, expected_positions: list[Array]) -> Outcome:
    """Matches the local maxima of one frame's output to expected_positions, the most confident first."""
    confidences = frame_maps[0]
    is_peak = (confidences >= MIN_CONFIDENCE) & (confidences == cv2.dilate(confidences, np.ones((3, 3), np.uint8)))
    unmatched, predictions = expected_positions, []
    for confidence, row, column in sorted(zip(confidences[is_peak], *np.nonzero(is_peak), strict=True), reverse=True):
        position = STRIDE * (frame_maps[1:3, row, column] + (column, row))
        remaining = [expected for expected in unmatched if math.dist(position, expected) > MATCH_DISTANCE_PIXELS]
        predictions.append((confidence, len(remaining) < len(unmatched)))
        unmatched = remaining
    return Outcome(predictions, len(expected_positions))


def predict_frames(predict: Predictor, frames: Array) -> list[Array]:
    (grid,) = predict(frames[None])
    return np.split(grid[0], FRAME_COUNT)


def score_video(predict: Predictor, video: Video) -> Iterator[Outcome]:
    for start in range(0, len(video.frames) - FRAME_COUNT + 1, FRAME_COUNT):
        if not video.is_labelled[start : start + FRAME_COUNT].any():
            continue
        for index, frame_maps in enumerate(predict_frames(predict, video.frames[start : start + FRAME_COUNT]), start):
            if video.is_labelled[index]:
                position = video.positions[index]
                yield score_frame(frame_maps, [] if np.isnan(position).any() else [position])


class BallTask(Task[BallNetwork]):
    default_batch_size = 2
    confidence_threshold = 0.7

    def __init__(self, assets: Assets) -> None:
        super().__init__(assets)
        self.network = BallNetwork()
        self.sampler = WindowSampler(assets)

    def sample_input(self) -> Array:
        return self.sampler.sample_window().frames[None]

    def sample_mosaic(self) -> dict[str, Array]:
        """Tiles four windows, so that some cells are as far from the zero padding as most cells of a frame."""
        rows = [[build_example(self.sampler.sample_window()) for _ in range(2)] for _ in range(2)]
        return {name: np.block([[example[name] for example in row] for row in rows]) for name in rows[0][0]}

    def sample_batch(self, batch_size: int) -> Batch:
        return dict(default_collate([self.sample_mosaic() for _ in range(batch_size)]))

    def compute_losses(self, batch: Batch) -> dict[str, Tensor]:
        logits, geometry = torch.stack(self.network.compute_maps(batch["windows"]), 1).split([1, 3], 2)
        has_ball, expected_geometry = batch["maps"].split([1, 3], 2)
        weights, geometry_weights = batch["weights"].split([1, 3], 2)
        entropies = functional.binary_cross_entropy_with_logits(logits, has_ball, weights, reduction="none")
        normalizer = has_ball.sum() + FRAME_COUNT
        return {
            "confidence": (entropies * (logits.sigmoid() - has_ball).abs()).sum() / normalizer,
            "geometry": 0.25 * (geometry_weights * (geometry - expected_geometry).abs()).sum() / normalizer,
        }

    def score_examples(self, predict: Predictor, synthetic_count: int) -> Iterator[Outcome]:
        video_paths = sorted(self.assets.validation_directory.glob("ball/*.mp4"))
        for path in video_paths:
            yield from score_video(predict, read_video(path))
        for _ in range(0 if video_paths else synthetic_count):
            window = self.sampler.sample_window()
            for index, frame_maps in enumerate(predict_frames(predict, window.frames)):
                yield score_frame(frame_maps, window.list_positions(index))
