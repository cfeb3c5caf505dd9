import {showToast} from '../../components/Common/Toast';

// Desktop browsers have no share sheet, so the text goes to the clipboard.
export const linkSharing = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showToast('Copied, ready to send');
  },
};
