package stats

// BoxScore is one row of a score sheet. A rate is nil when its denominator is zero.
type BoxScore struct {
	SetsPlayed        int      `json:"setsPlayed"`
	Points            float64  `json:"points"`
	Kills             int      `json:"kills"`
	AttacksInPlay     int      `json:"attacksInPlay"`
	AttackErrors      int      `json:"attackErrors"`
	AttacksBlocked    int      `json:"attacksBlocked"`
	AttackAttempts    int      `json:"attackAttempts"`
	AttackEfficiency  *float64 `json:"attackEfficiency"`
	Aces              int      `json:"aces"`
	ServiceErrors     int      `json:"serviceErrors"`
	ServeAttempts     int      `json:"serveAttempts"`
	ReceptionAttempts int      `json:"receptionAttempts"`
	ReceptionErrors   int      `json:"receptionErrors"`
	ReceptionsRated3  int      `json:"receptionsRated3"`
	PassRating        *float64 `json:"passRating"`
	SetAttempts       int      `json:"setAttempts"`
	Assists           int      `json:"assists"`
	Digs              int      `json:"digs"`
	BlockTouches      int      `json:"blockTouches"`
	BlockPoints       int      `json:"blockPoints"`
	BlockSolos        int      `json:"blockSolos"`
	BlockAssists      int      `json:"blockAssists"`
	BlockErrors       int      `json:"blockErrors"`
	// FlaggedCounts has the number of flagged touches in each count that rests on any.
	FlaggedCounts Counts `json:"flaggedCounts"`
}

// ComputeBoxScore returns the box score of a player's or a team's tally.
func ComputeBoxScore(tally Tally) BoxScore {
	counts := tally.SumCounts()
	return BoxScore{
		SetsPlayed:        counts.countSetsPlayed(),
		Points:            float64(counts[Kills]+counts[Aces]) + counts.countBlocks(),
		Kills:             counts[Kills],
		AttacksInPlay:     counts[AttacksInPlay],
		AttackErrors:      counts[AttackErrors],
		AttacksBlocked:    counts[AttacksBlocked],
		AttackAttempts:    counts[AttackAttempts],
		AttackEfficiency:  counts.computeEfficiency(attacking),
		Aces:              counts[Aces],
		ServiceErrors:     counts[ServiceErrors],
		ServeAttempts:     counts[ServeAttempts],
		ReceptionAttempts: counts[ReceptionAttempts],
		ReceptionErrors:   counts[ReceptionErrors],
		ReceptionsRated3:  counts[ReceptionsRated3],
		PassRating:        counts.computePassRating(),
		SetAttempts:       counts[SetAttempts],
		Assists:           counts[Assists],
		Digs:              counts[Digs],
		BlockTouches:      counts[BlockTouches],
		BlockPoints:       counts[BlockPoints],
		BlockSolos:        counts[BlockSolos],
		BlockAssists:      counts[BlockAssists],
		BlockErrors:       counts[BlockErrors],
		FlaggedCounts:     tally.SumFlaggedCounts(),
	}
}

// Rates are the figures that compare across matches of different lengths. A rate is nil when its denominator is zero.
type Rates struct {
	AttackEfficiency     *float64 `json:"attackEfficiency"`
	SideOutRate          *float64 `json:"sideOutRate"`
	BreakPointRate       *float64 `json:"breakPointRate"`
	FirstBallSideOutRate *float64 `json:"firstBallSideOutRate"`
	PassRating           *float64 `json:"passRating"`
	AcesPerSet           *float64 `json:"acesPerSet"`
	BlocksPerSet         *float64 `json:"blocksPerSet"`
	DigsPerSet           *float64 `json:"digsPerSet"`
}

// ComputeRates returns the rates of a player's or a team's counts.
func ComputeRates(counts Counts) Rates {
	return Rates{
		AttackEfficiency:     counts.computeEfficiency(attacking),
		SideOutRate:          divide(counts[SideOuts], counts[ReceiveRallies]),
		BreakPointRate:       divide(counts[BreakPoints], counts[ServeRallies]),
		FirstBallSideOutRate: divide(counts[FirstBallKills], counts[ReceptionAttempts]),
		PassRating:           counts.computePassRating(),
		AcesPerSet:           divide(counts[Aces], counts.countSetsPlayed()),
		BlocksPerSet:         divide(counts.countBlocks(), counts.countSetsPlayed()),
		DigsPerSet:           divide(counts[Digs], counts.countSetsPlayed()),
	}
}

// countSetsPlayed returns the sets of a team, or of a player when c has no team counts.
func (c Counts) countSetsPlayed() int {
	if c[TeamSets] > 0 {
		return c[TeamSets]
	}
	return c[PlayerSets]
}

func (c Counts) countBlocks() float64 { return float64(c[BlockSolos]) + float64(c[BlockAssists])/2 }

func (c Counts) computeEfficiency(skill skill) *float64 {
	return divide(c[skill.points]-c[skill.errors], c[skill.attempts])
}

func (c Counts) computePassRating() *float64 {
	ratingSum, ratedCount := 0, 0
	for rating, stat := range receptionsByRating {
		ratingSum += rating * c[stat]
		ratedCount += c[stat]
	}
	return divide(ratingSum, ratedCount)
}
