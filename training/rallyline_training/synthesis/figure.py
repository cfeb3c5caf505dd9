"""Rasterizes a body into texture coordinates and shading, so that applying an outfit costs only one lookup."""

import random
from dataclasses import dataclass

import cv2
import numpy as np

from rallyline_training.arrays import Array, Image, Sprite
from rallyline_training.synthesis.body import Tube, sample_body
from rallyline_training.synthesis.outfit import ARM_ROWS, TEXTURE_WIDTH, TORSO_ROWS, Outfit
from rallyline_training.synthesis.sampling import flip_coin, sample_noise

PIXELS_PER_METER = 100
RING_ANGLES = np.linspace(0, 2 * np.pi, 13)
# The value of Figure.shading that leaves a color unchanged.
NEUTRAL_SHADING = 128
# A texture coordinate outside every texture, which cv2.remap turns into a transparent pixel.
BACKGROUND_COORDINATE = -8
# The columns of a vertex.
POSITION, NORMAL, TEXTURE_COORDINATES = slice(0, 3), slice(3, 6), slice(6, 8)


@dataclass(frozen=True)
class Figure:
    """A body seen from one direction, cropped to its outline. keypoints and box are in pixels."""

    texture_coordinates: Array
    shading: Image
    keypoints: Array
    # Left, top, right and bottom. It omits arms above the head, so that a player's height is steady along a track.
    box: Array

    def render_sprite(self, outfit: Outfit) -> Sprite:
        colors = self.map_texture(outfit.texture, cv2.INTER_LINEAR)
        return cv2.multiply(colors, self.shading, scale=1 / NEUTRAL_SHADING)

    def map_texture(self, texture: Image, interpolation: int) -> Image:
        return cv2.remap(texture, self.texture_coordinates[0], self.texture_coordinates[1], interpolation)


def normalize_vectors(vectors: Array) -> Array:
    return np.asarray(vectors / (np.linalg.norm(vectors, axis=-1, keepdims=True) + 1e-9))


def triangulate_tube(tube: Tube) -> Array:
    """Returns [triangle, 3, 8]: the position, normal and texture coordinates of each vertex."""
    tangents = normalize_vectors(np.gradient(tube.centers, axis=0))
    lateral = normalize_vectors(tube.lateral_axis - tangents * (tangents @ tube.lateral_axis)[:, None])
    ring_axes = np.stack([lateral, np.cross(tangents, lateral)], axis=1) * tube.radii[..., None]
    cosines, sines = np.cos(RING_ANGLES), np.sin(RING_ANGLES)
    positions = tube.centers[:, None] + np.column_stack([-cosines, sines]) @ ring_axes
    normals = np.cross(np.gradient(positions, axis=0), np.column_stack([sines, cosines]) @ ring_axes)

    lengths = np.linalg.norm(np.diff(tube.centers, axis=0, prepend=tube.centers[:1]), axis=1).cumsum()
    rows = np.interp(lengths, [0, lengths[-1]], [tube.texture_rows.start, tube.texture_rows.stop - 1])
    columns = np.linspace(0, TEXTURE_WIDTH - 1, len(RING_ANGLES))
    grid = np.dstack([positions, normalize_vectors(normals), *np.meshgrid(columns, rows)])
    upper = np.stack([grid[:-1, :-1], grid[:-1, 1:], grid[1:, :-1]], axis=2)
    lower = np.stack([grid[:-1, 1:], grid[1:, 1:], grid[1:, :-1]], axis=2)
    return np.concatenate([upper, lower]).reshape(-1, 3, grid.shape[2])


