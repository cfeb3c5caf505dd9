"""Targets, losses and scoring of the ball detector."""

import math
from collections.abc import Iterator

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional
from torch.utils.data import default_collate

from rallyline_training.arrays import Array
from rallyline_training.ball.network import FRAME_COUNT, STRIDE, BallNetwork
from rallyline_training.ball.samples import WINDOW_HEIGHT, WINDOW_WIDTH, Window, WindowSampler
from rallyline_training.synthesis.assets import Assets
from rallyline_training.task import Batch, Outcome, Predictor, Task

# A whole frame has far more background for each ball than a training window has.
BACKGROUND_WEIGHT = 2.5
MATCH_DISTANCE_PIXELS = 6


def build_target_maps(window: Window) -> Array:
    """Returns [frame, 4, row, column] in the layout of BallNetwork.compute_maps, with 1 or 0 in place of the logit."""
    maps = np.zeros((FRAME_COUNT, 4, WINDOW_HEIGHT // STRIDE, WINDOW_WIDTH // STRIDE), np.float32)
    for index in np.flatnonzero(window.is_visible):
        (column, row), offsets = np.divmod(window.positions[index] / STRIDE, 1)
        maps[index, :, int(row), int(column)] = [1, *offsets, math.log(window.radius)]
    return maps


def find_strongest_peak(frame_maps: Array) -> tuple[float, Array]:
    """Returns the confidence and the position in pixels."""
    row, column = np.unravel_index(frame_maps[0].argmax(), frame_maps.shape[1:])
    confidence, x_offset, y_offset, _ = frame_maps[:, row, column]
    return confidence, STRIDE * np.array([column + x_offset, row + y_offset])


class BallTask(Task[BallNetwork]):
    default_batch_size = 8
    confidence_threshold = 0.7

    def __init__(self, assets: Assets) -> None:
        super().__init__(assets)
        self.network = BallNetwork()
        self.sampler = WindowSampler(assets)

    def sample_input(self) -> Array:
        return self.sampler.sample_window().frames[None]

    def sample_batch(self, batch_size: int) -> Batch:
        windows = [self.sampler.sample_window() for _ in range(batch_size)]
        return {
            "windows": default_collate([window.frames for window in windows]),
            "maps": default_collate([build_target_maps(window) for window in windows]),
        }

    def compute_losses(self, batch: Batch) -> dict[str, Tensor]:
        logits, geometry = torch.stack(self.network.compute_maps(batch["windows"]), 1).split([1, 3], 2)
        has_ball, expected_geometry = batch["maps"].split([1, 3], 2)
        weights = has_ball + BACKGROUND_WEIGHT * (1 - has_ball)
        entropies = functional.binary_cross_entropy_with_logits(logits, has_ball, weights, reduction="none")
        normalizer = has_ball.sum() + 1
        return {
            "confidence": (entropies * (logits.sigmoid() - has_ball).abs()).sum() / normalizer,
            "geometry": 0.5 * (has_ball * (geometry - expected_geometry).abs()).sum() / normalizer,
        }

    def score_examples(self, predict: Predictor, synthetic_count: int) -> Iterator[Outcome]:
        for _ in range(synthetic_count):
            window = self.sampler.sample_window()
            (grid,) = predict(window.frames[None])
            for index, frame_maps in enumerate(np.split(grid[0], FRAME_COUNT)):
                confidence, position = find_strongest_peak(frame_maps)
                is_visible = bool(window.is_visible[index])
                is_correct = is_visible and math.dist(position, window.positions[index]) <= MATCH_DISTANCE_PIXELS
                yield Outcome([(confidence, is_correct)], int(is_visible))
