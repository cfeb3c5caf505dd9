"""Nets, posts and balls."""

import random

import cv2
import numpy as np

from rallyline_training.arrays import Array, Image, Sprite
from rallyline_training.synthesis.imaging import draw_mask
from rallyline_training.synthesis.sampling import flip_coin, sample_color, sample_gray, sample_noise

NET_DEPTH_METERS = 1.0
MESH_SIZE_METERS = 0.1


def compute_coverage(distances: Array, thickness: float) -> Array:
    """Returns the fraction of each pixel that a line covers, from the pixel's distance to its axis."""
    return np.asarray((thickness / 2 + 0.5 - np.abs(distances)).clip(0, min(thickness, 1)))


def draw_net(canvas: Image, top: float, pixels_per_meter: float) -> Image:
    """Draws a net across canvas, with its upper tape near the row top. Returns the mask of its two tapes."""
    height, width = canvas.shape[:2]
    slope = random.gauss(0, 0.03 if flip_coin(0.8) else 0.25)
    columns = np.arange(width, dtype=np.float32) - width * random.random()
    rows = np.arange(height, dtype=np.float32)[:, None] - top + slope * columns
    depth, spacing = NET_DEPTH_METERS * pixels_per_meter, MESH_SIZE_METERS * pixels_per_meter

    cord_distances = np.minimum(np.abs(rows % spacing - spacing / 2), np.abs(columns % spacing - spacing / 2))
    cords = compute_coverage(cord_distances, random.uniform(0.001, 0.006) * pixels_per_meter)
    cord_color = sample_gray(10, 60) if flip_coin(0.8) else sample_gray(150, 240)
    draw_mask(canvas, (255 * cords * ((rows > 0) & (rows < depth))).astype(np.uint8), cord_color)

    tape_distances = np.abs(rows - depth / 2) - depth / 2
    tapes = (255 * compute_coverage(tape_distances, random.uniform(0.025, 0.075) * pixels_per_meter)).astype(np.uint8)
    draw_mask(canvas, tapes, sample_gray(170, 255) if flip_coin(0.85) else sample_color())
    if flip_coin(0.4):
        seams = compute_coverage(tape_distances, 0.008 * pixels_per_meter)
        draw_mask(canvas, (160 * seams).astype(np.uint8), cord_color)
    return tapes


def draw_post(canvas: Image, pixels_per_meter: float) -> None:
    """Draws a padded post, whose size and outline resemble those of a standing person."""
    column, bottom = random.randrange(canvas.shape[1]), random.randrange(canvas.shape[0] // 3, canvas.shape[0])
    slope = random.gauss(0, 0.03)
    for height_meters, width_meters in ((2.55, 0.08), (random.uniform(1.4, 2), random.uniform(0.15, 0.4))):
        height = height_meters * pixels_per_meter
        top = (round(column + slope * height), round(bottom - height))
        thickness = max(round(width_meters * pixels_per_meter), 1)
        cv2.line(canvas, (column, bottom), top, sample_color(), thickness, cv2.LINE_AA)


def render_ball() -> Sprite:
    """Returns a ball with panels of two colors, lit from above."""
    size = 32
    colors = np.full((size, size, 3), sample_gray(150, 255), np.uint8)
    panels = sample_noise(size, size, random.randint(2, 5), random.randint(2, 5)) > random.uniform(0, 1)
    draw_mask(colors, panels.astype(np.uint8) * random.randint(60, 255), sample_color())
    shaded = (colors * np.linspace(1, random.uniform(0.45, 0.95), size)[:, None, None]).astype(np.uint8)
    rows, columns = np.indices((size, size)) - (size - 1) / 2
    return np.asarray(cv2.cvtColor(shaded, cv2.COLOR_RGB2RGBA) * (np.hypot(rows, columns) < size / 2)[..., None])
