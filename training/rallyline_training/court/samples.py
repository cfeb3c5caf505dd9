"""Rendered gyms and beaches: a floor with other sports' lines, a net and players, before a photograph."""

import random
from dataclasses import dataclass

import cv2
import numpy as np

from rallyline_training.arrays import Array, Color, Image
from rallyline_training.court.camera import Camera, sample_camera
from rallyline_training.court.network import FRAME_HEIGHT, FRAME_WIDTH
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.imaging import draw_mask, draw_sprite, simulate_camera
from rallyline_training.synthesis.players import PLAYER_HEIGHT_METERS, PlayerRenderer
from rallyline_training.synthesis.sampling import (
    flip_coin,
    sample_brown,
    sample_color,
    sample_contrasting_color,
    sample_gray,
    sample_noise,
)

# The pairs of keypoints that the lines of each line map join. A beach court has only sidelines and end lines.
SIDELINES, END_LINES, ATTACK_LINES = [(0, 8), (1, 9)], [(0, 1), (8, 9)], [(2, 3), (6, 7)]
CENTER_LINE, NET_TOP = [(4, 5)], [(10, 11)]
LINE_WIDTH_METERS = 0.05
# A straight line is drawn through this many points, so that lens distortion can bend it.
POINTS_PER_LINE = 40
# The number of fraction bits in the pixel coordinates that OpenCV's drawing functions get.
FRACTION_BITS = 3


@dataclass(frozen=True)
class Court:
    camera: Camera
    is_beach: bool
    # [12, 3]: both ends of each of the five lines across the court, from negative y, then those of the net's top.
    keypoints: Array

    def list_lines(self) -> list[list[Array]]:
        """Returns the points of each line, grouped by line map."""
        inner_lines = [[], []] if self.is_beach else [ATTACK_LINES, CENTER_LINE]
        return [
            [trace_path(self.keypoints[list(pair)]) for pair in pairs]
            for pairs in (SIDELINES, END_LINES, *inner_lines, NET_TOP)
        ]

    def trace_outline(self) -> Array:
        return trace_path(self.keypoints[[0, 1, 9, 8, 0]])

    def project_path(self, points: Array) -> Array:
        return np.asarray(np.round((self.camera.project_points(points) - 0.5) * 2**FRACTION_BITS), np.int32)

    def fill_polygon(self, canvas: Image, points: Array, color: Color) -> None:
        cv2.fillPoly(canvas, [self.project_path(points)], color, cv2.LINE_AA, FRACTION_BITS)

    def draw_stripe(self, canvas: Image, points: Array, half_widths: Array, color: Color) -> None:
        self.fill_polygon(canvas, np.concatenate([points + half_widths, (points - half_widths)[::-1]]), color)

    def draw_floor_line(self, canvas: Image, points: Array, color: Color) -> None:
        normals = np.cross(np.gradient(points, axis=0), [0, 0, 1])
        half_widths = LINE_WIDTH_METERS / 2 * normals / np.linalg.norm(normals, axis=1, keepdims=True)
        self.draw_stripe(canvas, points, half_widths, color)


def trace_path(corners: Array) -> Array:
    return np.linspace(corners[:-1], corners[1:], POINTS_PER_LINE, axis=1).reshape(-1, 3)


def sample_court() -> Court:
    is_beach = flip_coin(0.25)
    half_width, net_height = 4 if is_beach else 4.5, random.uniform(2.15, 2.45)
    line_offsets = (-2 * half_width, -2 * half_width / 3, 0, 2 * half_width / 3, 2 * half_width)
    floor = [(x, y, 0.0) for y in line_offsets for x in (-half_width, half_width)]
    keypoints = np.array([*floor, (-half_width, 0, net_height), (half_width, 0, net_height)])
    return Court(sample_camera(half_width), is_beach, keypoints)


