"""The paint of a floor: the court, and the markings of other sports."""

import random

import cv2
import numpy as np

from rallyline_training.arrays import Array, Color, Image
from rallyline_training.court.camera import FRAME_SIZE
from rallyline_training.court.geometry import Court, trace_path
from rallyline_training.court.layer import Layer
from rallyline_training.synthesis.sampling import flip_coin, sample_color, sample_gray

PAINTS = [(225, 120, 70), (25, 150, 145), (40, 90, 165), (100, 140, 185), (150, 150, 145), (75, 130, 90), (180, 70, 65)]
LINE_PAINTS = [(20, 20, 22), (30, 30, 35), (230, 205, 40), (180, 30, 30), (25, 65, 165), (15, 25, 75), (25, 115, 75)]
DARK_WOOD, PALE_WOOD, YELLOW_SAND, GRAY_SAND = (195, 125, 45), (218, 200, 170), (222, 182, 120), (205, 205, 205)
MIN_LINE_CONTRAST = 50


def vary_color(color: Color, deviation: float) -> Color:
    red, green, blue = np.random.normal(color, deviation).clip(0, 255)
    return red, green, blue


def sample_blend(first: Color, second: Color) -> Color:
    red, green, blue = random.uniform(0.55, 1.12) * np.random.dirichlet([1, 1]) @ np.array([first, second])
    return vary_color((red, green, blue), 5)


def sample_paint() -> Color:
    return vary_color(random.choice(PAINTS), 15) if flip_coin(0.8) else sample_color()


def sample_line_paint(white_probability: float) -> Color:
    return sample_gray(200, 255) if flip_coin(white_probability) else vary_color(random.choice(LINE_PAINTS), 14)


def trace_rectangle(half_width: float, half_length: float, center_y: float = 0) -> Array:
    corners = np.array([(-1, -1, 0), (1, -1, 0), (1, 1, 0), (-1, 1, 0), (-1, -1, 0)])
    return trace_path(corners * (half_width, half_length, 0) + (0, center_y, 0))


def trace_arc(radius: float, center_y: float, angle: float = 2 * np.pi) -> Array:
    angles = np.linspace(0, angle, 48)
    return np.column_stack([radius * np.cos(angles), center_y - radius * np.sin(angles), 0 * angles])


def add_other_half(paths: list[Array]) -> list[Array]:
    return [sign * path for path in paths for sign in (1, -1)]


def sample_basketball_markings() -> list[Array]:
    """The first three paths are the center circle and the keys, which are often filled."""
    half_width, end = random.uniform(6.8, 7.7), 14 if flip_coin(0.6) else random.uniform(10.5, 14.4)
    key = trace_rectangle(random.choice([1.83, 2.45]), 2.9, end - 2.9)
    free_throw_arc = trace_arc(1.8, end - 5.8, random.choice([np.pi, 2 * np.pi]))
    three_point_arc = trace_arc(random.uniform(6, 6.75), end - 1.5, np.pi)
    half = trace_rectangle(half_width, end / 2, end / 2)
    return [trace_arc(1.8, 0), *add_other_half([key, free_throw_arc, three_point_arc, half])]


def list_badminton_markings() -> list[Array]:
    center_line = trace_path(np.array([(0, 1.98, 0), (0, 6.7, 0)]))
    outlines = [trace_rectangle(3.05, 6.7), trace_rectangle(2.59, 6.7)]
    return outlines + add_other_half([trace_rectangle(3.05, 1.98, 3.96), center_line])


def sample_handball_markings() -> list[Array]:
    half_width, end = random.uniform(6.5, 10), random.uniform(11, 20)
    half = [trace_rectangle(half_width, end / 2, end / 2), trace_arc(6.5, end, np.pi), trace_arc(9, end, np.pi)]
    return [trace_arc(3, 0), *add_other_half(half)]


