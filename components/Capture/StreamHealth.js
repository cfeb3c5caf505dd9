import {colors} from '../../constants/theme';
import {OverlayPill} from './OverlayPill';

const LIVE_READOUTS = {
  good: {icon: 'signal-cellular-3', color: colors.success, label: 'Stream is good'},
  weak: {icon: 'signal-cellular-1', color: colors.warning, label: 'Weak signal'},
  offline: {icon: 'wifi-off', color: colors.warning, label: 'Reconnecting'},
  refused: {icon: 'cloud-alert-outline', color: colors.danger, label: 'Not streaming'},
};

// A recording needs no signal, so only its absence is worth showing.
const SAVING = {icon: 'cellphone-check', color: colors.success, label: 'Saving'};
const RECORD_READOUTS = {
  good: SAVING,
  weak: SAVING,
  offline: LIVE_READOUTS.offline,
  refused: SAVING,
};

export function StreamHealth({kind, status}) {
  const readouts = kind === 'live' ? LIVE_READOUTS : RECORD_READOUTS;
  return <OverlayPill role="status" {...readouts[status]} />;
}
