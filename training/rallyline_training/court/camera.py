"""Cameras around a court. Court coordinates are in meters from its center: x along the net, y across it and z up."""

import math
import random
from dataclasses import dataclass, replace
from functools import cached_property

import cv2
import numpy as np

from rallyline_training.arrays import Array
from rallyline_training.court.network import FRAME_HEIGHT, FRAME_WIDTH
from rallyline_training.synthesis.sampling import flip_coin, sample_log_uniform

FRAME_SIZE = (FRAME_WIDTH, FRAME_HEIGHT)
FRAME_CENTER = np.array(FRAME_SIZE) / 2
# Nearer points are projected as if at this depth, which puts the floor behind the camera far below the frame.
MIN_DEPTH_METERS = 0.1
# Rays are cast at this spacing in pixels, and interpolated between.
RAY_SPACING = 4


@dataclass(frozen=True)
class Camera:
    """The camera model of the server. Angles are radians, and a yaw of 0 looks along y."""

    x: float
    y: float
    z: float
    yaw: float
    pitch: float
    roll: float
    # In frame widths.
    focal_length: float
    # The coefficient of the division model, for radii in frame widths. It is negative for a wide-angle lens.
    distortion: float

    @cached_property
    def axes(self) -> Array:
        """The rows are the camera's right, down and forward directions."""
        roll, pitch, yaw = (
            cv2.Rodrigues(vector)[0] for vector in np.diag([self.pitch, -self.yaw, -self.roll])[[2, 0, 1]]
        )
        return np.asarray(roll @ pitch @ yaw @ np.array([[1, 0, 0], [0, 0, -1], [0, 1, 0]]))

    def measure_depths(self, points: Array) -> Array:
        return np.asarray((points - (self.x, self.y, self.z)) @ self.axes[2])

    def project_points(self, points: Array) -> Array:
        """Converts [count, 3] court coordinates to [count, 2] frame pixels."""
        local = (points - (self.x, self.y, self.z)) @ self.axes.T
        undistorted = self.focal_length * local[:, :2] / np.maximum(local[:, 2:], MIN_DEPTH_METERS)
        roots = np.sqrt(np.maximum(1 - 4 * self.distortion * (undistorted**2).sum(axis=1, keepdims=True), 0))
        return np.asarray(FRAME_CENTER + 2 * FRAME_WIDTH * undistorted / (1 + roots))

    def cast_rays(self) -> Array:
        """Returns [row, column, 3]: the direction that each block of RAY_SPACING pixels sees."""
        rows, columns = (np.indices((FRAME_HEIGHT // RAY_SPACING, FRAME_WIDTH // RAY_SPACING)) + 0.5) * RAY_SPACING
        right, down = (columns - FRAME_CENTER[0]) / FRAME_WIDTH, (rows - FRAME_CENTER[1]) / FRAME_WIDTH
        forward = self.focal_length * (1 + self.distortion * (right**2 + down**2))
        return np.asarray(np.dstack([right, down, forward]) @ self.axes)

    def mirror_view(self) -> "Camera":
        return replace(self, x=-self.x, yaw=-self.yaw, roll=-self.roll)


def sample_camera(half_width: float) -> Camera:
    """Returns a camera behind an end line, at a corner or at the side. Most are at the height of a tripod."""
    z = random.uniform(0.9, 2.6) if flip_coin(0.6) else sample_log_uniform(2.4, 9)
    setback = random.uniform(0.5, 6 if flip_coin(0.8) else 12) + max(z - 2.5, 0) * sample_log_uniform(0.3, 4)
    corner_angle = random.uniform(-0.3, 1.9)
    end_line = (random.gauss(0, random.choice([0.5, 2.2])), -2 * half_width - setback)
    corner = (half_width + setback * math.sin(corner_angle), -2 * half_width - setback * math.cos(corner_angle))
    side = (half_width + 1.3 + setback, random.gauss(0, random.choice([0.5, 4])))
    ((x, y),) = random.choices([end_line, corner, side], weights=[9, 6, 5])

    distance = math.hypot(x, y)
    focal_length = max(sample_log_uniform(0.36, 1.1), distance / 30 * sample_log_uniform(0.8, 2))
    # An operator at a corner aims at the near half.
    target_y = y * random.uniform(0, 0.45)
    camera = Camera(
        x,
        y,
        z,
        yaw=math.atan2(-x, target_y - y) + random.gauss(0, random.choice([0.02, 0.08])) / focal_length,
        pitch=math.atan2(z - random.uniform(0, 1.8), 0.87 * distance) + random.gauss(0, 0.05) / focal_length,
        roll=random.gauss(0, 0.015 if flip_coin(0.8) else 0.07),
        focal_length=focal_length,
        distortion=-random.uniform(0, 0.55) / focal_length if flip_coin(0.3) else 0,
    )
    return camera.mirror_view() if flip_coin(0.5) else camera


def turn_camera(camera: Camera) -> Camera:
    """Returns camera with a random pan, tilt, roll and zoom."""
    return replace(
        camera,
        yaw=camera.yaw + random.gauss(0, 0.06) / camera.focal_length,
        pitch=camera.pitch + random.gauss(0, 0.045) / camera.focal_length,
        roll=camera.roll + random.gauss(0, 0.03),
        focal_length=camera.focal_length * sample_log_uniform(0.75, 1.45),
    )
