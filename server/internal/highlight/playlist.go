package highlight

import (
	"slices"

	"github.com/google/uuid"

	"rallyline/server/internal/stats"
	"rallyline/server/internal/volleyball"
)

const (
	minLongRallyMs    = 8000
	maxLongRallyCount = 10
)

// PlaylistKind says whether a coach saved a playlist, or which rule fills it.
type PlaylistKind string

// The playlist kinds.
const (
	Saved       PlaylistKind = "saved"
	AllRallies  PlaylistKind = "allRallies"
	Kills       PlaylistKind = "kills"
	Aces        PlaylistKind = "aces"
	Blocks      PlaylistKind = "blocks"
	LongRallies PlaylistKind = "longRallies"
)

// Playlist is a named sequence of one match's moments.
type Playlist struct {
	ID       uuid.UUID    `json:"id"`
	MatchID  uuid.UUID    `json:"matchId"`
	Kind     PlaylistKind `json:"kind"`
	Name     string       `json:"name"`
	RallyIDs []uuid.UUID  `json:"rallyIds"`
	Clips    []Moment     `json:"clips"`
}

// FindRallyMoments returns the moments of those rallyIDs that are rallies of the match.
func (c Catalog) FindRallyMoments(rallyIDs []uuid.UUID) []Moment {
	var moments []Moment
	for _, rallyID := range rallyIDs {
		if moment, isFound := c.FindMoment(rallyID); isFound && moment.Action == nil {
			moments = append(moments, moment)
		}
	}
	return moments
}

// BuildSavedPlaylist returns a saved playlist without the rallies that the match has lost since.
func (c Catalog) BuildSavedPlaylist(id uuid.UUID, name string, rallyIDs []uuid.UUID) Playlist {
	playlist := c.buildPlaylist(Saved, name, c.FindRallyMoments(rallyIDs))
	playlist.ID = id
	return playlist
}

// ListReadyMadePlaylists returns the ready-made playlists that have a clip. Their ids are the same on every call.
func (c Catalog) ListReadyMadePlaylists() []Playlist {
	credits, rallies := stats.ListCredits(c.Match.Rallies), c.listRallyMoments()
	return slices.DeleteFunc([]Playlist{
		c.buildPlaylist(Kills, "All kills", c.listCreditedMoments(credits, stats.Kills)),
		c.buildPlaylist(Aces, "Aces", c.listCreditedMoments(credits, stats.Aces)),
		c.buildPlaylist(Blocks, "Blocks", c.listCreditedMoments(credits, stats.BlockPoints)),
		c.buildPlaylist(LongRallies, "Longest rallies", selectLongestRallies(rallies)),
		c.buildPlaylist(AllRallies, "Full match, no downtime", rallies),
	}, func(playlist Playlist) bool { return len(playlist.Clips) == 0 })
}

func (c Catalog) buildPlaylist(kind PlaylistKind, name string, moments []Moment) Playlist {
	rallyIDs := make([]uuid.UUID, len(moments))
	for index, moment := range moments {
		rallyIDs[index] = moment.RallyID
	}
	id := uuid.NewSHA1(c.Match.ID, []byte(kind))
	return Playlist{ID: id, MatchID: c.Match.ID, Kind: kind, Name: name, RallyIDs: rallyIDs, Clips: moments}
}

func (c Catalog) listRallyMoments() []Moment {
	moments := make([]Moment, len(c.Match.Rallies))
	for index := range c.Match.Rallies {
		moments[index] = c.buildRallyMoment(&c.Match.Rallies[index])
	}
	return moments
}

func (c Catalog) listCreditedMoments(credits []stats.Credit, stat stats.Stat) []Moment {
	var moments []Moment
	for _, credit := range credits {
		if credit.Stat == stat && credit.TeamSide == volleyball.Home {
			moments = append(moments, c.buildActionMoment(credit.Rally, credit.Action))
		}
	}
	return moments
}

// selectLongestRallies returns the longest rallies, longest first.
func selectLongestRallies(rallies []Moment) []Moment {
	getDurationMs := func(moment Moment) int { return moment.Rally.EndMs - moment.Rally.StartMs }
	long := slices.DeleteFunc(slices.Clone(rallies), func(moment Moment) bool { return getDurationMs(moment) < minLongRallyMs })
	slices.SortStableFunc(long, func(a, b Moment) int { return getDurationMs(b) - getDurationMs(a) })
	return long[:min(len(long), maxLongRallyCount)]
}
