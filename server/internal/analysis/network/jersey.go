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

const (
	// tensClassCount counts the ten digits and a last class for a number of one digit.
	tensClassCount  = 11
	unitsClassCount = 10
)

// JerseyReader reads the numbers in a batch of crops.
type JerseyReader struct {
	session                 *session
	crops                   tensor[uint8]
	tens, units, legibility tensor[float32]
	reads                   []observation.JerseyRead
}

// NewJerseyReader returns a reader whose batch size may change between runs.
func (set *Set) NewJerseyReader() *JerseyReader {
	return &JerseyReader{session: &set.jersey}
}

// GetJerseyCrop returns the region to read around a player's box. It is an eighth tighter than the training crops,
// which raises the confidence of correct reads on small players.
func GetJerseyCrop(box observation.Box) observation.Box {
	halfHeight := max(0.98*box.Height(), 1.4*box.Width()) / 2
	halfWidth := halfHeight * JerseyCropWidth / JerseyCropHeight
	center := box.Center()
	return observation.Box{Left: center.X - halfWidth, Top: center.Y - halfHeight, Right: center.X + halfWidth, Bottom: center.Y + halfHeight}
}

// ResizeInput sets the batch size, which must be positive.
func (reader *JerseyReader) ResizeInput(cropCount int) {
	reader.crops.resize(cropCount, JerseyCropHeight, JerseyCropWidth, 3)
	reader.tens.resize(cropCount, tensClassCount)
	reader.units.resize(cropCount, unitsClassCount)
	reader.legibility.resize(cropCount)
}

// GetInput returns the buffer that the caller fills with the RGB pixels of one crop.
func (reader *JerseyReader) GetInput(cropIndex int) []byte {
	const cropSize = JerseyCropHeight * JerseyCropWidth * 3
	return reader.crops.data[cropIndex*cropSize:][:cropSize]
}

// Read returns the most probable number of each crop, with a confidence near 0 where it shows none. The next call
// overwrites the result.
func (reader *JerseyReader) Read() ([]observation.JerseyRead, error) {
	if err := reader.session.run(&reader.crops, &reader.tens, &reader.units, &reader.legibility); err != nil {
		return nil, err
	}
	reader.reads = reader.reads[:0]
	for cropIndex, legibility := range reader.legibility.data {
		tens := reader.tens.data[cropIndex*tensClassCount:][:tensClassCount]
		units := reader.units.data[cropIndex*unitsClassCount:][:unitsClassCount]
		tensProbability, unitsProbability := slices.Max(tens), slices.Max(units)
		reader.reads = append(reader.reads, observation.JerseyRead{
			Number:     slices.Index(tens, tensProbability)%10*10 + slices.Index(units, unitsProbability),
			Confidence: float64(tensProbability * unitsProbability * legibility),
		})
	}
	return reader.reads, nil
}
