package network

import (
	"cmp"
	"slices"

	"gonum.org/v1/gonum/spatial/r2"
)

const (
	// BallWindowLength is the number of consecutive frames in one input of the ball network.
	BallWindowLength = 9
	// SizeMultiple divides the input width and height of the ball and player networks.
	SizeMultiple = 16

	// gridStride is the size in input pixels of one output cell of the ball and player networks.
	gridStride = 8
	// ballChannelCount counts confidence, x offset, y offset and radius.
	ballChannelCount     = 4
	minBallConfidence    = 0.15
	maxBallPeaksPerFrame = 5
)

// BallPeak is a local maximum of the ball network, in input pixels.
type BallPeak struct {
	// FrameOffset is the frame's index in the window.
	FrameOffset        int
	Position           r2.Vec
	Radius, Confidence float64
}

// BallDetector finds ball candidates in one window of gray frames.
type BallDetector struct {
	session               *session
	frames                tensor[uint8]
	grid                  tensor[float32]
	columnCount, rowCount int
	peaks                 []BallPeak
}

// NewBallDetector returns a detector whose input size may change between runs.
func (set *Set) NewBallDetector() *BallDetector {
	return &BallDetector{session: &set.ball}
}

// ResizeInput sets the size of the frames. width and height are multiples of SizeMultiple.
func (detector *BallDetector) ResizeInput(width, height int) {
	detector.columnCount, detector.rowCount = width/gridStride, height/gridStride
	detector.frames.resize(1, BallWindowLength, height, width)
	detector.grid.resize(1, BallWindowLength*ballChannelCount, detector.rowCount, detector.columnCount)
}

// GetInput returns the buffer of the frame at frameOffset, which the caller fills with luma samples.
func (detector *BallDetector) GetInput(frameOffset int) []byte {
	frameSize := len(detector.frames.data) / BallWindowLength
	return detector.frames.data[frameOffset*frameSize:][:frameSize]
}

// Detect returns the peaks ordered by frame, then by descending confidence. The next call overwrites them.
func (detector *BallDetector) Detect() ([]BallPeak, error) {
	if err := detector.session.run(&detector.frames, &detector.grid); err != nil {
		return nil, err
	}
	detector.peaks = detector.peaks[:0]
	for frameOffset := range BallWindowLength {
		startIndex := len(detector.peaks)
		detector.appendPeaks(frameOffset)
		slices.SortStableFunc(detector.peaks[startIndex:], func(first, second BallPeak) int {
			return cmp.Compare(second.Confidence, first.Confidence)
		})
		detector.peaks = detector.peaks[:min(len(detector.peaks), startIndex+maxBallPeaksPerFrame)]
	}
	return detector.peaks, nil
}

func (detector *BallDetector) appendPeaks(frameOffset int) {
	cellCount := detector.columnCount * detector.rowCount
	channels := detector.grid.data[frameOffset*ballChannelCount*cellCount:]
	confidences, xOffsets, yOffsets, radii := channels[:cellCount], channels[cellCount:], channels[2*cellCount:], channels[3*cellCount:]
	for cell, confidence := range confidences {
		if confidence < minBallConfidence {
			continue
		}
		column, row := cell%detector.columnCount, cell/detector.columnCount
		if !detector.isLocalMaximum(confidences, column, row) {
			continue
		}
		detector.peaks = append(detector.peaks, BallPeak{
			FrameOffset: frameOffset,
			Position: r2.Vec{
				X: (float64(column) + float64(xOffsets[cell])) * gridStride,
				Y: (float64(row) + float64(yOffsets[cell])) * gridStride,
			},
			Radius:     float64(radii[cell]),
			Confidence: float64(confidence),
		})
	}
}

func (detector *BallDetector) isLocalMaximum(confidences []float32, column, row int) bool {
	center := confidences[row*detector.columnCount+column]
	for neighborRow := max(row-1, 0); neighborRow <= min(row+1, detector.rowCount-1); neighborRow++ {
		cells := confidences[neighborRow*detector.columnCount:]
		if slices.Max(cells[max(column-1, 0):min(column+2, detector.columnCount)]) > center {
			return false
		}
	}
	return true
}
