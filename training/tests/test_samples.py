import numpy as np
import pytest

from rallyline_training.__main__ import TASKS, get_shipped_path
from rallyline_training.evaluation import evaluate_model
from rallyline_training.jersey.samples import measure_legibility
from rallyline_training.player.labelling import fuse_views
from rallyline_training.player.samples import IGNORED_CONFIDENCE, SCENE_SIZE, Scene
from rallyline_training.synthesis.assets import Assets
from rallyline_training.synthesis.outfit import BACK_LABELS, TEXELS_PER_METER, sample_outfit


@pytest.mark.parametrize(("network_name", "example_count"), [("ball", 12), ("court", 4), ("jersey", 80), ("player", 8)])
def test_the_shipped_network_agrees_with_the_targets(network_name: str, example_count: int, assets: Assets) -> None:
    metrics, _ = evaluate_model(TASKS[network_name](assets), get_shipped_path(network_name), example_count)

    # The samples are deliberately hard, and targets in another convention would score near 0.
    assert metrics.average_precision > 0.1


@pytest.mark.parametrize(("visible_labels", "expected"), [(BACK_LABELS, 1), (BACK_LABELS[:1], 0)])
def test_a_number_is_legible_only_with_both_halves(visible_labels: tuple[int], expected: int, assets: Assets) -> None:
    outfit = sample_outfit(assets)
    labels = outfit.digit_labels * np.isin(outfit.digit_labels, visible_labels)

    assert measure_legibility(labels, outfit, TEXELS_PER_METER) == expected


def test_a_hidden_person_is_ignored() -> None:
    scene = Scene(np.zeros((SCENE_SIZE, SCENE_SIZE, 3), np.uint8), np.array([[10, 10, 30, 70, 0.9]]))

    scene.add_person(np.full((80, 40, 4), 255, np.uint8), np.array([0, 0, 40, 80]), left=0, top=0)

    assert scene.list_labels()[:, 4] == pytest.approx([IGNORED_CONFIDENCE, 1])


def test_a_view_that_misses_a_person_lowers_the_label_confidence() -> None:
    views = [np.array([[0, 0, 20, 60, 0.9]]), np.array([[2, 0, 22, 60, 0.9]]), np.empty((0, 5))]

    np.testing.assert_allclose(fuse_views(views), [[1, 0, 21, 60, 0.6]])
