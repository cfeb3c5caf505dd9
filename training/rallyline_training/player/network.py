"""An anchor-free detector with one output level."""

import torch
from torch import Tensor, nn

from rallyline_training.layers import (
    ConvNormReLU,
    Network,
    Signature,
    Stage,
    double_resolution,
    to_channels_first,
    upsample_to,
)

STRIDE = 8


class PlayerNetwork(Network):
    signature = Signature(
        input_name="image",
        input_shape=(1, 256, 256, 3),
        output_names=("confidence", "distances"),
        dynamic_axes={
            "image": {0: "batch", 1: "height", 2: "width"},
            "confidence": {0: "batch", 2: "rows", 3: "columns"},
            "distances": {0: "batch", 2: "rows", 3: "columns"},
        },
    )

    def __init__(self) -> None:
        super().__init__()
        self.fine = nn.Sequential(ConvNormReLU(3, 32, kernel_size=6, stride=4), Stage(32, 48, 1))
        self.middle = Stage(48, 80, 2)
        self.coarse = nn.Sequential(Stage(80, 112, 2), ConvNormReLU(112, 80, kernel_size=1))
        self.neck = ConvNormReLU(80, 48)
        output = nn.Conv2d(48, 5, 1)
        # Training starts from a low confidence and a box of a typical player's size.
        output.bias = nn.Parameter(torch.tensor([0.02, 12, 28, 12, 28]).log())
        self.head = nn.Sequential(ConvNormReLU(48, 48), ConvNormReLU(48, 48, kernel_size=1), output)

    def compute_maps(self, images: Tensor) -> tuple[Tensor, Tensor]:
        """Returns each cell's confidence logit, and its distances in pixels to the left, top, right and bottom edge."""
        fine = self.fine(to_channels_first(images) * (1 / 255) - 0.5)
        middle = self.middle(fine)
        context = self.neck(middle + upsample_to(self.coarse(middle), middle))
        logits, log_distances = self.head(fine + double_resolution(context)).split([1, 4], 1)
        return logits, log_distances.clamp(max=7).exp()

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor]:
        logits, distances = self.compute_maps(images)
        return logits.sigmoid(), distances
