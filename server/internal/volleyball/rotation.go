package volleyball

// RotationCount is the number of indoor rotations, and of rotation positions.
const RotationCount = 6

// AdvanceRotation returns the rotation (1 to 6) after a team in rotation wins sideOutCount side-outs. A negative count
// goes backward.
func AdvanceRotation(rotation, sideOutCount int) int {
	return wrapRotation(rotation + sideOutCount)
}

// AdvancePosition returns the rotation position (1 to 6) that the player in position holds after sideOutCount side-outs.
func AdvancePosition(position, sideOutCount int) int {
	return wrapRotation(position - sideOutCount)
}

// FindRotation returns the rotation in which the starting setter's lineup slot is in setterPosition.
func FindRotation(setterPosition int) int {
	return wrapRotation(2 - setterPosition)
}

func wrapRotation(value int) int {
	return ((value-1)%RotationCount+RotationCount)%RotationCount + 1
}
