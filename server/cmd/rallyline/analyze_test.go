package main

import (
	"bytes"
	"encoding/json"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"rallyline/server/internal/analysis/perception/perceptiontest"
	"rallyline/server/internal/analysis/prediction"
	"rallyline/server/internal/media/mediatest"
	"rallyline/server/internal/volleyball"
)

func executeAnalyze(t *testing.T, arguments ...string) (stdout string, err error) {
	t.Helper()
	var output bytes.Buffer
	command := newAnalyzeCommand()
	command.SetArgs(arguments)
	command.SetOut(&output)
	command.SetErr(io.Discard)
	err = command.ExecuteContext(t.Context())
	return output.String(), err
}

func mustAnalyze(t *testing.T, arguments ...string) string {
	t.Helper()
	perceptiontest.MustLoadObserver(t)
	stdout, err := executeAnalyze(t, arguments...)
	require.NoError(t, err)
	return stdout
}

func writeBlankVideo(t *testing.T) string {
	t.Helper()
	return mediatest.WriteClip(t, mediatest.Clip{FrameCount: 6})
}

func TestAnalyzeReportsVideoWithoutVolleyball(t *testing.T) {
	expected := `{"durationMs": 200, "courtCorners": null, "ball": [], "rallies": [], "sets": [], "notices": ["no_rallies"]}`

	require.JSONEq(t, expected, mustAnalyze(t, writeBlankVideo(t)))
}

func TestAnalyzeGivesSameResultFromSavedObservations(t *testing.T) {
	videoPath, observationsPath := perceptiontest.WriteBallVideo(t, 1500, 0), filepath.Join(t.TempDir(), "ball.observations")

	expected := mustAnalyze(t, "--save-observations", observationsPath, videoPath)

	require.Equal(t, expected, mustAnalyze(t, "--load-observations", observationsPath, videoPath))
}

func TestAnalyzeWritesOverlayWithEveryFrame(t *testing.T) {
	overlayPath := filepath.Join(t.TempDir(), "overlay.mp4")

	mustAnalyze(t, "--overlay", overlayPath, writeBlankVideo(t))

	require.Equal(t, "nb_frames=6", mediatest.ReadEntries(t, overlayPath, "stream=nb_frames"))
}

func TestAnalyzeNamesCauseOfBadArguments(t *testing.T) {
	videoPath := writeBlankVideo(t)
	for expected, arguments := range map[string][]string{
		"expected indoor or beach":  {"--discipline", "grass", videoPath},
		"is the input video":        {"--overlay", videoPath, videoPath},
		"missing.mp4: no such file": {"missing.mp4"},
		"missing: no such file":     {"--overlay", "missing/overlay.mp4", videoPath},
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := executeAnalyze(t, arguments...)

			require.ErrorContains(t, err, expected)
		})
	}
}

func TestAnalyzeFindsScoutedKillInUnseenVenue(t *testing.T) {
	footageDirectory := os.Getenv("FOOTAGE_DIRECTORY")
	if footageDirectory == "" {
		t.Skip("FOOTAGE_DIRECTORY is not set")
	}
	var result prediction.Prediction

	require.NoError(t, json.Unmarshal([]byte(mustAnalyze(t, filepath.Join(footageDirectory, "clips", "indoor_endline_01.mp4"))), &result))

	require.Len(t, result.Rallies, 1)
	require.InDelta(t, 2200, result.Rallies[0].StartMs, 200, "the toss at 800 ms is not the serve")
	actions := result.Rallies[0].Actions
	require.Equal(t, volleyball.ActionAttack, actions[len(actions)-1].Type)
	require.True(t, actions[len(actions)-1].HasOutcome(volleyball.OutcomePoint))
}
