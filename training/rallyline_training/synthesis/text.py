"""Masks of numbers, words and logos."""

import random
import string
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

import cv2
import numpy as np
import PIL.Image
from PIL import ImageDraw, ImageFont

from rallyline_training.arrays import Image
from rallyline_training.synthesis.sampling import flip_coin

GLYPH_HEIGHT = 48
# The empty border of a text mask, which leaves room for outlines and slant.
MARGIN = 8


@dataclass
class Font:
    path: Path

    @cached_property
    def glyphs(self) -> dict[str, Image]:
        """The mask of each digit and capital letter, with a margin above and below only."""
        _, top, _, bottom = ImageFont.truetype(self.path, 100).getbbox("0")
        face = ImageFont.truetype(self.path, 100 * GLYPH_HEIGHT / (bottom - top))
        glyphs = {}
        for character in string.digits + string.ascii_uppercase:
            canvas = PIL.Image.new("L", (3 * GLYPH_HEIGHT, GLYPH_HEIGHT + 2 * MARGIN))
            ImageDraw.Draw(canvas).text((MARGIN, MARGIN + GLYPH_HEIGHT), character, fill=255, font=face, anchor="ls")
            mask = np.array(canvas)
            left, _, width, _ = cv2.boundingRect(mask)
            glyphs[character] = mask[:, left : left + width]
        return glyphs

    def render_text(self, text: str, spacing: int = 5) -> Image:
        glyphs = [self.glyphs[character] for character in text]
        width = sum(glyph.shape[1] + spacing for glyph in glyphs) - spacing
        mask, left = np.zeros((GLYPH_HEIGHT + 2 * MARGIN, width + 2 * MARGIN), np.uint8), MARGIN
        for glyph in glyphs:
            mask[:, left : left + glyph.shape[1]] = glyph
            left += glyph.shape[1] + spacing
        return mask

    def render_random_word(self) -> Image:
        return self.render_text("".join(random.choices(string.ascii_uppercase, k=random.randint(3, 10))))


def thicken_mask(mask: Image, radius: int) -> Image:
    """Moves the edges of mask outwards by radius pixels, or inwards if radius is negative."""
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * abs(radius) + 1, 2 * abs(radius) + 1))
    return cv2.dilate(mask, kernel) if radius > 0 else cv2.erode(mask, kernel)


def slant_mask(mask: Image, slope: float) -> Image:
    height, width = mask.shape
    return cv2.warpAffine(mask, np.array([[1, -slope, slope * height / 2], [0, 1, 0]]), (width, height))


def render_random_logo() -> Image:
    size = 32
    mask = np.zeros((size, size), np.uint8)
    if flip_coin(0.4):
        cv2.circle(mask, (size // 2, size // 2), size // 2 - 1, 255, cv2.FILLED)
    for _ in range(random.randint(1, 3)):
        corners = np.random.randint(0, size, (random.randint(3, 6), 2)).astype(np.int32)
        mask ^= cv2.fillPoly(np.zeros_like(mask), [corners], 255).astype(np.uint8)
    return mask