def sample_other_marking(court: Court) -> Array:
    """Returns a circle or rectangle of another sport, often centered on the long axis of the court."""
    center = np.array([0 if flip_coin(0.5) else random.uniform(-5, 5), random.uniform(-8, 8), 0])
    if flip_coin(0.4):
        angles = np.linspace(0, 2 * np.pi, POINTS_PER_LINE)
        return np.asarray(
            center + random.uniform(1.5, 7) * np.column_stack([np.cos(angles), np.sin(angles), 0 * angles])
        )
    return np.asarray(center + court.trace_outline() * [random.uniform(0.4, 1.7), random.uniform(0.3, 1.1), 0])


def draw_floor(canvas: Image, court: Court) -> None:
    color = sample_brown(150, 245) if court.is_beach or flip_coin(0.5) else sample_color()
    court.fill_polygon(canvas, court.trace_outline() * [random.uniform(2.5, 4.5), random.uniform(1.8, 2.8), 0], color)
    if not court.is_beach:
        if flip_coin(0.4):
            color = sample_color()
            court.fill_polygon(canvas, court.trace_outline(), color)
        for _ in range(random.randint(0, 10)):
            court.draw_floor_line(canvas, sample_other_marking(court), sample_color())
    line_color = sample_contrasting_color(color)
    *floor_lines, _ = court.list_lines()
    for points in (points for lines in floor_lines for points in lines):
        court.draw_floor_line(canvas, points, line_color)
    glare = sample_noise(FRAME_WIDTH, FRAME_HEIGHT, random.randint(3, 120), random.randint(3, 120))
    draw_mask(canvas, (random.uniform(5, 45) * glare).clip(0, 255).astype(np.uint8), sample_gray(0, 255))


def draw_net(canvas: Image, court: Court) -> None:
    top, up = trace_path(court.keypoints[10:]), np.array([0, 0, 1])
    mesh = np.zeros(canvas.shape[:2], np.uint8)
    court.draw_stripe(mesh, top - up / 2, up / 2, sample_gray(15, 90))
    draw_mask(canvas, mesh, sample_gray(0, 90))
    tape_color, post_color = sample_gray(180, 255) if flip_coin(0.75) else sample_color(), sample_color()
    court.draw_stripe(canvas, top - 0.035 * up, 0.035 * up, tape_color)
    court.draw_stripe(canvas, top - up, random.uniform(0, 0.025) * up, tape_color)
    post_offset, post_radius = random.uniform(1.08, 1.25), random.uniform(0.04, 0.14)
    for post in (court.keypoints[[4, 10]], court.keypoints[[5, 11]]):
        court.draw_stripe(canvas, post * [post_offset, 1, 1.05], post_radius * court.camera.rotation[0], post_color)


class VenueRenderer:
    def __init__(self, assets: Assets) -> None:
        self.assets = assets
        self.players = PlayerRenderer(assets)

    def render_frame(self, court: Court, has_court: bool) -> Image:
        # The photograph is upside down, so that a real court in it cannot contradict the targets.
        canvas = cv2.flip(self.assets.sample_background(FRAME_WIDTH, FRAME_HEIGHT, max_zoom=3), 0)
        if has_court:
            draw_floor(canvas, court)
            draw_net(canvas, court)
        self.draw_players(canvas, court.camera)
        return simulate_camera(canvas)

    def draw_players(self, canvas: Image, camera: Camera) -> None:
        """The server passes a temporal median, in which few players remain."""
        positions = np.random.uniform([-6, -9, 0], [6, 9, 0], (random.randint(0, 8), 3))
        depths, feet = camera.measure_depths(positions), camera.project_points(positions).astype(int)
        for index in (-depths).argsort():
            sprite, _ = self.players.render_player(PLAYER_HEIGHT_METERS * camera.focal_length / max(depths[index], 3))
            draw_sprite(canvas, sprite, feet[index, 0] - sprite.shape[1] // 2, feet[index, 1] - sprite.shape[0])
