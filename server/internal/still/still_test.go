package still_test

import (
	"bytes"
	"image/color"
	"image/jpeg"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rallyline/server/internal/apitest"
	"rallyline/server/internal/media/mediatest"
)

func isLeftEdgeWhite(t *testing.T, response apitest.Response) bool {
	apitest.RequireStatus(t, response, http.StatusOK)
	picture, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return color.GrayModel.Convert(picture.At(0, 0)).(color.Gray).Y > 128
}

func TestStills(t *testing.T) {
	server := apitest.NewServer(t)
	team := server.CreateTeam()
	match := server.CreateScriptedMatch(team, "home#7 attack point", "home#7 attack point", "home#7 attack point")
	actionIDs := apitest.ListLastActionIDs(match)
	// The video ends before the third touch. Its left third is black, and the rest is white.
	videoPath := filepath.Join(t.TempDir(), "video.mp4")
	mediatest.RunFFmpeg(t, "-f", "lavfi", "-i", "color=white:s=128x72:d=5,drawbox=w=iw/3:t=fill", videoPath)
	server.ImportVideo(match.ID, videoPath)
	getStill := func(user *apitest.Client, actionIndex int) apitest.Response {
		return server.Anonymous.Get(server.Services.Stills.SignURL(user.Context(), actionIDs[actionIndex]))
	}

	t.Run("shows the whole frame of a touch with no located player", func(t *testing.T) {
		assert.False(t, isLeftEdgeWhite(t, getStill(team.Parent, 0)))
	})
	t.Run("is cropped around the player", func(t *testing.T) {
		server.UpdateColumns("actions", actionIDs[1], map[string]any{"player_box": `{"x": 0.8, "y": 0.4, "width": 0.05, "height": 0.2}`})
		assert.True(t, isLeftEdgeWhite(t, getStill(team.Parent, 1)))
	})
	t.Run("is not found past the end of the video", func(t *testing.T) {
		apitest.RequireStatus(t, getStill(team.Parent, 2), http.StatusNotFound)
	})
	t.Run("is hidden from another team even when cached", func(t *testing.T) {
		apitest.RequireStatus(t, getStill(team.Parent, 0), http.StatusOK)
		apitest.RequireStatus(t, getStill(server.SignUp("Sam Summit"), 0), http.StatusNotFound)
	})
}
