package httpapi

import (
	"context"
	"path"

	"github.com/gofiber/fiber/v2"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/applink"
	"rallyline/server/internal/brand"
	"rallyline/server/internal/httpapi/api"
	"rallyline/server/internal/webpage"
)

func (s *Server) registerLinkRoutes(router fiber.Router) {
	router.Get("/assets/:name", getPageAsset)
	for _, kind := range applink.ListKinds() {
		router.Get(kind.BuildURL("", ":target"), s.getPageHandler(kind))
	}
}

func (s *Server) getPageHandler(kind applink.Kind) fiber.Handler {
	if kind == applink.Share {
		return s.getSharePage
	}
	return func(c *fiber.Ctx) error {
		setPageHeaders(c)
		if !kind.IsValidTarget(c.Params("target")) {
			c.Status(fiber.StatusNotFound)
		}
		return webpage.RenderLink(c, kind, c.Params("target"), s.Config.App)
	}
}

// setPageHeaders keeps a page's URL, which holds a token, from search engines and from other sites.
func setPageHeaders(c *fiber.Ctx) {
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	c.Set(fiber.HeaderContentSecurityPolicy, "default-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	c.Set(fiber.HeaderXRobotsTag, "noindex")
}

func getPageAsset(c *fiber.Ctx) error {
	content, err := brand.ReadAsset(c.Params("name"))
	if err != nil {
		return apperror.ErrNotFound
	}
	c.Set(fiber.HeaderCacheControl, "public, max-age=86400")
	return c.Type(path.Ext(c.Params("name"))).Send(content)
}

func (s *Server) GetAppleAssociation(
	context.Context, api.GetAppleAssociationRequestObject,
) (api.GetAppleAssociationResponseObject, error) {
	details := []fiber.Map{}
	if appID := s.Config.App.AppleID; appID != "" {
		components := convertEach(applink.ListKinds(), func(kind applink.Kind) fiber.Map {
			return fiber.Map{"/": kind.BuildURL("", "*")}
		})
		details = append(details, fiber.Map{"appIDs": []string{appID}, "components": components})
	}
	return api.GetAppleAssociation200JSONResponse{"applinks": fiber.Map{"details": details}}, nil
}

func (s *Server) GetAndroidAssociation(
	context.Context, api.GetAndroidAssociationRequestObject,
) (api.GetAndroidAssociationResponseObject, error) {
	app := s.Config.App
	if app.AndroidPackage == "" {
		return api.GetAndroidAssociation200JSONResponse{}, nil
	}
	return api.GetAndroidAssociation200JSONResponse{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": fiber.Map{
			"namespace": "android_app", "package_name": app.AndroidPackage, "sha256_cert_fingerprints": app.AndroidFingerprints,
		},
	}}, nil
}
