package perception

import (
	"errors"

	"gonum.org/v1/gonum/spatial/r2"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/media"
)

const (
	// colorFrameInterval is the number of frames between two color frames, on which everything but the ball is found.
	colorFrameInterval = 6
	// idlePlayerInterval is the number of frames between two player detections while no ball moves.
	idlePlayerInterval = 2 * colorFrameInterval
)

// pipeline passes the decoded frames of one range to the scanners. No state but buffers crosses a block boundary.
type pipeline struct {
	geometry frameGeometry
	color    media.ColorFrame
	ball     *ballScanner
	player   *playerScanner
	jersey   *jerseyScanner
	court    *courtScanner
	motion   *motionEstimator
	// frameIndex is the index of the next frame to read.
	frameIndex int
	// pendingShift is the background's motion since the last of playerFrames.
	pendingShift r2.Vec
	playerFrames []observation.PlayerFrame
}

func newPipeline(networks *network.Set, geometry frameGeometry, startIndex int) *pipeline {
	return &pipeline{
		geometry:   geometry,
		frameIndex: startIndex,
		color:      media.NewColorFrame(geometry.colorSize),
		ball:       newBallScanner(networks, geometry),
		player:     newPlayerScanner(networks, geometry),
		jersey:     &jerseyScanner{reader: networks.NewJerseyReader()},
		court:      newCourtScanner(networks, geometry.frameSize),
		motion:     newMotionEstimator(geometry.graySize),
	}
}

// scanBlock advances frameIndex to endIndex, or to the end of the video if that comes first.
func (pipeline *pipeline) scanBlock(reader *media.FrameReader, endIndex int) error {
	pipeline.ball.startBlock(pipeline.frameIndex)
	pipeline.jersey.scheduler.startBlock()
	pipeline.motion.startBlock()
	pipeline.pendingShift = r2.Vec{}

	for pipeline.frameIndex < endIndex && reader.ReadFrame(pipeline.ball.getFrame(pipeline.frameIndex).Pixels, pipeline.color) {
		if pipeline.frameIndex%colorFrameInterval == 0 {
			if err := pipeline.scanColorFrame(pipeline.frameIndex); err != nil {
				return err
			}
		}
		pipeline.frameIndex++
		if pipeline.frameIndex%network.BallWindowLength == 0 {
			if err := pipeline.ball.scanWindow(pipeline.frameIndex, network.BallWindowLength); err != nil {
				return err
			}
		}
	}
	if frameCount := pipeline.frameIndex % network.BallWindowLength; frameCount > 0 {
		if err := pipeline.ball.scanWindow(pipeline.frameIndex, frameCount); err != nil {
			return err
		}
	}
	// A flight at the start of the next block cannot bring back the windows that are deferred now.
	return errors.Join(pipeline.ball.flush(), pipeline.court.flush())
}

func (pipeline *pipeline) scanColorFrame(frameIndex int) error {
	fullPicture := colorImage{
		luma:       pipeline.color.Luma,
		blueChroma: pipeline.color.BlueChroma,
		redChroma:  pipeline.color.RedChroma,
		height:     pipeline.geometry.frameSize.Extent().Y,
	}
	// The gray frame is the luma already filtered down to the networks' resolution.
	reducedPicture := fullPicture
	reducedPicture.luma = pipeline.ball.getFrame(frameIndex)

	shift := pipeline.geometry.toImageUnits(pipeline.motion.measureShift(reducedPicture.luma))
	pipeline.pendingShift = r2.Add(pipeline.pendingShift, shift)
	if err := pipeline.court.scanFrame(frameIndex, &reducedPicture, shift); err != nil {
		return err
	}
	if pipeline.ball.isIdle(frameIndex) && frameIndex%idlePlayerInterval != 0 {
		return nil
	}
	region := pipeline.player.chooseRegion(frameIndex, pipeline.ball.activeRegion)
	detections, err := pipeline.player.detectPlayers(&reducedPicture, region, pipeline.court.isInStands)
	if err != nil {
		return err
	}
	pipeline.playerFrames = append(pipeline.playerFrames, observation.PlayerFrame{
		TimeMs:          observation.GetFrameTimeMs(frameIndex),
		Detections:      detections,
		BackgroundShift: quantizePoint(pipeline.pendingShift),
	})
	pipeline.pendingShift = r2.Vec{}
	return pipeline.jersey.readJerseys(&fullPicture, detections, frameContext{
		widthPixels: fullPicture.luma.Width,
		isOnCourt:   pipeline.court.isOnCourt,
		recentBalls: pipeline.ball.recentCandidates,
	})
}
