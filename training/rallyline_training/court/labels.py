"""Real frames, whose cameras are fitted to a few labelled points."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from pathlib import Path

import cv2
import numpy as np

from rallyline_training.arrays import Array, Image
from rallyline_training.court.camera import FRAME_SIZE, Camera, turn_camera
from rallyline_training.court.geometry import Court, map_texture, trace_path
from rallyline_training.synthesis.assets import read_label
from rallyline_training.synthesis.imaging import read_image, resize_image

# The normal priors of the roll, the focal length, the distortion and the net's height.
PRIOR_MEANS, PRIOR_DEVIATIONS = np.array([0, 0.7, 0, 2.35]), np.array([0.3, 2, 0.6, 0.2])
# A label is drawn from behind the end line at negative y, or from the sideline at negative x.
INITIAL_YAWS = (-0.7, 0, 0.7, 1.5)
ITERATION_COUNT = 40
MAX_RESIDUAL_PIXELS = 12


@dataclass(frozen=True)
class View:
    frame: Image
    court: Court
    has_court: bool = True

    def turn_camera(self) -> "View":
        """Returns what the camera would see after a random pan, tilt, roll and zoom."""
        camera = turn_camera(self.court.camera)
        rays = camera.cast_rays()
        pixels = self.court.camera.project_points(np.add(rays.reshape(-1, 3), (camera.x, camera.y, camera.z)))
        frame = map_texture(self.frame, pixels.reshape(*rays.shape[:2], 2), cv2.BORDER_CONSTANT)
        return View(frame, replace(self.court, camera=camera))


def measure_line_offset(path: Array, pixel: Array) -> float:
    """Returns the signed distance from pixel to the nearest segment of path."""
    index = np.linalg.norm(path[:-1] + path[1:] - 2 * pixel, axis=1).argmin()
    (along_x, along_y), (offset_x, offset_y) = path[index + 1] - path[index], pixel - path[index]
    return float((along_x * offset_y - along_y * offset_x) / (np.hypot(along_x, along_y) + 1e-9))


def minimize_residuals(compute_residuals: Callable[[Array], Array], values: Array) -> Array:
    """Runs Levenberg-Marquardt from values."""
    damping, residuals = 0.1, compute_residuals(values)
    for _ in range(ITERATION_COUNT):
        jacobian = (
            np.array([compute_residuals(values + step) - residuals for step in 1e-6 * np.eye(len(values))]) / 1e-6
        )
        hessian = jacobian @ jacobian.T
        candidate = values - np.linalg.solve(hessian + damping * np.diag(hessian.diagonal()), jacobian @ residuals)
        candidate_residuals = compute_residuals(candidate)
        if np.linalg.norm(candidate_residuals) < np.linalg.norm(residuals):
            values, residuals, damping = candidate, candidate_residuals, damping / 5
        else:
            damping *= 5
    return values


def read_view(path: Path) -> View:
    """Reads a 16:9 frame and the JSON file beside it, which training/README.md describes."""
    label = read_label(path)

    def build_court(values: Array) -> Court:
        return Court(Camera(*values[:-1]), label["isBeach"], net_height=values[-1])

    def compute_residuals(values: Array) -> Array:
        court, residuals = build_court(values), list((values[-len(PRIOR_MEANS) :] - PRIOR_MEANS) / PRIOR_DEVIATIONS)
        for x, y, *indices in label["points"]:
            pixel, keypoints = np.array([x, y]) * FRAME_SIZE, court.keypoints[indices]
            if len(indices) == 1:
                residuals.extend(court.camera.project_points(keypoints)[0] - pixel)
            else:
                residuals.append(measure_line_offset(court.camera.project_points(trace_path(keypoints)), pixel))
        return np.array(residuals)

    starts = (np.array([-15 * np.sin(yaw), -15 * np.cos(yaw), 3, yaw, 0.15, *PRIOR_MEANS]) for yaw in INITIAL_YAWS)
    nearest_start = min(starts, key=lambda start: float(np.linalg.norm(compute_residuals(start))))
    values = minimize_residuals(compute_residuals, nearest_start)
    if np.abs(compute_residuals(values)).max() > MAX_RESIDUAL_PIXELS:
        raise ValueError(
            f"no camera fits the points of {path.with_suffix('.json')} within {MAX_RESIDUAL_PIXELS} pixels"
        )
    return View(resize_image(read_image(path), *FRAME_SIZE), build_court(values))