def rasterize_triangles(triangles: Array, width: int, height: int) -> tuple[Array, Array]:
    """Returns the mask of covered pixels and their interpolated vertices. Positions are x, y in pixels and nearness."""
    homogeneous = np.dstack([triangles[..., :2], np.ones(triangles.shape[:2])])
    front_indices = np.flatnonzero(np.linalg.det(homogeneous) > 0.01)
    order = front_indices[triangles[front_indices, :, 2].sum(axis=1).argsort()]
    triangle_map, fraction_bits = np.full((height, width), -1, np.int32), 4
    for index, corners in enumerate((triangles[order, :, :2] * 2**fraction_bits).astype(np.int32, order="C")):
        cv2.fillConvexPoly(triangle_map, corners, index, cv2.LINE_8, fraction_bits)

    is_covered = triangle_map >= 0
    rows, columns = np.nonzero(is_covered)
    indices, pixels = triangle_map[is_covered], np.column_stack([columns, rows, np.ones(len(rows))])
    weights = np.einsum("pi,pij->pj", pixels, np.linalg.inv(homogeneous[order])[indices]).clip(min=0)
    weights /= weights.sum(axis=1, keepdims=True)
    return is_covered, np.einsum("pi,pij->pj", weights, triangles[order][indices])


def sample_view_rotation() -> Array:
    """Favors views of the chest and the back, which a camera behind the end line sees most."""
    yaw = random.gauss(random.choice([0, np.pi]), 0.5) if flip_coin(0.55) else random.uniform(0, 2 * np.pi)
    pitch = random.triangular(-0.1, 0.6, 0.1)
    return np.asarray(cv2.Rodrigues(np.array([pitch, 0, 0]))[0] @ cv2.Rodrigues(np.array([0, yaw, 0]))[0])


def sample_folds(width: int, height: int) -> Array:
    """Returns noise that is stretched in a random direction, like the folds of cloth."""
    size = max(width, height)
    rotation = cv2.getRotationMatrix2D((size / 2, size / 2), random.gauss(0, 40), 1)
    streaks = sample_noise(size, size, size // random.randint(3, 8), size // random.randint(12, 30))
    return cv2.warpAffine(streaks, rotation, (width, height), borderMode=cv2.BORDER_REFLECT)


def sample_brightness(normals: Array) -> Array:
    light = normalize_vectors(np.array([random.gauss(0, 0.5), 1, random.uniform(0, 1)]))
    contrast = random.uniform(0.25, 0.75)
    return np.asarray(0.95 - 0.35 * contrast + contrast * (normals @ light).clip(min=-0.35))


def sample_figure() -> Figure:
    body, rotation = sample_body(), sample_view_rotation()
    projection = rotation.T * [PIXELS_PER_METER, -PIXELS_PER_METER, 1]
    triangles = np.concatenate([triangulate_tube(tube) for tube in body.tubes])
    positions = triangles[..., POSITION] @ projection
    origin = positions.min(axis=(0, 1))
    triangles[..., POSITION] = positions - origin
    width, height = (int(extent) + 2 for extent in triangles[..., :2].max(axis=(0, 1)))
    is_covered, vertices = rasterize_triangles(triangles, width, height)

    texture_columns, texture_rows = vertices[:, TEXTURE_COORDINATES].T
    is_torso = texture_rows < TORSO_ROWS.stop - 1
    folds = sample_folds(width, height)[is_covered] * np.where(is_torso, 1, 0.6)
    coordinates = np.full((2, height, width), BACKGROUND_COORDINATE, np.float32)
    coordinates[0][is_covered] = (texture_columns + random.uniform(0, 0.7) * folds).clip(0, TEXTURE_WIDTH - 1)
    coordinates[1][is_covered] = texture_rows

    brightness = sample_brightness(vertices[:, NORMAL] @ rotation.T) * (1 + random.uniform(0.02, 0.12) * folds)
    shading = np.full((height, width, 4), NEUTRAL_SHADING, np.uint8)
    shading[is_covered, :3] = (NEUTRAL_SHADING * brightness[:, None]).clip(0, 255)

    is_arm = (texture_rows > ARM_ROWS.start - 0.5) & (texture_rows < ARM_ROWS.stop - 0.5)
    top = np.nonzero(is_covered)[0][~is_arm].min()
    keypoints = (body.keypoints @ projection - origin)[:, :2]
    return Figure(coordinates, shading, keypoints, np.array([0.0, top, width - 1, height - 1]))
