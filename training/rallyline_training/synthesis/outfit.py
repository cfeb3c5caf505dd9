"""The texture of one person: shirt with its prints, shorts, skin, hair and shoes.

Columns run once around a body part, and rows along it. A texel is about 9 mm on the torso.
"""

import random
from dataclasses import dataclass

import cv2
import numpy as np

from rallyline_training.arrays import Array, Color, Image
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.imaging import draw_mask, resize_image
from rallyline_training.synthesis.sampling import (
    flip_coin,
    sample_brown,
    sample_color,
    sample_contrasting_color,
    sample_log_uniform,
    sample_noise,
)
from rallyline_training.synthesis.text import GLYPH_HEIGHT, MARGIN, render_random_logo, slant_mask, thicken_mask

TEXELS_PER_METER = 110
TEXTURE_WIDTH, TEXTURE_HEIGHT = 128, 176
FRONT_COLUMN, BACK_COLUMN = 32, 96
TORSO_ROWS, HEAD_ROWS, ARM_ROWS, LEG_ROWS = slice(0, 80), slice(80, 104), slice(104, 136), slice(136, 176)
# The values in Outfit.digit_labels of the left and right half of each number.
FRONT_LABELS, BACK_LABELS = (1, 2), (3, 4)
LABEL_COUNT = 5


@dataclass(frozen=True)
class Outfit:
    # Opaque RGBA.
    texture: Image
    number: int
    digit_labels: Image
    # The number of texels of each label. It is 0 where the shirt has no number.
    label_areas: Array


def sample_number() -> int:
    (numbers,) = random.choices([range(1, 10), range(10, 26), range(100)], weights=[30, 40, 30])
    return random.choice(numbers)


