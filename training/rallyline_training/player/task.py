"""Target assignment, losses and scoring of the player detector."""

from collections.abc import Iterator

import torch
from torch import Tensor
from torch.nn import functional
from torch.nn.utils.rnn import pad_sequence
from torch.utils.data import default_collate

from rallyline_training.arrays import Array, Image
from rallyline_training.player.boxes import (
    compute_iou,
    compute_iou_matrix,
    decode_boxes,
    detect_people,
    get_cell_centers,
)
from rallyline_training.player.network import STRIDE, PlayerNetwork
from rallyline_training.player.samples import MIN_LABEL_CONFIDENCE, SceneSampler
from rallyline_training.synthesis.assets import Assets, Photograph
from rallyline_training.task import Batch, Outcome, Predictor, Task

CELLS_PER_PERSON = 8
MATCH_IOU = 0.5


@torch.no_grad()
def assign_targets(boxes: Tensor, confidences: Tensor, centers: Tensor, labels: Tensor) -> Batch:
    """Gives each labelled person of one image the central cells that already predict that person best.

    Returns each cell's expected box, its expected confidence, and the weight of its confidence loss.
    """
    # An empty label keeps the reductions defined for an image without people.
    labels = functional.pad(labels[labels[:, 4] > 0], (0, 0, 0, 1))[:, None]
    is_certain = labels[..., 4] >= MIN_LABEL_CONFIDENCE
    half_sizes = ((labels[..., 2:4] - labels[..., :2]) / 2).clamp(min=0.75 * STRIDE)
    eccentricity = ((centers - (labels[..., :2] + labels[..., 2:4]) / 2) / half_sizes).square().sum(2)
    is_central, ious = eccentricity < 1.2, compute_iou(boxes, labels)

    fitness = (ious + 0.02) ** 4 * confidences.sqrt() * torch.exp(-eccentricity) * (is_central & is_certain)
    best_fitness = fitness.topk(CELLS_PER_PERSON).values
    quality = fitness / (best_fitness[:, :1] + 1e-12) * (ious * is_central).amax(1, keepdim=True)
    expected_confidences, label_indices = (quality * (fitness >= best_fitness[:, -1:])).max(0)

    is_related = is_central | (ious > MATCH_IOU)
    is_ignored = (is_related & ~is_certain).any(0) & ~(is_related & is_certain).any(0)
    return {"boxes": labels[label_indices, 0], "confidences": expected_confidences, "weights": (~is_ignored).float()}


def match_detections(detections: Array, labels: Array) -> Outcome:
    """Matches detections greedily in their order. A detection of an ignored label is neither correct nor wrong."""
    is_certain = labels[:, 4] >= MIN_LABEL_CONFIDENCE
    is_unmatched, predictions = is_certain.copy(), []
    for detection, ious in zip(detections, compute_iou_matrix(detections, labels), strict=True):
        if (ious[is_unmatched] >= MATCH_IOU).any():
            is_unmatched[(ious * is_unmatched).argmax()] = False
            predictions.append((detection[4], True))
        elif not (ious[~is_certain] >= MATCH_IOU).any():
            predictions.append((detection[4], False))
    return Outcome(predictions, int(is_certain.sum()))


class PlayerTask(Task[PlayerNetwork]):
    default_batch_size = 12
    confidence_threshold = 0.35

    def __init__(self, assets: Assets) -> None:
        super().__init__(assets)
        self.network = PlayerNetwork()
        self.sampler = SceneSampler(assets)

    def sample_input(self) -> Array:
        image, _ = self.sampler.sample_scene()
        return image[None]

    def sample_batch(self, batch_size: int) -> Batch:
        scenes = [self.sampler.sample_scene() for _ in range(batch_size)]
        return {
            "images": default_collate([image for image, _ in scenes]),
            "labels": pad_sequence([torch.from_numpy(labels) for _, labels in scenes], batch_first=True),
        }

    def compute_losses(self, batch: Batch) -> dict[str, Tensor]:
        logit_maps, distances = self.network.compute_maps(batch["images"])
        logits, boxes, centers = logit_maps.flatten(1), decode_boxes(distances), get_cell_centers(distances)
        confidences = logits.sigmoid()
        expected = default_collate(
            [
                assign_targets(boxes[index], confidences[index], centers, labels)
                for index, labels in enumerate(batch["labels"])
            ]
        )
        quality = expected["confidences"]
        entropies = functional.binary_cross_entropy_with_logits(logits, quality, expected["weights"], reduction="none")
        normalizer = quality.sum() + 1
        return {
            "confidence": 2 * (entropies * (confidences - quality).square()).sum() / normalizer,
            "box": 3 * (quality * (1 - compute_iou(boxes, expected["boxes"]))).sum() / normalizer,
        }

    def score_examples(self, predict: Predictor, synthetic_count: int) -> Iterator[Outcome]:
        for image, labels in self.list_examples(synthetic_count):
            yield match_detections(detect_people(predict, image), labels)

    def list_examples(self, synthetic_count: int) -> list[tuple[Image, Array]]:
        if paths := sorted(self.assets.validation_directory.glob("player/*.jpg")):
            return [(photograph.image, photograph.people) for photograph in map(Photograph, paths)]
        return [self.sampler.sample_scene() for _ in range(synthetic_count)]
