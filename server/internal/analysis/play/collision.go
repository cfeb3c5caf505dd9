package play

import "math"

// collisionDensities holds the probability density of a contact's position and outgoing velocity under each cause other
// than a touch in a rally.
type collisionDensities struct {
	floor, net float64
	// continuation is for one motion that was split in two, with no contact.
	continuation float64
	// handling is for a dead ball that is thrown, dribbled or caught, a wall, or an object that is not the ball.
	handling float64
}

// getDeadBallDensity returns the density between rallies, against which the decoder scores every other hypothesis.
func (densities collisionDensities) getDeadBallDensity() float64 {
	return 0.3*densities.floor + 0.02*densities.net + 0.1*densities.continuation + 0.58*densities.handling
}

func getCollisionDensities(contact *Contact) collisionDensities {
	densities := collisionDensities{handling: getHandlingDensity(contact)}
	if contact.incoming == nil {
		return densities
	}
	position, outgoing := contact.position, contact.launch.velocity
	_, incoming := contact.incoming.measureState(contact.time)
	court := contact.incoming.calibration.Court
	areaDensity := getAreaDensity(position)

	friction, restitution := interval{0.4, 0.95}, interval{-0.85, -0.3}
	densities.floor = areaDensity * interval{0, 2 * ballRadius}.getDensity(position.z) *
		getReboundDensity(incoming.x, outgoing.x, friction) *
		getReboundDensity(incoming.y, outgoing.y, friction) *
		getReboundDensity(incoming.z, outgoing.z, restitution)

	densities.net = newSymmetricInterval(court.HalfWidth).getDensity(position.x) *
		newSymmetricInterval(0.3).getDensity(position.y) *
		interval{court.NetHeight - 1, court.NetHeight + ballRadius}.getDensity(position.z) *
		getReboundDensity(incoming.x, outgoing.x, interval{0, 0.9}) *
		getReboundDensity(incoming.y, outgoing.y, interval{-0.25, 0.5}) *
		interval{-3.5, 3}.getDensity(outgoing.z)

	unchanged := interval{0.85, 1.15}
	densities.continuation = areaDensity * interval{0, 6}.getDensity(position.z) *
		getReboundDensity(incoming.x, outgoing.x, unchanged) *
		getReboundDensity(incoming.y, outgoing.y, unchanged) *
		getReboundDensity(incoming.z, outgoing.z, unchanged)
	return densities
}

// getReboundDensity returns the density of one outgoing velocity component that is a ratio of the incoming one.
func getReboundDensity(incoming, outgoing measurement, ratio interval) float64 {
	const minHalfWidth = 0.1
	halfWidth := minHalfWidth + math.Abs(incoming.value)*(ratio.high-ratio.low)/2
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

func getHandlingDensity(contact *Contact) float64 {
	// minDensity keeps a motion that no hypothesis explains from counting as play.
	const minDensity = 1e-9
	height, velocity := contact.position.z, contact.launch.velocity
	dribble := interval{0, 2}.getDensity(height) * interval{-5, 6}.getDensity(velocity.z) * getBoxDensity(velocity, 2, 2)
	throw := interval{0, 2.4}.getDensity(height) * interval{-2, 8}.getDensity(velocity.z) * getBoxDensity(velocity, 5, 9)
	other := interval{-1, 7}.getDensity(height) * interval{-10, 10}.getDensity(velocity.z) * getBoxDensity(velocity, 10, 15)
	return getAreaDensity(contact.position)*(0.5*dribble+0.35*throw+0.15*other) + minDensity
}
