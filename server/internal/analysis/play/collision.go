package play

import (
	"math"

	"rallyline/server/internal/analysis/camera"
)

// continuationProbability is the share of junctions that split one motion in two.
const continuationProbability = 0.1

var (
	floorHeight = interval{0, 2 * ballRadius}
	netDepth    = newSymmetricInterval(0.3)
)

func getNetHeight(court camera.Court) interval {
	return interval{court.NetHeight - 1, court.NetHeight + ballRadius}
}

// collisionDensities holds the probability density of a contact's position and outgoing velocity under each cause other
// than a touch in a rally.
type collisionDensities struct {
	floor float64
	// net is indexed by the half in which the ball comes down.
	net [len(halves)]float64
	// continuation is for one motion that was split in two, or that the ceiling deflected.
	continuation float64
	// handling is for a dead ball that is thrown, dribbled or caught, a wall, or an object that is not the ball.
	handling float64
	// obstacle is the part of handling that lies off the court, where the ball can hit a wall or a bench.
	obstacle float64
}

// getDeadBallDensity returns the density between rallies, against which the decoder scores every other hypothesis.
func (densities collisionDensities) getDeadBallDensity() float64 {
	return 0.3*densities.floor + 0.02*(densities.net[0]+densities.net[1]) +
		continuationProbability*densities.continuation + 0.58*densities.handling
}

// getRallyEndDensity returns the density of the contact that ends a rally: the floor, or else a wall or a catch.
func (densities collisionDensities) getRallyEndDensity() float64 {
	return 0.9*densities.floor + 0.03*densities.handling + 0.5*densities.obstacle
}

// getCollisionDensities evaluates the hypotheses for the contact that starts one segment.
func getCollisionDensities(contacts []*Contact) (densities collisionDensities) {
	for _, contact := range contacts {
		var handling, floor float64
		for index := range contact.samples {
			sample := &contact.samples[index]
			handling += sample.weight * getHandlingDensity(sample)
			if contact.incoming == nil {
				floor += sample.weight * getUnseenBounceDensity(sample)
			}
		}
		densities.handling = max(densities.handling, contact.occlusionProbability*handling)
		densities.floor = max(densities.floor, contact.occlusionProbability*floor)
	}
	contact := contacts[0]
	if contact.incoming == nil {
		return densities
	}
	_, deviation := contact.incoming.GetDeviations(contact.time)
	incoming, court := newVectorMeasurement(contact.incoming.GetVelocity(contact.time), deviation), contact.incoming.calibration.Court
	for index := range contact.samples {
		const clearZoneWidth, ceilingShare = 1.5, 0.1
		sample := &contact.samples[index]
		densities.floor += sample.weight * getFloorDensity(sample, incoming)
		densities.obstacle += sample.weight * densities.handling * (1 - getCourtProbability(sample.position, court, clearZoneWidth))
		densities.continuation += sample.weight * (getSplitDensity(sample, incoming) + ceilingShare*getCeilingDensity(sample))
		netDensity, farProbability := getNetDensity(sample, incoming, court), getErrorProbability(sample.target.y.value/sample.target.y.deviation)
		densities.net[getHalfIndex(camera.FarHalf)] += sample.weight * netDensity * farProbability
		densities.net[getHalfIndex(camera.NearHalf)] += sample.weight * netDensity * (1 - farProbability)
	}
	return densities
}

func getFloorDensity(sample *contactSample, incoming vectorMeasurement) float64 {
	// Spin and sand change the horizontal velocity by up to spinSpeed.
	const spinSpeed = 2.5
	friction, restitution := interval{0.3, 0.9}, interval{-0.85, -0.3}
	horizontalDensity := getReboundDensity(incoming.x, sample.velocity.x, friction, spinSpeed) *
		getReboundDensity(incoming.y, sample.velocity.y, friction, spinSpeed)
	// A ball that bounces into a player's leg leaves in any direction.
	horizontalDensity = 0.85*horizontalDensity + 0.15*getBoxDensity(sample.velocity, 9, 9)
	return getAreaDensity(sample.position) * floorHeight.getDensity(sample.position.z) * horizontalDensity *
		getReboundDensity(incoming.z, sample.velocity.z, restitution, 0.1)
}

