"""A U-Net with self-attention at its lowest resolution. It works on the frame at half size."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from rallyline_training.layers import ConvNormReLU, Network, Residual, Signature, Stage, to_channels_first

FRAME_WIDTH, FRAME_HEIGHT = 640, 360
# The size in frame pixels of one cell of the keypoint heatmaps, and of the line maps.
KEYPOINT_STRIDE, LINE_STRIDE = 8, 4
# There are two sets of 12 keypoints: one for a camera behind an end line, and one for a camera at the side.
KEYPOINT_COUNT = 24
# Sideline, end line, attack line, center line, top of the net, and the court's area.
LINE_MAP_COUNT = 6
# Whether there is a court, whether it is a beach court, and whether the camera is at the side.
SCENE_FLAG_COUNT = 3
# The keypoint that each keypoint becomes in the mirrored frame.
MIRRORED_KEYPOINTS = [1, 0, 3, 2, 5, 4, 7, 6, 9, 8, 11, 10, 20, 21, 18, 19, 16, 17, 14, 15, 12, 13, 22, 23]
# A keypoint is the mean of its heatmap within this many frame pixels of the maximum.
PEAK_RADIUS = 19
TOKEN_CHANNELS, TOKEN_GRID = 64, (12, 20)
TOKEN_COUNT = TOKEN_GRID[0] * TOKEN_GRID[1]


class TransformerBlock(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.attention_norm = nn.LayerNorm(TOKEN_CHANNELS)
        self.attention_input = nn.Linear(TOKEN_CHANNELS, 3 * TOKEN_CHANNELS, bias=False)
        self.attention_output = nn.Linear(TOKEN_CHANNELS, TOKEN_CHANNELS, bias=False)
        self.perceptron = nn.Sequential(
            nn.LayerNorm(TOKEN_CHANNELS),
            nn.Linear(TOKEN_CHANNELS, 2 * TOKEN_CHANNELS),
            nn.ReLU(),
            nn.Linear(2 * TOKEN_CHANNELS, TOKEN_CHANNELS, bias=False),
        )

    def forward(self, tokens: Tensor) -> Tensor:
        head_count = 2
        projected = self.attention_input(self.attention_norm(tokens))
        heads = projected.reshape(-1, TOKEN_COUNT, 3 * head_count, TOKEN_CHANNELS // head_count).transpose(1, 2)
        attended = functional.scaled_dot_product_attention(*heads.split(head_count, 1))
        tokens = tokens + self.attention_output(attended.transpose(1, 2).flatten(2))
        return torch.add(tokens, self.perceptron(tokens))


def emphasize_lines(images: Tensor) -> Tensor:
    """Compresses the contrast within each block of 4 by 4 pixels, so that faint lines resemble strong ones."""
    block_means = functional.interpolate(functional.avg_pool2d(images, 4), scale_factor=4.0)
    contrast = images - block_means
    return contrast * (contrast.abs() + 4).rsqrt() + (block_means - 120) / 48


def build_upsampling_matrix(length: int) -> Tensor:
    """Returns the matrix that doubles length rows bicubically. ONNX Runtime's own bicubic resize is far slower."""
    return functional.interpolate(torch.eye(length)[None, None], (2 * length, length), mode="bicubic")[0, 0]


