package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"github.com/spf13/cobra"

	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/analysis/overlay"
	"rallyline/server/internal/analysis/perception"
	"rallyline/server/internal/analysis/prediction"
	"rallyline/server/internal/volleyball"
)

type analyzeOptions struct {
	discipline, overlayPath, saveObservationsPath, loadObservationsPath string
}

func newAnalyzeCommand() *cobra.Command {
	var options analyzeOptions
	command := &cobra.Command{
		Use:   "analyze VIDEO",
		Short: "Print the rallies and actions of a video as JSON, with no database",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return runAnalyze(command, arguments[0], options)
		},
	}
	flags := command.Flags()
	flags.StringVar(&options.discipline, "discipline", string(volleyball.Indoor), "indoor or beach")
	flags.StringVar(&options.overlayPath, "overlay", "", "write an MP4 `file` that shows what was found")
	flags.StringVar(&options.saveObservationsPath, "save-observations", "", "write the networks' output to `file`")
	flags.StringVar(&options.loadObservationsPath, "load-observations", "", "read the networks' output from `file` instead of running them")
	command.MarkFlagsMutuallyExclusive("save-observations", "load-observations")
	return command
}

func runAnalyze(command *cobra.Command, videoPath string, options analyzeOptions) error {
	discipline := volleyball.Discipline(options.discipline)
	if !discipline.IsValid() {
		return fmt.Errorf("--discipline is %q, expected indoor or beach", options.discipline)
	}
	for _, outputPath := range []string{options.overlayPath, options.saveObservationsPath} {
		if err := validateOutputPath(outputPath, videoPath); err != nil {
			return err
		}
	}
	observations, err := getObservations(command, videoPath, options)
	if err != nil {
		return err
	}
	result, detection := prediction.Build(observations, discipline)
	if err := json.NewEncoder(command.OutOrStdout()).Encode(result); err != nil {
		return err
	}
	if options.overlayPath == "" {
		return nil
	}
	command.PrintErrln("Drawing the overlay")
	return overlay.Write(command.Context(), videoPath, options.overlayPath, detection, result.Rallies)
}

// validateOutputPath refuses, before any work, an output that has no directory or would overwrite the video.
// An empty outputPath is valid.
func validateOutputPath(outputPath, videoPath string) error {
	video, err := os.Stat(videoPath)
	if err != nil {
		return err
	}
	if output, err := os.Stat(outputPath); err == nil && os.SameFile(output, video) {
		return fmt.Errorf("output %s is the input video", outputPath)
	}
	_, err = os.Stat(filepath.Dir(outputPath))
	return err
}

func getObservations(command *cobra.Command, videoPath string, options analyzeOptions) (observations *observation.Range, err error) {
	if options.loadObservationsPath != "" {
		return observation.ReadFile(options.loadObservationsPath)
	}
	observer, err := perception.New(os.Getenv("ONNXRUNTIME_LIBRARY_PATH"))
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, observer.Close()) }()
	reportedPercent := 0
	observations, err = observer.ObserveFile(command.Context(), videoPath, func(fraction float64) {
		if percent := int(100*fraction + 0.5); percent > reportedPercent {
			reportedPercent = percent
			command.PrintErrf("Analyzing: %d%%\n", percent)
		}
	})
	if err != nil || options.saveObservationsPath == "" {
		return observations, err
	}
	return observations, observation.WriteFile(options.saveObservationsPath, observations)
}
