package rally

import (
	"github.com/google/uuid"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

// rallyColumns and actionColumns differ from the volleyball records only in their tags. They convert directly, so a field
// that is added to a record and not stored fails to compile.

type rallyColumns struct {
	ID           uuid.UUID
	Index        int
	StartMs      int
	EndMs        int
	SetNo        int
	Server       *volleyball.TeamSide
	Winner       *volleyball.TeamSide
	PointsHome   int
	PointsAway   int
	HomeRotation *int
	AwayRotation *int
	HomeEnd      *volleyball.CourtEnd
	HasGap       bool
	Actions      []volleyball.Action `gorm:"-"`
}

type actionColumns struct {
	ID       uuid.UUID
	RallyID  uuid.UUID
	TeamSide volleyball.TeamSide
	volleyball.Identity
	Type                volleyball.ActionType
	Outcome             *volleyball.Outcome
	TMs                 int
	CourtX              *float64
	CourtY              *float64
	TargetX             *float64
	TargetY             *float64
	Rotation            *int
	Confidence          float64
	PassRating          *int
	IsFreeBall          bool
	IsBlocked           bool
	Blockers            []volleyball.Identity `gorm:"serializer:json"`
	SpeedKmh            *float64
	ContactHeightMeters *float64
	PlayerBox           *volleyball.ImageBox `gorm:"serializer:json"`
	IsConfirmed         bool
}

type rallyRow struct {
	TeamID, MatchID uuid.UUID
	Columns         rallyColumns `gorm:"embedded"`
}

func (rallyRow) TableName() string { return "rallies" }

type actionRow struct {
	TeamID, MatchID uuid.UUID
	Index           int
	Columns         actionColumns `gorm:"embedded"`
}

func (actionRow) TableName() string { return "actions" }

type totalsRow struct {
	TeamID, MatchID uuid.UUID
	Home, Away      stats.Counts `gorm:"serializer:json"`
	FlaggedCount    int
}

func (totalsRow) TableName() string { return "match_totals" }

type cellRow struct {
	TeamID, MatchID uuid.UUID
	stats.Cell
}

func (cellRow) TableName() string { return "tally_cells" }
