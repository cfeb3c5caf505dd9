package network

import (
	"errors"
	"fmt"

	ort "github.com/yalue/onnxruntime_go"
)

// session is one loaded network with a single uint8 input.
type session struct {
	name   string
	handle *ort.DynamicAdvancedSession
}

// tensor is a reusable buffer whose shape may change between runs.
type tensor[T uint8 | float32] struct {
	shape ort.Shape
	data  []T
}

// resize sets the shape, and allocates only when the buffer is too small for it.
func (buffer *tensor[T]) resize(dimensions ...int) {
	buffer.shape = buffer.shape[:0]
	for _, dimension := range dimensions {
		buffer.shape = append(buffer.shape, int64(dimension))
	}
	size := int(buffer.shape.FlattenedSize())
	if size > cap(buffer.data) {
		buffer.data = make([]T, size)
	}
	buffer.data = buffer.data[:size]
}

func (session *session) load(name, inputName string, outputNames ...string) error {
	session.name = name
	model, err := modelFiles.ReadFile("models/" + name + ".onnx")
	if err != nil {
		return err
	}
	options, err := ort.NewSessionOptions()
	if err != nil {
		return fmt.Errorf("create options of the %s network: %w", name, err)
	}
	defer func() { _ = options.Destroy() }()
	// With one thread the runtime creates no pool, so nothing spins. Parallelism comes from independent time ranges.
	// A memory pattern is cached for each input shape, and these shapes change with every crop.
	if err := errors.Join(options.SetIntraOpNumThreads(1), options.SetInterOpNumThreads(1), options.SetMemPattern(false)); err != nil {
		return fmt.Errorf("set options of the %s network: %w", name, err)
	}
	session.handle, err = ort.NewDynamicAdvancedSessionWithONNXData(model, []string{inputName}, outputNames, options)
	if err != nil {
		return fmt.Errorf("load the %s network: %w", name, err)
	}
	return nil
}

// run fills outputs, which must already have the shapes that the network produces for input.
func (session *session) run(input *tensor[uint8], outputs ...*tensor[float32]) (err error) {
	values := make([]ort.Value, 0, 1+len(outputs))
	defer func() {
		for _, value := range values {
			err = errors.Join(err, value.Destroy())
		}
	}()
	inputValue, err := ort.NewTensor(input.shape, input.data)
	if err != nil {
		return fmt.Errorf("bind input of the %s network: %w", session.name, err)
	}
	values = append(values, inputValue)
	for _, output := range outputs {
		outputValue, err := ort.NewTensor(output.shape, output.data)
		if err != nil {
			return fmt.Errorf("bind output of the %s network: %w", session.name, err)
		}
		values = append(values, outputValue)
	}
	if err := session.handle.Run(values[:1], values[1:]); err != nil {
		return fmt.Errorf("run the %s network: %w", session.name, err)
	}
	return nil
}

func (session *session) close() error {
	if session.handle == nil {
		return nil
	}
	return session.handle.Destroy()
}
