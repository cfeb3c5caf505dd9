import {formatBytes, formatDuration} from '../../components/Common/formatting';
import {MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_MS} from '../../constants/videoLimits';
import {getTotalBytes, getTotalDurationMs} from './chunkPlan';

/** Returns why the picked `videos` cannot become one match, in the user's words, or null. */
export function validatePickedVideos(videos) {
  const emptyVideo = videos.find(video => video.sizeBytes === 0);
  if (emptyVideo) {
    return `${emptyVideo.name} is empty. Pick the original video.`;
  }
  const subject = videos.length === 1 ? 'This video is' : 'Together, these videos are';
  const totalBytes = getTotalBytes(videos);
  if (totalBytes > MAX_VIDEO_BYTES) {
    return `${subject} ${formatBytes(totalBytes)}, over the 4 GB limit for one match.`;
  }
  const durationMs = getTotalDurationMs(videos);
  if (durationMs > MAX_VIDEO_DURATION_MS) {
    return `${subject} ${formatDuration(durationMs / 1000)} long, over the 3-hour limit for one match.`;
  }
  return null;
}
