// Command simulate writes the video of a simulated match and prints the truth about it as JSON.
//
//	go run ./dev/simulate [flags] OUTPUT.mp4
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"os"

	"rallyline/server/internal/simulator"
	"rallyline/server/internal/simulator/render"
	"rallyline/server/internal/volleyball"
)

type rosterEntry struct {
	Jersey   int                 `json:"jersey"`
	Position volleyball.Position `json:"position"`
}

type truth struct {
	DurationMs int                   `json:"durationMs"`
	Roster     []rosterEntry         `json:"roster"`
	Sets       []volleyball.SetScore `json:"sets"`
	Rallies    []volleyball.Rally    `json:"rallies"`
}

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, "simulate:", err)
		os.Exit(1)
	}
}

func run() error {
	discipline := flag.String("discipline", string(volleyball.Indoor), "indoor or beach")
	seed := flag.Uint64("seed", 47, "seed of the match; the default opens with three kills, by the away #7, the home #7 and the away #17")
	rallyLimit := flag.Int("rallies", 3, "number of rallies, or 0 for the whole match")
	width := flag.Int("width", 1280, "frame width in pixels, a multiple of 32")
	flag.Parse()
	if flag.NArg() != 1 {
		return errors.New("expected one argument, the path of the video to write")
	}
	if !volleyball.Discipline(*discipline).IsValid() {
		return fmt.Errorf("discipline %q is neither indoor nor beach", *discipline)
	}

	config := simulator.NewConfig(volleyball.Discipline(*discipline), *seed)
	config.RallyLimit, config.IsCondensed = *rallyLimit, true
	match := simulator.PlayMatch(config)
	video := render.Video{EndMs: match.DurationMs, Width: *width, FrameRate: 30}
	if err := render.WriteVideo(context.Background(), match, video, flag.Arg(0)); err != nil {
		return err
	}

	output := truth{DurationMs: match.DurationMs, Sets: match.Sets, Rallies: match.Rallies}
	for _, player := range config.Home.Players {
		output.Roster = append(output.Roster, rosterEntry{Jersey: player.Jersey, Position: player.Position})
	}
	return json.NewEncoder(os.Stdout).Encode(output)
}
