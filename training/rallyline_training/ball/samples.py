"""Windows cut from real videos or photographs, with rendered balls and distractors."""

import random
from functools import cached_property

import cv2
import numpy as np

from rallyline_training.arrays import Array, Image
from rallyline_training.ball.distractors import draw_counter, draw_moving_player, draw_net, draw_scrolling_board
from rallyline_training.ball.flights import BALL_RADIUS_METERS, draw_flight
from rallyline_training.ball.network import FRAME_COUNT
from rallyline_training.ball.videos import Video, read_training_video
from rallyline_training.ball.window import (
    FRAME_TIMES,
    WINDOW_SIZE,
    Track,
    Window,
    sample_moving_position,
    sample_position,
)
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.imaging import compress_image
from rallyline_training.synthesis.players import PlayerRenderer
from rallyline_training.synthesis.sampling import Pool, flip_coin, sample_log_uniform, sample_vector


def sample_crop_transform(center: Array, frame_size: Array) -> Array:
    """Returns the affine map from a video's pixels to those of a window that contains center."""
    zoom, half_size = sample_log_uniform(0.7, 1.6), np.array(WINDOW_SIZE) / 2
    margin = half_size / zoom
    center = (center + margin * np.random.uniform(-0.8, 0.8, 2)).clip(margin, frame_size - margin)
    transform: Array = cv2.getRotationMatrix2D((0, 0), random.gauss(0, 4), zoom)
    transform[0] *= random.choice([-1, 1]) * sample_log_uniform(0.9, 1.1)
    transform[:, 2] = half_size - transform[:, :2] @ center
    return transform


def warp_frame(frame: Image, transform: Array) -> Image:
    return cv2.warpAffine(frame, transform, WINDOW_SIZE, borderMode=cv2.BORDER_REPLICATE)


def replace_background(frames: Array, background: Image, replacement: Image) -> None:
    """Keeps whatever differs from background, which moves real players and balls to another venue."""
    change = cv2.subtract(replacement, background, dtype=cv2.CV_16S)
    transparency_by_difference = np.interp(np.arange(256), [10, 28], [255, 0]).astype(np.uint8)
    for frame in frames:
        difference = cv2.morphologyEx(cv2.absdiff(frame, background), cv2.MORPH_CLOSE, np.ones((5, 5), np.uint8))
        transparency = cv2.blur(cv2.LUT(difference, transparency_by_difference), (3, 3))
        frame[:] = cv2.add(frame, cv2.multiply(change, transparency, scale=1 / 255, dtype=cv2.CV_16S), dtype=cv2.CV_8U)


def cut_window(video: Video, replacement_background: Image | None) -> Window:
    """Returns a window around the ball or a player."""
    middle_index = random.choice(np.flatnonzero(video.is_labelled))
    indices = (middle_index + FRAME_TIMES).clip(0, len(video.frames) - 1)
    center = video.positions[middle_index]
    if np.isnan(center).any() or flip_coin(0.6):
        center = sample_moving_position(video.frames[indices.min() : indices.max() + 1])
    transform = sample_crop_transform(center, np.array(video.frames.shape[:0:-1]))
    frames = np.stack([warp_frame(video.frames[index], transform) for index in indices])
    if replacement_background is not None:
        replace_background(frames, warp_frame(video.background, transform), replacement_background)
    # The transform maps pixel indices, whose centers lie at half-integer positions.
    positions = (video.positions[indices] - 0.5) @ transform[:, :2].T + transform[:, 2] + 0.5
    return Window(frames, [Track(positions)], video.is_labelled[indices])


def change_tone(frames: Array) -> Array:
    gain = random.uniform(0.55, 1.25)
    offset = random.uniform(0, 200 * (1 - gain)) + random.uniform(-12, 12)
    levels = (255 * gain * np.linspace(0, 1, 256) ** sample_log_uniform(0.6, 1.7) + offset).clip(0, 255)
    # Inversion turns the few real venues and outfits into others.
    table = (255 - levels if flip_coin(0.12) else levels).astype(np.uint8)
    return cv2.LUT(np.concatenate(frames), table).reshape(frames.shape)


