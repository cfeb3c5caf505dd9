"""Random values, and a pool that spreads the cost of expensive ones."""

import colorsys
import math
import random
from collections.abc import Callable

import cv2
import numpy as np
import torch

from rallyline_training.arrays import Array, Color

POOL_CAPACITY = 300


def seed_generators(seed: int) -> None:
    random.seed(seed)
    np.random.seed(seed)
    torch.manual_seed(seed)


def flip_coin(probability: float) -> bool:
    return random.random() < probability


def sample_log_uniform(low: float, high: float) -> float:
    return math.exp(random.uniform(math.log(low), math.log(high)))


def sample_vector(min_length: float, max_length: float) -> Array:
    """Returns x and y of a vector in a uniformly random direction."""
    angle = random.uniform(0, 2 * math.pi)
    return sample_log_uniform(min_length, max_length) * np.array([math.cos(angle), math.sin(angle)])


def sample_gray(low: float, high: float) -> Color:
    """Returns a slightly tinted gray with a level between low and high."""
    level = random.uniform(low, high)
    return level * random.uniform(0.92, 1), level * random.uniform(0.92, 1), level * random.uniform(0.92, 1)


def sample_brown(min_red: float, max_red: float) -> Color:
    """Returns a color of skin, hair, wood or sand."""
    red = sample_log_uniform(min_red, max_red)
    green = red * random.uniform(0.68, 0.82)
    return red, green, green * random.uniform(0.74, 0.95)


def sample_color() -> Color:
    """Returns a color of sportswear, of which about half is black or white."""
    if flip_coin(0.45):
        return sample_gray(12, 55) if flip_coin(0.55) else sample_gray(175, 250)
    red, green, blue = colorsys.hsv_to_rgb(random.random(), random.random() ** 0.4, random.uniform(0.2, 0.95))
    return 255 * red, 255 * green, 255 * blue


def sample_contrasting_color(background: Color) -> Color:
    """Returns a color whose luma differs from that of background, sometimes only a little."""
    min_difference = random.uniform(40, 110)
    while True:
        color = sample_gray(200, 255) if flip_coin(0.35) else sample_color()
        if abs(compute_luma(color) - compute_luma(background)) >= min_difference:
            return color


def compute_luma(color: Color) -> float:
    return 0.299 * color[0] + 0.587 * color[1] + 0.114 * color[2]


def sample_noise(width: int, height: int, column_count: int, row_count: int) -> Array:
    """Returns smooth float32 noise of about unit variance, interpolated from a grid of random values."""
    grid = np.random.standard_normal((row_count, column_count)).astype(np.float32)
    return cv2.resize(grid, (width, height), interpolation=cv2.INTER_CUBIC)


class Pool[Item]:
    """Returns each item of create_item about reuse_count times, in random order."""

    def __init__(self, create_item: Callable[[], Item], reuse_count: int) -> None:
        self.create_item, self.reuse_count = create_item, reuse_count
        self.items: list[Item] = []

    def sample_item(self) -> Item:
        if len(self.items) < POOL_CAPACITY:
            self.items.append(self.create_item())
            return self.items[-1]
        index = random.randrange(POOL_CAPACITY)
        if flip_coin(1 / self.reuse_count):
            self.items[index] = self.create_item()
        return self.items[index]
