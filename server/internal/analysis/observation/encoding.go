package observation

import (
	"encoding/gob"
	"errors"
	"fmt"
	"io"
	"os"

	"github.com/klauspost/compress/zstd"
)

// Encode writes observations as a zstd-compressed gob. Gob matches fields by name, so renaming a field of a stored
// type loses its stored values.
func Encode(writer io.Writer, observations *Range) error {
	compressor, err := zstd.NewWriter(writer, zstd.WithEncoderConcurrency(1))
	if err != nil {
		return fmt.Errorf("create zstd writer: %w", err)
	}
	if err := errors.Join(gob.NewEncoder(compressor).Encode(observations), compressor.Close()); err != nil {
		return fmt.Errorf("encode observations: %w", err)
	}
	return nil
}

// Decode reads what Encode wrote.
func Decode(reader io.Reader) (*Range, error) {
	decompressor, err := zstd.NewReader(reader, zstd.WithDecoderConcurrency(1))
	if err != nil {
		return nil, fmt.Errorf("create zstd reader: %w", err)
	}
	defer decompressor.Close()
	observations := &Range{}
	if err := gob.NewDecoder(decompressor).Decode(observations); err != nil {
		return nil, fmt.Errorf("decode observations: %w", err)
	}
	return observations, nil
}

// ReadFile decodes the file at path.
func ReadFile(path string) (*Range, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return Decode(file)
}

// WriteFile encodes observations to the file at path.
func WriteFile(path string, observations *Range) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	return errors.Join(Encode(file, observations), file.Close())
}
