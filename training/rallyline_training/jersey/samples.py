"""Synthetic torso patches for the reader, and whole crops for the pose estimator."""

import random
from dataclasses import dataclass
from functools import partial

import cv2
import numpy as np
import torch

from rallyline_training.arrays import Array, Image
from rallyline_training.jersey.network import CROP_HEIGHT, CROP_WIDTH, PATCH_SIZE, locate_patches
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.equipment import NET_DEPTH_METERS, draw_net
from rallyline_training.synthesis.figure import PIXELS_PER_METER, Figure, sample_figure
from rallyline_training.synthesis.imaging import draw_sprite, resize_image, simulate_camera
from rallyline_training.synthesis.outfit import (
    BACK_LABELS,
    FRONT_LABELS,
    LABEL_COUNT,
    TEXELS_PER_METER,
    Outfit,
    sample_outfit,
)
from rallyline_training.synthesis.sampling import Pool, flip_coin, sample_log_uniform

# The resolutions of the simulated video in pixels per meter, which make a player 80 to 290 pixels high.
VIDEO_RESOLUTION_RANGE = (44, 160)


@dataclass(frozen=True)
class Subject:
    """A figure with the regions that the networks see of it, in its pixels."""

    figure: Figure
    crop_center: Array
    crop_height: float
    patch_center: Array
    patch_side: float


@dataclass(frozen=True)
class Sample:
    image: Image
    number: int
    # From 0 for a hidden or absent number to 1 for one whose digits are all in view.
    legibility: float
    keypoints: Array


def sample_subject() -> Subject:
    figure = sample_figure()
    width, height = figure.box[2:] - figure.box[:2]
    crop_height = max(1.05 * height, 1.5 * width)
    scale = CROP_HEIGHT / crop_height
    centers, sides = locate_patches(torch.from_numpy(scale * figure.keypoints[None]))
    crop_center = (figure.box[:2] + figure.box[2:]) / 2
    return Subject(figure, crop_center, crop_height, centers[0].numpy() / scale, sides.item() / scale)


def sample_transform(source_center: Array, target_center: Array, scale: float) -> Array:
    """Returns an affine matrix with a small random rotation and stretch."""
    linear = cv2.getRotationMatrix2D((0, 0), random.gauss(0, 4), scale)[:, :2] * [random.gauss(1, 0.06), 1]
    return np.column_stack([linear, target_center - linear @ source_center])


def measure_legibility(visible_labels: Image, outfit: Outfit, pixels_per_meter: float) -> float:
    """Compares the visible area of the less visible half of a number with its area on a flat shirt."""
    visible_areas = np.bincount(visible_labels.ravel(), minlength=LABEL_COUNT)
    flat_areas = outfit.label_areas * (pixels_per_meter / TEXELS_PER_METER) ** 2
    ratios = visible_areas / np.maximum(flat_areas, 1)
    visibility = max(min(ratios[left], ratios[right]) for left, right in (FRONT_LABELS, BACK_LABELS))
    return float(np.interp(visibility, [0.18, 0.42], [0, 1]))


class JerseySampler:
    def __init__(self, assets: Assets) -> None:
        self.assets = assets
        self.subjects = Pool(sample_subject, reuse_count=60)
        self.outfits = Pool(partial(sample_outfit, assets), reuse_count=6)

    def sample_patch(self) -> Sample:
        """Returns a torso, displaced and scaled as by the errors of the pose estimator."""
        subject = self.subjects.sample_item()
        center = subject.patch_center + np.random.normal(0, 0.065 * subject.patch_side, 2)
        scale = PATCH_SIZE / subject.patch_side * random.lognormvariate(0, 0.12)
        patch = self.render_view(subject, center, scale, (PATCH_SIZE, PATCH_SIZE))
        # Only legible patches train the digits, so half of the others are replaced.
        return self.sample_patch() if patch.legibility == 0 and flip_coin(0.5) else patch

    def sample_crop(self) -> Sample:
        """Returns a whole player, displaced and scaled as by the errors of the player detector."""
        subject = self.subjects.sample_item()
        # The detector often omits legs that are hidden or outside the frame.
        omitted_fraction = random.uniform(0, 0.45) if flip_coin(0.2) else 0
        offset = np.random.normal([0, -omitted_fraction / 2], 0.03)
        scale = CROP_HEIGHT / (subject.crop_height * (1 - omitted_fraction)) * random.lognormvariate(0, 0.09)
        center = subject.crop_center + subject.crop_height * offset
        return self.render_view(subject, center, scale, (CROP_WIDTH, CROP_HEIGHT))

    def render_view(self, subject: Subject, center: Array, scale: float, size: tuple[int, int]) -> Sample:
        figure, outfit = subject.figure, self.outfits.sample_item()
        (width, height), pixels_per_meter = size, scale * PIXELS_PER_METER
        transform = sample_transform(center, np.array(size) / 2, scale)
        torso_center = transform @ [*subject.patch_center, 1]
        labels = figure.map_texture(outfit.digit_labels, cv2.INTER_NEAREST)
        labels = cv2.warpAffine(labels, transform, size, flags=cv2.INTER_NEAREST)

        canvas = self.assets.sample_background(width, height, max_zoom=4)
        if flip_coin(0.2):
            self.draw_neighbor(canvas, torso_center, scale)
        draw_sprite(canvas, cv2.warpAffine(figure.render_sprite(outfit), transform, size))
        if flip_coin(0.1):
            labels[self.draw_neighbor(canvas, torso_center, scale) > 127] = 0
        if flip_coin(0.3):
            net_top = random.uniform(-NET_DEPTH_METERS * pixels_per_meter, height / 2)
            labels[draw_net(canvas, net_top, pixels_per_meter * random.uniform(1, 1.4)) > 127] = 0

        reduction = min(sample_log_uniform(*VIDEO_RESOLUTION_RANGE) / pixels_per_meter, 1)
        recorded = simulate_camera(resize_image(canvas, reduction * width, reduction * height))
        return Sample(
            image=resize_image(recorded, width, height),
            number=outfit.number,
            legibility=measure_legibility(labels, outfit, pixels_per_meter),
            keypoints=(figure.keypoints @ transform[:, :2].T + transform[:, 2]).astype(np.float32),
        )

    def draw_neighbor(self, canvas: Image, torso_center: Array, scale: float) -> Image:
        """Draws another player beside torso_center, and returns that player's mask."""
        neighbor = self.subjects.sample_item()
        offset_meters = np.array([random.choice([-1, 1]) * random.uniform(0.24, 0.5), random.gauss(0.05, 0.25)])
        position = torso_center + scale * PIXELS_PER_METER * offset_meters
        transform = sample_transform(neighbor.patch_center, position, scale)
        sprite = neighbor.figure.render_sprite(self.outfits.sample_item())
        sprite = cv2.warpAffine(sprite, transform, (canvas.shape[1], canvas.shape[0]))
        draw_sprite(canvas, sprite)
        return sprite[..., 3]
