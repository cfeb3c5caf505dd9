"""Box geometry. The last axis of a box array holds left, top, right and bottom, and optionally a confidence."""

import cv2
import numpy as np
import torch
from torch import Tensor

from rallyline_training.arrays import Array, Image
from rallyline_training.player.network import STRIDE
from rallyline_training.task import Predictor

MIN_CONFIDENCE = 0.1
SUPPRESSION_IOU = 0.5
# The detectors need an input whose height and width are multiples of this.
SIZE_MULTIPLE = 32


def compute_iou(first: Tensor, second: Tensor) -> Tensor:
    """Returns the intersection over union of two broadcastable arrays of boxes."""
    overlap = torch.minimum(first[..., 2:4], second[..., 2:4]) - torch.maximum(first[..., :2], second[..., :2])
    intersection = overlap[..., 0].relu() * overlap[..., 1].relu()
    return intersection / (compute_area(first) + compute_area(second) - intersection + 1e-6)


def compute_area(boxes: Tensor) -> Tensor:
    return (boxes[..., 2] - boxes[..., 0]) * (boxes[..., 3] - boxes[..., 1])


def compute_iou_matrix(first: Array, second: Array) -> Array:
    return compute_iou(torch.tensor(first)[:, None], torch.tensor(second)).numpy()


def get_cell_centers(maps: Tensor) -> Tensor:
    """Returns x and y in pixels of each cell of [batch, channel, row, column] maps, in row-major order."""
    rows, columns = (torch.arange(count, device=maps.device) for count in maps.shape[2:])
    return STRIDE * (torch.cartesian_prod(rows, columns).flip(1) + 0.5)


def decode_boxes(distances: Tensor) -> Tensor:
    """Converts the network's distances to [batch, cell, 4] boxes."""
    centers, offsets = get_cell_centers(distances), distances.flatten(2).transpose(1, 2)
    return torch.cat([centers - offsets[..., :2], centers + offsets[..., 2:]], 2)


def suppress_duplicates(boxes: Array, confidences: Array) -> Array:
    """Returns the boxes that survive non-maximum suppression with their confidences, the most confident first."""
    candidates = np.column_stack([boxes, confidences])[confidences > MIN_CONFIDENCE]
    rectangles = np.hstack([candidates[:, :2], candidates[:, 2:4] - candidates[:, :2]])
    indices = cv2.dnn.NMSBoxes(rectangles.tolist(), candidates[:, 4].tolist(), MIN_CONFIDENCE, SUPPRESSION_IOU)
    return np.asarray(candidates[list(indices)])


def pad_image(image: Image) -> Image:
    height, width = image.shape[:2]
    return cv2.copyMakeBorder(image, 0, -height % SIZE_MULTIPLE, 0, -width % SIZE_MULTIPLE, cv2.BORDER_CONSTANT)


def detect_people(predict: Predictor, image: Image) -> Array:
    confidences, distances = predict(pad_image(image)[None])
    return suppress_duplicates(decode_boxes(torch.from_numpy(distances))[0].numpy(), confidences.ravel())
