import {RECORDING_BYTES_PER_SECOND} from '../../constants/videoLimits';
import {formatCount} from '../Common/formatting';

// Below this the system may fail to finalize a file or to store the queue.
const RESERVED_BYTES = 100 * 1024 ** 2;
const LOW_STORAGE_BYTES = 1024 ** 3;
const LOW_BATTERY_LEVEL = 0.2;
const LIMIT_WARNING_MS = 10 * 60000;

export function isStorageFull(freeBytes) {
  return freeBytes !== null && freeBytes < RESERVED_BYTES;
}

function formatMinutes(durationMs) {
  return formatCount(Math.max(1, Math.round(durationMs / 60000)), 'minute');
}

function describeBacklog(backlogMs) {
  return backlogMs < 90000
    ? 'The video is saved on this phone and uploads when you reconnect.'
    : `The last ${formatMinutes(backlogMs)} are saved on this phone and upload when you reconnect.`;
}

/** Returns the most urgent `{icon, title, message}` for the person filming, or null. */
export function getCaptureWarning({kind, state, health, remainingMs, freeBytes, batteryLevel}) {
  if (isStorageFull(freeBytes)) {
    const message = 'Your video is safe. Recording can continue once there is room.';
    return {icon: 'harddisk-remove', title: 'Storage is full', message};
  }
  if (state === 'interrupted') {
    const message = 'Your video is safe. Recording continues as soon as the camera is free.';
    return {icon: 'pause-circle-outline', title: 'Recording interrupted', message};
  }
  if (remainingMs < LIMIT_WARNING_MS) {
    const message = 'A match can be up to 4 GB and 3 hours. It will finish and save by itself.';
    return {icon: 'timer-sand', title: `${formatMinutes(remainingMs)} left`, message};
  }
  if (batteryLevel !== null && batteryLevel <= LOW_BATTERY_LEVEL) {
    const title = `Battery at ${Math.round(100 * batteryLevel)}%`;
    return {
      icon: 'battery-alert-variant-outline',
      title,
      message: 'Plug in to film the whole match.',
    };
  }
  if (freeBytes !== null && freeBytes < LOW_STORAGE_BYTES) {
    const capacityMs = (1000 * (freeBytes - RESERVED_BYTES)) / RECORDING_BYTES_PER_SECOND;
    const message = `There is room for about ${formatMinutes(capacityMs)}. Uploading frees more.`;
    return {icon: 'harddisk', title: 'Storage is low', message};
  }
  if (state !== 'capturing') {
    return null;
  }
  if (health.status === 'offline') {
    const message = describeBacklog(health.backlogMs);
    return {icon: 'cellphone-check', title: 'No signal. Still recording.', message};
  }
  if (health.status === 'weak' && kind === 'live') {
    const message = 'Viewers are falling behind, but nothing is lost.';
    return {icon: 'cellphone-check', title: 'Weak signal. Still recording.', message};
  }
  return null;
}
