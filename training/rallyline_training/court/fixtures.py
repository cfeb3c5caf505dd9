"""What stands on and around a court: nets, posts, the referee's stand, goals and benches."""

import random

import numpy as np

from rallyline_training.arrays import Array, Color
from rallyline_training.court.floor import sample_line_paint
from rallyline_training.court.geometry import LINE_FRACTIONS, Court, trace_path
from rallyline_training.court.layer import UP, Layer
from rallyline_training.synthesis.sampling import flip_coin, sample_color, sample_gray, sample_log_uniform

ANTENNA_COLOR = (225, 140, 135)
ANTENNA_HEIGHT_METERS = 0.8


def draw_nets(layer: Layer, court: Court, offsets: list[Array], post_ratio: float) -> None:
    """Draws an equal net at each of offsets. post_ratio is the distance between its posts in court widths."""
    depth, sag = 1 if flip_coin(0.6) else random.uniform(0.65, 1), sample_log_uniform(0.005, 0.12)
    length_ratio = random.uniform(1, min(post_ratio, 1.14))
    mesh_color = sample_gray(0, 50) if flip_coin(0.75) else sample_gray(100, 230)
    mesh_opacity, tape_opacity = sample_log_uniform(0.03, 0.35), random.uniform(0.55, 1)
    tape_color, tape_radius = sample_line_paint(0.25 if court.is_beach else 0.88), random.uniform(0.012, 0.045)
    lower_color, lower_radius = tape_color if flip_coin(0.8) else mesh_color, tape_radius * random.uniform(0.1, 1)
    band_opacity, end_opacity, antenna_opacity = (flip_coin(0.6) * random.uniform(0.3, 0.9) for _ in range(3))
    for offset in offsets:
        ends, rope_ends = (court.keypoints[10:] * (ratio, 1, 1) + offset for ratio in (length_ratio, post_ratio))
        top = trace_path(ends) - 4 * sag * LINE_FRACTIONS * (1 - LINE_FRACTIONS) * UP
        layer.draw_stripe(top - depth / 2 * UP, depth / 2 * UP, mesh_color, mesh_opacity)
        layer.draw_stripe(top - tape_radius * UP, tape_radius * UP, tape_color, tape_opacity)
        layer.draw_stripe(top - depth * UP, lower_radius * UP, lower_color, tape_opacity)
        for band, end, rope_end in zip(court.keypoints[10:] + offset, ends, rope_ends, strict=True):
            layer.draw_pole(band, -depth, 0.015, tape_color, band_opacity)
            layer.draw_pole(band, ANTENNA_HEIGHT_METERS, 0, ANTENNA_COLOR, 0.7 * antenna_opacity)
            layer.draw_pole(end, -depth, 0.01, tape_color, end_opacity)
            for drop in (0, depth):
                layer.draw_stripe(trace_path(np.array([end, rope_end])) - drop * UP, 0.004 * UP, tape_color, 0.7)


def draw_posts(layer: Layer, bases: Array, gloss: float) -> None:
    color, height, radius = sample_color(), random.uniform(2.45, 2.9), random.uniform(0.015, 0.05)
    pad_color, pad_height = sample_line_paint(0.1), random.uniform(1.5, 2.1) * flip_coin(0.7)
    pad_radius = sample_log_uniform(0.06, 0.2)
    for base in bases:
        layer.draw_pole(base, height, radius, color)
        layer.draw_pole(base, -pad_height, pad_radius, pad_color, 0.5 * gloss)
        layer.draw_pole(base, pad_height, pad_radius, pad_color)


def draw_frame(layer: Layer, bases: Array, height: float, rung_count: int, color: Color) -> None:
    """Draws two uprights that rungs join: a ladder, a goal or a railing."""
    for base in bases:
        layer.draw_pole(base, height, 0.015, color)
    for rung_height in np.linspace(height, 0, rung_count, endpoint=False):
        layer.draw_stripe(trace_path(bases) + rung_height * UP, 0.025 * UP, color)


def draw_referee_stand(layer: Layer, base: Array) -> None:
    height, color = random.uniform(1.2, 2.3), sample_color()
    for offset in np.array([(0.3, 0.3, 0), (0.3, -0.3, 0)]):
        draw_frame(layer, np.array([base - offset, base + offset]), height, 4, color)
    if flip_coin(0.3):
        layer.draw_pole(base, height, 0.35, color)


def sample_surrounding_point(court: Court, half_size: Array) -> Array:
    """Returns a point of the floor between the free zone and the walls, not close to the camera."""
    while True:
        x, y = np.random.uniform(-1, 1, 2) * np.minimum(half_size, 22)
        is_outside = (np.abs([x, y]) > court.keypoints[9, :2] + 1.3).any()
        if is_outside and np.hypot(x - court.camera.x, y - court.camera.y) > 4:
            return np.array([x, y, 0])


def draw_clutter(layer: Layer, base: Array) -> None:
    """Draws a bench or bag, a goal or railing, or a pole."""
    half_span = np.array(random.choice([(1, 0, 0), (0, 1, 0)])) * sample_log_uniform(0.2, 2)
    bases = np.array([base - half_span, base + half_span])
    if flip_coin(0.6):
        half_height = random.uniform(0.1, 0.5) * UP
        layer.draw_stripe(trace_path(bases) + half_height, half_height, sample_color())
    elif flip_coin(0.5):
        draw_frame(layer, bases, random.uniform(1, 2.6), random.randint(1, 3), sample_color())
    else:
        layer.draw_pole(base, random.uniform(1.5, 9), sample_log_uniform(0.02, 0.15), sample_color())
