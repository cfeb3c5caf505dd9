import json
from pathlib import Path

import cv2
import numpy as np
import pytest

from rallyline_training.court.camera import FRAME_SIZE, Camera
from rallyline_training.court.geometry import SIDELINES, Court
from rallyline_training.court.labels import View, read_view
from rallyline_training.court.network import FRAME_HEIGHT, FRAME_WIDTH, MIRRORED_KEYPOINTS
from rallyline_training.court.task import build_example

END_LINE_CAMERA = Camera(0.5, -15, 1.6, yaw=0, pitch=0.05, roll=0.02, focal_length=0.6, distortion=0)
CORNER_CAMERA = Camera(9, -14, 4, yaw=-0.6, pitch=0.2, roll=0, focal_length=0.55, distortion=-0.4)
SIDE_CAMERA = Camera(-16, 1, 5, yaw=1.6, pitch=0.25, roll=0, focal_length=0.6, distortion=0)
BLACK_FRAME = np.zeros((FRAME_HEIGHT, FRAME_WIDTH, 3), np.uint8)


def create_court(camera: Camera) -> Court:
    return Court(camera, is_beach=False, net_height=2.43)


def list_label_points(court: Court) -> list[list[float]]:
    """Returns six keypoints, and the middle of each sideline."""
    return [
        [*court.camera.project_points(court.keypoints[list(indices)].mean(0, keepdims=True))[0] / FRAME_SIZE, *indices]
        for indices in [(0,), (1,), (8,), (9,), (10,), (11,), *SIDELINES]
    ]


def write_labelled_frame(directory: Path, points: list[list[float]]) -> Path:
    cv2.imwrite(str(directory / "frame.jpg"), BLACK_FRAME)
    (directory / "frame.json").write_text(json.dumps({"isBeach": False, "points": points}))
    return directory / "frame.jpg"


@pytest.mark.parametrize("camera", [END_LINE_CAMERA, CORNER_CAMERA, SIDE_CAMERA])
def test_a_label_gives_the_keypoints_that_it_omits(camera: Camera, tmp_path: Path) -> None:
    expected = create_court(camera)

    actual = read_view(write_labelled_frame(tmp_path, list_label_points(expected))).court

    assert actual.project_keypoints() == pytest.approx(expected.project_keypoints(), abs=1)


def test_rejects_a_label_with_exchanged_keypoints(tmp_path: Path) -> None:
    points = list_label_points(create_court(END_LINE_CAMERA))
    points[0][2], points[1][2] = 1, 0

    with pytest.raises(ValueError, match="no camera fits"):
        read_view(write_labelled_frame(tmp_path, points))


def test_a_turned_view_shows_a_keypoint_where_its_camera_projects_it() -> None:
    court, index = create_court(CORNER_CAMERA), 4
    frame = cv2.circle(BLACK_FRAME.copy(), court.project_keypoints()[index].astype(int), 3, (255, 0, 0), cv2.FILLED)

    for view in (View(frame, court).turn_camera() for _ in range(10)):
        column, row = view.court.project_keypoints()[index].astype(int)
        assert view.frame[row, column, 0] > 200


def test_a_mirrored_view_exchanges_the_keypoints_as_the_network_does() -> None:
    court = create_court(CORNER_CAMERA)

    original, mirrored = (build_example(View(BLACK_FRAME, each))["keypoints"] for each in (court, court.mirror_view()))

    assert mirrored[MIRRORED_KEYPOINTS] == pytest.approx([FRAME_WIDTH, 0] + original * [-1, 1], abs=0.01)
