"""The four walls around a court, or the scenery of a beach, and the grain and reflections of the floor."""

import random

import cv2
import numpy as np

from rallyline_training.arrays import Array, Image
from rallyline_training.court.camera import FRAME_SIZE, Camera
from rallyline_training.court.geometry import map_texture
from rallyline_training.synthesis.imaging import resize_image, sample_color_matrix
from rallyline_training.synthesis.sampling import flip_coin, sample_color, sample_gray, sample_log_uniform, sample_noise

WALL_TEXELS_PER_METER = 20
WALL_WIDTH, WALL_HEIGHT = 32 * WALL_TEXELS_PER_METER, 12 * WALL_TEXELS_PER_METER
GRAIN_SIZE = 256
# The value of a grain texture that leaves a color unchanged.
NEUTRAL_GRAIN = 128


def draw_wall_row(wall: Image, bottom: float, width: float, height: float, spacing: float) -> None:
    """Draws equal rectangles along wall, whose first row is at the floor. Lengths are meters."""
    color = sample_color()
    for left in np.arange(-random.uniform(0, spacing), WALL_WIDTH / WALL_TEXELS_PER_METER, spacing):
        corners = (WALL_TEXELS_PER_METER * np.array([[left, bottom], [left + width, bottom + height]])).astype(int)
        cv2.rectangle(wall, corners[0].tolist(), corners[1].tolist(), color, cv2.FILLED)


def render_wall(picture: Image) -> Image:
    """Returns a texture of picture or of plain paint, with panelling, rails, pillars, doors and lamps."""
    height = WALL_HEIGHT * random.uniform(0.4, 1)
    tile = cv2.flip(resize_image(picture, height * picture.shape[1] / picture.shape[0], height), random.choice([0, -1]))
    tile = cv2.transform(tile[:, :WALL_WIDTH], sample_color_matrix())
    wall = cv2.copyMakeBorder(tile, 0, WALL_HEIGHT - len(tile), 0, WALL_WIDTH - tile.shape[1], cv2.BORDER_REFLECT)
    if flip_coin(0.25):
        paint = sample_gray(120, 225) if flip_coin(0.7) else sample_color()
        wall = cv2.transform(wall, np.column_stack([0.12 * np.eye(3), paint]))
    if flip_coin(0.5):
        draw_wall_row(wall, 0, random.uniform(2, 8), random.uniform(0.6, 3.2), 3)
    if flip_coin(0.3):
        draw_wall_row(wall, random.uniform(0.5, 5), 40, random.uniform(0, 0.15), 40)
    if flip_coin(0.3):
        draw_wall_row(wall, 0, sample_log_uniform(0.04, 0.7), random.uniform(2, 12), random.uniform(2, 8))
    for _ in range(random.randint(0, 3)):
        size = np.random.uniform(0.3, 2.3, 2)
        draw_wall_row(wall, random.choice([0, random.uniform(1, 6)]), size[0], size[1], random.uniform(3, 25))
    wall = cv2.convertScaleAbs(wall, alpha=sample_log_uniform(0.1, 0.6) if flip_coin(0.2) else 1)
    for _ in range(random.randint(-8, 14)):
        center = (random.randrange(WALL_WIDTH), random.randrange(WALL_HEIGHT // 2, WALL_HEIGHT))
        cv2.circle(wall, center, random.randint(3, 8), (255, 255, 255), cv2.FILLED)
    return wall


def render_wood_grain() -> Image:
    """Returns strips that run along x or y."""
    strips = sample_noise(GRAIN_SIZE, GRAIN_SIZE, *random.sample([random.randint(80, 200), random.randint(5, 40)], 2))
    return cv2.convertScaleAbs(strips, alpha=sample_log_uniform(0.7, 8), beta=NEUTRAL_GRAIN)


def render_sand_grain(picture: Image) -> Image:
    luma = cv2.cvtColor(resize_image(picture, GRAIN_SIZE, GRAIN_SIZE), cv2.COLOR_RGB2GRAY)
    gain = random.uniform(3, 16) / float(luma.std() + 1)
    return cv2.convertScaleAbs(luma, alpha=gain, beta=NEUTRAL_GRAIN - gain * float(luma.mean()))


def apply_grain(floor: Image, camera: Camera, grain: Image) -> Image:
    """Multiplies floor by grain and by uneven lighting."""
    rays = camera.cast_rays()
    positions = rays[..., :2] * camera.z / np.maximum(-rays[..., 2:], 0.02)
    # The grain repeats in mirror image, which cv2.remap computes slowly far outside the texture.
    texels = np.abs(positions * random.uniform(20, 50) % (2 * GRAIN_SIZE) - GRAIN_SIZE)
    lighting = 1 + random.uniform(0.01, 0.12) * sample_noise(*FRAME_SIZE, random.randint(2, 9), random.randint(3, 24))
    gains = cv2.multiply(map_texture(grain, texels), lighting, dtype=cv2.CV_8U)
    return cv2.multiply(floor, cv2.cvtColor(gains, cv2.COLOR_GRAY2RGB), scale=1 / NEUTRAL_GRAIN)


def add_walls(floor: Image, camera: Camera, half_size: Array, wall: Image, gloss: float) -> Image:
    """half_size holds the x and y of a corner of the room. gloss is the floor's reflectance at a grazing angle."""
    rays = camera.cast_rays()
    wall_offsets = half_size - np.sign(rays[..., :2]) * (camera.x, camera.y)
    ranges = wall_offsets / (np.abs(rays[..., :2]) + 1e-6)
    hits = np.add((camera.x, camera.y, camera.z), rays * np.minimum(ranges[..., :1], ranges[..., 1:]))
    # A ray that meets the floor first hits the wall below it, at the mirror image of the point that it reflects.
    heights = hits[..., 2]
    frame = map_texture(wall, WALL_TEXELS_PER_METER * np.abs(np.dstack([hits[..., 0] + hits[..., 1], heights])))

    blur_size = (random.randint(2, 8), random.randint(5, 45))
    slopes = np.abs(rays[..., 2]) / np.hypot(rays[..., 0], rays[..., 1])
    reflectances = cv2.resize((gloss * np.exp(-2.5 * slopes)).astype(np.float32), FRAME_SIZE)
    floor = cv2.blendLinear(cv2.blur(frame, blur_size), floor, reflectances, 1 - reflectances)
    is_floor = cv2.resize(heights.astype(np.float32), FRAME_SIZE) < 0
    return cv2.copyTo(floor, is_floor.astype(np.uint8), frame)
