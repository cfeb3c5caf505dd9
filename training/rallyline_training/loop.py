"""The training loop. Its schedule follows the clock, so a run ends on time on any machine."""

import copy
import logging
import time
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from statistics import fmean
from typing import Any

import torch
from torch import nn
from torch.utils.data import DataLoader, IterableDataset

from rallyline_training.export import export_network
from rallyline_training.optimizer import Optimizer
from rallyline_training.task import Batch, Task

WARMUP_STEP_COUNT = 50
# The final fraction of the run, over which the learning rate falls linearly to zero.
DECAY_FRACTION = 0.75
MAX_GRADIENT_NORM = 5.0
# The exported weights are a moving average over about this many steps.
AVERAGED_STEP_COUNT = 100
CHECKPOINT_INTERVAL_SECONDS = 120

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Settings:
    output_path: Path
    duration_seconds: float
    batch_size: int
    learning_rate: float
    # The number of processes that synthesize batches. With 0 the training process does.
    worker_count: int = 0


class BatchStream(IterableDataset[Batch]):
    def __init__(self, task: Task[Any], batch_size: int) -> None:
        self.task, self.batch_size = task, batch_size

    def __iter__(self) -> Iterator[Batch]:
        while True:
            yield self.task.sample_batch(self.batch_size)


def get_learning_rate_factor(step: int, progress: float) -> float:
    """step counts from 1, and progress is the elapsed fraction of the run."""
    return max(0, min(step / WARMUP_STEP_COUNT, 1, (1 - progress) / DECAY_FRACTION))


def update_average(average: nn.Module, network: nn.Module, step: int) -> None:
    for averaged, current in zip(average.state_dict().values(), network.state_dict().values(), strict=True):
        if averaged.is_floating_point():
            averaged.lerp_(current, 1 / min(step, AVERAGED_STEP_COUNT))


def train_task(task: Task[Any], settings: Settings) -> None:
    """Trains task.network, and exports it to settings.output_path at every checkpoint and at the end."""
    device = torch.device("cuda" if torch.cuda.is_available() else "cpu")
    network = task.network.to(device, memory_format=torch.channels_last).train()
    average = copy.deepcopy(network)
    optimizer = Optimizer(network.parameters())
    batches = DataLoader(BatchStream(task, settings.batch_size), batch_size=None, num_workers=settings.worker_count)
    recent_losses: defaultdict[str, list[float]] = defaultdict(list)
    start_time = checkpoint_time = time.monotonic()

    for step, batch in enumerate(batches, start=1):
        progress = (time.monotonic() - start_time) / settings.duration_seconds
        losses = task.compute_losses({name: tensor.to(device) for name, tensor in batch.items()})
        network.zero_grad()
        torch.autograd.backward(list(losses.values()))
        nn.utils.clip_grad_norm_(network.parameters(), MAX_GRADIENT_NORM, error_if_nonfinite=True)
        optimizer.apply_gradients(settings.learning_rate * get_learning_rate_factor(step, progress))
        update_average(average, network, step)
        for name, loss in losses.items():
            recent_losses[name].append(loss.item())

        if progress >= 1 or time.monotonic() - checkpoint_time >= CHECKPOINT_INTERVAL_SECONDS:
            export_network(copy.deepcopy(average).cpu(), settings.output_path)
            summary = ", ".join(f"{name} {fmean(values):.3f}" for name, values in recent_losses.items())
            logger.info("step %d, %.0f%%: %s", step, 100 * min(progress, 1), summary)
            recent_losses.clear()
            checkpoint_time = time.monotonic()
        if progress >= 1:
            return
