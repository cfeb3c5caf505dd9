package volleyball

// Format is the scoring system of a match.
type Format struct {
	// BestOf is the largest possible number of sets: 3 or 5.
	BestOf            int `json:"bestOf"`
	SetTarget         int `json:"setTarget"`
	DecidingSetTarget int `json:"decidingSetTarget"`
	// PointCap, when not nil, is the score that wins a set without a two-point lead.
	PointCap *int `json:"pointCap"`
}

// DefaultFormat returns the international format of discipline.
func DefaultFormat(discipline Discipline) Format {
	if discipline == Beach {
		return Format{BestOf: 3, SetTarget: 21, DecidingSetTarget: 15}
	}
	return Format{BestOf: 5, SetTarget: 25, DecidingSetTarget: 15}
}

// SetsToWin returns the number of sets that wins the match.
func (f Format) SetsToWin() int { return f.BestOf/2 + 1 }

// IsDecidingSet reports whether the one-based setNo is the last possible set.
func (f Format) IsDecidingSet(setNo int) bool { return setNo >= f.BestOf }

// Target returns the score that wins set setNo with a two-point lead.
func (f Format) Target(setNo int) int {
	if f.IsDecidingSet(setNo) {
		return f.DecidingSetTarget
	}
	return f.SetTarget
}

// IsSetComplete reports whether set setNo has ended at the given score.
func (f Format) IsSetComplete(setNo, pointsHome, pointsAway int) bool {
	leading, trailing := max(pointsHome, pointsAway), min(pointsHome, pointsAway)
	if f.PointCap != nil && leading >= *f.PointCap {
		return true
	}
	return leading >= f.Target(setNo) && leading-trailing >= 2
}

// IsMatchComplete reports whether a team has won a majority of the possible sets.
func (f Format) IsMatchComplete(setsHome, setsAway int) bool {
	return max(setsHome, setsAway) >= f.SetsToWin()
}

// IsChangeOfEnds reports whether the teams change ends within set setNo after a point that leaves its winner on
// winnerPoints and the other team on loserPoints.
func (f Format) IsChangeOfEnds(discipline Discipline, setNo, winnerPoints, loserPoints int) bool {
	if f.IsSetComplete(setNo, winnerPoints, loserPoints) {
		return false
	}
	target := f.Target(setNo)
	if discipline == Beach {
		// Every 7 points in a set to 21, and every 5 in a set to 15.
		interval := 7
		if target <= 15 {
			interval = 5
		}
		return (winnerPoints+loserPoints)%interval == 0
	}
	midpoint := (target + 1) / 2
	return f.IsDecidingSet(setNo) && winnerPoints == midpoint && loserPoints < midpoint
}

// FindLeader returns the team with more points, or nil for a tie.
func FindLeader(pointsHome, pointsAway int) *TeamSide {
	switch {
	case pointsHome > pointsAway:
		return new(Home)
	case pointsAway > pointsHome:
		return new(Away)
	default:
		return nil
	}
}
