package media

import (
	"bufio"
	"context"
	"io"
	"math"
	"strconv"
	"strings"
)

// packetSummary is what the video packets show that a header can misstate or omit.
type packetSummary struct {
	// duration is the time in seconds from the first displayed frame to the end of the last readable one.
	duration   float64
	frameCount int
	// hasHiddenFrames is true when an edit list excludes stored frames, which MPEG-TS cannot express.
	hasHiddenFrames bool
}

type packet struct {
	time, duration float64
	isHidden       bool
}

// scanPackets reads the whole file without decoding it.
func scanPackets(ctx context.Context, info Info) (packetSummary, error) {
	var summary packetSummary
	last := packet{time: math.Inf(-1)}
	command := newFFprobeCommand(ctx, append(buildInputArguments(info.path),
		"-fflags", "+discardcorrupt+genpts", "-select_streams", strconv.Itoa(info.video.Index),
		"-show_entries", "packet=pts_time,duration_time,flags", "-of", "csv=p=0")...)
	err := command.ReadOutput(func(stdout io.Reader) error {
		lines := bufio.NewScanner(stdout)
		for lines.Scan() {
			current, ok := parsePacket(lines.Text())
			switch {
			case !ok:
			case current.isHidden:
				summary.hasHiddenFrames = true
			default:
				summary.frameCount++
				if current.time > last.time {
					last = current
				}
			}
		}
		return lines.Err()
	})
	if err != nil {
		return packetSummary{}, classifyError(err)
	}

	lastFrameTime := last.time - info.video.StartTime
	if summary.frameCount < 2 || lastFrameTime <= 0 {
		return packetSummary{}, ErrUnfinished
	}
	if last.duration <= 0 {
		last.duration = lastFrameTime / float64(summary.frameCount-1)
	}
	summary.duration = lastFrameTime + last.duration
	if summary.duration > MaxDuration.Seconds() {
		return packetSummary{}, ErrTooLong
	}
	return summary, nil
}

// parsePacket parses "pts_time,duration_time,flags". A packet without a timestamp is not ok.
func parsePacket(line string) (result packet, ok bool) {
	fields := strings.Split(line, ",")
	if len(fields) < 3 {
		return packet{}, false
	}
	time, ok := parseFiniteNumber(fields[0])
	if !ok {
		return packet{}, false
	}
	// An unknown duration is "N/A", which parses as 0.
	duration, _ := parseFiniteNumber(fields[1])
	return packet{time: time, duration: duration, isHidden: strings.Contains(fields[2], "D")}, true
}

func parseFiniteNumber(text string) (value float64, ok bool) {
	value, err := strconv.ParseFloat(text, 64)
	if err != nil || math.IsNaN(value) || math.IsInf(value, 0) {
		return 0, false
	}
	return value, true
}
