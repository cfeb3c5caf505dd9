import {differenceInCalendarDays, format, isSameYear} from 'date-fns';

const RELATIVE_DAY_NAMES = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};
const BYTES_PER_MEGABYTE = 1024 ** 2;
const BYTES_PER_GIGABYTE = 1024 ** 3;

/** Formats `date` (a Date or an ISO string) as "Today", "Sat, Jan 2" or "Dec 19, 2026". */
export function formatDay(date, now = new Date()) {
  const relativeName = RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)];
  return relativeName ?? format(date, isSameYear(date, now) ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/** Formats `date` as "6:00 PM". */
export function formatTime(date) {
  return format(date, 'h:mm a');
}

/** Formats `date` as "Today, 6:00 PM". */
export function formatDateTime(date, now = new Date()) {
  return `${formatDay(date, now)}, ${formatTime(date)}`;
}

/** Formats `totalSeconds` as "0:05", "18:42" or "1:42:10". */
export function formatDuration(totalSeconds) {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

function getSizeFormat(byteCount) {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  return megabytes >= 1000
    ? {unit: 'GB', divisor: BYTES_PER_GIGABYTE, decimalCount: 1}
    : {unit: 'MB', divisor: BYTES_PER_MEGABYTE, decimalCount: megabytes < 10 ? 1 : 0};
}

/** Formats `byteCount` as "0.4 MB", "820 MB" or "2.1 GB". Only 0 becomes "0.0 MB". */
export function formatBytes(byteCount) {
  const {unit, divisor, decimalCount} = getSizeFormat(byteCount);
  const size = byteCount === 0 ? 0 : Math.max(0.1, byteCount / divisor);
  return `${size.toFixed(decimalCount)} ${unit}`;
}

/** Formats two sizes in the unit of the total: "0.8 of 2.1 GB". */
export function formatSentBytes(sentBytes, totalBytes) {
  const {divisor, decimalCount} = getSizeFormat(totalBytes);
  return `${(sentBytes / divisor).toFixed(decimalCount)} of ${formatBytes(totalBytes)}`;
}

/** Formats a score or a win–loss record as "25–22". */
export function formatScore(home, away) {
  return `${home}–${away}`;
}

/** Formats `count` with its noun. Hermes has no `Intl.PluralRules`. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
