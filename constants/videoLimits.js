/** The server refuses a match's video beyond either limit. */
export const MAX_VIDEO_BYTES = 4 * 1024 ** 3;
export const MAX_VIDEO_DURATION_MS = 3 * 60 * 60 * 1000;

/** In bits per second. With audio, MAX_VIDEO_DURATION_MS then fits in MAX_VIDEO_BYTES. */
export const RECORDING_VIDEO_BITRATE = 2_700_000;
const RECORDING_AUDIO_BITRATE = 128_000;
export const RECORDING_BYTES_PER_SECOND = (RECORDING_VIDEO_BITRATE + RECORDING_AUDIO_BITRATE) / 8;
