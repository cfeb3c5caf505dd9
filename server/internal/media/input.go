package media

import (
	"errors"
	"os"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
)

// allowedContainers excludes playlists (hls, dash, concat), which would make ffmpeg open other files or addresses.
const allowedContainers = "mov,matroska,mpegts,mpeg,avi,asf"

// PartListExtension marks a file written by WritePartList.
const PartListExtension = ".parts"

// InvalidVideoError reports a file that no retry can make readable.
type InvalidVideoError struct {
	// Reason is written for the person who supplied the file.
	Reason string
}

func (e *InvalidVideoError) Error() string { return e.Reason }

// The ways in which a file can be invalid.
var (
	ErrEmpty            = &InvalidVideoError{"This file is empty. Choose the video again."}
	ErrUnreadable       = &InvalidVideoError{"This file isn’t a video we can read. Choose an MP4, MOV or MTS file from your camera."}
	ErrUnfinished       = &InvalidVideoError{"This video was cut off before it finished saving, so it can’t be opened. Copy it from the camera again."}
	ErrNoPicture        = &InvalidVideoError{"This file has no picture. Choose the match video instead."}
	ErrResolutionTooBig = &InvalidVideoError{"This video’s resolution is too high. Export it in 4K or lower."}
	ErrTooLong          = &InvalidVideoError{"This video is longer than 3 hours. Trim it or split it into two matches."}
)

// machineFaultPattern matches the messages of failures that are not the file's fault. ffmpeg's exit code does not
// tell them apart, and a damaged file can produce almost any other message.
var machineFaultPattern = regexp.MustCompile(`No space left|quota exceeded|Input/output error|Stale file|Read-only file|` +
	`Permission denied|No such file|Too many open files|temporarily unavailable|shared libraries|` +
	`Unknown encoder|No such filter|Unrecognized option|Option .*not found`)

// classifyError turns the failure of a command that read a video into an *InvalidVideoError, unless a signal or
// the machine caused it.
func classifyError(err error) error {
	const interruptedExitCode = 255
	failure, ok := errors.AsType[*commandError](err)
	switch {
	case !ok, !failure.exit.Exited(), failure.exit.ExitCode() == interruptedExitCode,
		machineFaultPattern.MatchString(failure.stderr):
		return err
	// A low score means that only the file's extension suggested an MP4.
	case strings.Contains(failure.stderr, "moov atom not found") && !strings.Contains(failure.stderr, "low score"):
		return ErrUnfinished
	default:
		return ErrUnreadable
	}
}

// WritePartList writes a list of files that are read as their concatenation. Every function of this package takes
// listPath, which must end in PartListExtension, in place of a video's path.
func WritePartList(listPath string, partPaths []string) error {
	var list strings.Builder
	for _, path := range partPaths {
		list.WriteString("'file:" + strings.ReplaceAll(path, "'", `'\''`) + "'\n")
	}
	return os.WriteFile(listPath, []byte(list.String()), 0o600)
}

// buildInputArguments returns the ffmpeg or ffprobe arguments, ending in "-i URL", that open an untrusted video.
func buildInputArguments(path string) []string {
	protocols, url := "file", "file:"+path
	if filepath.Ext(path) == PartListExtension {
		protocols, url = "file,concatf", "concatf:"+path
	}
	return []string{
		"-protocol_whitelist", protocols,
		"-format_whitelist", allowedContainers,
		// Probe enforces maxPixelCount on the header. This bounds a stream that grows afterwards.
		"-max_pixels", strconv.Itoa(3 * maxPixelCount),
		"-i", url,
	}
}
