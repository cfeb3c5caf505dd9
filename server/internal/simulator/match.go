// Package simulator plays seeded volleyball matches for tests and demo data. The release binary does not import it.
//
// Positions are in the court coordinates of package camera, and unexported times are in seconds.
package simulator

import (
	"encoding/binary"
	"math"
	"math/rand/v2"

	"github.com/google/uuid"
	"gonum.org/v1/gonum/spatial/r2"
	"gonum.org/v1/gonum/spatial/r3"

	"rallyline/server/internal/analysis/camera"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/volleyball"
)

const netHeightMeters = 2.24

// FrameSize is the frame of the simulated camera.
var FrameSize = observation.FrameSize{Width: 1920, Height: 1080}

// Config describes a match. Equal configs give equal matches.
type Config struct {
	Seed       uint64
	Discipline volleyball.Discipline
	Format     volleyball.Format
	Home, Away Team
	// HomeHalf is the half in which the home team starts.
	HomeHalf    camera.Half
	Calibration camera.Calibration
	// RallyLimit, when positive, stops the match after that many rallies.
	RallyLimit int
	HasWarmUp  bool
	// IsCondensed shortens the time between rallies from about 20 s to about 6 s, and omits timeouts.
	IsCondensed bool
}

// NewConfig returns a match between two average teams, filmed from behind the home team's end line.
func NewConfig(discipline volleyball.Discipline, seed uint64) Config {
	court, position := camera.NewIndoorCourt(), r3.Vec{Y: -19.5, Z: 6}
	if discipline == volleyball.Beach {
		court, position = camera.NewBeachCourt(), r3.Vec{Y: -17.5, Z: 5.3}
	}
	court.NetHeight = netHeightMeters
	return Config{
		Seed:       seed,
		Discipline: discipline,
		Format:     volleyball.DefaultFormat(discipline),
		Home:       NewTeam(discipline, volleyball.Home, seed),
		Away:       NewTeam(discipline, volleyball.Away, seed),
		HomeHalf:   camera.NearHalf,
		Calibration: camera.Calibration{
			Camera: camera.Camera{
				Position:       position,
				Orientation:    camera.NewOrientation(0, 0.275, 0),
				FocalLength:    0.92,
				PrincipalPoint: r2.Scale(0.5, FrameSize.Extent()),
			},
			Court:      court,
			View:       camera.EndLineView,
			Confidence: 1,
		},
	}
}

// Match is the truth about a simulated match, and the motion of everything in it.
type Match struct {
	Config     Config
	DurationMs int
	// Rallies name home players by PlayerID, and the players of a team with numbers by JerseyDetected.
	Rallies  []volleyball.Rally
	Sets     []volleyball.SetScore
	Athletes []*Athlete
	// Balls holds the match ball, then the balls of the warm-up.
	Balls []*Ball

	// touchers maps the time of each touch to its athlete, followed by the others in a block.
	touchers map[int][]*Athlete
}

// simulation is the state of a match in progress.
type simulation struct {
	*Match
	sampler
	idSource   *rand.ChaCha8
	court      camera.Court
	home, away *lineup
	ball       *Ball
	// now is the time up to which the ball's and the athletes' motion is defined.
	now   float64
	rally *volleyball.Rally
}

// PlayMatch simulates the match that config describes.
func PlayMatch(config Config) *Match {
	var idSeed [32]byte
	binary.LittleEndian.PutUint64(idSeed[:], config.Seed)
	copy(idSeed[8:], config.Home.Players[0].ID[:])
	s := &simulation{
		Match:    &Match{Config: config, Balls: []*Ball{{}}, touchers: map[int][]*Athlete{}},
		sampler:  newSampler(config.Seed, playStream),
		idSource: rand.NewChaCha8(idSeed),
		court:    config.Calibration.Court,
	}
	s.ball = s.Balls[0]
	s.home = s.addLineup(config.Home, volleyball.Home, config.HomeHalf)
	s.away = s.addLineup(config.Away, volleyball.Away, config.HomeHalf.Opposite())
	s.home.opponent, s.away.opponent = s.away, s.home

	if config.HasWarmUp {
		s.playWarmUp()
	}
	firstServer := s.tossCoin()
	for setNo := 1; !s.isStopped() && !config.Format.IsMatchComplete(volleyball.CountSetsWon(s.Sets)); setNo++ {
		isDecidingSet := config.Format.IsDecidingSet(setNo)
		if isDecidingSet {
			firstServer = s.tossCoin()
		}
		if setNo > 1 {
			s.takeBreak(setIntervalSeconds[config.Discipline])
			// The ends of a deciding set, and of every beach set, are chosen anew.
			if (config.Discipline == volleyball.Indoor && !isDecidingSet) || s.isDrawn(0.5) {
				s.changeEnds()
			}
		}
		s.playSet(setNo, firstServer)
		firstServer = firstServer.opponent
	}
	s.advance(3)
	s.DurationMs = toMilliseconds(s.now)
	return s.Match
}

func (s *simulation) playSet(setNo int, serving *lineup) {
	format := s.Config.Format
	for _, team := range []*lineup{s.home, s.away} {
		team.startSet(1 + s.random.IntN(volleyball.RotationCount))
	}
	for !s.isStopped() && !format.IsSetComplete(setNo, s.home.points, s.away.points) {
		s.prepareServe(serving)
		s.startRally(setNo, serving)
		winner := s.playServe(serving)
		winner.points++
		s.endRally(winner)

		if winner != serving {
			winner.rotation = volleyball.AdvanceRotation(winner.rotation, 1)
			serving = winner
		}
		if format.IsChangeOfEnds(s.Config.Discipline, setNo, winner.points, winner.opponent.points) {
			s.changeEnds()
		} else if winner.points > format.Target(setNo)/2 {
			s.drawInterruption(winner.opponent)
		}
	}
	set := volleyball.SetScore{SetNo: setNo, PointsHome: s.home.points, PointsAway: s.away.points}
	if format.IsSetComplete(setNo, set.PointsHome, set.PointsAway) {
		set.Winner = volleyball.FindLeader(set.PointsHome, set.PointsAway)
	}
	s.Sets = append(s.Sets, set)
}

func (s *simulation) isStopped() bool {
	return s.Config.RallyLimit > 0 && len(s.Rallies) >= s.Config.RallyLimit
}

func (s *simulation) isBeach() bool { return s.Config.Discipline == volleyball.Beach }

func (s *simulation) tossCoin() *lineup {
	if s.isDrawn(0.5) {
		return s.home
	}
	return s.away
}

func (s *simulation) drawID() uuid.UUID { return uuid.Must(uuid.NewRandomFromReader(s.idSource)) }

func toMilliseconds(seconds float64) int { return int(math.Round(1000 * seconds)) }

func toSeconds(milliseconds int) float64 { return float64(milliseconds) / 1000 }
