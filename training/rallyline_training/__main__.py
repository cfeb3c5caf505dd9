"""Trains, evaluates and prepares data for the networks of the Rallyline server."""

import argparse
import logging
from dataclasses import asdict
from pathlib import Path
from typing import Any

import cv2
import torch

from rallyline_training.ball.task import BallTask
from rallyline_training.court.task import CourtTask
from rallyline_training.evaluation import evaluate_model
from rallyline_training.export import load_weights
from rallyline_training.jersey.task import JerseyTask
from rallyline_training.loop import Settings, train_task
from rallyline_training.player.labelling import label_people
from rallyline_training.player.task import PlayerTask
from rallyline_training.quantization import quantize_model
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.sampling import seed_generators
from rallyline_training.task import Task

TASKS: dict[str, type[Task[Any]]] = {"ball": BallTask, "court": CourtTask, "jersey": JerseyTask, "player": PlayerTask}


def get_shipped_path(network_name: str) -> Path:
    """Returns the floating-point weights of the network that the server embeds."""
    return Path(__file__).parents[1] / "weights" / f"{network_name}.onnx"


def run_training(arguments: argparse.Namespace) -> None:
    task = TASKS[arguments.network](Assets(arguments.data))
    if not arguments.random_weights:
        load_weights(task.network, arguments.weights or get_shipped_path(arguments.network))
    for module_name in arguments.freeze:
        task.network.get_submodule(module_name).requires_grad_(False)
    settings = Settings(
        output_path=arguments.output or Path("output", f"{arguments.network}.onnx"),
        duration_seconds=60 * arguments.minutes,
        batch_size=arguments.batch_size or task.default_batch_size,
        learning_rate=arguments.learning_rate,
        worker_count=arguments.workers,
    )
    train_task(task, settings)


def run_evaluation(arguments: argparse.Namespace) -> None:
    assets = Assets(arguments.data)
    for model_path in arguments.models or [get_shipped_path(arguments.network)]:
        # Every model gets the same synthetic examples.
        seed_generators(arguments.seed)
        metrics, cpu_ms = evaluate_model(TASKS[arguments.network](assets), model_path, arguments.synthetic_count)
        summary = ", ".join(f"{name} {round(value, 3)}" for name, value in asdict(metrics).items())
        print(f"{model_path}: {summary}, cpu_ms {cpu_ms:.1f}")


def run_quantization(arguments: argparse.Namespace) -> None:
    task = TASKS[arguments.network](Assets(arguments.data))
    quantize_model(task, arguments.model, arguments.output, arguments.synthetic_count)


def run_labelling(arguments: argparse.Namespace) -> None:
    label_people(Assets(arguments.data), arguments.teacher, get_shipped_path("player"))


def parse_file_path(text: str) -> Path:
    if not Path(text).is_file():
        raise argparse.ArgumentTypeError(f"{text} is not a file")
    return Path(text)


def parse_positive_float(text: str) -> float:
    if not float(text) > 0:
        raise argparse.ArgumentTypeError(f"{text} is not positive")
    return float(text)


def build_parser() -> argparse.ArgumentParser:
    common = argparse.ArgumentParser(add_help=False)
    common.add_argument("--data", type=Path, default=Path("data"), help="the data directory (default: data)")
    common.add_argument("--threads", type=int, default=torch.get_num_threads(), help="default: one for each core")
    common.add_argument("--seed", type=int, default=0)
    parser = argparse.ArgumentParser(prog="python -m rallyline_training", description=__doc__)
    commands = parser.add_subparsers(required=True)

    train = commands.add_parser("train", parents=[common], help="train one network and export it")
    train.set_defaults(run=run_training)
    train.add_argument("network", choices=TASKS)
    train.add_argument("--minutes", type=parse_positive_float, required=True, help="the wall time of the run")
    train.add_argument("--output", type=Path, help="default: output/NETWORK.onnx")
    start = train.add_mutually_exclusive_group()
    start.add_argument("--weights", type=parse_file_path, help="a file to start from (default: weights/NETWORK.onnx)")
    start.add_argument("--random-weights", action="store_true", help="start from random initialization")
    train.add_argument("--freeze", action="append", default=[], metavar="MODULE", help="a submodule to leave unchanged")
    train.add_argument("--learning-rate", type=float, default=2e-3)
    train.add_argument("--batch-size", type=int, help="default: a size that suits a CPU")
    train.add_argument("--workers", type=int, default=0, help="processes that synthesize batches; a GPU needs several")

    evaluate = commands.add_parser("evaluate", parents=[common], help="measure exported files of one network")
    evaluate.set_defaults(run=run_evaluation)
    evaluate.add_argument("network", choices=TASKS)
    evaluate.add_argument("models", type=parse_file_path, nargs="*", help="default: weights/NETWORK.onnx")
    evaluate.add_argument("--synthetic-count", type=int, default=300, help="examples to use without validation files")

    quantize = commands.add_parser("quantize", parents=[common], help="convert an exported file to 8-bit integers")
    quantize.set_defaults(run=run_quantization)
    quantize.add_argument("network", choices=TASKS)
    quantize.add_argument("model", type=parse_file_path)
    quantize.add_argument("output", type=Path)
    quantize.add_argument("--synthetic-count", type=int, default=100, help="inputs for measuring activation ranges")

    label = commands.add_parser("label-people", parents=[common], help="label the people in the photographs")
    label.set_defaults(run=run_labelling)
    label.add_argument("teacher", type=parse_file_path, help="a YOLOX model in ONNX format")
    return parser


def main(command_line: list[str] | None = None) -> None:
    parser = build_parser()
    arguments = parser.parse_args(command_line)
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s", datefmt="%H:%M:%S")
    torch.set_num_threads(arguments.threads)
    # Arithmetic on denormal numbers is many times slower on a CPU, and gradients often reach that range.
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    seed_generators(arguments.seed)
    try:
        arguments.run(arguments)
    except FileNotFoundError as error:
        parser.error(str(error))


if __name__ == "__main__":
    main()
