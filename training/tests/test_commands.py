from pathlib import Path

import pytest
import torch

from rallyline_training.__main__ import TASKS, get_shipped_path, main
from rallyline_training.export import load_weights
from rallyline_training.jersey.network import JerseyNetwork


def train_briefly(network_name: str, data_directory: Path, output_path: Path, *options: str) -> None:
    schedule = ["--minutes=0.002", "--batch-size=2", "--threads=1"]
    main(["train", network_name, f"--data={data_directory}", f"--output={output_path}", *schedule, *options])


@pytest.mark.parametrize("network_name", TASKS)
def test_trains_exports_and_evaluates(
    network_name: str, data_directory: Path, tmp_path: Path, capsys: pytest.CaptureFixture[str]
) -> None:
    model_path = tmp_path / "model.onnx"

    train_briefly(network_name, data_directory, model_path, "--random-weights")
    main(["evaluate", network_name, str(model_path), f"--data={data_directory}", "--synthetic-count=2", "--threads=1"])

    assert "average_precision" in capsys.readouterr().out


def test_a_frozen_module_keeps_the_shipped_weights(data_directory: Path, tmp_path: Path) -> None:
    shipped, trained = JerseyNetwork(), JerseyNetwork()

    train_briefly("jersey", data_directory, tmp_path / "jersey.onnx", "--freeze=pose", "--workers=1")

    load_weights(shipped, get_shipped_path("jersey"))
    load_weights(trained, tmp_path / "jersey.onnx")
    torch.testing.assert_close(trained.pose.state_dict(), shipped.pose.state_dict())


def test_names_the_missing_data(tmp_path: Path, capsys: pytest.CaptureFixture[str]) -> None:
    with pytest.raises(SystemExit):
        train_briefly("ball", tmp_path, tmp_path / "ball.onnx")

    assert str(tmp_path / "fonts") in capsys.readouterr().err
