"""What the detector mistakes for a ball, or loses one behind: players, scoreboards, advertising boards and the net."""

import random

import cv2
import numpy as np

from rallyline_training.arrays import Array, Image, Sprite
from rallyline_training.ball.window import FRAME_TIMES, WINDOW_HEIGHT, WINDOW_WIDTH, draw_layer, sample_position
from rallyline_training.synthesis.equipment import MESH_SIZE_METERS, NET_DEPTH_METERS, compute_coverage
from rallyline_training.synthesis.imaging import resize_image
from rallyline_training.synthesis.sampling import flip_coin, sample_log_uniform, sample_vector
from rallyline_training.synthesis.text import Font

# Converts an RGBA sprite to the luma and opacity of a layer.
LAYER_FROM_SPRITE = np.array([[0.299, 0.587, 0.114, 0], [0, 0, 0, 1 / 255]])


def draw_moving_player(frames: Array, sprite: Sprite) -> None:
    """The rotation moves the head and shoes along arcs, where they resemble a ball."""
    layer = cv2.transform(np.minimum(sprite, sprite[..., 3:]).astype(np.float32), LAYER_FROM_SPRITE)
    center, velocity, degrees_per_frame = (
        sample_position(),
        len(sprite) * sample_vector(0.005, 0.06),
        random.gauss(0, 3),
    )
    for frame, time in zip(frames, FRAME_TIMES, strict=True):
        draw_layer(frame, layer, center + time * velocity, time * degrees_per_frame)


def draw_counter(frames: Array, font: Font) -> None:
    """Draws the digits of a scoreboard, clock or frame counter, which change during the window."""
    luma = random.uniform(170, 255) if flip_coin(0.8) else random.uniform(0, 60)
    center, scale = sample_position(), sample_log_uniform(0.1, 0.5)
    values = sample_log_uniform(20, 2000) + sample_log_uniform(0.15, 4) * FRAME_TIMES
    for frame, value in zip(frames, values, strict=True):
        mask = font.render_text(str(int(value)))
        opacity = resize_image(mask, scale * mask.shape[1], scale * mask.shape[0]).astype(np.float32) / 255
        draw_layer(frame, cv2.merge([luma * opacity, opacity]), center.round() + np.array(opacity.shape[::-1]) / 2)


def draw_scrolling_board(frames: Array, picture: Image) -> None:
    top, speed = random.randrange(WINDOW_HEIGHT), random.uniform(-7, 7)
    rows = slice(top, top + random.randint(12, 40))
    for frame, time in zip(frames, FRAME_TIMES, strict=True):
        frame[rows] = np.roll(picture[rows], round(speed * time), axis=1)


def draw_net(frames: Array, pixels_per_meter: float) -> None:
    columns = np.arange(WINDOW_WIDTH, dtype=np.float32)
    rows = np.arange(WINDOW_HEIGHT, dtype=np.float32)[:, None] + random.gauss(0, 0.08) * columns
    rows -= random.uniform(0, WINDOW_HEIGHT)
    spacing, is_mesh = MESH_SIZE_METERS * pixels_per_meter, (rows > 0) & (rows < NET_DEPTH_METERS * pixels_per_meter)
    cord_distances = np.minimum(np.abs(rows % spacing - spacing / 2), np.abs(columns % spacing - spacing / 2))
    cords = is_mesh * compute_coverage(cord_distances, random.uniform(0.1, 0.5))
    opacity = np.maximum(cords, compute_coverage(rows, 0.07 * pixels_per_meter))
    net = np.full_like(frames[0], random.randint(30, 255))
    for frame in frames:
        frame[:] = cv2.blendLinear(net, frame, opacity, 1 - opacity)
