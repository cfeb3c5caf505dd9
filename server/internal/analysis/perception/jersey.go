package perception

import (
	"math"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
)

const (
	jerseyCropsPerFrame = 3
	// minJerseyBoxPixels is the box height under which digits are too small to read.
	minJerseyBoxPixels        = 48
	minStoredJerseyConfidence = 0.2
	// maxLinkDistance is how far a person moves between two frames, in box heights.
	maxLinkDistance = 0.5
)

// readState is what the choice of crops knows about one person. It passes to the nearest box of the next frame.
type readState struct {
	box    observation.Box
	origin r2.Vec
	// travel is the largest distance from origin so far, in box heights. Spectators hardly move.
	travel float64
	// unreadFrameCount counts the frames since the last crop.
	unreadFrameCount int
	lastConfidence   float64
	// evidence is a decaying count of confident reads.
	evidence float64
}

// jerseyScanner spends a fixed number of crops per frame on the people whose number it is most likely to learn.
type jerseyScanner struct {
	reader                 *network.JerseyReader
	sampler                rgbSampler
	states, previousStates []readState
}

func newJerseyScanner(networks *network.Set) *jerseyScanner {
	return &jerseyScanner{reader: networks.NewJerseyReader()}
}

func (scanner *jerseyScanner) startBlock() { scanner.states = scanner.states[:0] }

// readJerseys sets Jersey on some of detections, from the full-resolution picture.
func (scanner *jerseyScanner) readJerseys(picture *colorImage, detections []observation.PlayerDetection) error {
	scanner.linkStates(detections)
	for range jerseyCropsPerFrame {
		index := scanner.chooseDetection(detections, minJerseyBoxPixels/float64(picture.luma.Width))
		if index < 0 {
			break
		}
		scanner.sampler.sampleRegion(scanner.reader.GetInput(), network.JerseyCropWidth, picture, network.GetJerseyCrop(detections[index].Box))
		read, err := scanner.reader.Read()
		if err != nil {
			return err
		}
		state := &scanner.states[index]
		state.unreadFrameCount, state.lastConfidence = 0, read.Confidence
		state.evidence += math.Pow(read.Confidence, 4)
		if read.Confidence >= minStoredJerseyConfidence {
			detections[index].Jersey = &observation.JerseyRead{Number: read.Number, Confidence: quantizeProbability(read.Confidence)}
		}
	}
	return nil
}

// linkStates makes states parallel to detections.
func (scanner *jerseyScanner) linkStates(detections []observation.PlayerDetection) {
	scanner.previousStates, scanner.states = scanner.states, scanner.previousStates[:0]
	for _, detection := range detections {
		center, height := detection.Box.Center(), detection.Box.Height()
		state := readState{origin: center, unreadFrameCount: 4}
		nearestDistance := maxLinkDistance * height
		for _, previous := range scanner.previousStates {
			if distance := r2.Norm(r2.Sub(previous.box.Center(), center)) + math.Abs(previous.box.Height()-height)/2; distance < nearestDistance {
				state, nearestDistance = previous, distance
			}
		}
		state.box = detection.Box
		state.travel = max(state.travel, r2.Norm(r2.Sub(center, state.origin))/height)
		state.unreadFrameCount++
		state.evidence *= 0.93
		scanner.states = append(scanner.states, state)
	}
}

// chooseDetection returns the index of the detection with the highest priority, or -1 when none is worth a crop.
func (scanner *jerseyScanner) chooseDetection(detections []observation.PlayerDetection, minBoxHeight float64) int {
	bestIndex, bestPriority := -1, 0.0
	for index, detection := range detections {
		if detection.Box.Height() < minBoxHeight {
			continue
		}
		state := scanner.states[index]
		legibility := (0.15 + state.lastConfidence) * detection.Confidence
		playerLikelihood := min(0.3+state.travel, 1)
		priority := float64(state.unreadFrameCount) * legibility * playerLikelihood / (1 + 3*state.evidence*state.evidence)
		if priority > bestPriority {
			bestIndex, bestPriority = index, priority
		}
	}
	return bestIndex
}
