"""Windows of a ball in flight over a photograph, among moving players and changing scoreboard digits."""

import random
from dataclasses import dataclass

import cv2
import numpy as np

from rallyline_training.arrays import Array, Image, Sprite
from rallyline_training.ball.network import FRAME_COUNT
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.equipment import render_ball
from rallyline_training.synthesis.imaging import apply_motion_blur, compress_image, draw_mask, draw_sprite, resize_image
from rallyline_training.synthesis.players import PlayerRenderer
from rallyline_training.synthesis.sampling import flip_coin, sample_color, sample_log_uniform, sample_vector

WINDOW_WIDTH, WINDOW_HEIGHT = 160, 128
BALL_RADIUS_METERS = 0.105
# In meters per squared frame, at 30 frames per second.
GRAVITY = 9.81 / 30**2
# Frame indices relative to the middle of the window, as a column.
FRAME_TIMES = np.arange(FRAME_COUNT)[:, None] - FRAME_COUNT // 2


@dataclass(frozen=True)
class Window:
    # uint8 [frame, height, width].
    frames: Array
    # The ball's x and y in pixels in each frame, valid where is_visible.
    positions: Array
    is_visible: Array
    radius: float


def sample_position() -> Array:
    return np.array([random.uniform(0, WINDOW_WIDTH), random.uniform(0, WINDOW_HEIGHT)])


def sample_flight(pixels_per_meter: float) -> tuple[Array, Array]:
    """Returns the ball's position and velocity in each frame. Some flights include a touch."""
    times = FRAME_TIMES - random.uniform(-3, 3)
    incoming = sample_vector(0.03, 0.7)
    outgoing = sample_vector(0.05, 0.7) if flip_coin(0.3) else incoming
    velocities = pixels_per_meter * np.where(times < 0, incoming, outgoing)
    acceleration = np.array([0, pixels_per_meter * GRAVITY])
    return sample_position() + velocities * times + acceleration * times**2 / 2, velocities + acceleration * times


def draw_centered(frame: Image, sprite: Sprite, center: Array, degrees: float = 0) -> None:
    """Draws sprite, rotated about its middle, at a fractional position."""
    middle = (np.array(sprite.shape[1::-1]) - 1) / 2
    transform: Array = cv2.getRotationMatrix2D(middle.tolist(), degrees, 1)
    transform[:, 2] += center - 0.5 - middle
    draw_sprite(frame, cv2.warpAffine(sprite, transform, (WINDOW_WIDTH, WINDOW_HEIGHT)))


def draw_flight(frames: Array, positions: Array, velocities: Array, radius: float) -> None:
    blur_displacements = velocities * random.uniform(0.1, 0.8)
    margin = int(np.abs(blur_displacements).max() / 2) + 2
    ball = np.pad(resize_image(render_ball(), 2 * radius, 2 * radius), ((margin, margin), (margin, margin), (0, 0)))
    for frame, position, displacement in zip(frames, positions, blur_displacements, strict=True):
        draw_centered(frame, apply_motion_blur(ball, displacement), position)


class WindowSampler:
    def __init__(self, assets: Assets) -> None:
        self.assets = assets
        self.players = PlayerRenderer(assets)

    def sample_window(self) -> Window:
        frames = np.stack([self.assets.sample_background(WINDOW_WIDTH, WINDOW_HEIGHT, max_zoom=1.3)] * FRAME_COUNT)
        radius, has_ball = sample_log_uniform(2, 10), flip_coin(0.8)
        pixels_per_meter = radius / BALL_RADIUS_METERS
        positions, velocities = sample_flight(pixels_per_meter)
        for _ in range(random.randint(0, 3)):
            is_behind_ball = flip_coin(0.5)
            center = random.choice(positions) + sample_vector(1, 30) if is_behind_ball else sample_position()
            self.draw_moving_player(frames, center, pixels_per_meter * random.uniform(1.2, 2.2))
        if has_ball:
            draw_flight(frames, positions, velocities, radius)
        if flip_coin(0.2):
            self.draw_counter(frames)

        quality = random.randint(55, 95)
        recorded = np.stack([compress_image(cv2.cvtColor(frame, cv2.COLOR_RGB2GRAY), quality) for frame in frames])
        is_inside = ((positions >= 0) & (positions < [WINDOW_WIDTH, WINDOW_HEIGHT])).all(axis=1)
        return Window(recorded, positions, is_inside & has_ball, radius)

    def draw_moving_player(self, frames: Array, center: Array, height: float) -> None:
        """The rotation moves the head and shoes along arcs, where they resemble a ball."""
        sprite, _ = self.players.render_player(height)
        velocity, degrees_per_frame = height * sample_vector(0.005, 0.07), random.gauss(0, 2.5)
        for frame, time in zip(frames, FRAME_TIMES[:, 0], strict=True):
            draw_centered(frame, sprite, center + time * velocity, time * degrees_per_frame)

    def draw_counter(self, frames: Array) -> None:
        """Draws the digits of a scoreboard or clock, which change during the window."""
        font, color, scale = self.assets.sample_font(), sample_color(), random.uniform(0.12, 0.45)
        left, top = sample_position().astype(int)
        values = random.uniform(10, 990) + sample_log_uniform(0.1, 2) * FRAME_TIMES[:, 0]
        for frame, value in zip(frames, values, strict=True):
            mask = font.render_text(str(int(value)))
            draw_mask(frame, resize_image(mask, scale * mask.shape[1], scale * mask.shape[0]), color, left, top)
