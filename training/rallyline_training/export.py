"""Writes networks as ONNX files, and reads their weights back.

An exported file keeps every parameter under its PyTorch name, so it is also the checkpoint. ONNX Runtime folds the
batch normalizations and casts when it loads the file.
"""

import io
import warnings
from pathlib import Path

import numpy as np
import onnx
import onnxruntime
import torch
from onnx import numpy_helper

from rallyline_training.layers import Network

OPSET_VERSION = 17
# Tensors with at least this many values are stored as float16, which halves the file.
MIN_FLOAT16_SIZE = 4096
FLOAT16_SUFFIX = ".float16"


def export_network(network: Network, path: Path) -> None:
    """Writes network, which must be on the CPU, to path. An interrupted call leaves the previous file intact."""
    signature, buffer = network.signature, io.BytesIO()
    # The TorchScript exporter is deprecated, but its successor needs onnxscript and opset 18.
    with warnings.catch_warnings(action="ignore", category=DeprecationWarning):
        torch.onnx.export(
            network,
            (torch.zeros(signature.input_shape, dtype=torch.uint8),),
            buffer,  # type: ignore[arg-type]
            input_names=[signature.input_name],
            output_names=list(signature.output_names),
            dynamic_axes=signature.dynamic_axes,
            opset_version=OPSET_VERSION,
            dynamo=False,
            # Folding would rename parameters, and those that are not inputs would be merged where they are equal.
            do_constant_folding=False,
            keep_initializers_as_inputs=True,
        )
    model = onnx.load_from_string(buffer.getvalue())
    del model.graph.input[1:]
    compress_initializers(model.graph)
    onnx.checker.check_model(model)
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".partial")
    temporary_path.write_bytes(model.SerializeToString())
    temporary_path.replace(path)


def compress_initializers(graph: onnx.GraphProto) -> None:
    for initializer in graph.initializer:
        name, values = initializer.name, numpy_helper.to_array(initializer)
        if values.size >= MIN_FLOAT16_SIZE:
            initializer.CopyFrom(numpy_helper.from_array(values.astype(np.float16), name + FLOAT16_SUFFIX))
            graph.node.insert(0, onnx.helper.make_node("Cast", [initializer.name], [name], to=onnx.TensorProto.FLOAT))


def load_weights(network: Network, path: Path) -> None:
    """Sets the parameters and normalization statistics of network from a file that export_network wrote."""
    stored = {
        initializer.name.removesuffix(FLOAT16_SUFFIX): torch.tensor(numpy_helper.to_array(initializer))
        for initializer in onnx.load(path).graph.initializer
    }
    for name, _ in network.named_parameters():
        if name not in stored:
            raise ValueError(f"{path} is not an exported {type(network).__name__}: it has no tensor {name}")
    # The file also holds constant buffers, which a state dictionary omits.
    network.load_state_dict(stored, strict=False)


def open_session(model: Path | bytes) -> onnxruntime.InferenceSession:
    """Returns a session that runs on one thread, as those of the server do."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(model, options, providers=["CPUExecutionProvider"])
