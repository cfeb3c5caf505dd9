package httpapi

import (
	"context"
	"errors"
	"strings"

	"github.com/gofiber/fiber/v2"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/share"
	"rallyline/server/internal/webpage"
)

// browserPagePrefix is no applink.Kind, so the app can send a visitor there without being opened again.
const browserPagePrefix = "/watch/"

func (s *Server) registerShareRoutes(router fiber.Router) {
	router.Get(browserPagePrefix+":target", s.getSharePage)
	router.Get("/scripts/:name", getPageScript)
	router.Get(share.GetMediaPath(":token", ":name"), s.getShareMedia)
	router.Get("/stat-cards/:token/:name", s.getStatCardImage)
}

// getSharePage implements GET /s/{target} and GET /watch/{target}.
func (s *Server) getSharePage(c *fiber.Ctx) error {
	setPageHeaders(c)
	token := c.Params("target")
	content, err := s.Shares.GetContent(c.UserContext(), token)
	if errors.Is(err, share.ErrUnavailable) {
		return webpage.RenderUnavailableShare(c.Status(fiber.StatusNotFound), token)
	} else if err != nil {
		return err
	}
	return webpage.RenderShare(c, webpage.SharePage{Content: content, Token: token, PublicURL: s.Config.PublicURL, App: s.Config.App})
}

// getPageScript implements GET /scripts/{name}.
func getPageScript(c *fiber.Ctx) error {
	content, err := webpage.ReadScript(c.Params("name"))
	if err != nil {
		return apperror.ErrNotFound
	}
	c.Set(fiber.HeaderContentType, fiber.MIMETextJavaScriptCharsetUTF8)
	return c.Send(content)
}

func (s *Server) GetSharePreview(ctx context.Context, request api.GetSharePreviewRequestObject) (api.GetSharePreviewResponseObject, error) {
	content, err := s.Shares.GetContent(ctx, request.Token)
	preview := api.GetSharePreview200JSONResponse{
		TargetType: api.ShareTargetType(content.TargetType), Title: content.Title, Description: content.Description,
		BrowserURL: s.Config.PublicURL + browserPagePrefix + request.Token,
	}
	if content.ImageName != "" {
		preview.ImageURL = new(s.Config.PublicURL + share.GetMediaPath(request.Token, content.ImageName))
	}
	return preview, err
}

func (s *Server) GetShareStatus(ctx context.Context, request api.GetShareStatusRequestObject) (api.GetShareStatusResponseObject, error) {
	afterSeq := getOrZero(request.Params.AfterSeq)
	status, err := s.Shares.GetStatus(ctx, request.Token, afterSeq)
	response := api.GetShareStatus200JSONResponse{Revision: status.Revision}
	if err != nil || status.Live == nil {
		return response, err
	}
	response.IsInterrupted, response.LastSeq = status.Live.IsInterrupted, status.Live.LastSeq
	if status.Live.LastSeq > afterSeq {
		var scoreboard strings.Builder
		err = webpage.RenderScoreboard(&scoreboard, status.Live)
		response.ScoreboardHTML = new(scoreboard.String())
	}
	return response, err
}
