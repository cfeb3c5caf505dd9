package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"

	"rallyline/server/internal/apperror"
	"rallyline/server/internal/capture"
	"rallyline/server/internal/match"
)

var mediaTypesByExtension = map[string]string{".mp4": "video/mp4", ".ts": "video/mp2t", ".jpg": "image/jpeg"}

func (s *Server) registerVideoRoutes(router fiber.Router) {
	router.Put("/sessions/:id/chunks/:n", s.putChunk)
	router.Get("/media/:token/:name", s.getMedia)
}

// getMedia implements GET /media/{token}/{name}.
func (s *Server) getMedia(c *fiber.Ctx) error {
	ctx, target, err := s.Matches.AuthorizeMedia(c.UserContext(), c.Params("token"))
	if err != nil {
		return err
	}
	if name := c.Params("name"); name != capture.PlaylistName {
		return sendMediaFile(c, s.Storage.GetAssetPath(target.ID, name))
	}
	return s.sendPlaylist(ctx, c, target)
}

func (s *Server) sendPlaylist(ctx context.Context, c *fiber.Ctx, target match.Match) error {
	playlist, err := s.Capture.BuildPlaylist(ctx, target)
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, "application/vnd.apple.mpegurl")
	return c.SendString(playlist)
}

// sendMediaFile streams an immutable file, or the byte range that the request names.
func sendMediaFile(c *fiber.Ctx, path string) error {
	return sendFileRange(c, path, "private, max-age=86400, immutable", func(section fileSection) io.Reader { return section })
}

// sendFileRange sends the body that createBody makes of the requested range. Fiber's SendFile would keep serving a
// deleted file from its cache of open handles.
func sendFileRange(c *fiber.Ctx, path, cacheControl string, createBody func(fileSection) io.Reader) error {
	status, err := os.Stat(path)
	if errors.Is(err, fs.ErrNotExist) {
		return apperror.ErrNotFound
	} else if err != nil {
		return err
	}
	size := int(status.Size())
	first, last := 0, size-1
	if byteRange := c.Request().Header.Peek(fiber.HeaderRange); len(byteRange) > 0 {
		if first, last, err = fasthttp.ParseByteRange(byteRange, size); err != nil || first > last {
			c.Set(fiber.HeaderContentRange, fmt.Sprintf("bytes */%d", size))
			return c.Status(fiber.StatusRequestedRangeNotSatisfiable).Send(nil)
		}
		c.Status(fiber.StatusPartialContent).Response().Header.SetContentRange(first, last, size)
	}

	file, err := os.Open(path)
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, mediaTypesByExtension[filepath.Ext(path)])
	c.Set(fiber.HeaderAcceptRanges, "bytes")
	c.Set(fiber.HeaderCacheControl, cacheControl)
	// Browsers cache byte ranges only of a response with a strong validator.
	c.Set(fiber.HeaderETag, `"`+filepath.Base(path)+`"`)
	length := last - first + 1
	return c.SendStream(createBody(fileSection{io.NewSectionReader(file, int64(first), int64(length)), file}), length)
}

// fileSection is a response body that fasthttp closes after sending it.
type fileSection struct {
	*io.SectionReader
	file *os.File
}

// WriteTo passes the file in the one form that package net sends with sendfile.
func (s fileSection) WriteTo(writer io.Writer) (int64, error) {
	_, offset, length := s.Outer()
	if _, err := s.file.Seek(offset, io.SeekStart); err != nil {
		return 0, err
	}
	return io.Copy(writer, io.LimitReader(s.file, length))
}

func (s fileSection) Close() error { return s.file.Close() }
