"""The base class and the layers that the networks share."""

from dataclasses import dataclass, field
from typing import ClassVar

from torch import Tensor, nn
from torch.nn import functional


@dataclass(frozen=True)
class Signature:
    """The tensors of an exported network. The server refers to them by name."""

    input_name: str
    input_shape: tuple[int, ...]
    output_names: tuple[str, ...]
    dynamic_axes: dict[str, dict[int, str]] = field(default_factory=dict)


class Network(nn.Module):
    """A module whose forward method maps one uint8 tensor to the outputs of signature."""

    signature: ClassVar[Signature]


class ConvNorm(nn.Sequential):
    """A convolution with batch normalization. It divides the height and width by stride, rounding up."""

    def __init__(self, input_channels: int, output_channels: int, kernel_size: int = 3, stride: int = 1) -> None:
        padding = (kernel_size - stride + 1) // 2
        super().__init__(
            nn.Conv2d(input_channels, output_channels, kernel_size, stride, padding, bias=False),
            nn.BatchNorm2d(output_channels, momentum=0.03),
        )


class ConvNormReLU(ConvNorm):
    def __init__(self, input_channels: int, output_channels: int, kernel_size: int = 3, stride: int = 1) -> None:
        super().__init__(input_channels, output_channels, kernel_size, stride)
        self.append(nn.ReLU(inplace=True))


class Residual(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        self.first = ConvNormReLU(channels, channels)
        self.second = ConvNorm(channels, channels)

    def forward(self, features: Tensor) -> Tensor:
        return functional.relu(features + self.second(self.first(features)), inplace=True)


class Stage(nn.Sequential):
    """Halves the resolution, then applies residual_count residual blocks."""

    def __init__(self, input_channels: int, output_channels: int, residual_count: int) -> None:
        super().__init__(ConvNormReLU(input_channels, output_channels, stride=2))
        self.extend(Residual(output_channels) for _ in range(residual_count))


def upsample_to(coarse: Tensor, fine: Tensor) -> Tensor:
    """Doubles the resolution of coarse, and drops the last row or column where fine has an odd size."""
    return double_resolution(coarse)[:, :, : fine.shape[2], : fine.shape[3]]


def double_resolution(features: Tensor) -> Tensor:
    return functional.interpolate(features, scale_factor=2.0)


def to_channels_first(images: Tensor) -> Tensor:
    """Converts uint8 [batch, height, width, 3] to float [batch, 3, height, width], still from 0 to 255."""
    return images.permute(0, 3, 1, 2).float()
