package media

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"math"
	"os"
	"slices"
	"strconv"
	"strings"
)

// Info describes a video file.
type Info struct {
	// Width and Height are the display size: after rotation, in square pixels.
	Width, Height int
	// DurationMs is what the header declares. A truncated file ends earlier.
	DurationMs int

	path  string
	video stream
	// audio is the first decodable audio stream, or nil.
	audio *stream
	// videoDelay is the time in seconds from the container's start to the first frame, which is video time zero.
	videoDelay float64
	// hasPresentationTimes is false for containers, such as AVI, that do not store the display order of frames.
	hasPresentationTimes bool
	// isIndexed is true for MP4 and MOV, in which a seek lands on a key frame.
	isIndexed bool
	// hasZscale is that of the installed ffmpeg. It is set only for HDR video.
	hasZscale bool
}

// stream is a stream in ffprobe's output, which omits unknown values.
type stream struct {
	Index             int     `json:"index"`
	CodecType         string  `json:"codec_type"`
	CodecName         string  `json:"codec_name"`
	Profile           string  `json:"profile"`
	ExtradataHash     string  `json:"extradata_hash"`
	StartTime         float64 `json:"start_time,string"`
	Duration          float64 `json:"duration,string"`
	ChannelCount      int     `json:"channels"`
	Width             int     `json:"width"`
	Height            int     `json:"height"`
	SampleAspectRatio string  `json:"sample_aspect_ratio"`
	FrameRate         string  `json:"r_frame_rate"`
	PixelFormat       string  `json:"pix_fmt"`
	FieldOrder        string  `json:"field_order"`
	ColorSpace        string  `json:"color_space"`
	ColorTransfer     string  `json:"color_transfer"`
	Disposition       struct {
		AttachedPicture int `json:"attached_pic"`
	} `json:"disposition"`
	SideData []struct {
		// Rotation is counterclockwise, in degrees.
		Rotation float64 `json:"rotation"`
	} `json:"side_data_list"`
}

type header struct {
	Streams []stream `json:"streams"`
	Format  struct {
		Name      string  `json:"format_name"`
		StartTime float64 `json:"start_time,string"`
		Duration  float64 `json:"duration,string"`
	} `json:"format"`
}

// Probe reads the header of the video at path. It returns an *InvalidVideoError for a file that is not a video
// within the limits.
func Probe(ctx context.Context, path string) (Info, error) {
	header, err := readHeader(ctx, path)
	if err != nil {
		return Info{}, err
	}
	videoIndex := slices.IndexFunc(header.Streams, stream.isMovingPicture)
	if videoIndex < 0 {
		return Info{}, ErrNoPicture
	}
	video := header.Streams[videoIndex]
	if video.Width*video.Height > maxPixelCount {
		return Info{}, ErrResolutionTooBig
	}
	if video.CodecName == "" || video.Width < 2 || video.Height < 2 {
		return Info{}, ErrUnreadable
	}

	info := Info{path: path, video: video, videoDelay: max(0, video.StartTime-header.Format.StartTime)}
	info.hasPresentationTimes = !slices.Contains([]string{"avi", "asf", "mpeg"}, header.Format.Name)
	info.isIndexed = strings.HasPrefix(header.Format.Name, "mov")
	info.Width, info.Height = video.getDisplaySize()
	if audioIndex := slices.IndexFunc(header.Streams, stream.isDecodableAudio); audioIndex >= 0 {
		info.audio = &header.Streams[audioIndex]
	}
	if video.isHDR() {
		ffmpeg, err := getCapabilities(ctx)
		if err != nil {
			return Info{}, err
		}
		info.hasZscale = ffmpeg.hasZscale
	}
	info.DurationMs, err = findDurationMs(ctx, info, header)
	return info, err
}

// findDurationMs takes the duration from the video stream, or else from the container, or else from the packets.
func findDurationMs(ctx context.Context, info Info, header header) (int, error) {
	duration := info.video.Duration
	if duration <= 0 {
		duration = header.Format.Duration - info.videoDelay
	}
	if duration <= 0 {
		packets, err := scanPackets(ctx, info)
		return convertToMs(packets.duration), err
	}
	if duration > MaxDuration.Seconds() {
		return 0, ErrTooLong
	}
	return convertToMs(duration), nil
}

func readHeader(ctx context.Context, path string) (header, error) {
	status, err := os.Stat(path)
	if err != nil {
		return header{}, err
	}
	if status.Size() == 0 {
		return header{}, ErrEmpty
	}

	ctx, cancel := context.WithTimeout(ctx, probeTimeout)
	defer cancel()
	var output bytes.Buffer
	command := newFFprobeCommand(ctx, append(buildInputArguments(path),
		"-v", "warning", "-show_streams", "-show_format", "-show_data_hash", "crc32", "-of", "json")...)
	command.Stdout = &output
	if err := command.Run(); err != nil {
		return header{}, classifyError(err)
	}
	var result header
	if err := json.Unmarshal(output.Bytes(), &result); err != nil {
		return header{}, fmt.Errorf("parse ffprobe output: %w", err)
	}
	return result, nil
}

func (s stream) isMovingPicture() bool {
	return s.CodecType == "video" && s.Disposition.AttachedPicture == 0
}

// isDecodableAudio rejects the iPhone's spatial audio, which ffmpeg cannot decode. Version 8 gave it a name.
func (s stream) isDecodableAudio() bool {
	return s.CodecType == "audio" && s.CodecName != "" && s.CodecName != "apple_apac" && s.ChannelCount > 0
}

func (s stream) isInterlaced() bool {
	return slices.Contains([]string{"tt", "bb", "tb", "bt"}, s.FieldOrder)
}

// getRotation returns the clockwise rotation that displays the picture upright: 0, 90, 180 or 270.
func (s stream) getRotation() int {
	for _, data := range s.SideData {
		if quarterTurns := int(math.Round(-data.Rotation / 90)); quarterTurns != 0 {
			return (quarterTurns%4 + 4) % 4 * 90
		}
	}
	return 0
}

func (s stream) getPixelAspectRatio() float64 {
	if ratio := parseRatio(s.SampleAspectRatio, ":"); ratio >= 0.25 && ratio <= 4 {
		return ratio
	}
	return 1
}

func (s stream) getDisplaySize() (width, height int) {
	return rotateSize(int(math.Round(float64(s.Width)*s.getPixelAspectRatio())), s.Height, s.getRotation())
}

func rotateSize(width, height, rotation int) (rotatedWidth, rotatedHeight int) {
	if rotation%180 != 0 {
		return height, width
	}
	return width, height
}

// parseRatio returns the value of text such as "30000/1001", or 0 when it is undefined.
func parseRatio(text, separator string) float64 {
	numeratorText, denominatorText, _ := strings.Cut(text, separator)
	numerator, numeratorErr := strconv.Atoi(numeratorText)
	denominator, denominatorErr := strconv.Atoi(denominatorText)
	if numeratorErr != nil || denominatorErr != nil || denominator == 0 {
		return 0
	}
	return float64(numerator) / float64(denominator)
}

func convertToMs(seconds float64) int { return int(math.Round(seconds * 1000)) }
