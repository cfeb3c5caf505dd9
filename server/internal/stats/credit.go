package stats

import "rallyline/server/internal/volleyball"

// Credit adds one to a Stat, and records the moment that earned it.
type Credit struct {
	Key
	Rally *volleyball.Rally
	// Action is nil for counts of rallies and sets.
	Action *volleyball.Action
}

// IsFlagged reports whether the credit's touch awaits review.
func (c *Credit) IsFlagged() bool { return c.Action != nil && c.Action.IsFlagged() }

// ListCredits returns everything that rallies count toward, in time order. The credits point into rallies.
func ListCredits(rallies []volleyball.Rally) []Credit {
	const typicalCreditsPerRally = 16
	collector := creditCollector{
		credits:     make([]Credit, 0, typicalCreditsPerRally*len(rallies)),
		appearances: map[setAppearance]bool{},
	}
	for index := range rallies {
		collector.rally = &rallies[index]
		collector.creditAppearances()
		collector.creditWinner()
		for actionIndex := range collector.rally.Actions {
			collector.creditAction(actionIndex)
		}
	}
	return collector.credits
}

// creditCollector accumulates credits, one rally at a time.
type creditCollector struct {
	rally       *volleyball.Rally
	credits     []Credit
	appearances map[setAppearance]bool
}

type setAppearance struct {
	setNo    int
	teamSide volleyball.TeamSide
	player   PlayerKey
}

func (c *creditCollector) add(action *volleyball.Action, dimensions Dimensions, stats ...Stat) {
	for _, stat := range stats {
		c.credits = append(c.credits, Credit{Key: Key{Stat: stat, Dimensions: dimensions}, Rally: c.rally, Action: action})
	}
}

func (c *creditCollector) creditAppearances() {
	c.creditOncePerSet(TeamSets, volleyball.Home, "")
	c.creditOncePerSet(TeamSets, volleyball.Away, "")
	for index := range c.rally.Actions {
		action := &c.rally.Actions[index]
		c.creditOncePerSet(PlayerSets, action.TeamSide, GetPlayerKey(action.Identity))
		for _, blocker := range action.Blockers {
			c.creditOncePerSet(PlayerSets, action.TeamSide, GetPlayerKey(blocker))
		}
	}
}

func (c *creditCollector) creditOncePerSet(stat Stat, side volleyball.TeamSide, player PlayerKey) {
	appearance := setAppearance{setNo: c.rally.SetNo, teamSide: side, player: player}
	if !c.appearances[appearance] {
		c.appearances[appearance] = true
		c.add(nil, Dimensions{TeamSide: side, Player: player}, stat)
	}
}

func (c *creditCollector) creditWinner() {
	if c.rally.Server == nil || c.rally.Winner == nil {
		return
	}
	server, receiver := *c.rally.Server, c.rally.Server.Opponent()
	serverDimensions := Dimensions{TeamSide: server, Rotation: c.getRotation(server)}
	receiverDimensions := Dimensions{TeamSide: receiver, Rotation: c.getRotation(receiver)}
	c.add(nil, serverDimensions, ServeRallies)
	c.add(nil, receiverDimensions, ReceiveRallies)
	if *c.rally.Winner == server {
		c.add(nil, serverDimensions, BreakPoints)
	} else {
		c.add(nil, receiverDimensions, SideOuts)
	}
}

// getRotation returns 0 when the rotation of side is unknown.
func (c *creditCollector) getRotation(side volleyball.TeamSide) int {
	rotation := c.rally.HomeRotation
	if side == volleyball.Away {
		rotation = c.rally.AwayRotation
	}
	if rotation == nil {
		return 0
	}
	return *rotation
}

// getAction returns the rally's action at index if side made it, and nil otherwise or when index is out of range.
func (c *creditCollector) getAction(index int, side volleyball.TeamSide) *volleyball.Action {
	if index < 0 || index >= len(c.rally.Actions) || c.rally.Actions[index].TeamSide != side {
		return nil
	}
	return &c.rally.Actions[index]
}
