"""Rendered balls in flight: spinning, lit from above and blurred by their motion."""

import math
import random

import cv2
import numpy as np

from rallyline_training.arrays import Array
from rallyline_training.ball.window import FRAME_TIMES, Track, Window, draw_layer
from rallyline_training.synthesis.sampling import flip_coin, sample_log_uniform, sample_vector

BALL_RADIUS_METERS = 0.105
# In ball radii per squared frame, at 30 frames per second.
GRAVITY = 9.81 / BALL_RADIUS_METERS / 30**2
MAX_SPEED_PIXELS = 48
# A ball is rendered at this multiple of its size in the frame.
SUPERSAMPLING = 2


def sample_velocity(radius: float) -> Array:
    """Returns pixels per frame: of a ball near its apex or along the camera's ray, of a pass, or of a spike."""
    ((min_speed, max_speed),) = random.choices([(0.1, 0.6), (0.5, 3), (2.5, 8)], weights=[1, 3, 1])
    return sample_vector(min_speed * radius, min(max_speed * radius, MAX_SPEED_PIXELS))


def sample_flight(anchor: Array, radius: float) -> tuple[Array, Array]:
    """Returns the position and velocity in each frame of a ball that passes anchor, or is touched there."""
    times = FRAME_TIMES[:, None] - random.uniform(-4, 4)
    incoming = sample_velocity(radius)
    velocities = np.where(times < 0, incoming, sample_velocity(radius) if flip_coin(0.35) else incoming)
    # Drag and perspective change the speed along the path.
    accelerations = [0, radius * GRAVITY * random.uniform(0.7, 1.6)] + velocities * random.uniform(-0.03, 0.03)
    return anchor + velocities * times + accelerations * times**2 / 2, velocities + accelerations * times


def render_ball(radius: float, luma: float, headings: Array) -> Array:
    """Returns a layer for each frame, whose x axis points along that frame's heading."""
    half_size = math.ceil(SUPERSAMPLING * (radius + 1))
    y, x = (np.indices((2 * half_size + 1,) * 2, np.float32) - half_size) / (SUPERSAMPLING * radius)
    opacity = (0.5 + (1 - np.hypot(x, y)) * radius / random.uniform(0.8, 2)).clip(0, 1)
    z = np.sqrt((1 - x * x - y * y).clip(min=0))

    u, v, w = np.tensordot(cv2.Rodrigues(np.random.normal(0, 2, 3).astype(np.float32))[0], [x, y, z], 1)
    spins = (random.gauss(0, 0.45) * FRAME_TIMES[:, None, None]).astype(np.float32)
    u, w = u * np.cos(spins) + w * np.sin(spins), w * np.cos(spins) - u * np.sin(spins)
    panels = (3 * np.sin(random.uniform(2.5, 7) * (u + v * w) + random.uniform(0, 6)) + 1).clip(-1.3, 0.7)
    # The panels of a distant ball merge.
    contrast = random.uniform(0.03, 0.5) * min(radius / 5, 1)

    light_angles = (headings[:, None, None] + random.uniform(-1, 1)).astype(np.float32)
    lighting = z / 2 - 1 / 3 - x * np.sin(light_angles) - y * np.cos(light_angles)
    lumas = (luma * (1 + contrast * panels) * (1 + random.uniform(0.05, 0.55) * lighting)).clip(0, 255)
    return np.stack(np.broadcast_arrays(lumas * opacity, opacity), axis=-1)


def blur_horizontally(layer: Array, length: float) -> Array:
    margin = round(length / 2)
    padded = cv2.copyMakeBorder(layer, 0, 0, margin, margin, cv2.BORDER_CONSTANT)
    return cv2.blur(padded, (2 * margin + 1, 1), borderType=cv2.BORDER_CONSTANT)


def draw_flight(window: Window, anchor: Array, radius: float) -> None:
    """Adds a ball that passes anchor, a position inside window. Some differ little from what is behind them."""
    background_luma = float(window.frames[:, int(anchor[1]), int(anchor[0])].mean())
    similar_luma = min(max(background_luma + random.choice([-1, 1]) * random.uniform(12, 50), 30), 245)
    positions, velocities = sample_flight(anchor, radius)
    headings = np.arctan2(velocities[:, 1], velocities[:, 0])
    layers = render_ball(radius, similar_luma if flip_coin(0.3) else random.uniform(60, 240), headings)
    blur_lengths = SUPERSAMPLING * sample_log_uniform(0.1, 1) * np.linalg.norm(velocities, axis=1)
    for index, frame in enumerate(window.frames):
        blurred = blur_horizontally(layers[index], blur_lengths[index])
        draw_layer(frame, blurred, positions[index], -math.degrees(headings[index]), 1 / SUPERSAMPLING)
    window.tracks.append(Track(positions, radius))
