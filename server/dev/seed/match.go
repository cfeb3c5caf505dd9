package main

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"gorm.io/gorm"

	"rallyline/server/internal/match"
	"rallyline/server/internal/processing"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/simulator/render"
	"rallyline/server/internal/volleyball"
)

// spareJersey is on no roster. In a filmed indoor match one player wears it, which leaves a jersey to assign.
const spareJersey, sparePlayerIndex = 23, 5

// newSimulatedTeam returns the team with the skills that it has at seasonProgress, from 0 to 1.
func (t demoTeam) newSimulatedTeam(seasonProgress float64) simulator.Team {
	simulated := simulator.NewTeam(t.discipline, volleyball.Home, 0)
	simulated.Players, simulated.HasNumbers = simulated.Players[:len(t.players)], true
	for index, demo := range t.players {
		gain, player := demo.growth*seasonProgress, &simulated.Players[index]
		player.ID, player.Jersey = getDemoID(t.name, demo.jersey), demo.jersey
		player.Skills = newSkills(demo.skills.Serve+gain, demo.skills.Pass+gain, demo.skills.Attack+gain, demo.skills.Block+gain)
	}
	return simulated
}

func (t demoTeam) newSimulatorConfig(matchIndex int) simulator.Config {
	demo := t.matches[matchIndex]
	config := simulator.NewConfig(t.discipline, demo.seed)
	config.Home = t.newSimulatedTeam(float64(matchIndex) / float64(len(t.matches)))
	config.IsCondensed = demo.isFilmed || demo.status != ""
	if demo.isFilmed {
		config.Format = volleyball.Format{BestOf: 3, SetTarget: 15, DecidingSetTarget: 15}
		if t.discipline == volleyball.Indoor {
			config.Home.Players[sparePlayerIndex].Jersey = spareJersey
		}
	}
	return config
}

// matchSeeder takes one new match to its status.
type matchSeeder struct {
	*seeder
	match  match.Match
	config simulator.Config
	// videoPath is a temporary file.
	videoPath string
}

func (s *seeder) seedMatch(ctx context.Context, team demoTeam, index int) error {
	directory, err := s.worker.Storage.CreateTemporaryDirectory()
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)

	demo, config := team.matches[index], team.newSimulatorConfig(index)
	m := matchSeeder{seeder: s, config: config, videoPath: filepath.Join(directory, "video.mp4"), match: match.Match{
		ID:         getDemoID(team.name, "match", index),
		TeamID:     getDemoID(team.name),
		Opponent:   demo.opponent,
		Date:       getMatchDate(s.api.Clock.Now(), demo.daysAgo),
		Discipline: team.discipline,
		Location:   demo.location + locationSuffix,
		Format:     config.Format,
	}}
	if _, err = s.api.Matches.Create(ctx, m.match); err == nil {
		err = m.reachStatus(ctx, demo)
	}
	if err != nil {
		return fmt.Errorf("seed match %d of team %q: %w", index, team.name, err)
	}
	return nil
}

// getMatchDate returns now for today's match, and the evening for any other day.
func getMatchDate(now time.Time, daysAgo int) time.Time {
	if daysAgo == 0 {
		return now
	}
	return time.Date(now.Year(), now.Month(), now.Day()-daysAgo, 18, 30, 0, 0, now.Location())
}

func (m matchSeeder) reachStatus(ctx context.Context, demo demoMatch) error {
	switch demo.status {
	case match.Scheduled:
		_, err := m.api.Streams.Schedule(ctx, m.match.ID, m.match.Date)
		return err
	case match.Live:
		return m.startStream(ctx)
	case match.Uploading:
		_, err := m.startUpload(ctx, 1)
		return err
	case match.Processing:
		return m.finishUpload(ctx)
	case match.Failed:
		return m.uploadUnreadableFile(ctx)
	default:
		return m.storeResult(ctx, demo.isFilmed)
	}
}

// storeResult makes the match ready. Its rallies are interpreted from simulated evidence, so corrections work on them.
func (m matchSeeder) storeResult(ctx context.Context, isFilmed bool) error {
	simulated := simulator.PlayMatch(m.config)
	if isFilmed {
		if err := m.renderVideo(ctx, simulated, 0, simulated.DurationMs); err != nil {
			return err
		}
		processor := processing.Processor{DB: m.worker.DB, Clock: m.worker.Clock, Storage: m.worker.Storage}
		if err := processor.ImportVideo(ctx, m.match.ID, m.videoPath); err != nil {
			return err
		}
	}
	return m.worker.DB.Transact(ctx, func(tx *gorm.DB) error {
		if err := tx.Model(&m.match).Updates(map[string]any{"status": match.Ready, "duration_ms": simulated.DurationMs}).Error; err != nil {
			return err
		}
		return processing.InterpretEvidence(tx, m.match.ID, simulated.GenerateEvidence())
	})
}

func (m matchSeeder) renderVideo(ctx context.Context, simulated *simulator.Match, startMs, endMs int) error {
	return render.WriteVideo(ctx, simulated, render.Video{StartMs: startMs, EndMs: endMs, Width: 768, FrameRate: 24}, m.videoPath)
}
