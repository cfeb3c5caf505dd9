"""A pose estimator locates the torso, and a reader classifies a patch of it."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from rallyline_training.layers import (
    ConvNormReLU,
    Network,
    Residual,
    Signature,
    Stage,
    double_resolution,
    to_channels_first,
)

CROP_WIDTH, CROP_HEIGHT = 128, 192
PATCH_SIZE = 48
KEYPOINT_COUNT = 9
SHOULDERS, HIPS = slice(1, 3), slice(5, 7)
# The size in crop pixels of one cell of the pose estimator's heatmaps.
CELL_SIZE = 16
# The class of the tens digit for a number below 10.
NO_TENS = 10


class PoseEstimator(nn.Module):
    cell_centers: Tensor

    def __init__(self) -> None:
        super().__init__()
        self.fine = nn.Sequential(
            ConvNormReLU(3, 16, stride=2), ConvNormReLU(16, 32, stride=2), ConvNormReLU(32, 32), Stage(32, 64, 1)
        )
        self.coarse = nn.Sequential(Stage(64, 96, 2), ConvNormReLU(96, 64, kernel_size=1))
        self.head = nn.Sequential(Residual(64), nn.Conv2d(64, 4 * KEYPOINT_COUNT, 1))
        cells = torch.cartesian_prod(torch.arange(CROP_HEIGHT // CELL_SIZE), torch.arange(CROP_WIDTH // CELL_SIZE))
        self.register_buffer("cell_centers", cells.flip(1).T + 0.5, persistent=False)

    def forward(self, crops: Tensor) -> Tensor:
        """Returns [batch, keypoint, 3]: x, y and the expected error, in crop pixels."""
        features = self.fine(functional.avg_pool2d(crops, 2) / 255 - 0.5)
        maps = self.head(features + double_resolution(self.coarse(features)))
        logits, offsets, errors = maps.reshape(-1, KEYPOINT_COUNT, 4, self.cell_centers.shape[1]).split([1, 2, 1], 2)
        heatmaps = logits.softmax(3)
        positions = CELL_SIZE * (heatmaps * (self.cell_centers + offsets)).sum(3)
        return torch.cat([positions, 0.5 + 8 * functional.softplus((heatmaps * errors).sum(3))], 2)


class PatchReader(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.encoder = nn.Sequential(
            ConvNormReLU(3, 32, kernel_size=5, stride=2),
            Residual(32),
            Stage(32, 64, 2),
            Stage(64, 112, 2),
            ConvNormReLU(112, 112, stride=2),
        )
        self.head = nn.Sequential(nn.Flatten(), nn.Linear(112 * 3 * 3, 192), nn.ReLU(), nn.Linear(192, 11 + 10 + 1))

    def forward(self, patches: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Returns the logits of the tens digit, the units digit and legibility."""
        deviations = (patches - patches.mean((2, 3), keepdim=True)) / 255
        contrast = deviations.abs().mean((1, 2, 3), keepdim=True)
        tens, units, legibility = self.head(self.encoder(deviations / (contrast + 0.03))).split([11, 10, 1], 1)
        return tens, units, legibility[:, 0]


def locate_patches(keypoints: Tensor) -> tuple[Tensor, Tensor]:
    """Returns the centers [batch, 2] and sides [batch, 1] of the squares to read, from keypoints in crop pixels."""
    shoulders = keypoints[:, SHOULDERS, :2]
    neck = shoulders.mean(1)
    spine = keypoints[:, HIPS, :2].mean(1) - neck
    spine_length = torch.linalg.vector_norm(spine, dim=1, keepdim=True)
    shoulder_width = torch.linalg.vector_norm(shoulders[:, 0] - shoulders[:, 1], dim=1, keepdim=True)
    sides = torch.maximum(0.88 * spine_length, 1.12 * shoulder_width)
    return neck + 0.42 * spine, sides.clamp(0.176 * CROP_HEIGHT, 0.64 * CROP_HEIGHT)


class JerseyNetwork(Network):
    signature = Signature(
        input_name="crops",
        input_shape=(2, CROP_HEIGHT, CROP_WIDTH, 3),
        output_names=("tens", "units", "legibility", "keypoints"),
        dynamic_axes={name: {0: "batch"} for name in ("crops", "tens", "units", "legibility", "keypoints")},
    )
    patch_offsets: Tensor
    crop_size: Tensor

    def __init__(self) -> None:
        super().__init__()
        self.pose = PoseEstimator()
        self.reader = PatchReader()
        steps = (torch.arange(PATCH_SIZE) + 0.5) / PATCH_SIZE - 0.5
        offsets = torch.stack(torch.meshgrid(steps, steps, indexing="xy"), 2)
        self.register_buffer("patch_offsets", offsets, persistent=False)
        self.register_buffer("crop_size", torch.tensor([CROP_WIDTH, CROP_HEIGHT]).float(), persistent=False)

    def forward(self, crops: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        pixels = to_channels_first(crops)
        keypoints = self.pose(pixels)
        centers, sides = locate_patches(keypoints)
        positions = centers[:, None, None] + sides[:, None, None] * self.patch_offsets
        grid = 2 * positions / self.crop_size - 1
        patches = functional.grid_sample(pixels, grid, padding_mode="border", align_corners=False)
        tens, units, legibility = self.reader(patches)
        return tens.softmax(1), units.softmax(1), legibility.sigmoid(), keypoints
