import json
from collections.abc import Callable
from pathlib import Path

import cv2
import numpy as np
import pytest

from rallyline_training.arrays import Image
from rallyline_training.ball.flights import draw_flight
from rallyline_training.ball.network import FRAME_COUNT
from rallyline_training.ball.samples import cut_window, shake_camera
from rallyline_training.ball.task import build_example, score_frame
from rallyline_training.ball.videos import FRAME_RATE, read_training_video, read_video
from rallyline_training.ball.window import WINDOW_HEIGHT, WINDOW_SIZE, WINDOW_WIDTH, Track, Window
from rallyline_training.task import Outcome

VIDEO_WIDTH, VIDEO_HEIGHT = 320, 240


def write_video(
    directory: Path, ball_columns: list[int], rally_end_ms: int = 1000, frame_rate: int = FRAME_RATE
) -> Path:
    """Writes a video of a white ball on black, and its label."""
    path, rows, ball_row = directory / "video.mp4", [], VIDEO_HEIGHT // 2
    writer = cv2.VideoWriter(str(path), cv2.VideoWriter.fourcc(*"mp4v"), frame_rate, (VIDEO_WIDTH, VIDEO_HEIGHT))
    for index, column in enumerate(ball_columns):
        frame = np.zeros((VIDEO_HEIGHT, VIDEO_WIDTH, 3), np.uint8)
        writer.write(cv2.circle(frame, (column, ball_row), 4, (255, 255, 255), cv2.FILLED))
        rows.append([1000 * index // frame_rate, (column + 0.5) / VIDEO_WIDTH, (ball_row + 0.5) / VIDEO_HEIGHT])
    writer.release()
    path.with_suffix(".json").write_text(json.dumps({"ball": rows, "rallies": [{"startMs": 0, "endMs": rally_end_ms}]}))
    return path


def create_black_window() -> Window:
    return Window(np.zeros((FRAME_COUNT, WINDOW_HEIGHT, WINDOW_WIDTH), np.uint8))


def locate_bright_region(frame: Image, min_level: int) -> tuple[float, float]:
    left, top, width, height = cv2.boundingRect((frame >= min_level).astype(np.uint8))
    return left + width / 2, top + height / 2


def assert_tracks_follow_the_ball(windows: list[Window], min_level: int) -> None:
    offsets = [
        position - locate_bright_region(frame, min_level)
        for window in windows
        for frame, position in zip(window.frames, window.tracks[0].positions, strict=True)
        if (np.abs(position / WINDOW_SIZE - 0.5) < 0.3).all()
    ]
    assert np.abs(offsets).mean() < 0.6
    assert np.mean(offsets, axis=0) == pytest.approx([0, 0], abs=0.2)


def test_the_track_of_a_rendered_ball_is_at_its_center() -> None:
    windows = [create_black_window() for _ in range(20)]

    for window in windows:
        draw_flight(window, np.array(WINDOW_SIZE) / 2, radius=4)

    assert_tracks_follow_the_ball(windows, min_level=1)


@pytest.mark.parametrize("augment_window", [Window.mirror_frames, shake_camera])
def test_the_track_of_a_real_ball_follows_augmentation(
    augment_window: Callable[[Window], Window], tmp_path: Path
) -> None:
    video = read_training_video(write_video(tmp_path, list(range(100, 220, 8))))

    windows = [augment_window(cut_window(video, None)) for _ in range(30)]

    assert_tracks_follow_the_ball(windows, min_level=128)


def test_training_drops_repeated_frames(tmp_path: Path) -> None:
    video = read_training_video(write_video(tmp_path, [100, 120, 120, 140]))

    assert video.positions[:, 0] == pytest.approx([100.5, 120.5, 140.5])


def test_training_ignores_the_track_outside_rallies(tmp_path: Path) -> None:
    video = read_training_video(write_video(tmp_path, [100, 120, 140, 160], rally_end_ms=50))

    assert video.is_labelled.tolist() == [True, True, False, False]


def test_rejects_a_training_video_with_no_ball_in_a_rally(tmp_path: Path) -> None:
    with pytest.raises(ValueError, match="no ball inside a rally"):
        read_training_video(write_video(tmp_path, [100, 120], rally_end_ms=-1))


def test_rejects_another_frame_rate(tmp_path: Path) -> None:
    with pytest.raises(ValueError, match="30 frames per second"):
        read_video(write_video(tmp_path, [100, 120], frame_rate=25))


def test_the_targets_decode_to_the_position_of_the_ball() -> None:
    window = create_black_window()
    window.tracks.append(Track(np.tile([43.0, 101.0], (FRAME_COUNT, 1)), radius=4))

    outcome = score_frame(build_example(window)["maps"][0], window.list_positions(0))

    assert outcome == Outcome([(1, True)], expected_count=1)


def test_an_unlabelled_frame_has_no_loss() -> None:
    window = create_black_window()
    window.is_labelled[0] = False

    assert build_example(window)["weights"].any(axis=(1, 2, 3)).tolist() == window.is_labelled.tolist()
