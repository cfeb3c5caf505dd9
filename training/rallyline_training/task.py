"""The interface between one network and the shared training loop and evaluation."""

from abc import ABC, abstractmethod
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from typing import ClassVar

from torch import Tensor

from rallyline_training.arrays import Array
from rallyline_training.layers import Network
from rallyline_training.synthesis.assets import Assets

type Batch = dict[str, Tensor]
# Runs an exported network on one input, and returns its outputs in the order of its signature.
type Predictor = Callable[[Array], list[Array]]


@dataclass(frozen=True)
class Outcome:
    """The predictions for one example, as pairs of confidence and correctness, and the number of true objects."""

    predictions: list[tuple[float, bool]]
    expected_count: int


class Task[NetworkType: Network](ABC):
    """The samples, losses and scoring of one network."""

    network: NetworkType
    default_batch_size: ClassVar[int]
    # The confidence from which the evaluation counts a prediction.
    confidence_threshold: ClassVar[float]

    def __init__(self, assets: Assets) -> None:
        self.assets = assets

    @abstractmethod
    def sample_input(self) -> Array:
        """Synthesizes one input of the exported network, with a batch axis of size 1."""

    @abstractmethod
    def sample_batch(self, batch_size: int) -> Batch:
        """Synthesizes inputs and targets on the CPU."""

    @abstractmethod
    def compute_losses(self, batch: Batch) -> dict[str, Tensor]:
        """Returns the named terms whose sum training minimizes."""

    @abstractmethod
    def score_examples(self, predict: Predictor, synthetic_count: int) -> Iterator[Outcome]:
        """Scores the task's validation files, or synthetic_count synthetic examples if there are none."""