class ShirtPainter:
    """Paints one random design on the torso rows of a texture."""

    def __init__(self, assets: Assets, shirt: Image, color: Color) -> None:
        self.assets, self.shirt, self.color = assets, shirt, color
        self.ink = sample_contrasting_color(color)
        self.number = sample_number()
        self.number_layers = self.style_number()
        self.digit_labels = np.zeros(shirt.shape[:2], np.uint8)

    def style_number(self) -> list[tuple[Image, Color]]:
        """Returns the masks and colors of a solid, outlined or hollow number, from the bottom layer up."""
        is_hollow = flip_coin(0.33)
        spacing = random.randint(7, 14) if is_hollow else random.randint(3, 11)
        digits = self.assets.sample_font().render_text(str(self.number), spacing)
        is_bold = cv2.countNonZero(thicken_mask(digits, -1)) > 0.72 * cv2.countNonZero(digits)
        if flip_coin(0.08):
            digits = slant_mask(digits, random.uniform(0.1, 0.25))
        if is_hollow:
            interior = thicken_mask(digits, random.randint(0, 1) if is_bold else 2)
            return [(cv2.subtract(thicken_mask(interior, random.randint(2, 3)), interior), self.ink)]
        if flip_coin(0.3 if is_bold else 0.6):
            digits = thicken_mask(digits, -1 if is_bold else 1)
        if flip_coin(0.8):
            return [(digits, self.ink)]
        return [(thicken_mask(digits, random.randint(2, 4)), sample_contrasting_color(self.ink)), (digits, self.ink)]

    def paint_design(self) -> None:
        self.paint_pattern()
        has_number = flip_coin(0.88)
        self.paint_back(has_number)
        self.paint_front(has_number and flip_coin(0.88))

    def paint_pattern(self) -> None:
        height, width = self.shirt.shape[:2]
        accent = self.ink if flip_coin(0.5) else sample_color()
        if flip_coin(0.35):
            noise = sample_noise(width, height, random.randint(1, 28), random.randint(1, 16))
            blotches = ((noise - random.uniform(0, 1.2)) * sample_log_uniform(0.5, 8)).clip(0, 1)
            draw_mask(self.shirt, (blotches * random.uniform(40, 190)).astype(np.uint8), sample_color())
        if flip_coin(0.15):
            start, end = (0, random.randrange(height)), (width, random.randrange(height))
            cv2.line(self.shirt, start, end, sample_color(), random.randint(1, 7), cv2.LINE_AA)
        if flip_coin(0.4):
            thickness = random.randint(1, 12)
            for column in (0, width // 2, width):
                cv2.line(self.shirt, (column, 0), (column, height), accent, thickness)
        if flip_coin(0.4):
            self.shirt[: random.randint(2, 9)] = accent

    def paint_back(self, has_number: bool) -> None:
        height = sample_log_uniform(14, 29)
        row = height / 2 + random.uniform(12, 27)
        self.paint_main_print(has_number, BACK_COLUMN, row, height, BACK_LABELS)
        if flip_coin(0.6):
            self.paint_word(BACK_COLUMN, row - height / 2 - random.uniform(4, 7), random.uniform(3, 7))
        if flip_coin(0.3):
            self.paint_sponsor(BACK_COLUMN, row + height / 2 + random.uniform(6, 12))

    def paint_front(self, has_number: bool) -> None:
        height = sample_log_uniform(11, 21)
        is_off_center = height < 14 and flip_coin(0.2)
        column = FRONT_COLUMN + (random.choice([-9, 9]) if is_off_center else 0)
        row = random.uniform(19, 28) if is_off_center else random.uniform(23, 47)
        for side in (-1, 1):
            if not is_off_center and flip_coin(0.55):
                self.paint_logo(FRONT_COLUMN + 10 * side, random.uniform(12, 17), random.uniform(3, 7))
        self.paint_main_print(has_number, column, row, height, FRONT_LABELS)
        if row - height / 2 > 22 and flip_coin(0.75):
            self.paint_sponsor(FRONT_COLUMN, row - height / 2 - random.uniform(6, 10))
        if flip_coin(0.3):
            self.paint_sponsor(FRONT_COLUMN, row + height / 2 + random.uniform(6, 12))

    def paint_main_print(
        self, has_number: bool, column: float, row: float, height: float, labels: tuple[int, int]
    ) -> None:
        """Paints the number, or else often a print that a reader could mistake for one."""
        if has_number:
            self.paint_number(column, row, height, labels)
        elif flip_coin(0.35):
            self.paint_logo(column, row, height)
        elif flip_coin(0.5):
            self.paint_word(column, row, height / 2)

    def paint_number(self, column: float, row: float, height: float, labels: tuple[int, int]) -> None:
        mask_height, mask_width = self.number_layers[0][0].shape
        text_width, vertical_scale = mask_width - 2 * MARGIN, height / GLYPH_HEIGHT
        width = min(text_width * vertical_scale * random.uniform(0.65, 1.1), random.uniform(24, 32))
        for mask, color in self.number_layers:
            resized = resize_image(mask, mask_width * width / text_width, mask_height * vertical_scale)
            self.paint_centered(resized, color, column, row)
        top, bottom = round(row - height / 2), round(row + height / 2)
        left, middle, right = round(column - width / 2), round(column), round(column + width / 2)
        self.digit_labels[top:bottom, min(left, middle - 1) : middle] = labels[0]
        self.digit_labels[top:bottom, middle : max(right, middle + 1)] = labels[1]
        is_captain = flip_coin(0.07)
        if is_captain:
            self.shirt[bottom + 2 : bottom + 4, middle - 4 : middle + 4] = self.ink

    def paint_sponsor(self, column: float, row: float) -> None:
        if flip_coin(0.35):
            self.paint_logo(column, row, random.uniform(6, 11))
        else:
            self.paint_word(column, row, random.uniform(4, 10))

    def paint_word(self, column: float, row: float, height: float) -> None:
        mask = self.assets.sample_font().render_random_word()[::2, ::2]
        width = min(height * mask.shape[1] / mask.shape[0], random.uniform(18, 34))
        self.paint_centered(resize_image(mask, width, 1.3 * height), self.sample_print_color(), column, row)

    def paint_logo(self, column: float, row: float, height: float) -> None:
        mask = resize_image(render_random_logo(), height * random.uniform(0.9, 1.7), height)
        self.paint_centered(mask, self.sample_print_color(), column, row)

    def paint_centered(self, mask: Image, color: Color, column: float, row: float) -> None:
        draw_mask(self.shirt, mask, color, round(column - mask.shape[1] / 2), round(row - mask.shape[0] / 2))

    def sample_print_color(self) -> Color:
        return self.ink if flip_coin(0.65) else sample_color()


def paint_head(head: Image, skin: Color) -> None:
    hair = sample_brown(18, 60) if flip_coin(0.7) else sample_brown(60, 190)
    head[:] = skin
    head[: random.randint(13, 19)] = hair
    cv2.ellipse(head, (FRONT_COLUMN, 15), (random.randint(24, 38), random.randint(8, 11)), 0, 0, 360, skin, cv2.FILLED)
    shadow = np.add(skin, hair) / 2
    head[10:12, FRONT_COLUMN - 14 : FRONT_COLUMN - 3] = shadow
    head[10:12, FRONT_COLUMN + 3 : FRONT_COLUMN + 14] = shadow
    head[random.randint(15, 18) : 20, FRONT_COLUMN - 20 : FRONT_COLUMN + 20] = shadow


def paint_arm(arm: Image, skin: Color, shirt_color: Color) -> None:
    wrist_row = 26
    arm[:] = skin
    if flip_coin(0.15):
        arm[random.randint(6, 16) : wrist_row] = sample_color()
    sleeve_end = random.choice([0, random.randint(5, 9), random.randint(8, 13), random.choice([10, wrist_row])])
    arm[:sleeve_end] = shirt_color if flip_coin(0.85) else sample_color()
    if sleeve_end and flip_coin(0.3):
        arm[sleeve_end] = sample_color()


def paint_leg(leg: Image, skin: Color, shorts_color: Color) -> None:
    knee_row, ankle_row = 18, 33
    leg[:] = skin
    if flip_coin(0.6):
        leg[knee_row - random.randint(1, 4) : knee_row + random.randint(2, 6)] = sample_color()
    leg[ankle_row - random.randint(1, 9) :] = sample_color()
    leg[: ankle_row if flip_coin(0.15) else random.randint(6, 15)] = shorts_color
    leg[ankle_row:] = sample_color()


def sample_outfit(assets: Assets) -> Outfit:
    texture = np.empty((TEXTURE_HEIGHT, TEXTURE_WIDTH, 3), np.uint8)
    skin, shirt_color = sample_brown(150, 235) if flip_coin(0.75) else sample_brown(70, 150), sample_color()
    shorts_color = shirt_color if flip_coin(0.45) else sample_color()
    torso = texture[TORSO_ROWS]
    cv2.rectangle(torso, (0, 0), (TEXTURE_WIDTH, TORSO_ROWS.stop), shirt_color, cv2.FILLED)
    painter = ShirtPainter(assets, torso, shirt_color)
    painter.paint_design()
    cv2.ellipse(torso, (FRONT_COLUMN, 0), (9, random.randint(3, 9)), 0, 0, 360, skin, cv2.FILLED)
    torso[random.randint(58, 70) :] = shorts_color
    paint_head(texture[HEAD_ROWS], skin)
    paint_arm(texture[ARM_ROWS], skin, shirt_color)
    paint_leg(texture[LEG_ROWS], skin, shorts_color)
    label_areas = np.bincount(painter.digit_labels.ravel(), minlength=LABEL_COUNT)
    return Outfit(cv2.cvtColor(texture, cv2.COLOR_RGB2RGBA), painter.number, painter.digit_labels, label_areas)