class CourtNetwork(Network):
    signature = Signature("image", (1, FRAME_HEIGHT, FRAME_WIDTH, 3), ("keypoints", "lines", "scene"))
    cell_centers: Tensor
    row_upsampling: Tensor
    column_upsampling: Tensor

    def __init__(self) -> None:
        super().__init__()
        self.token_positions = nn.Parameter(0.5 * torch.randn(1, TOKEN_COUNT, TOKEN_CHANNELS))
        self.fine = nn.Sequential(nn.PixelUnshuffle(4), ConvNormReLU(48, 32, kernel_size=1), ConvNormReLU(32, 32))
        self.middle = Stage(32, 48, 1)
        self.coarse = Stage(48, TOKEN_CHANNELS, 1)
        self.transformer = nn.Sequential(*(TransformerBlock() for _ in range(3)), nn.LayerNorm(TOKEN_CHANNELS))
        self.middle_projection = nn.Conv2d(TOKEN_CHANNELS, 48, 1, bias=False)
        self.fine_projection = nn.Conv2d(48, 32, 1, bias=False)
        self.middle_decoder = Residual(48)
        self.fine_decoder = ConvNormReLU(32, 32)
        self.line_head = nn.Conv2d(32, 4 * LINE_MAP_COUNT, 1)
        # Training starts from a low probability of a line.
        self.line_head.bias = nn.Parameter(torch.full((4 * LINE_MAP_COUNT,), -4.0))
        self.keypoint_head = nn.Conv2d(32, KEYPOINT_COUNT, 1, bias=False)
        self.flag_head = nn.Linear(TOKEN_CHANNELS, SCENE_FLAG_COUNT + KEYPOINT_COUNT)
        rows, columns = torch.arange(FRAME_HEIGHT // KEYPOINT_STRIDE), torch.arange(FRAME_WIDTH // KEYPOINT_STRIDE)
        cell_centers = KEYPOINT_STRIDE * (torch.cartesian_prod(rows, columns).flip(1).T + 0.5)
        self.register_buffer("cell_centers", cell_centers, persistent=False)
        row_count, column_count = FRAME_HEIGHT // LINE_STRIDE, FRAME_WIDTH // LINE_STRIDE
        self.register_buffer("row_upsampling", build_upsampling_matrix(row_count), persistent=False)
        self.register_buffer("column_upsampling", build_upsampling_matrix(column_count).T, persistent=False)

    def compute_logits(self, frames: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        """Returns the logits of the line maps, the keypoint heatmaps, the scene flags and the keypoints' visibility."""
        fine = self.fine(emphasize_lines(functional.avg_pool2d(to_channels_first(frames), 2)))
        middle = self.middle(fine)
        tokens = self.transformer(self.coarse(middle).flatten(2).transpose(1, 2) + self.token_positions)
        context = self.middle_projection(tokens.transpose(1, 2).reshape(-1, TOKEN_CHANNELS, *TOKEN_GRID))
        middle = self.middle_decoder(middle + functional.interpolate(context, middle.shape[2:]))
        fine = self.fine_decoder(fine + functional.interpolate(self.fine_projection(middle), fine.shape[2:]))
        scene, visibility = self.flag_head(tokens.mean(1)).split([SCENE_FLAG_COUNT, KEYPOINT_COUNT], 1)
        return functional.pixel_shuffle(self.line_head(fine), 2), self.keypoint_head(fine), scene, visibility

    def forward(self, frame: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Averages the logits of one frame and of its mirror image."""
        lines, heatmaps, scene, visibility = self.compute_logits(torch.cat([frame, frame.flip(2)]))
        lines = (lines[:1] + lines[1:].flip(3)) / 2
        heatmaps = (heatmaps[0] + heatmaps[1][MIRRORED_KEYPOINTS].flip(2)) / 2
        visibility = (visibility[0] + visibility[1][MIRRORED_KEYPOINTS]) / 2
        keypoints = torch.cat([self.locate_peaks(heatmaps), visibility.sigmoid()[:, None]], 1)
        lines = self.row_upsampling @ lines @ self.column_upsampling
        return keypoints.reshape(2, KEYPOINT_COUNT // 2, 4), lines[0].sigmoid(), scene.mean(0).sigmoid()

    def locate_peaks(self, heatmap_logits: Tensor) -> Tensor:
        """Returns each heatmap's x and y in frame pixels, and the probability that the keypoint is near there."""
        probabilities = heatmap_logits.flatten(1).softmax(1)
        offsets = self.cell_centers[:, None] - self.cell_centers[:, probabilities.argmax(1), None]
        near_peak = probabilities * (offsets.square().sum(0) < PEAK_RADIUS**2)
        peak_probabilities = near_peak.sum(1, keepdim=True)
        return torch.cat([near_peak @ self.cell_centers.T / peak_probabilities, peak_probabilities], 1)
