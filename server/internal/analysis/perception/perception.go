// Package perception turns a time range of a video file into observations, in one decode and constant memory.
//
// A video is processed in blocks of BlockDurationMs that share no state, so the observations do not depend on how the
// video is split into ranges.
package perception

import (
	"context"
	"fmt"
	"runtime"
	"slices"
	"sync"

	"golang.org/x/sync/errgroup"

	"rallyline/server/internal/analysis/network"
	"rallyline/server/internal/analysis/observation"
	"rallyline/server/internal/media"
)

const (
	// BlockDurationMs is the unit in which a video is split.
	BlockDurationMs = 12_000
	// blockFrameCount is a multiple of the ball window's length and of every sampling interval in this package.
	blockFrameCount = BlockDurationMs * observation.FrameRate / 1000
	// rangeDurationMs makes the cost of a seek negligible, and the work that a crash loses small.
	rangeDurationMs = 5 * BlockDurationMs
)

// TimeRange is the time from StartMs up to EndMs, measured from the start of one video file.
type TimeRange struct {
	StartMs, EndMs int
}

// SplitDuration returns the ranges that cover a file of durationMs. Each can run on a different worker. A remainder
// that is shorter than a block joins the range before it.
func SplitDuration(durationMs int) []TimeRange {
	var ranges []TimeRange
	for startMs, endMs := 0, 0; startMs < durationMs; startMs = endMs {
		if endMs = startMs + rangeDurationMs; durationMs-endMs < BlockDurationMs {
			endMs = durationMs
		}
		ranges = append(ranges, TimeRange{StartMs: startMs, EndMs: endMs})
	}
	return ranges
}

// Observer runs the networks on video files. It is safe for concurrent use.
type Observer struct {
	networks *network.Set
}

// New loads the networks with the ONNX Runtime library at libraryPath, or the system's when libraryPath is empty.
func New(libraryPath string) (*Observer, error) {
	networks, err := network.Load(libraryPath)
	if err != nil {
		return nil, err
	}
	return &Observer{networks: networks}, nil
}

// Close releases the networks. No call may be in progress.
func (observer *Observer) Close() error { return observer.networks.Close() }

// Observe returns the observations of the video at path from startMs, a multiple of BlockDurationMs, up to endMs or the
// end of the video. It occupies one core. onProgress may be nil.
func (observer *Observer) Observe(ctx context.Context, path string, startMs, endMs int, onProgress func(fraction float64)) (*observation.Range, error) {
	if startMs < 0 || startMs%BlockDurationMs != 0 || endMs <= startMs {
		return nil, fmt.Errorf("range from %d to %d ms must be non-empty and start at a multiple of %d ms", startMs, endMs, BlockDurationMs)
	}
	info, err := media.Probe(ctx, path)
	if err != nil {
		return nil, err
	}
	geometry := newFrameGeometry(observation.FrameSize{Width: info.Width, Height: info.Height})
	options := media.FrameOptions{
		FrameRate:     observation.FrameRate,
		StartIndex:    startMs * observation.FrameRate / 1000,
		EndIndex:      (endMs-1)*observation.FrameRate/1000 + 1,
		GraySize:      geometry.graySize,
		ColorSize:     geometry.colorSize,
		ColorInterval: colorFrameInterval,
	}
	pipeline := newPipeline(observer.networks, geometry, options.StartIndex)
	err = media.ReadFrames(ctx, info, options, func(reader *media.FrameReader) error {
		for endIndex := options.StartIndex; endIndex < options.EndIndex && pipeline.frameIndex == endIndex; {
			endIndex = min(endIndex+blockFrameCount, options.EndIndex)
			if err := pipeline.scanBlock(reader, endIndex); err != nil {
				return err
			}
			if onProgress != nil {
				onProgress(float64(endIndex-options.StartIndex) / float64(options.EndIndex-options.StartIndex))
			}
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return &observation.Range{
		StartMs:      startMs,
		EndMs:        min(observation.GetFrameTimeMs(pipeline.frameIndex), endMs),
		FrameSize:    geometry.frameSize,
		Balls:        pipeline.ball.candidates,
		PlayerFrames: pipeline.playerFrames,
		Courts:       pipeline.court.estimates,
	}, nil
}

// ObserveFile observes all ranges of the video at path in this process, one on each core. onProgress is never called
// concurrently.
func (observer *Observer) ObserveFile(ctx context.Context, path string, onProgress func(fraction float64)) (*observation.Range, error) {
	info, err := media.Probe(ctx, path)
	if err != nil {
		return nil, err
	}
	timeRanges := SplitDuration(info.DurationMs)
	parts := make([]*observation.Range, len(timeRanges))
	var progressMutex sync.Mutex
	var observedMs float64
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, timeRange := range timeRanges {
		group.Go(func() (err error) {
			var previousFraction float64
			parts[index], err = observer.Observe(ctx, path, timeRange.StartMs, timeRange.EndMs, func(fraction float64) {
				progressMutex.Lock()
				defer progressMutex.Unlock()
				observedMs += (fraction - previousFraction) * float64(timeRange.EndMs-timeRange.StartMs)
				previousFraction = fraction
				onProgress(observedMs / float64(info.DurationMs))
			})
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	// A truncated file ends before its header says, which leaves the later ranges empty.
	parts = slices.DeleteFunc(parts, func(part *observation.Range) bool { return part.EndMs == part.StartMs })
	if len(parts) == 0 {
		return nil, media.ErrUnfinished
	}
	return observation.Merge(parts...), nil
}
