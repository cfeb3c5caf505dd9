package network

import (
	"slices"

	"rallyline/server/internal/analysis/observation"
)

// The size in pixels of the jersey network's input.
const (
	JerseyCropWidth  = 128
	JerseyCropHeight = 192
)

// JerseyReader reads the number of one player.
type JerseyReader struct {
	session                 *session
	crop                    tensor[uint8]
	tens, units, legibility tensor[float32]
}

// NewJerseyReader returns a reader of one crop at a time.
func (set *Set) NewJerseyReader() *JerseyReader {
	reader := &JerseyReader{session: &set.jersey}
	reader.crop.resize(1, JerseyCropHeight, JerseyCropWidth, 3)
	reader.tens.resize(1, 11)
	reader.units.resize(1, 10)
	reader.legibility.resize(1)
	return reader
}

// GetJerseyCrop returns the region around a player's box on which the network was trained.
func GetJerseyCrop(box observation.Box) observation.Box {
	halfHeight := max(1.12*box.Height(), 1.6*box.Width()) / 2
	halfWidth := halfHeight * JerseyCropWidth / JerseyCropHeight
	center := box.Center()
	return observation.Box{Left: center.X - halfWidth, Top: center.Y - halfHeight, Right: center.X + halfWidth, Bottom: center.Y + halfHeight}
}

// GetInput returns the buffer that the caller fills with the RGB pixels of the crop.
func (reader *JerseyReader) GetInput() []byte { return reader.crop.data }

// Read returns the most probable number. Its confidence is near 0 when the crop shows none.
func (reader *JerseyReader) Read() (observation.JerseyRead, error) {
	if err := reader.session.run(&reader.crop, &reader.tens, &reader.units, &reader.legibility); err != nil {
		return observation.JerseyRead{}, err
	}
	tensProbability, unitsProbability := slices.Max(reader.tens.data), slices.Max(reader.units.data)
	// Class 10 of the tens output means that the number has one digit.
	tens := slices.Index(reader.tens.data, tensProbability) % 10
	return observation.JerseyRead{
		Number:     10*tens + slices.Index(reader.units.data, unitsProbability),
		Confidence: float64(tensProbability * unitsProbability * reader.legibility.data[0]),
	}, nil
}
