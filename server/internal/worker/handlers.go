package worker

import (
	"context"
	"runtime"
	"time"

	"gorm.io/gorm"

	"rallyline/server/internal/job"
	"rallyline/server/internal/media"
	"rallyline/server/internal/processing"
)

type queue string

const (
	liveQueue         queue = "live"
	uploadQueue       queue = "upload"
	liveAnalysisQueue queue = "live-analysis"
	analysisQueue     queue = "analysis"
	transcodeQueue    queue = "transcode"
	resultQueue       queue = "result"
	provisionalQueue  queue = "provisional"
	reelQueue         queue = "reel"
	longReelQueue     queue = "long-reel"
)

// pool is a set of goroutines that serves only its own queues, so that a backlog elsewhere cannot delay them.
type pool struct {
	// queues are served in strict order of priority, highest first.
	queues      []queue
	concurrency int
}

func listPools() []pool {
	coreCount := runtime.GOMAXPROCS(0)
	return []pool{
		{queues: []queue{liveQueue}, concurrency: 2 * coreCount},
		// ffmpeg uses several cores for one video.
		{queues: []queue{uploadQueue}, concurrency: max(2, coreCount/2)},
		{queues: []queue{liveAnalysisQueue, analysisQueue}, concurrency: coreCount},
		// These run at a lower priority than the analysis, with which they share the cores.
		{queues: []queue{transcodeQueue}, concurrency: 1 + (coreCount-1)/media.PartCoreCount},
		{queues: []queue{resultQueue, provisionalQueue}, concurrency: max(2, coreCount/2)},
		// One reel uses up to four cores. Exporting a whole match takes minutes, which must not hold up a short reel.
		{queues: []queue{reelQueue}, concurrency: max(2, coreCount/4)},
		{queues: []queue{longReelQueue}, concurrency: max(1, coreCount/8)},
	}
}

// handler says how one kind of job runs.
type handler struct {
	queue   queue
	timeout time.Duration
	run     func(ctx context.Context, attempt processing.Attempt) error
	// recordFailure runs in the transaction that ends the job after its last failed attempt. A job without it is
	// retried until it succeeds.
	recordFailure func(tx *gorm.DB, failed job.Job, cause error) error
	// isRemoval runs the job without a temporary directory, which a full disk would refuse.
	isRemoval bool
}

func ignoreFailure(*gorm.DB, job.Job, error) error { return nil }

func newHandlers(processor *processing.Processor) map[job.Kind]handler {
	return map[job.Kind]handler{
		job.PackageRecording: {
			queue: liveQueue, timeout: 6 * time.Hour, run: processor.PackageRecording, recordFailure: processing.RecordFailure,
		},
		job.PrepareUpload: {
			queue: uploadQueue, timeout: 12 * time.Hour, run: processor.PrepareUpload, recordFailure: processing.RecordFailure,
		},
		job.TranscodeUploadPart: {
			queue: transcodeQueue, timeout: 2 * time.Hour, run: processor.TranscodeUploadPart, recordFailure: processing.RecordPartFailure,
		},
		job.ObserveLiveRange: {
			queue: liveAnalysisQueue, timeout: 30 * time.Minute, run: processor.ObserveRange, recordFailure: processing.RecordRangeFailure,
		},
		job.ObserveVideoRange: {
			queue: analysisQueue, timeout: 30 * time.Minute, run: processor.ObserveRange, recordFailure: processing.RecordRangeFailure,
		},
		job.InterpretProvisionally: {
			queue: provisionalQueue, timeout: 30 * time.Minute, run: processor.InterpretProvisionally, recordFailure: ignoreFailure,
		},
		job.InterpretMatch: {
			queue: resultQueue, timeout: 30 * time.Minute, run: processor.InterpretMatch, recordFailure: processing.RecordFailure,
		},
		job.RemoveUnusedFiles: {queue: resultQueue, timeout: 10 * time.Minute, run: processor.RemoveUnusedFiles, isRemoval: true},
		job.RenderReel: {
			queue: reelQueue, timeout: time.Hour, run: processor.RenderReel, recordFailure: processing.RecordReelFailure,
		},
		job.RenderLongReel: {
			queue: longReelQueue, timeout: 6 * time.Hour, run: processor.RenderReel, recordFailure: processing.RecordReelFailure,
		},
		job.RemoveReelFiles: {queue: resultQueue, timeout: 10 * time.Minute, run: processor.RemoveReelFiles, isRemoval: true},
	}
}
