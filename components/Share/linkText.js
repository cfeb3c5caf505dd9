import {format} from 'date-fns';

export const REVOKE_TITLE = 'Turn off this link?';

/** The props of `Confirmation` that ask before a link is revoked. */
export const REVOKE_CONFIRMATION = {
  message: 'It stops working at once for everyone who has it. You can make a new link later.',
  confirmLabel: 'Turn off link',
  cancelLabel: 'Keep link',
  isDestructive: true,
};

export const formatExpiry = link => `Expires ${format(link.expiresAt, 'MMM d')}`;
