"""Draws shapes that are given in court coordinates."""

import cv2
import numpy as np

from rallyline_training.arrays import Array, Color, Image
from rallyline_training.court.camera import FRAME_SIZE, Camera
from rallyline_training.court.geometry import trace_path
from rallyline_training.court.network import FRAME_HEIGHT, FRAME_WIDTH
from rallyline_training.synthesis.imaging import draw_sprite

# From a low camera a distant line covers a small fraction of a row, and must be as faint as a real one.
SAMPLES_PER_ROW = 4
UP = np.array([0, 0, 1])


class Layer:
    """A transparent frame. Each shape replaces what is under it."""

    def __init__(self, camera: Camera) -> None:
        self.camera = camera
        self.pixels = np.zeros((SAMPLES_PER_ROW * FRAME_HEIGHT, FRAME_WIDTH, 4), np.uint8)

    def fill_polygon(self, points: Array, color: Color, opacity: float = 1) -> None:
        corners = (self.camera.project_points(points) * (1, SAMPLES_PER_ROW)).astype(np.int32)
        cv2.fillPoly(self.pixels, [corners], [opacity * value for value in (*color, 255)])

    def draw_stripe(self, points: Array, half_widths: Array, color: Color, opacity: float = 1) -> None:
        self.fill_polygon(np.concatenate([points + half_widths, (points - half_widths)[::-1]]), color, opacity)

    def draw_floor_line(self, points: Array, width: float, color: Color, opacity: float) -> None:
        normals = np.gradient(points, axis=0)[:, [1, 0, 2]] * (1, -1, 0)
        self.draw_stripe(points, width / 2 * normals / np.linalg.norm(normals, axis=1, keepdims=True), color, opacity)

    def draw_pole(self, base: Array, height: float, radius: float, color: Color, opacity: float = 1) -> None:
        if self.camera.measure_depths(base) > 1:
            self.draw_stripe(
                trace_path(np.array([base, base + height * UP])), radius * self.camera.axes[0], color, opacity
            )

    def draw_on(self, frame: Image) -> None:
        # Two linear halvings average the samples of a row, faster than one call with INTER_AREA.
        draw_sprite(frame, cv2.resize(cv2.resize(self.pixels, None, fx=1, fy=0.5), FRAME_SIZE))
