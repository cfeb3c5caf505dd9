"""Parts of labelled photographs, with groups of synthetic players, nets and posts drawn over them."""

import random

import cv2
import numpy as np

from rallyline_training.arrays import Array, Image, Sprite
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.equipment import draw_net, draw_post, render_ball
from rallyline_training.synthesis.imaging import draw_sprite, find_overlap, resize_image, simulate_camera
from rallyline_training.synthesis.outfit import Outfit
from rallyline_training.synthesis.players import PLAYER_HEIGHT_METERS, PlayerRenderer
from rallyline_training.synthesis.sampling import flip_coin, sample_log_uniform

SCENE_SIZE = 256
# A label with a confidence between these two marks a region that training ignores. Below them it is background.
IGNORED_CONFIDENCE, MIN_LABEL_CONFIDENCE = 0.12, 0.4
MIN_VISIBLE_FRACTION = 0.25


class Scene:
    """An image, the labels of its people, and which of them each pixel shows."""

    def __init__(self, image: Image, people: Array) -> None:
        self.image = image
        self.people = list(people)
        self.person_map = np.full(image.shape[:2], -1)
        # The middle half of a box stands in for a photographed person's silhouette.
        insets = (people[:, 2] - people[:, 0])[:, None] * [0.25, 0, -0.25, 0]
        silhouettes = people[:, :4] + insets
        self.areas = list((silhouettes[:, 2:] - silhouettes[:, :2]).prod(axis=1))
        for index in people[:, 4].argsort():
            left, top, right, bottom = silhouettes[index].round().clip(min=0).astype(int)
            self.person_map[top:bottom, left:right] = index

    def add_person(self, sprite: Sprite, box: Array, left: int, top: int) -> None:
        """Draws sprite in front of everyone else. box is in the pixels of sprite."""
        draw_sprite(self.image, sprite, left, top)
        scene_region, sprite_region = find_overlap(self.image, sprite, left, top)
        is_opaque = sprite[..., 3] > 127
        self.person_map[scene_region][is_opaque[sprite_region]] = len(self.people)
        self.people.append(np.append(np.add(box, [left, top, left, top]), 1))
        self.areas.append(is_opaque.sum())

    def list_labels(self) -> Array:
        """Returns the boxes inside the image. Those of mostly hidden people get IGNORED_CONFIDENCE."""
        labels = np.array(self.people, np.float32).reshape(-1, 5)
        visible_areas = np.bincount(self.person_map.ravel() + 1, minlength=len(labels) + 1)[1:]
        labels[visible_areas < MIN_VISIBLE_FRACTION * np.array(self.areas), 4] = IGNORED_CONFIDENCE
        labels[:, :4] = labels[:, :4].clip(0, SCENE_SIZE)
        return labels[(labels[:, 2:4] - labels[:, :2]).min(axis=1) > 2]


def sample_player_height() -> float:
    """Returns a height in pixels, as in a frame 768 pixels wide."""
    return min(max(random.lognormvariate(4.25, 0.5), 26), 250)


class SceneSampler:
    def __init__(self, assets: Assets) -> None:
        self.assets = assets
        self.players = PlayerRenderer(assets)

    def sample_scene(self) -> tuple[Image, Array]:
        scene = self.crop_photograph()
        if flip_coin(0.2):
            draw_post(scene.image, sample_player_height() / PLAYER_HEIGHT_METERS)
        for _ in range(random.choice([0, 1, 2, 2, 3])):
            self.add_group(scene)
        if flip_coin(0.2):
            diameter = random.uniform(6, 18)
            left, top = random.randrange(SCENE_SIZE), random.randrange(SCENE_SIZE)
            draw_sprite(scene.image, resize_image(render_ball(), diameter, diameter), left, top)
        labels = scene.list_labels()
        if len(labels) and flip_coin(0.4):
            _, top, _, bottom, _ = random.choice(labels)
            height = max(bottom - top, 40)
            draw_net(scene.image, top + random.uniform(-0.5, 0.5) * height, 1.2 * height / PLAYER_HEIGHT_METERS)
        return simulate_camera(scene.image), labels

    def crop_photograph(self) -> Scene:
        """Returns a square of a photograph, usually around a person who is scaled to a player's height."""
        photograph = self.assets.sample_photograph()
        size = np.array(photograph.image.shape[1::-1])
        people = photograph.people[photograph.people[:, 4] >= IGNORED_CONFIDENCE]
        center, scale = size * np.random.random(2), sample_log_uniform(0.6, 1.5)
        confident = people[people[:, 4] >= MIN_LABEL_CONFIDENCE]
        if len(confident) and flip_coin(0.8):
            left, top, right, bottom, _ = random.choice(confident)
            scale = float(np.clip(sample_player_height() / (bottom - top), 0.5, 2.2))
            center = np.array([left + right, top + bottom]) / 2 + np.random.uniform(-0.35, 0.35, 2) * SCENE_SIZE / scale
        crop_size = np.minimum(SCENE_SIZE / scale * np.array([random.lognormvariate(0, 0.08), 1]), size.min())
        origin = (center - crop_size / 2).clip(0, size - crop_size).astype(int)
        (left, top), (width, height) = origin, crop_size.astype(int)

        image = resize_image(photograph.image[top : top + height, left : left + width], SCENE_SIZE, SCENE_SIZE)
        boxes = (people[:, :4] - np.tile(origin, 2)) * SCENE_SIZE / [width, height, width, height]
        if flip_coin(0.5):
            image = cv2.flip(image, 1)
            boxes[:, [0, 2]] = SCENE_SIZE - boxes[:, [2, 0]]
        if flip_coin(0.25):
            image = cv2.transform(image, np.random.permutation(np.eye(3)))
        return Scene(image, np.column_stack([boxes, people[:, 4]]))

    def add_group(self, scene: Scene) -> None:
        """Adds players of two teams who overlap, from the farthest to the nearest."""
        height, exposure = sample_player_height(), random.uniform(0.6, 1.05)
        center = np.random.uniform(0.1, 0.85, 2) * SCENE_SIZE
        outfits = [self.players.outfits.sample_item() for _ in range(2)]
        for _ in range(random.randint(1, 4 if height < 120 else 2)):
            self.add_player(scene, random.choice(outfits), center, height, exposure)
            center += height * np.array([random.choice([-1, 1]) * random.uniform(0.08, 0.5), random.uniform(-0.1, 0.4)])
            height *= random.uniform(0.97, 1.15)

    def add_player(self, scene: Scene, outfit: Outfit, center: Array, height: float, exposure: float) -> None:
        sprite, box = self.players.render_player(height, outfit)
        sprite = cv2.transform(sprite, np.diag([exposure, exposure, exposure, 1]))
        left, top = round(center[0] - sprite.shape[1] / 2), round(center[1] - sprite.shape[0] / 2)
        scene.add_person(sprite, box, left, top)
