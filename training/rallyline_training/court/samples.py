"""Views of rendered gyms and beaches, and of real frames from a turned camera."""

import random
from functools import cached_property

import cv2
import numpy as np

from rallyline_training.arrays import Array, Image
from rallyline_training.court.camera import Camera
from rallyline_training.court.fixtures import (
    draw_clutter,
    draw_nets,
    draw_posts,
    draw_referee_stand,
    sample_surrounding_point,
)
from rallyline_training.court.floor import render_floor
from rallyline_training.court.geometry import Court, is_in_frame, sample_court
from rallyline_training.court.labels import View, read_view
from rallyline_training.court.layer import UP, Layer
from rallyline_training.court.network import FRAME_HEIGHT, FRAME_WIDTH
from rallyline_training.court.room import add_walls, apply_grain, render_sand_grain, render_wall, render_wood_grain
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.imaging import draw_sprite, sample_color_matrix, simulate_camera
from rallyline_training.synthesis.players import PLAYER_HEIGHT_METERS, PlayerRenderer
from rallyline_training.synthesis.sampling import Pool, flip_coin, sample_log_uniform, sample_noise

REAL_VIEW_SHARE = 0.15


def sample_court_offsets(court: Court) -> list[Array]:
    """Returns the centers of the filmed court and of its neighbors, none of which is nearer to the camera."""
    spacing = 2 * court.keypoints[1, 0] + random.uniform(3, 7)
    neighbor_xs = [x for x in (-spacing, spacing) if court.camera.x / x < 0.25] if flip_coin(0.25) else []
    return [np.array([x, 0, 0]) for x in (*neighbor_xs, 0)]


def cover_edges(frame: Image, picture: Image) -> None:
    """Sometimes adds a burnt-in score, or the black padding of a narrow video."""
    if flip_coin(0.1):
        left, top = (
            random.randrange(FRAME_WIDTH - picture.shape[1]),
            random.choice([8, FRAME_HEIGHT - 8 - len(picture)]),
        )
        frame[top : top + len(picture), left : left + picture.shape[1]] = picture
    if flip_coin(0.1):
        margin = random.randint(10, FRAME_WIDTH // 6)
        frame[:, :margin] = frame[:, -margin:] = 0


class ViewSampler:
    def __init__(self, assets: Assets) -> None:
        self.assets = assets
        self.players = PlayerRenderer(assets)
        self.rendered_views = Pool(self.render_view, reuse_count=5)

    @cached_property
    def real_views(self) -> list[View]:
        return [read_view(path) for path in self.assets.court_paths]

    def sample_view(self) -> View:
        if self.real_views and flip_coin(REAL_VIEW_SHARE):
            view = random.choice(self.real_views).turn_camera()
            # There are few real venues, and their colors would identify them.
            channels = np.random.permutation(3) if flip_coin(0.4) else np.arange(3)
        else:
            view, channels = self.rendered_views.sample_item(), np.arange(3)
        # The gain offsets the darkening that two random color matrices cause on average.
        frame = cv2.transform(view.frame, 1.15 * sample_color_matrix()[channels])
        if flip_coin(0.5):
            return View(cv2.flip(frame, 1), view.court.mirror_view(), view.has_court)
        return View(frame, view.court, view.has_court)

    def render_view(self) -> View:
        court, has_court = sample_court(), flip_coin(0.96)
        camera, offsets = court.camera, sample_court_offsets(court)
        margins = np.array([sample_log_uniform(2, 40 if court.is_beach else 18) for _ in range(2)])
        half_size = (court.keypoints[9] + np.abs(offsets).max(axis=0))[:2] + margins
        half_size = np.maximum(half_size, np.abs([camera.x, camera.y]) + 0.5)
        gloss = 0 if court.is_beach else random.uniform(0, 0.65)
        frame = self.render_room(court, offsets if has_court else [], half_size, gloss)

        layer, post_ratio = Layer(camera), 1 + sample_log_uniform(0.09, 0.3 if flip_coin(0.85) else 0.55)
        for _ in range(random.randint(0, 14)):
            draw_clutter(layer, sample_surrounding_point(court, half_size))
        people = [sample_surrounding_point(court, half_size) for _ in range(random.randint(0, 10))]
        people += [np.random.uniform([-4.5, -9, 0], [4.5, 9, 0]) for _ in range(random.randint(-3, 10))]
        if has_court:
            posts = court.keypoints[4:6] * post_ratio
            if flip_coin(0.5):
                stand = 1.1 * random.choice(posts)
                draw_referee_stand(layer, stand)
                people.append(stand + 1.3 * UP)
            draw_nets(layer, court, offsets, post_ratio)
            draw_posts(layer, np.concatenate([posts + offset for offset in offsets]), gloss)
        layer.draw_on(frame)
        self.draw_people(frame, camera, np.reshape(people, (-1, 3)))
        cover_edges(frame, self.assets.sample_background(random.randint(80, 500), random.randint(15, 45), max_zoom=1))
        return View(simulate_camera(frame), court, has_court)

    def render_room(self, court: Court, offsets: list[Array], half_size: Array, gloss: float) -> Image:
        grain = render_sand_grain(self.assets.sample_texture("sand")) if court.is_beach else render_wood_grain()
        floor = apply_grain(render_floor(court, offsets), court.camera, grain)
        scenery = self.assets.sample_texture("outdoor" if flip_coin(0.85 if court.is_beach else 0.15) else "indoor")
        return add_walls(floor, court.camera, half_size, render_wall(scenery), gloss)

    def draw_people(self, frame: Image, camera: Camera, positions: Array) -> None:
        """The server usually passes a temporal median, in which only parts of moving people remain."""
        depths, feet, is_median = camera.measure_depths(positions), camera.project_points(positions), flip_coin(0.6)
        for index in sorted(np.flatnonzero(is_in_frame(feet) & (depths > 3)), key=lambda index: -depths[index]):
            sprite, _ = self.players.render_player(
                PLAYER_HEIGHT_METERS * FRAME_WIDTH * camera.focal_length / depths[index]
            )
            if is_median and flip_coin(0.7):
                sprite = sprite * (sample_noise(sprite.shape[1], sprite.shape[0], 4, 7) > 0.3)[..., None]
            draw_sprite(frame, sprite, int(feet[index, 0]) - sprite.shape[1] // 2, int(feet[index, 1]) - len(sprite))
