"""Losses and scoring of the jersey reader."""

from collections.abc import Iterator

import torch
from torch import Tensor
from torch.nn import functional
from torch.utils.data import default_collate

from rallyline_training.arrays import Array, Image
from rallyline_training.jersey.network import NO_TENS, JerseyNetwork
from rallyline_training.jersey.samples import JerseySampler
from rallyline_training.layers import to_channels_first
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.imaging import read_image
from rallyline_training.task import Batch, Outcome, Predictor, Task

# A batch has one crop for the pose estimator for this many patches.
PATCHES_PER_CROP = 4


def compute_pose_loss(actual: Tensor, expected: Tensor) -> Tensor:
    """Returns the Laplace negative log likelihood. The keypoints of a pair may be in either order."""
    positions, scales = actual[..., :2], actual[..., 2]
    swapped = expected[:, [0, 2, 1, 4, 3, 6, 5, 8, 7]]
    costs = (positions - torch.stack([expected, swapped])).abs().mean(3) / scales + scales.log()
    pair_costs = (costs[..., 1::2] + costs[..., 2::2]).amin(0)
    return (costs[0, :, 0] + pair_costs.sum(1)).mean() / expected.shape[1]


class JerseyTask(Task[JerseyNetwork]):
    default_batch_size = 96
    confidence_threshold = 0.9

    def __init__(self, assets: Assets) -> None:
        super().__init__(assets)
        self.network = JerseyNetwork()
        self.sampler = JerseySampler(assets)

    def sample_input(self) -> Array:
        return self.sampler.sample_crop().image[None]

    def sample_batch(self, batch_size: int) -> Batch:
        patches = [self.sampler.sample_patch() for _ in range(batch_size)]
        batch = {
            "patches": default_collate([patch.image for patch in patches]),
            "numbers": torch.tensor([patch.number for patch in patches]),
            "legibility": torch.tensor([patch.legibility for patch in patches]),
        }
        if any(parameter.requires_grad for parameter in self.network.pose.parameters()):
            crops = [self.sampler.sample_crop() for _ in range(0, batch_size, PATCHES_PER_CROP)]
            batch |= default_collate([{"crops": crop.image, "keypoints": crop.keypoints} for crop in crops])
        return batch

    def compute_losses(self, batch: Batch) -> dict[str, Tensor]:
        tens, units, legibility = self.network.reader(to_channels_first(batch["patches"]))
        numbers = batch["numbers"]
        expected_tens = torch.where(numbers < 10, NO_TENS, numbers // 10)
        tens_losses = functional.cross_entropy(tens, expected_tens, reduction="none")
        units_losses = functional.cross_entropy(units, numbers % 10, reduction="none")
        losses = {
            "digits": (batch["legibility"] * (tens_losses + units_losses)).mean(),
            "legibility": functional.binary_cross_entropy_with_logits(legibility, batch["legibility"]),
        }
        if "crops" in batch:
            losses["pose"] = compute_pose_loss(self.network.pose(to_channels_first(batch["crops"])), batch["keypoints"])
        return losses

    def score_examples(self, predict: Predictor, synthetic_count: int) -> Iterator[Outcome]:
        for crop, expected in self.list_examples(synthetic_count):
            tens, units, legibility, _ = (output[0] for output in predict(crop[None]))
            actual = 10 * (tens.argmax() % NO_TENS) + units.argmax()
            yield Outcome([(tens.max() * units.max() * legibility, actual == expected)], int(expected is not None))

    def list_examples(self, synthetic_count: int) -> list[tuple[Image, int | None]]:
        """Returns crops with their numbers, or None where no number is legible."""
        if paths := sorted(self.assets.validation_directory.glob("jersey/*/*.png")):
            return [(read_image(path), None if path.parent.name == "none" else int(path.parent.name)) for path in paths]
        crops = (self.sampler.sample_crop() for _ in range(synthetic_count))
        return [(crop.image, crop.number if crop.legibility > 0 else None) for crop in crops]