def repeat_markings(paths: list[Array], count: int, spacing: float) -> list[Array]:
    """Lays count copies side by side, along the court or across it."""
    offsets, axes = spacing * (np.arange(count) - (count - 1) / 2), random.choice([[0, 1, 2], [1, 0, 2]])
    return [np.add(path, (offset, 0, 0))[:, axes] for offset in offsets for path in paths]


def draw_other_sports(paint: Layer, lines: Layer) -> None:
    sports, offset = [], np.random.uniform([-7, -3, 0], [7, 3, 0]) * [flip_coin(0.25), flip_coin(0.15), 0]
    if flip_coin(0.8):
        sports.append(sample_basketball_markings())
        color = sample_paint()
        for path in sports[0][: random.choice([0, 0, 1, 3, 3])]:
            paint.fill_polygon(path + offset, color)
    if flip_coin(0.15):
        sports.append(repeat_markings(sample_basketball_markings(), 2, random.uniform(15, 20)))
    if flip_coin(0.4):
        sports.append(repeat_markings(list_badminton_markings(), random.randint(1, 3), random.uniform(6.8, 11)))
    if flip_coin(0.35):
        sports.append(sample_handball_markings())
    if flip_coin(0.25):
        sports.append(repeat_markings([trace_rectangle(4.5, 9), trace_rectangle(4.5, 3)], 2, random.uniform(11, 22)))
    if flip_coin(0.35):
        sports.append([trace_rectangle(random.uniform(1, 9), random.uniform(2, 14)) for _ in range(2)])
    for paths in sports:
        width, color, opacity = random.uniform(0.02, 0.055), sample_line_paint(0.3), random.uniform(0.45, 1)
        for path in paths:
            lines.draw_floor_line(path + offset, width, color, opacity)


def draw_court_lines(lines: Layer, court: Court, offsets: list[Array], floor_color: Color) -> None:
    color = floor_color
    while np.linalg.norm(np.subtract(color, floor_color)) < MIN_LINE_CONTRAST:
        color = sample_line_paint(0.12 if court.is_beach else 0.6)
    width = random.uniform(0.035, 0.1 if court.is_beach else 0.075)
    opacity = random.uniform(0.3 if flip_coin(0.25) else 0.75, 1)
    *floor_lines, _ = court.list_lines()
    for points in (points + offset for offset in offsets for group in floor_lines for points in group):
        # A tape on sand is not straight, and tape on a floor is sometimes missing.
        waves = np.random.normal(0, 0.012 * court.is_beach, points.shape) * (1, 1, 0.4)
        lines.draw_floor_line(
            points + waves, width, color, opacity * (1 if flip_coin(0.85) else random.uniform(0.2, 1))
        )


def render_floor(court: Court, offsets: list[Array]) -> Image:
    """Returns a frame that the floor fills, with a volleyball court at each of offsets."""
    paint, lines = Layer(court.camera), Layer(court.camera)
    is_painted = not court.is_beach and flip_coin(0.42)
    is_volleyball_floor = is_painted and flip_coin(0.3)
    materials = (YELLOW_SAND, GRAY_SAND) if court.is_beach else (DARK_WOOD, PALE_WOOD)
    color = sample_paint() if is_painted else sample_blend(*materials)
    frame = cv2.repeat(np.array([[color]], np.uint8), *FRAME_SIZE[::-1])
    if not court.is_beach:
        if offsets and flip_coin(0.9 if is_volleyball_floor else 0.2):
            color = sample_paint()
            paint.fill_polygon(court.trace_outline(), color)
            paint.fill_polygon(trace_rectangle(4.5, 3), vary_color(color, random.choice([0, 0, 30])))
        for _ in range(random.randint(-6, 6)):
            logo = trace_rectangle(random.uniform(0.3, 2), random.uniform(0.3, 1.5))
            paint.fill_polygon(logo + np.random.uniform([-8, -13, 0], [8, 13, 0]), sample_color())
        if not is_volleyball_floor:
            draw_other_sports(paint, lines)
        paint.draw_on(frame)
    draw_court_lines(lines, court, offsets, color)
    lines.draw_on(frame)
    return frame
