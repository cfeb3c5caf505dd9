"""Labels the people in photographs by the agreement of a YOLOX teacher and a player network."""

from collections.abc import Callable
from functools import partial
from pathlib import Path

import cv2
import numpy as np
import onnx
import onnxruntime

from rallyline_training.arrays import Array, Image
from rallyline_training.export import open_session
from rallyline_training.player.boxes import compute_iou_matrix, detect_people, pad_image, suppress_duplicates
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.imaging import resize_image

YOLOX_STRIDES = (8, 16, 32)
MIN_AGREEMENT_IOU = 0.55

type Detector = Callable[[Image], Array]


def open_yolox(path: Path) -> onnxruntime.InferenceSession:
    """Opens a YOLOX export for any input size. The network is convolutional, but its file declares one size."""
    model = onnx.load(path)
    del model.graph.value_info[:]
    for tensor in (*model.graph.input, *model.graph.output):
        tensor.type.tensor_type.ClearField("shape")
    return open_session(model.SerializeToString())


def detect_with_yolox(session: onnxruntime.InferenceSession, image: Image) -> Array:
    pixels = cv2.dnn.blobFromImage(pad_image(image), swapRB=True)
    output = session.run(None, {session.get_inputs()[0].name: pixels})[0][0]
    levels = []
    for stride in YOLOX_STRIDES:
        rows, columns = np.indices((pixels.shape[2] // stride, pixels.shape[3] // stride)).reshape(2, -1)
        levels.append(np.column_stack([columns, rows, np.full_like(rows, stride)]))
    cells, strides = np.hsplit(np.concatenate(levels), [2])
    centers, sizes = (cells + output[:, :2]) * strides, np.exp(output[:, 2:4]) * strides
    objectness, person_probability = output[:, 4], output[:, 5]
    return suppress_duplicates(np.hstack([centers - sizes / 2, centers + sizes / 2]), objectness * person_probability)


def detect_in_view(detect: Detector, image: Image, width: int, is_mirrored: bool) -> Array:
    """Runs detect on a resized copy of image, and returns boxes in the pixels of image."""
    scale = width / image.shape[1]
    view = resize_image(image, width, scale * image.shape[0])
    boxes = detect(cv2.flip(view, 1) if is_mirrored else view)
    if is_mirrored:
        boxes[:, [0, 2]] = width - boxes[:, [2, 0]]
    boxes[:, :4] /= scale
    return boxes


def fuse_views(views: list[Array]) -> Array:
    """Averages the boxes on which views agree. A view that misses a person counts with confidence 0."""
    candidates = np.concatenate(views)
    people = suppress_duplicates(candidates[:, :4], candidates[:, 4])
    box_sums, confidence_sums = np.zeros((len(people), 4)), np.zeros((len(people), 1))
    for boxes in filter(len, views):
        ious = compute_iou_matrix(people, boxes)
        matches = boxes[ious.argmax(axis=1)]
        confidences = matches[:, 4:] * (ious.max(axis=1, keepdims=True) >= MIN_AGREEMENT_IOU)
        box_sums += confidences * matches[:, :4]
        confidence_sums += confidences
    return np.hstack([box_sums / confidence_sums, confidence_sums / len(views)])


def label_people(assets: Assets, teacher_path: Path, player_path: Path) -> None:
    """Writes the labels of every photograph that has none."""
    player_session = open_session(player_path)
    teacher = partial(detect_with_yolox, open_yolox(teacher_path))
    player = partial(detect_people, lambda pixels: player_session.run(None, {"image": pixels}))
    for photograph in (photograph for venue in assets.venues for photograph in venue):
        if not photograph.people_path.exists():
            views = [
                detect_in_view(teacher, photograph.image, 1216, is_mirrored=False),
                detect_in_view(teacher, photograph.image, 896, is_mirrored=True),
                detect_in_view(player, photograph.image, 896, is_mirrored=False),
            ]
            np.save(photograph.people_path, fuse_views(views))
