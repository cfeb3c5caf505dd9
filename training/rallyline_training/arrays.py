"""Array type aliases."""

from typing import Any

from numpy.typing import NDArray

type Array = NDArray[Any]
# uint8, with shape [height, width] or [height, width, channels]. Color images are RGB.
type Image = NDArray[Any]
# An RGBA Image whose colors are premultiplied by alpha.
type Sprite = NDArray[Any]
# Three RGB values from 0 to 255.
type Color = tuple[float, float, float]
