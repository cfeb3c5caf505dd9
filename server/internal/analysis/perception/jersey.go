package perception

import (
	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
)

const minStoredJerseyConfidence = 0.2

// jerseyScanner reads the numbers of the people that its scheduler chooses.
type jerseyScanner struct {
	reader    *network.JerseyReader
	sampler   rgbSampler
	scheduler cropScheduler
}

// readJerseys sets Jersey on some of detections, from the full-resolution picture.
func (scanner *jerseyScanner) readJerseys(picture *colorImage, detections []observation.PlayerDetection, frame frameContext) error {
	scanner.scheduler.startFrame(detections, frame)
	indices := scanner.scheduler.chooseCrops()
	if len(indices) == 0 {
		return nil
	}
	scanner.reader.ResizeInput(len(indices))
	for cropIndex, index := range indices {
		crop := network.GetJerseyCrop(detections[index].Box)
		scanner.sampler.sampleRegion(scanner.reader.GetInput(cropIndex), network.JerseyCropWidth, picture, crop)
	}
	reads, err := scanner.reader.Read()
	if err != nil {
		return err
	}
	for cropIndex, index := range indices {
		read := reads[cropIndex]
		scanner.scheduler.recordRead(index, read)
		if read.Confidence >= minStoredJerseyConfidence {
			detections[index].Jersey = &observation.JerseyRead{Number: read.Number, Confidence: quantizeProbability(read.Confidence)}
		}
	}
	return nil
}
