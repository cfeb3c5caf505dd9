// Package stats derives every statistic from a match's rallies, with no I/O.
//
// ListCredits is the only code that decides what a touch counts as. A count is the number of credits that match a
// Filter, and its clips are those same credits, so the two always agree. A Tally holds credits summed by Key; tallies of
// several matches concatenate, so season rates come from summed counts.
package stats

// Stat names a count. docs/stats.md has the definitions.
type Stat string

// Counts of touches.
const (
	AttackAttempts    Stat = "attackAttempts"
	Kills             Stat = "kills"
	AttacksInPlay     Stat = "attacksInPlay"
	AttackErrors      Stat = "attackErrors"
	AttacksBlocked    Stat = "attacksBlocked"
	FirstBallKills    Stat = "firstBallKills"
	ServeAttempts     Stat = "serveAttempts"
	Aces              Stat = "aces"
	ServesInPlay      Stat = "servesInPlay"
	ServiceErrors     Stat = "serviceErrors"
	ReceptionAttempts Stat = "receptionAttempts"
	ReceptionErrors   Stat = "receptionErrors"
	ReceptionsRated0  Stat = "receptionsRated0"
	ReceptionsRated1  Stat = "receptionsRated1"
	ReceptionsRated2  Stat = "receptionsRated2"
	ReceptionsRated3  Stat = "receptionsRated3"
	SetAttempts       Stat = "setAttempts"
	Assists           Stat = "assists"
	Digs              Stat = "digs"
	BlockTouches      Stat = "blockTouches"
	BlockPoints       Stat = "blockPoints"
	BlockSolos        Stat = "blockSolos"
	BlockAssists      Stat = "blockAssists"
	BlockErrors       Stat = "blockErrors"
)

// Counts of rallies, credited to a team and to no player.
const (
	ReceiveRallies Stat = "receiveRallies"
	SideOuts       Stat = "sideOuts"
	ServeRallies   Stat = "serveRallies"
	BreakPoints    Stat = "breakPoints"
)

// The denominators of per-set rates.
const (
	// TeamSets counts the sets that have a rally on the video.
	TeamSets Stat = "teamSets"
	// PlayerSets counts the sets in which a player touched the ball or joined a block.
	PlayerSets Stat = "playerSets"
)

// receptionsByRating is indexed by pass rating.
var receptionsByRating = [...]Stat{ReceptionsRated0, ReceptionsRated1, ReceptionsRated2, ReceptionsRated3}

// skill names the count of a kind of touch and the counts that divide it by outcome.
type skill struct{ attempts, points, inPlay, errors Stat }

var (
	attacking = skill{attempts: AttackAttempts, points: Kills, inPlay: AttacksInPlay, errors: AttackErrors}
	serving   = skill{attempts: ServeAttempts, points: Aces, inPlay: ServesInPlay, errors: ServiceErrors}
	setting   = skill{attempts: SetAttempts}
)

// Counts holds the value of each Stat. A missing Stat is zero.
type Counts map[Stat]int

// Add adds other to c.
func (c Counts) Add(other Counts) {
	for stat, count := range other {
		c[stat] += count
	}
}

// divide returns nil when denominator is zero.
func divide[Number int | float64](numerator Number, denominator int) *float64 {
	if denominator == 0 {
		return nil
	}
	return new(float64(numerator) / float64(denominator))
}
