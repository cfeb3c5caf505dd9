from pathlib import Path

import numpy as np
import pytest
import torch

from rallyline_training.__main__ import TASKS, get_shipped_path
from rallyline_training.export import load_weights, open_session
from rallyline_training.player.task import PlayerTask
from rallyline_training.quantization import quantize_model
from rallyline_training.synthesis.assets import Assets

SERVER_MODEL_DIRECTORY = Path(__file__).parents[2] / "server/internal/analysis/network/models"


def assert_close_to_shipped_player(task: PlayerTask, quantized_path: Path) -> None:
    inputs = {"image": np.concatenate([task.sample_input() for _ in range(4)])}
    actual, expected = (
        open_session(path).run(["confidence"], inputs)[0] for path in (quantized_path, get_shipped_path("player"))
    )
    assert np.abs(actual - expected)[expected > task.confidence_threshold].mean() < 0.02


@pytest.mark.parametrize("network_name", ["ball", "court", "jersey"])
def test_the_server_computes_the_same_as_the_shipped_weights(network_name: str, assets: Assets) -> None:
    task = TASKS[network_name](assets)
    network, pixels = task.network.eval(), task.sample_input()

    load_weights(network, get_shipped_path(network_name))
    with torch.no_grad():
        outputs = network(torch.from_numpy(pixels))

    session = open_session(SERVER_MODEL_DIRECTORY / f"{network_name}.onnx")
    actual = session.run(network.signature.output_names, {network.signature.input_name: pixels})
    expected = [output.numpy() for output in (outputs if isinstance(outputs, tuple) else [outputs])]
    torch.testing.assert_close(actual, expected, rtol=0.01, atol=0.01)


def test_the_server_embeds_the_shipped_player_weights(assets: Assets) -> None:
    assert_close_to_shipped_player(PlayerTask(assets), SERVER_MODEL_DIRECTORY / "player.onnx")


def test_quantization_preserves_confidences(assets: Assets, tmp_path: Path) -> None:
    task = PlayerTask(assets)

    quantize_model(task, get_shipped_path("player"), tmp_path / "player.onnx", input_count=8)

    assert_close_to_shipped_player(task, tmp_path / "player.onnx")
