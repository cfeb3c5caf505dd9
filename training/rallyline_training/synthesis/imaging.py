"""Compositing, and the defects of a phone's video."""

import math
import random
from pathlib import Path

import cv2
import numpy as np

from rallyline_training.arrays import Array, Color, Image, Sprite
from rallyline_training.synthesis.sampling import flip_coin, sample_log_uniform, sample_vector

type Region = tuple[slice, slice]


def read_image(path: Path) -> Image:
    image = cv2.imread(str(path), cv2.IMREAD_COLOR_RGB)
    if image is None:
        raise ValueError(f"{path} is not a readable image")
    return image


def resize_image(image: Image, width: float, height: float) -> Image:
    interpolation = cv2.INTER_AREA if height < image.shape[0] else cv2.INTER_LINEAR
    return cv2.resize(image, (max(round(width), 1), max(round(height), 1)), interpolation=interpolation)


def find_overlap(canvas: Image, layer: Image, left: int, top: int) -> tuple[Region, Region]:
    """Returns the regions of canvas and of layer that coincide when layer starts at (left, top). They may be empty."""
    first_row, first_column = max(top, 0), max(left, 0)
    end_row = max(min(top + layer.shape[0], canvas.shape[0]), first_row)
    end_column = max(min(left + layer.shape[1], canvas.shape[1]), first_column)
    return (
        (slice(first_row, end_row), slice(first_column, end_column)),
        (slice(first_row - top, end_row - top), slice(first_column - left, end_column - left)),
    )


def draw_sprite(canvas: Image, sprite: Sprite, left: int = 0, top: int = 0) -> None:
    canvas_region, sprite_region = find_overlap(canvas, sprite, left, top)
    visible = sprite[sprite_region]
    if visible.size:
        transparency = cv2.cvtColor(255 - visible[..., 3], cv2.COLOR_GRAY2RGB)
        background = cv2.multiply(canvas[canvas_region], transparency, scale=1 / 255)
        canvas[canvas_region] = cv2.add(background, cv2.cvtColor(visible, cv2.COLOR_RGBA2RGB))


def colorize_mask(mask: Image, color: Color) -> Sprite:
    return cv2.transform(mask, np.array([*color, 255])[:, None] / 255)


def draw_mask(canvas: Image, mask: Image, color: Color, left: int = 0, top: int = 0) -> None:
    draw_sprite(canvas, colorize_mask(mask, color), left, top)


def sample_color_matrix() -> Array:
    """Returns a matrix for cv2.transform that changes saturation, white balance, exposure and black level."""
    saturation = random.uniform(0.55, 1.35)
    mixing = saturation * np.eye(3) + (1 - saturation) / 3
    gains = sample_log_uniform(0.6, 1.2) * np.random.uniform(0.92, 1.08, (3, 1))
    return np.hstack([gains * mixing, np.full((3, 1), random.uniform(-12, 25))])


def apply_motion_blur(image: Image, displacement: Array) -> Image:
    """Averages image along displacement, which holds x and y in pixels."""
    radius = math.ceil(np.abs(displacement).max() / 2)
    kernel = np.zeros((2 * radius + 1, 2 * radius + 1), np.float32)
    columns, rows = np.linspace(radius - displacement / 2, radius + displacement / 2, 4 * radius + 1).round().T
    np.add.at(kernel, (rows.astype(int), columns.astype(int)), 1 / len(rows))
    return cv2.filter2D(image, -1, kernel)


def compress_image(image: Image, quality: int) -> Image:
    """Returns image after a JPEG round trip, whose artifacts resemble those of a video codec."""
    decoded = cv2.imdecode(cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, quality])[1], cv2.IMREAD_UNCHANGED)
    assert decoded is not None
    return decoded


def simulate_camera(image: Image) -> Image:
    """Returns image with a random color cast, blur, sharpening, noise and compression."""
    image = cv2.transform(image, sample_color_matrix())
    if flip_coin(0.18):
        image = apply_motion_blur(image, sample_vector(1.2, 3.5))
    if flip_coin(0.3):
        image = cv2.GaussianBlur(image, (5, 5), random.uniform(0.35, 0.8))
    if flip_coin(0.4):
        amount = random.uniform(0.3, 1.3)
        image = cv2.addWeighted(image, 1 + amount, cv2.GaussianBlur(image, (5, 5), 1.3), -amount, 0)
    if flip_coin(0.2):
        noise, gain = np.random.randint(0, 256, image.shape).astype(np.uint8), random.uniform(0.02, 0.09)
        image = cv2.addWeighted(image, 1, noise, gain, -128 * gain)
    return compress_image(image, random.randint(55, 98))
