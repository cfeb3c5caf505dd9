"""Converts the convolutions of an exported network to 8-bit integers, which can halve its CPU time."""

from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import onnxruntime
from onnxruntime.quantization import QuantFormat, QuantType, quantize_static

from rallyline_training.arrays import Array
from rallyline_training.task import Task


class CalibrationReader:
    """Supplies the synthetic inputs on which ONNX Runtime measures the range of each activation."""

    def __init__(self, task: Task[Any], input_count: int) -> None:
        input_name = task.network.signature.input_name
        self.inputs: Iterator[dict[str, Array]] = ({input_name: task.sample_input()} for _ in range(input_count))

    def get_next(self) -> dict[str, Array] | None:
        return next(self.inputs, None)


def fold_constants(model_path: Path, output_path: Path) -> None:
    """Merges the batch normalizations and casts into the kernels."""
    options = onnxruntime.SessionOptions()
    options.graph_optimization_level = onnxruntime.GraphOptimizationLevel.ORT_ENABLE_BASIC
    options.optimized_model_filepath = str(output_path)
    onnxruntime.InferenceSession(model_path, options, providers=["CPUExecutionProvider"])


def quantize_model(task: Task[Any], model_path: Path, output_path: Path, input_count: int) -> None:
    with TemporaryDirectory() as directory:
        folded_path = Path(directory, "folded.onnx")
        fold_constants(model_path, folded_path)
        quantize_static(
            folded_path,
            output_path,
            CalibrationReader(task, input_count),
            quant_format=QuantFormat.QOperator,
            op_types_to_quantize=["Conv", "Add", "Relu", "Resize"],
            per_channel=True,
            # Weights of 7 bits cannot saturate the 16-bit products of a CPU without VNNI.
            reduce_range=True,
            activation_type=QuantType.QUInt8,
            weight_type=QuantType.QInt8,
        )
