// Command measure runs the analysis on simulated matches with the error rates of real video, and prints its accuracy
// before and after a simulated coach's review. Even seeds are indoor matches and odd seeds beach matches.
//
//	go run ./dev/measure [flags]
package main

import (
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"

	"golang.org/x/sync/errgroup"

	"rallyline/server/internal/analysis"
	"rallyline/server/internal/analysis/evidence"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/simulator"
	"rallyline/server/internal/volleyball"
)

func main() {
	matchCount := flag.Uint64("matches", 20, "number of matches")
	firstSeed := flag.Uint64("seed", 200, "seed of the first match")
	questionCount := flag.Int("questions", 30, "number of review questions to answer, or 0 to skip the review")
	cacheDirectory := flag.String("cache", "", "directory that keeps each match's evidence, for runs that change only the interpretation")
	flag.Parse()

	reports := make([]report, *matchCount)
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index := range *matchCount {
		group.Go(func() error {
			seed := *firstSeed + index
			config := simulator.NewConfig([]volleyball.Discipline{volleyball.Indoor, volleyball.Beach}[seed%2], seed)
			config.HasWarmUp = true
			truth := simulator.PlayMatch(config)
			detected, err := detectEvidence(truth, *cacheDirectory)
			if err == nil {
				measureMatch(&reports[index], truth, detected, *questionCount)
			}
			return err
		})
	}
	if err := group.Wait(); err != nil {
		fmt.Fprintln(os.Stderr, "measure:", err)
		os.Exit(1)
	}
	var total report
	for _, report := range reports {
		for _, figure := range report.figures {
			total.addFigure(figure)
		}
	}
	total.printFigures(os.Stdout)
}

func detectEvidence(truth *simulator.Match, cacheDirectory string) (*evidence.Match, error) {
	if cacheDirectory == "" {
		observations := truth.Observe()
		load := func(int, int) (*observation.Range, error) { return observations, nil }
		return analysis.DetectEvidence(load, observations.EndMs, truth.Config.Discipline, nil)
	}
	path := filepath.Join(cacheDirectory, fmt.Sprintf("%d.json", truth.Config.Seed))
	data, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		detected, _ := detectEvidence(truth, "")
		if data, err = json.Marshal(detected); err == nil {
			err = os.WriteFile(path, data, 0o644)
		}
	}
	if err != nil {
		return nil, err
	}
	cached := &evidence.Match{}
	return cached, json.Unmarshal(data, cached)
}

func measureMatch(figures *report, truth *simulator.Match, detected *evidence.Match, questionCount int) {
	input := analysis.Input{Evidence: detected, Format: truth.Config.Format, Roster: truth.Config.Home.ListRoster()}
	result := analysis.Interpret(input)
	figures.compareSets("exact set scores", truth, result)
	scored := input
	scored.ScoreEvents = truth.GenerateScoreEvents()
	figures.compareSets("exact set scores with a scorer", truth, analysis.Interpret(scored))
	figures.compareRallies(truth, result)
	figures.compareTouches(truth, result)

	if questionCount == 0 {
		return
	}
	for _, review := range []struct {
		name          string
		questionCount int
		isInTimeOrder bool
	}{
		{"after the set-up questions", 0, false},
		{fmt.Sprintf("after %d questions", questionCount), questionCount, false},
		{fmt.Sprintf("after %d questions in time order", questionCount), questionCount, true},
	} {
		reviewed := reviewMatch(truth, input, review.questionCount, review.isInTimeOrder)
		figures.compareSets("exact set scores "+review.name, truth, reviewed)
		figures.compareEndings(review.name, truth, reviewed)
	}
}
