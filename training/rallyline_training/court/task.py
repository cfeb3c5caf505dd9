"""Targets, losses and scoring of the court detector."""

from collections.abc import Iterator

import cv2
import numpy as np
from torch import Tensor
from torch.nn import functional
from torch.utils.data import default_collate

from rallyline_training.arrays import Array
from rallyline_training.court.network import FRAME_HEIGHT, FRAME_WIDTH, LINE_STRIDE, CourtNetwork
from rallyline_training.court.samples import FRACTION_BITS, Court, VenueRenderer, sample_court
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.imaging import resize_image
from rallyline_training.synthesis.sampling import flip_coin
from rallyline_training.task import Batch, Outcome, Predictor, Task

# The standard deviations in frame pixels of the targets around a line and a keypoint.
LINE_DEVIATION, KEYPOINT_DEVIATION = 2.8, 5.0
# A set of keypoints is trained only where the camera's heading has at least this component along the set's axis.
MIN_ALIGNMENT = 0.42
MATCH_DISTANCE_PIXELS = 0.025 * FRAME_WIDTH


def build_line_maps(court: Court) -> Array:
    maps = []
    for lines in court.list_lines():
        background = np.ones((FRAME_HEIGHT, FRAME_WIDTH), np.uint8)
        cv2.polylines(background, [court.project_path(points) for points in lines], False, 0, shift=FRACTION_BITS)
        distances = cv2.distanceTransform(background, cv2.DIST_L2, 3).clip(max=6 * LINE_DEVIATION)
        maps.append(np.exp(-0.5 * (distances / LINE_DEVIATION) ** 2))
    area = np.zeros((FRAME_HEIGHT, FRAME_WIDTH), np.float32)
    court.fill_polygon(area, court.trace_outline(), (1, 1, 1))
    width, height = FRAME_WIDTH / LINE_STRIDE, FRAME_HEIGHT / LINE_STRIDE
    return np.stack([resize_image(line_map, width, height) for line_map in (*maps, area)])


def build_targets(court: Court, has_court: bool) -> dict[str, Array]:
    """A half turn leaves a court unchanged, so each set of keypoints is turned to face away from the camera."""
    heading = court.camera.rotation[2, [1, 0]]
    alignments = heading / np.linalg.norm(heading)
    turned = [court.keypoints * [sign, sign, 1] for sign in np.copysign(1, alignments)]
    keypoints = court.camera.project_points(np.concatenate(turned))
    is_in_frame = ((keypoints >= 0) & (keypoints < [FRAME_WIDTH, FRAME_HEIGHT])).all(axis=1)
    targets = {
        "lines": build_line_maps(court) * has_court,
        "keypoints": keypoints,
        "visibility": is_in_frame & has_court,
        "keypoint_weights": np.repeat(np.abs(alignments) >= MIN_ALIGNMENT, len(court.keypoints)),
        "scene": np.array([True, court.is_beach, abs(alignments[1]) > abs(alignments[0])]) & has_court,
    }
    return {name: values.astype(np.float32) for name, values in targets.items()}


class CourtTask(Task[CourtNetwork]):
    default_batch_size = 8
    confidence_threshold = 0.5

    def __init__(self, assets: Assets) -> None:
        super().__init__(assets)
        self.network = CourtNetwork()
        self.renderer = VenueRenderer(assets)

    def sample_example(self) -> dict[str, Array]:
        court, has_court = sample_court(), flip_coin(0.95)
        return {"frames": self.renderer.render_frame(court, has_court)} | build_targets(court, has_court)

    def sample_input(self) -> Array:
        return self.sample_example()["frames"][None]

    def sample_batch(self, batch_size: int) -> Batch:
        return dict(default_collate([self.sample_example() for _ in range(batch_size)]))

    def compute_losses(self, batch: Batch) -> dict[str, Tensor]:
        lines, heatmaps, scene, visibility = self.network.compute_logits(batch["frames"])
        line_weights = 1 + 2 * batch["lines"]
        # The area covers far more cells than the lines, and would dominate the loss.
        line_weights[:, -1] = 0.05
        squared_distances = (batch["keypoints"][..., None] - self.network.cell_centers).square().sum(2)
        expected_heatmaps = (squared_distances / (-2 * KEYPOINT_DEVIATION**2)).softmax(2)
        entropies = -(expected_heatmaps * heatmaps.flatten(2).log_softmax(2)).sum(2)
        is_located = batch["visibility"] * batch["keypoint_weights"]
        compute_entropy = functional.binary_cross_entropy_with_logits
        return {
            "lines": 24 * compute_entropy(lines, batch["lines"], line_weights),
            "keypoints": (is_located * entropies).sum() / (is_located.sum() + 1),
            "visibility": compute_entropy(visibility, batch["visibility"], batch["keypoint_weights"]),
            "scene": 0.5 * compute_entropy(scene, batch["scene"]),
        }

    def score_examples(self, predict: Predictor, synthetic_count: int) -> Iterator[Outcome]:
        for _ in range(synthetic_count):
            expected = self.sample_example()
            actual = predict(expected["frames"][None])[0].reshape(-1, 4)
            is_scored, is_visible = expected["keypoint_weights"] > 0, expected["visibility"] > 0
            is_near = np.linalg.norm(actual[:, :2] - expected["keypoints"], axis=1) <= MATCH_DISTANCE_PIXELS
            confidences = actual[:, 2] * actual[:, 3]
            predictions = zip(confidences[is_scored], (is_visible & is_near)[is_scored], strict=True)
            yield Outcome(list(predictions), int(is_visible[is_scored].sum()))
