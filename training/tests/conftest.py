import io
import shutil
from pathlib import Path

import cv2
import numpy as np
import pytest
from PIL import ImageFont

from rallyline_training.synthesis.assets import Assets, Photograph
from rallyline_training.synthesis.sampling import seed_generators


@pytest.fixture(autouse=True)
def fix_seed() -> None:
    seed_generators(0)


@pytest.fixture(scope="session")
def data_directory(tmp_path_factory: pytest.TempPathFactory) -> Path:
    """Holds Pillow's built-in font and one labelled photograph of noise, which is also every texture."""
    directory = tmp_path_factory.mktemp("data")
    font = ImageFont.load_default(size=10)
    assert isinstance(font, ImageFont.FreeTypeFont)
    assert isinstance(font.path, io.BytesIO)
    (directory / "fonts").mkdir()
    (directory / "fonts/default.ttf").write_bytes(font.path.getvalue())

    photograph = Photograph(directory / "photographs/noise/1.jpg")
    photograph.path.parent.mkdir(parents=True)
    cv2.imwrite(str(photograph.path), np.random.default_rng(0).integers(256, size=(360, 640, 3), dtype=np.uint8))
    np.save(photograph.people_path, np.array([[300, 100, 340, 200, 0.9]]))
    for kind in ("indoor", "outdoor", "sand"):
        shutil.copytree(photograph.path.parent, directory / "textures" / kind)
    return directory


@pytest.fixture(scope="session")
def assets(data_directory: Path) -> Assets:
    return Assets(data_directory)
