"""Encodes each frame with shared weights, fuses the frames at a low resolution, and decodes each frame again.

The frames are separate branches rather than a batch, because ONNX Runtime then needs no layout conversions.
"""

import torch
from torch import Tensor, nn
from torch.nn import functional

from rallyline_training.layers import ConvNorm, ConvNormReLU, Network, Signature, double_resolution, upsample_to

FRAME_COUNT = 9
STRIDE = 8
FRAME_CHANNELS, WINDOW_CHANNELS = 32, 64


class MotionStem(nn.Module):
    """Convolves each frame together with its difference from the mean of the window."""

    def __init__(self) -> None:
        super().__init__()
        self.weight = nn.Parameter(0.1 * torch.randn(16, 2, 5, 5))
        self.bias = nn.Parameter(torch.zeros(16))

    def forward(self, frames: list[Tensor]) -> list[Tensor]:
        # Convolution is linear, so the term of the mean is computed once for all frames.
        difference_kernel = self.weight[:, 1:] / 32
        frame_kernel = self.weight[:, :1] / 256 + difference_kernel
        total = sum(frames[1:], start=frames[0])
        mean_term = functional.conv2d(total, difference_kernel / -FRAME_COUNT, self.bias, stride=4, padding=1)
        return [(functional.conv2d(frame, frame_kernel, stride=4, padding=1) + mean_term).relu() for frame in frames]


class BallNetwork(Network):
    signature = Signature(
        input_name="frames",
        input_shape=(1, FRAME_COUNT, 128, 160),
        output_names=("grid",),
        dynamic_axes={"frames": {2: "height", 3: "width"}, "grid": {2: "rows", 3: "columns"}},
    )

    def __init__(self) -> None:
        super().__init__()
        self.stem = MotionStem()
        self.fine = nn.Sequential(
            ConvNormReLU(16, FRAME_CHANNELS, stride=2),
            nn.Conv2d(FRAME_CHANNELS, FRAME_CHANNELS, 3, padding=1, groups=FRAME_CHANNELS, bias=False),
            ConvNormReLU(FRAME_CHANNELS, FRAME_CHANNELS, kernel_size=1),
        )
        self.coarse = ConvNormReLU(FRAME_CHANNELS, FRAME_CHANNELS, stride=2)
        self.fusion = nn.Sequential(
            ConvNormReLU(FRAME_COUNT * FRAME_CHANNELS, WINDOW_CHANNELS, kernel_size=1),
            ConvNormReLU(WINDOW_CHANNELS, WINDOW_CHANNELS),
        )
        self.context = nn.Sequential(
            ConvNormReLU(WINDOW_CHANNELS, 96, stride=2), ConvNormReLU(96, 96), ConvNormReLU(96, WINDOW_CHANNELS)
        )
        self.neck = ConvNormReLU(WINDOW_CHANNELS, WINDOW_CHANNELS)
        self.projections = nn.ModuleList(nn.Conv2d(WINDOW_CHANNELS, FRAME_CHANNELS, 1) for _ in range(FRAME_COUNT))
        self.decoder = ConvNorm(FRAME_CHANNELS, FRAME_CHANNELS)
        self.head = nn.Conv2d(FRAME_CHANNELS, 4, 1)
        # Training starts from a low confidence, the center of the cell and a radius of about 4 pixels.
        self.head.bias = nn.Parameter(torch.tensor([-6, 0.5, 0.5, 1.4]))

    def compute_maps(self, windows: Tensor) -> list[Tensor]:
        """Returns four channels for each frame: confidence logit, x and y offset in cells, and log radius in pixels."""
        # The stem's output takes the memory format of its input, and any other format halves the training speed.
        frames = [frame.to(dtype=torch.float32, memory_format=torch.channels_last) for frame in windows.split(1, 1)]
        fine = [self.fine(features) for features in self.stem(frames)]
        coarse = [self.coarse(features) for features in fine]
        fused = self.fusion(torch.cat(coarse, 1))
        fused = self.neck(fused + upsample_to(self.context(fused), fused))
        maps = []
        for index, projection in enumerate(self.projections):
            decoded = self.decoder((projection(fused) + coarse[index]).relu())
            maps.append(self.head((fine[index] + double_resolution(decoded)).relu()))
        return maps

    def forward(self, windows: Tensor) -> Tensor:
        channels = []
        for frame_maps in self.compute_maps(windows):
            logits, offsets, log_radii = frame_maps.split([1, 2, 1], 1)
            channels.extend([logits.sigmoid(), offsets, log_radii.exp()])
        return torch.cat(channels, 1)
