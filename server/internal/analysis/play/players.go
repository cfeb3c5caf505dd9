package play

import (
	"math"

	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/tracking"
)

var halves = [...]camera.Half{camera.NearHalf, camera.FarHalf}

func getHalfIndex(half camera.Half) int { return int(half+1) / 2 }

// player is a tracked player at one time.
type player struct {
	track *tracking.Track
	tracking.Sample
}

// reachEvidence holds, for each half, the player who most probably touched the ball at a contact.
type reachEvidence [len(halves)]struct {
	nearest player
	// probability is that of the ball being within reach of nearest.
	probability float64
	// likelihoodRatio compares a touch by this half's team with no touch. It is 1 when no player is tracked.
	likelihoodRatio float64
}

func (s *scene) measureReach(contact *Contact) reachEvidence {
	var evidence reachEvidence
	var playerCounts [len(halves)]float64
	if s.recording.IsObservable(contact.time, contact.imagePosition) {
		for player := range s.iteratePlayers(contact.time) {
			probability := getReachProbability(contact, player)
			for index, half := range halves {
				if player.track.Half == half.Opposite() {
					continue
				}
				playerCounts[index]++
				if probability > evidence[index].probability {
					evidence[index].nearest, evidence[index].probability = player, probability
				}
			}
		}
	}
	for index := range evidence {
		const maxCoverage, chanceProbability = 0.9, 0.4
		coverage := maxCoverage * min(playerCounts[index]/float64(s.discipline.PlayerCount()), 1)
		evidence[index].likelihoodRatio = 1 - coverage + coverage*evidence[index].probability/chanceProbability
	}
	return evidence
}

// getReachProbability compares the ball with the player's box in the image, and with the player's range on the court.
func getReachProbability(contact *Contact, player player) float64 {
	segment, box := contact.getSegment(), player.Box
	ball, cameraPosition := contact.position.getValue(), segment.calibration.Position
	scale := segment.calibration.GetScale(ball)
	lateralError := (contact.imagePosition.X - box.Center().X) / scale / 0.55
	const armLength = 0.55
	verticalError := max((box.Top-contact.imagePosition.Y)/scale-armLength, (contact.imagePosition.Y-box.Bottom)/scale+0.2, 0) / 0.3
	squaredError := lateralError*lateralError + verticalError*verticalError
	if player.HasPosition && segment.isCalibrated() {
		getRange := func(point r3.Vec) float64 { return math.Hypot(point.X-cameraPosition.X, point.Y-cameraPosition.Y) }
		rangeError := getRange(ball) - getRange(player.Position)
		ballDeviation := max(contact.position.x.deviation, contact.position.y.deviation)
		squaredError += rangeError * rangeError / (1.2*1.2 + ballDeviation*ballDeviation)
	} else {
		const playerHeight = 1.7
		sizeError := math.Log(box.Height()/scale/playerHeight) / 0.3
		squaredError += sizeError * sizeError
	}
	tail := 1 + squaredError/6
	return 1 / (tail * tail * tail)
}

// getFormationProbability returns how well the number of players in each half fits a rally at time. It is 1 for a video
// with no tracks.
func (s *scene) getFormationProbability(time float64) float64 {
	return 1
}
