package storage

import (
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

// ListMatchIDs returns the matches that have a directory.
func (s *Store) ListMatchIDs() ([]uuid.UUID, error) {
	return listIDs(filepath.Dir(s.GetMatchDirectory(uuid.Nil)))
}

// ListReelIDs returns the reels that have a directory.
func (s *Store) ListReelIDs() ([]uuid.UUID, error) {
	return listIDs(filepath.Dir(s.GetReelDirectory(uuid.Nil)))
}

func listIDs(directory string) (ids []uuid.UUID, err error) {
	entries, err := os.ReadDir(directory)
	for _, entry := range entries {
		if id, err := uuid.Parse(entry.Name()); err == nil {
			ids = append(ids, id)
		}
	}
	return ids, ignoreMissing(err)
}
