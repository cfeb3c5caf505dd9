"""Measures an exported network on its own. `npm run evaluate` measures the whole analysis."""

import time
from dataclasses import dataclass
from pathlib import Path
from statistics import median
from typing import Any

import numpy as np

from rallyline_training.arrays import Array
from rallyline_training.export import open_session
from rallyline_training.task import Outcome, Task

CALIBRATION_BIN_COUNT = 5


@dataclass(frozen=True)
class Metrics:
    expected_count: int
    correct_count: int
    wrong_count: int
    # The area under the precision-recall curve, which does not depend on the threshold.
    average_precision: float
    # The mean distance between confidence and the observed share of correct predictions.
    calibration_error: float


def compute_metrics(outcomes: list[Outcome], confidence_threshold: float) -> Metrics:
    ranked = sorted((prediction for outcome in outcomes for prediction in outcome.predictions), reverse=True)
    confidences, is_correct = np.array(ranked, dtype=float).reshape(-1, 2).T
    expected_count = sum(outcome.expected_count for outcome in outcomes)
    accepted = is_correct[confidences >= confidence_threshold]
    precisions = is_correct.cumsum() / np.arange(1, len(ranked) + 1)
    bin_errors, _ = np.histogram(confidences, CALIBRATION_BIN_COUNT, (0, 1), weights=confidences - is_correct)
    return Metrics(
        expected_count=expected_count,
        correct_count=int(accepted.sum()),
        wrong_count=int((1 - accepted).sum()),
        average_precision=float(precisions @ is_correct) / max(expected_count, 1),
        calibration_error=float(np.abs(bin_errors).sum()) / max(len(ranked), 1),
    )


def evaluate_model(task: Task[Any], model_path: Path, synthetic_count: int) -> tuple[Metrics, float]:
    """Returns the metrics of the file at model_path, and the median CPU time of one run in milliseconds."""
    session, signature = open_session(model_path), task.network.signature
    durations: list[float] = []

    def predict(pixels: Array) -> list[Array]:
        start_time = time.thread_time()
        outputs: list[Array] = session.run(signature.output_names, {signature.input_name: pixels})
        durations.append(time.thread_time() - start_time)
        return outputs

    outcomes = list(task.score_examples(predict, synthetic_count))
    return compute_metrics(outcomes, task.confidence_threshold), 1000 * median(durations)
