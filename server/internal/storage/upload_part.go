package storage

import (
	"path/filepath"

	"github.com/google/uuid"
)

// GetUploadPartPath returns the path of the transcoded picture of one part of an upload.
func (s *Store) GetUploadPartPath(matchID, partID uuid.UUID) string {
	return filepath.Join(s.GetMatchDirectory(matchID), "parts", partID.String())
}
