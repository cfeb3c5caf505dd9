// Package storage lays out MEDIA_DIRECTORY and writes files into it durably.
//
// A file is written in a temporary directory and then published by a rename, so no reader sees a partial one.
package storage

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"syscall"
	"time"

	"github.com/google/uuid"
)

const directoryMode = 0o750

// Store is a media directory, which any number of processes may share.
type Store struct {
	root string
}

// Open creates the directory if necessary.
func Open(directory string) (*Store, error) {
	root, err := filepath.Abs(directory)
	if err != nil {
		return nil, err
	}
	store := &Store{root: root}
	if err := os.MkdirAll(store.getTemporaryRoot(), directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return store, nil
}

// GetMatchDirectory returns the directory that holds every file of a match.
func (s *Store) GetMatchDirectory(matchID uuid.UUID) string {
	return filepath.Join(s.root, "matches", matchID.String())
}

// GetAssetPath returns the path of a file that signed URLs may serve.
func (s *Store) GetAssetPath(matchID uuid.UUID, name string) string {
	return filepath.Join(s.GetMatchDirectory(matchID), "assets", filepath.Base(name))
}

// GetChunkPath returns the path of an uploaded chunk.
func (s *Store) GetChunkPath(matchID, sessionID uuid.UUID, index int) string {
	return filepath.Join(s.GetMatchDirectory(matchID), "chunks", fmt.Sprintf("%s-%04d", sessionID, index))
}

// GetObservationsPath returns the path of the observations of one analysis range.
func (s *Store) GetObservationsPath(matchID, rangeID uuid.UUID) string {
	return filepath.Join(s.GetMatchDirectory(matchID), "observations", rangeID.String())
}

// GetVideoName returns the asset name of a playable video.
func GetVideoName(id uuid.UUID) string { return id.String() + ".mp4" }

// GetThumbnailName returns the asset name of a thumbnail.
func GetThumbnailName(id uuid.UUID) string { return id.String() + ".jpg" }

// GetSegmentName returns the asset name of an HLS segment.
func GetSegmentName(id uuid.UUID) string { return id.String() + ".ts" }

// CreateTemporaryDirectory returns a new directory on the store's volume. The caller removes it.
func (s *Store) CreateTemporaryDirectory() (string, error) {
	return os.MkdirTemp(s.getTemporaryRoot(), "")
}

func (s *Store) getTemporaryRoot() string { return filepath.Join(s.root, "temporary") }

// Publish moves a temporary file to path. Once it returns, the file survives a power failure.
func Publish(temporaryPath, path string) error {
	if err := syncPath(temporaryPath); err != nil {
		return err
	}
	if err := createDirectory(filepath.Dir(path)); err != nil {
		return err
	}
	if err := os.Rename(temporaryPath, path); err != nil {
		return err
	}
	return syncPath(filepath.Dir(path))
}

// createDirectory is os.MkdirAll that also syncs each new directory's entry in its parent.
func createDirectory(directory string) error {
	if _, err := os.Stat(directory); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	parent := filepath.Dir(directory)
	if err := createDirectory(parent); err != nil {
		return err
	}
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	return syncPath(parent)
}

func syncPath(path string) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}

// IsDiskFull reports whether err means that the volume has no room.
func IsDiskFull(err error) bool {
	return errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT)
}

// RemoveFilesExcept removes every file under directory whose path is not in keptPaths.
func RemoveFilesExcept(directory string, keptPaths []string) error {
	isKept := make(map[string]bool, len(keptPaths))
	for _, path := range keptPaths {
		isKept[path] = true
	}
	return ignoreMissing(filepath.WalkDir(directory, func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() || isKept[path] {
			return err
		}
		return os.Remove(path)
	}))
}

// RemoveStaleTemporaryDirectories removes those in which nothing has been written since cutoff, as a killed process
// leaves them.
func (s *Store) RemoveStaleTemporaryDirectories(cutoff time.Time) error {
	entries, err := os.ReadDir(s.getTemporaryRoot())
	if err != nil {
		return err
	}
	var errs []error
	for _, entry := range entries {
		directory := filepath.Join(s.getTemporaryRoot(), entry.Name())
		lastWriteTime, err := findLastWriteTime(directory)
		if err == nil && lastWriteTime.Before(cutoff) {
			err = os.RemoveAll(directory)
		}
		errs = append(errs, ignoreMissing(err))
	}
	return errors.Join(errs...)
}

func findLastWriteTime(directory string) (latest time.Time, err error) {
	err = filepath.Walk(directory, func(_ string, info fs.FileInfo, err error) error {
		if err == nil && info.ModTime().After(latest) {
			latest = info.ModTime()
		}
		return err
	})
	return latest, err
}

func ignoreMissing(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
