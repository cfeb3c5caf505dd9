package stats

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"rallyline/server/internal/volleyball"
)

// PlayerKey identifies a participant within a team. A roster player's key is their id.
type PlayerKey string

// UnknownPlayer collects the touches with no identity, and what is charged to the team.
const UnknownPlayer PlayerKey = "unknown"

const (
	jerseyKeyPrefix  = "jersey-"
	clusterKeyPrefix = "cluster-"
)

// GetPlayerKey returns the key of the most specific part of identity.
func GetPlayerKey(identity volleyball.Identity) PlayerKey {
	switch {
	case identity.PlayerID != nil:
		return PlayerKey(identity.PlayerID.String())
	case identity.JerseyDetected != nil:
		return PlayerKey(jerseyKeyPrefix + strconv.Itoa(*identity.JerseyDetected))
	case identity.ClusterID != nil:
		return PlayerKey(clusterKeyPrefix + identity.ClusterID.String())
	default:
		return UnknownPlayer
	}
}

// ParticipantKind says how much is known of a participant.
type ParticipantKind string

// The participant kinds.
const (
	KindRoster  ParticipantKind = "roster"
	KindJersey  ParticipantKind = "jersey"
	KindCluster ParticipantKind = "cluster"
	KindUnknown ParticipantKind = "unknown"
)

var participantKindOrder = []ParticipantKind{KindRoster, KindJersey, KindCluster, KindUnknown}

// Participant is whoever a touch is attributed to, with the names that users see.
type Participant struct {
	Key       PlayerKey       `json:"key"`
	Kind      ParticipantKind `json:"kind"`
	PlayerID  *uuid.UUID      `json:"playerId"`
	Name      string          `json:"name"`
	ShortName string          `json:"shortName"`
	// Label identifies the participant among both teams.
	Label    string               `json:"label"`
	Jersey   *int                 `json:"jersey"`
	Position *volleyball.Position `json:"position"`
}

func compareParticipants(a, b Participant) int {
	if a.Kind != b.Kind {
		return slices.Index(participantKindOrder, a.Kind) - slices.Index(participantKindOrder, b.Kind)
	}
	if a.Jersey != nil && b.Jersey != nil && *a.Jersey != *b.Jersey {
		return *a.Jersey - *b.Jersey
	}
	return cmp.Or(cmp.Compare(a.Name, b.Name), cmp.Compare(a.Key, b.Key))
}

// participantIndex resolves the player keys of one match or season.
type participantIndex struct {
	match  *Match
	roster map[PlayerKey]Participant
	// clusters lists each team's unnamed groups in order of first appearance, which gives them their letters.
	clusters map[volleyball.TeamSide][]PlayerKey
}

func indexParticipants(match *Match) *participantIndex {
	index := &participantIndex{
		match:    match,
		roster:   map[PlayerKey]Participant{},
		clusters: map[volleyball.TeamSide][]PlayerKey{},
	}
	for _, player := range match.Roster {
		participant := describePlayer(player)
		index.roster[participant.Key] = participant
	}
	for _, rally := range match.Rallies {
		for _, action := range rally.Actions {
			index.addCluster(action.TeamSide, action.Identity)
			for _, blocker := range action.Blockers {
				index.addCluster(action.TeamSide, blocker)
			}
		}
	}
	return index
}

func (p *participantIndex) addCluster(side volleyball.TeamSide, identity volleyball.Identity) {
	key := GetPlayerKey(identity)
	if strings.HasPrefix(string(key), clusterKeyPrefix) && !slices.Contains(p.clusters[side], key) {
		p.clusters[side] = append(p.clusters[side], key)
	}
}

func (p *participantIndex) findActor(action *volleyball.Action) Participant {
	return p.find(action.TeamSide, GetPlayerKey(action.Identity))
}

func (p *participantIndex) find(side volleyball.TeamSide, key PlayerKey) Participant {
	if participant, isOnRoster := p.roster[key]; isOnRoster {
		return participant
	}
	participant := Participant{Key: key, Kind: KindUnknown, Name: "Unidentified", Label: p.match.GetTeamName(side)}
	if jersey, err := strconv.Atoi(strings.TrimPrefix(string(key), jerseyKeyPrefix)); err == nil {
		participant.Kind, participant.Jersey = KindJersey, &jersey
		participant.Name = fmt.Sprintf("#%d", jersey)
		participant.Label += " " + participant.Name
		if side == volleyball.Home {
			participant.Name = "Unassigned " + participant.Name
		}
	} else if clusterIndex := slices.Index(p.clusters[side], key); clusterIndex >= 0 {
		participant.Kind, participant.Name = KindCluster, "Player "+formatLetters(clusterIndex)
	}
	if side == volleyball.Home && participant.Kind != KindUnknown {
		participant.Label = participant.Name
	}
	participant.ShortName = participant.Name
	return participant
}

// listIdentified returns the participants that key tallies, in roster order and without UnknownPlayer.
func (p *participantIndex) listIdentified(side volleyball.TeamSide, tallies map[PlayerKey]Tally) []Participant {
	participants := []Participant{}
	for key := range tallies {
		if participant := p.find(side, key); participant.Kind != KindUnknown {
			participants = append(participants, participant)
		}
	}
	slices.SortFunc(participants, compareParticipants)
	return participants
}

func describePlayer(player Player) Participant {
	shortName := shortenName(player.Name)
	return Participant{
		Key:       GetPlayerKey(volleyball.Identity{PlayerID: &player.ID}),
		Kind:      KindRoster,
		PlayerID:  &player.ID,
		Name:      player.Name,
		ShortName: shortName,
		Label:     fmt.Sprintf("#%d %s", player.Jersey, shortName),
		Jersey:    &player.Jersey,
		Position:  &player.Position,
	}
}

// nonSurnamePattern matches an initial, a generational suffix, or a word that does not start with a letter.
var nonSurnamePattern = regexp.MustCompile(`^(?:\pL\.?|[JS]r\.?|II|III|IV|\PL.*)$`)

// shortenName returns the surname in name, or all of name when it has none.
func shortenName(name string) string {
	beforeComma, _, _ := strings.Cut(name, ",")
	for _, word := range slices.Backward(strings.Fields(beforeComma)) {
		if !nonSurnamePattern.MatchString(word) {
			return word
		}
	}
	return name
}

// formatLetters writes a zero-based index as A to Z, then AA, AB and so on.
func formatLetters(index int) string {
	const letterCount = 26
	letter := string(rune('A' + index%letterCount))
	if index < letterCount {
		return letter
	}
	return formatLetters(index/letterCount-1) + letter
}
