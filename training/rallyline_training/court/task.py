"""Targets, losses and scoring of the court detector."""

from collections.abc import Iterator

import cv2
import numpy as np
from torch import Tensor
from torch.nn import functional
from torch.utils.data import default_collate

from rallyline_training.arrays import Array
from rallyline_training.court.geometry import Court, is_in_frame
from rallyline_training.court.labels import View, read_view
from rallyline_training.court.network import FRAME_HEIGHT, FRAME_WIDTH, LINE_MAP_COUNT, LINE_STRIDE, CourtNetwork
from rallyline_training.court.samples import ViewSampler
from rallyline_training.synthesis.assets import Assets
from rallyline_training.task import Batch, Outcome, Predictor, Task

# The standard deviations in frame pixels of the targets around a line and a keypoint.
LINE_DEVIATION, KEYPOINT_DEVIATION = 2.6, 5.0
# Restores the peak of a blurred line to 1.
LINE_GAIN = 2.6
# A set of keypoints is trained only where the camera's heading has at least this component along the set's axis.
MIN_ALIGNMENT = 0.42
MATCH_DISTANCE_PIXELS = 0.025 * FRAME_WIDTH
# Each validation frame is also scored from this many turned cameras.
TURNED_VIEW_COUNT = 7


def build_line_maps(court: Court) -> Array:
    """Draws the lines and the area at twice the resolution of the maps."""
    cell_size, fraction_bits = LINE_STRIDE // 2, 3

    def project_path(points: Array) -> Array:
        return np.asarray((court.camera.project_points(points) / cell_size - 0.5) * 2**fraction_bits + 0.5, np.int32)

    *masks, area = np.zeros((LINE_MAP_COUNT, FRAME_HEIGHT // cell_size, FRAME_WIDTH // cell_size), np.uint8)
    cv2.fillPoly(area, [project_path(court.trace_outline())], 255, shift=fraction_bits)
    for mask, lines in zip(masks, court.list_lines(), strict=True):
        cv2.polylines(mask, [project_path(points) for points in lines], False, 255, 1, cv2.LINE_AA, fraction_bits)
        cv2.convertScaleAbs(cv2.GaussianBlur(mask, (0, 0), LINE_DEVIATION / cell_size), mask, LINE_GAIN)
    return np.stack([cv2.resize(mask, None, fx=0.5, fy=0.5) for mask in (*masks, area)]) / np.float32(255)


def build_example(view: View) -> dict[str, Array]:
    """A half turn leaves a court unchanged, so each set of keypoints is turned to face away from the camera."""
    court, has_court = view.court, view.has_court
    heading = court.camera.axes[2, [1, 0]]
    alignments = heading / np.linalg.norm(heading)
    turned = [court.keypoints * [sign, sign, 1] for sign in np.copysign(1, alignments)]
    keypoints = court.camera.project_points(np.concatenate(turned))
    targets = {
        "lines": build_line_maps(court) * has_court,
        "keypoints": keypoints,
        "visibility": is_in_frame(keypoints) & has_court,
        "keypoint_weights": np.repeat(np.abs(alignments) >= MIN_ALIGNMENT, len(court.keypoints)),
        "scene": np.array([True, court.is_beach, abs(alignments[1]) > abs(alignments[0])]) & has_court,
    }
    return {"frames": view.frame} | {name: values.astype(np.float32) for name, values in targets.items()}


class CourtTask(Task[CourtNetwork]):
    default_batch_size = 8
    confidence_threshold = 0.5

    def __init__(self, assets: Assets) -> None:
        super().__init__(assets)
        self.network = CourtNetwork()
        self.sampler = ViewSampler(assets)

    def sample_input(self) -> Array:
        return self.sampler.sample_view().frame[None]

    def sample_batch(self, batch_size: int) -> Batch:
        return dict(default_collate([build_example(self.sampler.sample_view()) for _ in range(batch_size)]))

    def compute_losses(self, batch: Batch) -> dict[str, Tensor]:
        lines, heatmaps, scene, visibility = self.network.compute_logits(batch["frames"])
        line_weights = 1 + 2 * batch["lines"]
        # The area covers far more cells than the lines, and would dominate the loss.
        line_weights[:, -1] = 0.05
        x_offsets, y_offsets = (batch["keypoints"][..., None] - self.network.cell_centers.contiguous()).unbind(2)
        expected_heatmaps = ((x_offsets**2 + y_offsets**2) / (-2 * KEYPOINT_DEVIATION**2)).softmax(2)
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
        real_views = [read_view(path) for path in sorted(self.assets.validation_directory.glob("court/*.jpg"))]
        turned_views = [view.turn_camera() for view in real_views for _ in range(TURNED_VIEW_COUNT)]
        for view in real_views + turned_views or [self.sampler.render_view() for _ in range(synthetic_count)]:
            expected, actual = build_example(view), predict(view.frame[None])[0].reshape(-1, 4)
            is_scored, is_visible = expected["keypoint_weights"] > 0, expected["visibility"] > 0
            is_near = np.linalg.norm(actual[:, :2] - expected["keypoints"], axis=1) <= MATCH_DISTANCE_PIXELS
            confidences = actual[:, 2] * actual[:, 3]
            predictions = zip(confidences[is_scored], (is_visible & is_near)[is_scored], strict=True)
            yield Outcome(list(predictions), int(is_visible[is_scored].sum()))