// getUnseenBounceDensity is getFloorDensity for an unknown incoming velocity.
func getUnseenBounceDensity(sample *contactSample) float64 {
	return getAreaDensity(sample.position) * floorHeight.getDensity(sample.position.z) *
		getBoxDensity(sample.velocity, 4, 8) * interval{2, 9}.getDensity(sample.velocity.z)
}

func getNetDensity(sample *contactSample, incoming vectorMeasurement, court camera.Court) float64 {
	return newSymmetricInterval(court.HalfWidth).getDensity(sample.position.x) *
		netDepth.getDensity(sample.position.y) *
		getNetHeight(court).getDensity(sample.position.z) *
		getReboundDensity(incoming.x, sample.velocity.x, interval{0, 0.9}, 0.1) *
		getReboundDensity(incoming.y, sample.velocity.y, interval{-0.25, 0.5}, 0.1) *
		interval{-3.5, 3}.getDensity(sample.velocity.z)
}

func getCeilingDensity(sample *contactSample) float64 {
	return getAreaDensity(sample.position) * interval{5, 12}.getDensity(sample.position.z) *
		getBoxDensity(sample.velocity, 4, 4) * interval{-7, 0}.getDensity(sample.velocity.z)
}

func getSplitDensity(sample *contactSample, incoming vectorMeasurement) float64 {
	unchanged := interval{0.85, 1.15}
	return getAreaDensity(sample.position) * interval{0, 6}.getDensity(sample.position.z) *
		getReboundDensity(incoming.x, sample.velocity.x, unchanged, 0.1) *
		getReboundDensity(incoming.y, sample.velocity.y, unchanged, 0.1) *
		getReboundDensity(incoming.z, sample.velocity.z, unchanged, 0.1)
}

// getReboundDensity returns the density of one outgoing velocity component that is a ratio of the incoming one.
func getReboundDensity(incoming, outgoing measurement, ratio interval, margin float64) float64 {
	halfWidth := margin + math.Abs(incoming.value)*ratio.getWidth()/2
	expected := incoming.scale(ratio.getMidpoint())
	residual := measurement{outgoing.value - expected.value, math.Hypot(outgoing.deviation, expected.deviation)}
	return newSymmetricInterval(halfWidth).getDensity(residual)
}

// getAreaDensity returns the density of a horizontal position: mostly the court and its free zone, or else the hall.
func getAreaDensity(position vectorMeasurement) float64 {
	return 0.8*getBoxDensity(position, 6, 11) + 0.2*getBoxDensity(position, 20, 30)
}

func getBoxDensity(vector vectorMeasurement, halfWidth, halfLength float64) float64 {
	return newSymmetricInterval(halfWidth).getDensity(vector.x) * newSymmetricInterval(halfLength).getDensity(vector.y)
}

func getHandlingDensity(sample *contactSample) float64 {
	// minDensity keeps a motion that no hypothesis explains from counting as play.
	const minDensity = 1e-9
	height, velocity := sample.position.z, sample.velocity
	dribble := interval{0, 2}.getDensity(height) * interval{-5, 6}.getDensity(velocity.z) * getBoxDensity(velocity, 2, 2)
	throw := interval{0, 2.4}.getDensity(height) * interval{-2, 8}.getDensity(velocity.z) * getBoxDensity(velocity, 5, 9)
	other := interval{-1, 7}.getDensity(height) * interval{-10, 10}.getDensity(velocity.z) * getBoxDensity(velocity, 10, 15)
	return getAreaDensity(sample.position)*(0.5*dribble+0.35*throw+0.15*other) + minDensity
}
