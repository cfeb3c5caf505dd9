import torch
from torch import nn
from torch.nn import functional

from rallyline_training.optimizer import Optimizer


def test_fits_a_convolution_to_a_teacher() -> None:
    teacher, student, inputs = nn.Conv2d(32, 32, 3), nn.Conv2d(32, 32, 3), torch.randn(4, 32, 12, 12)
    expected, optimizer, losses = teacher(inputs).detach(), Optimizer(student.parameters()), []

    for _ in range(60):
        student.zero_grad()
        losses.append(functional.mse_loss(student(inputs), expected))
        losses[-1].backward()
        optimizer.apply_gradients(learning_rate=5e-3)

    assert losses[-1] < 0.05 * losses[0]
