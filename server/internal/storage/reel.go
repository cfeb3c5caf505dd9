package storage

import (
	"path/filepath"

	"github.com/google/uuid"
)

// GetReelDirectory returns the directory that holds every file of a reel.
func (s *Store) GetReelDirectory(reelID uuid.UUID) string {
	return filepath.Join(s.root, "reels", reelID.String())
}

// GetReelAssetPath returns the path of a reel's video or poster.
func (s *Store) GetReelAssetPath(reelID uuid.UUID, name string) string {
	return filepath.Join(s.GetReelDirectory(reelID), filepath.Base(name))
}

// GetStillPath returns the path at which the picture of a touch is cached.
func (s *Store) GetStillPath(matchID, actionID uuid.UUID) string {
	return filepath.Join(s.GetMatchDirectory(matchID), "stills", GetThumbnailName(actionID))
}