def shake_camera(window: Window) -> Window:
    jitter = np.random.normal(0, random.uniform(0, 0.4), (FRAME_COUNT, 2))
    shifts = FRAME_TIMES[:, None] * sample_vector(0.1, 2) + jitter
    frames = [warp_frame(frame, np.c_[np.eye(2), shift]) for frame, shift in zip(window.frames, shifts, strict=True)]
    tracks = [Track(track.positions + shifts, track.radius) for track in window.tracks]
    return Window(np.stack(frames), tracks, window.is_labelled)


def simulate_recording(frames: Array) -> Array:
    """Returns frames with random blur or sharpening, noise and compression."""
    strip = np.concatenate(frames)
    if flip_coin(0.6):
        sharpness = random.uniform(0, 2)
        strip = cv2.addWeighted(strip, sharpness, cv2.GaussianBlur(strip, (5, 5), 1), 1 - sharpness, 0)
    if flip_coin(0.3):
        noise, gain = np.random.randint(0, 256, strip.shape, dtype=np.uint8), random.uniform(0.01, 0.06)
        strip = cv2.addWeighted(strip, 1, noise, gain, -128 * gain)
    if flip_coin(0.4):
        strip = compress_image(strip, random.randint(45, 95))
    return strip.reshape(frames.shape)


class WindowSampler:
    def __init__(self, assets: Assets) -> None:
        self.assets = assets
        self.players = PlayerRenderer(assets)
        self.windows = Pool(self.render_window, reuse_count=3)

    @cached_property
    def videos(self) -> list[Video]:
        return [read_training_video(path) for path in self.assets.video_paths]

    def sample_picture(self) -> Image:
        return cv2.cvtColor(self.assets.sample_background(*WINDOW_SIZE, max_zoom=1.3), cv2.COLOR_RGB2GRAY)

    def sample_background(self) -> Window:
        if not self.videos or flip_coin(0.1):
            return Window(np.stack([self.sample_picture()] * FRAME_COUNT))
        (video,) = random.choices(self.videos, [video.is_labelled.sum() ** 0.5 for video in self.videos])
        return cut_window(video, self.sample_picture() if flip_coin(0.4) else None)

    def render_window(self) -> Window:
        window = self.sample_background()
        frames = window.frames = change_tone(window.frames)
        radius = sample_log_uniform(2.2, 7) if flip_coin(0.75) else sample_log_uniform(1.8, 14)
        pixels_per_meter = radius / BALL_RADIUS_METERS
        # A board or a rendered player could hide a real ball.
        if not any(map(window.list_positions, range(FRAME_COUNT))):
            if flip_coin(0.12):
                draw_scrolling_board(frames, self.sample_picture())
            if not window.tracks or flip_coin(0.25):
                draw_moving_player(frames, self.players.render_player(pixels_per_meter * random.uniform(1.3, 2.4))[0])
        for _ in range(random.randint(0, 3)):
            anchor = sample_moving_position(frames) if flip_coin(0.55) else sample_position()
            draw_flight(window, anchor, radius * random.uniform(0.8, 1.2))
        if flip_coin(0.15):
            draw_net(frames, pixels_per_meter)
        if flip_coin(0.15):
            draw_counter(frames, self.assets.sample_font())
        if flip_coin(0.15):
            window = shake_camera(window)
        return Window(simulate_recording(window.frames), window.tracks, window.is_labelled)

    def sample_window(self) -> Window:
        # The server repeats frames to convert 24 or 25 frames per second to 30.
        indices = (random.random() + (0.82 if flip_coin(0.25) else 1) * np.arange(FRAME_COUNT)).astype(int)
        # A flight in reverse is also a flight.
        window = self.windows.sample_item().select_frames(indices[::-1] if flip_coin(0.4) else indices)
        return window.mirror_frames() if flip_coin(0.5) else window
