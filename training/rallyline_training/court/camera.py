"""Cameras around a court. Court coordinates are in meters from its center: x along the net, y across it and z up."""

import math
import random
from dataclasses import dataclass

import cv2
import numpy as np

from rallyline_training.arrays import Array
from rallyline_training.court.network import FRAME_HEIGHT, FRAME_WIDTH
from rallyline_training.synthesis.sampling import flip_coin, sample_log_uniform

# Nearer points are projected as if at this depth, which puts the floor behind the camera far below the frame.
MIN_DEPTH_METERS = 0.2


@dataclass(frozen=True)
class Camera:
    position: Array
    # The rows are the camera's right, down and forward directions.
    rotation: Array
    focal_length: float
    # Near 0 for a rectilinear lens, and 1 for an equidistant fisheye.
    distortion: float

    def measure_depths(self, points: Array) -> Array:
        return np.asarray((points - self.position) @ self.rotation[2])

    def project_points(self, points: Array) -> Array:
        """Converts [count, 3] court coordinates to [count, 2] frame pixels."""
        local = (points - self.position) @ self.rotation.T
        undistorted = local[:, :2] / local[:, 2:].clip(min=MIN_DEPTH_METERS)
        radii = self.distortion * np.linalg.norm(undistorted, axis=1, keepdims=True) + 1e-9
        offsets = self.focal_length * undistorted * np.arctan(radii) / radii
        return np.asarray(offsets + np.array([FRAME_WIDTH, FRAME_HEIGHT]) / 2)


def sample_camera(half_width: float) -> Camera:
    """Returns a camera behind an end line, at a corner or at the side. Most are at the height of a tripod."""
    height = random.uniform(1, 2.6) if flip_coin(0.6) else sample_log_uniform(2.5, 9)
    setback, sign = random.uniform(1, 6) + height * random.random(), random.choice([-1, 1])
    corner_angle = random.uniform(0, math.pi / 2)
    end_line = (random.gauss(0, 1.5), -2 * half_width - setback)
    corner = (half_width + setback * math.sin(corner_angle), -2 * half_width - setback * math.cos(corner_angle))
    side = (half_width + 2 + setback, random.gauss(0, 2.5))
    ((x, y),) = random.choices([end_line, corner, side], weights=[2, 1, 1])
    position = np.array([sign * x, y, height])

    forward = np.random.normal([0, 0.1 * y, 1], [0.8, 0.8, 0.6]) - position
    distance = float(np.linalg.norm(forward))
    right = np.cross(forward, [0, 0, 1])
    axes = np.array([right, np.cross(forward, right), forward])
    roll, _ = cv2.Rodrigues(np.array([0, 0, random.gauss(0, 0.025)]))
    return Camera(
        position=position,
        rotation=roll @ (axes / np.linalg.norm(axes, axis=1, keepdims=True)),
        focal_length=FRAME_WIDTH * max(distance / 14, 0.8) * sample_log_uniform(0.4, 0.95),
        distortion=random.uniform(0.2, 0.8) if flip_coin(0.35) else 0,
    )
