import numpy as np
import pytest

from rallyline_training.evaluation import compute_metrics
from rallyline_training.player.task import match_detections
from rallyline_training.task import Outcome


def test_average_precision_counts_rank_and_missed_objects() -> None:
    outcome = Outcome([(0.9, True), (0.8, False), (0.3, True)], expected_count=4)

    assert compute_metrics([outcome], 0.5).average_precision == pytest.approx((1 + 2 / 3) / 4)


def test_calibration_error_is_the_excess_of_confidence() -> None:
    outcome = Outcome([(0.9, True), (0.9, False)], expected_count=2)

    assert compute_metrics([outcome], 0.5).calibration_error == pytest.approx(0.4)


def test_a_second_detection_of_one_person_is_wrong() -> None:
    detections = np.array([[0, 0, 20, 60, 0.9], [0, 5, 20, 60, 0.6]])

    outcome = match_detections(detections, labels=np.array([[0, 0, 20, 60, 1.0]]))

    assert outcome == Outcome([(0.9, True), (0.6, False)], expected_count=1)
