"""Muon for convolution kernels. torch.optim.Muon accepts only matrices, and needs fast bfloat16."""

from collections.abc import Iterable

import torch
from torch import Tensor, nn

MOMENTUM = 0.94
WEIGHT_DECAY = 0.05
# Smaller tensors are biases, normalizations, stems and output layers, which Adam trains better.
MIN_MUON_SIZE = 4608
# The root mean square of a typical Adam update. Matching it lets both optimizers share a learning rate.
UPDATE_RMS = 0.2


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Moves all singular values of matrix close to 1 by a quintic Newton-Schulz iteration."""
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    matrix = matrix / (torch.linalg.matrix_norm(matrix) + 1e-12)
    for _ in range(5):
        gram = matrix @ matrix.T
        matrix = 3.4445 * matrix + (2.0315 * gram @ gram - 4.775 * gram) @ matrix
    return matrix


class Optimizer:
    """Updates large weights with Muon and all other parameters with Adam."""

    def __init__(self, parameters: Iterable[nn.Parameter]) -> None:
        trainable = [parameter for parameter in parameters if parameter.requires_grad]
        self.momenta = {weight: torch.zeros_like(weight) for weight in trainable if weight.numel() >= MIN_MUON_SIZE}
        self.adam = torch.optim.Adam([parameter for parameter in trainable if parameter not in self.momenta])

    @torch.no_grad()
    def apply_gradients(self, learning_rate: float) -> None:
        self.adam.param_groups[0]["lr"] = learning_rate
        self.adam.step()
        for weight, momentum in self.momenta.items():
            assert weight.grad is not None
            momentum.lerp_(weight.grad, 1 - MOMENTUM)
            direction = orthogonalize_matrix(weight.grad.lerp(momentum, MOMENTUM).flatten(1))
            step_size = learning_rate * UPDATE_RMS * max(direction.shape) ** 0.5
            weight.mul_(1 - learning_rate * WEIGHT_DECAY).sub_(direction.reshape(weight.shape), alpha=step_size)
