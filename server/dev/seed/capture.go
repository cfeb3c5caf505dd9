package main

import (
	"bytes"
	"context"
	"os"
	"time"

	"github.com/google/uuid"

	"rallyline/server/internal/capture"
	"rallyline/server/internal/score"
	"rallyline/server/internal/simulator"
)

// These matches have real sessions and chunks, so the worker treats them like any other: it analyses the finished upload,
// fails the unreadable one, and finishes the stream once its phone has been silent for long enough.

func (m matchSeeder) createSession(ctx context.Context, kind capture.Kind, state capture.State) (uuid.UUID, error) {
	session, err := m.api.Capture.Create(ctx, capture.NewSession{ID: uuid.New(), MatchID: m.match.ID, Kind: kind, State: state})
	return session.ID, err
}

// sendClip renders the time from startMs up to endMs and sends it as one whole file.
func (m matchSeeder) sendClip(ctx context.Context, simulated *simulator.Match, startMs, endMs int, chunk capture.Chunk) error {
	if err := m.renderVideo(ctx, simulated, startMs, endMs); err != nil {
		return err
	}
	data, err := os.ReadFile(m.videoPath)
	if err != nil {
		return err
	}
	return m.sendFile(ctx, chunk, data)
}

func (m matchSeeder) sendFile(ctx context.Context, chunk capture.Chunk, data []byte) error {
	chunk.FileIndex, chunk.IsFileEnd, chunk.ByteCount = chunk.Index, true, int64(len(data))
	return m.api.Capture.PutChunk(ctx, chunk, bytes.NewReader(data))
}

// startUpload sends a video of the first rallyCount rallies, and leaves the session open.
func (m matchSeeder) startUpload(ctx context.Context, rallyCount int) (uuid.UUID, error) {
	sessionID, err := m.createSession(ctx, capture.Upload, capture.Idle)
	if err != nil {
		return uuid.Nil, err
	}
	m.config.RallyLimit = rallyCount
	simulated := simulator.PlayMatch(m.config)
	return sessionID, m.sendClip(ctx, simulated, 0, simulated.DurationMs, capture.Chunk{SessionID: sessionID})
}

func (m matchSeeder) finishUpload(ctx context.Context) error {
	sessionID, err := m.startUpload(ctx, 3)
	if err != nil {
		return err
	}
	_, err = m.api.Capture.Finish(ctx, sessionID, 1)
	return err
}

func (m matchSeeder) uploadUnreadableFile(ctx context.Context) error {
	sessionID, err := m.createSession(ctx, capture.Upload, capture.Idle)
	if err != nil {
		return err
	}
	if err := m.sendFile(ctx, capture.Chunk{SessionID: sessionID}, []byte("This is not a video.")); err != nil {
		return err
	}
	_, err = m.api.Capture.Finish(ctx, sessionID, 1)
	return err
}

// startStream sends the first minute of a livestream, with its score.
func (m matchSeeder) startStream(ctx context.Context) error {
	const fileCount, fileDurationMs = 6, 10_000
	sessionID, err := m.createSession(ctx, capture.Live, capture.Capturing)
	if err != nil {
		return err
	}
	getTime := func(videoTimeMs int) *time.Time {
		return new(m.match.Date.Add(time.Duration(videoTimeMs-fileCount*fileDurationMs) * time.Millisecond))
	}
	simulated := simulator.PlayMatch(m.config)
	for index := range fileCount {
		startMs := index * fileDurationMs
		chunk := capture.Chunk{SessionID: sessionID, Index: index, CapturedAt: getTime(startMs)}
		if err := m.sendClip(ctx, simulated, startMs, startMs+fileDurationMs, chunk); err != nil {
			return err
		}
	}
	for _, event := range simulated.GenerateScoreEvents() {
		if event.TsMs > fileCount*fileDurationMs {
			break
		}
		err := m.api.Scores.AppendEvent(ctx, score.Event{ID: uuid.New(), MatchID: m.match.ID, ScoreEvent: event, OccurredAt: getTime(event.TsMs)})
		if err != nil {
			return err
		}
	}
	return nil
}
