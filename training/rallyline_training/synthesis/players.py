"""Small sprites of players, for scenes that show several."""

import random
from functools import partial

import cv2

from rallyline_training.arrays import Array, Sprite
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.figure import PIXELS_PER_METER, sample_figure
from rallyline_training.synthesis.imaging import apply_motion_blur, resize_image
from rallyline_training.synthesis.outfit import Outfit, sample_outfit
from rallyline_training.synthesis.sampling import Pool, flip_coin, sample_vector

PLAYER_HEIGHT_METERS = 1.8
BLUR_MARGIN = 3


class PlayerRenderer:
    def __init__(self, assets: Assets) -> None:
        self.figures = Pool(sample_figure, reuse_count=40)
        self.outfits = Pool(partial(sample_outfit, assets), reuse_count=20)

    def render_player(self, standing_height: float, outfit: Outfit | None = None) -> tuple[Sprite, Array]:
        """Returns a player in a random posture, and the box in the sprite's pixels. outfit defaults to a random one."""
        figure = self.figures.sample_item()
        scale = standing_height / (PLAYER_HEIGHT_METERS * PIXELS_PER_METER)
        sprite = figure.render_sprite(outfit or self.outfits.sample_item())
        sprite = resize_image(sprite, scale * sprite.shape[1], scale * sprite.shape[0])
        sprite = cv2.copyMakeBorder(sprite, BLUR_MARGIN, BLUR_MARGIN, BLUR_MARGIN, BLUR_MARGIN, cv2.BORDER_CONSTANT)
        # Sharp edges would distinguish a synthetic player from the photograph behind.
        sprite = cv2.GaussianBlur(sprite, (5, 5), random.uniform(0.4, 0.9))
        if flip_coin(0.3):
            sprite = apply_motion_blur(sprite, sample_vector(1.5, 4))
        return sprite, scale * figure.box + BLUR_MARGIN
