import {logOut} from '../../services/api/account';
import {useUploads} from '../../services/upload/useUploads';
import {Button} from '../Common/Button';
import {ConfirmRequestSheet} from '../Common/ConfirmRequestSheet';
import {formatCount} from '../Common/formatting';
import {Notice} from '../Common/Notice';
import {useSheet} from '../Common/useSheet';

export function SignOutButton() {
  const uploadCount = useUploads().length;
  const sheet = useSheet();
  return (
    <>
      <Button label="Sign out" variant="dangerText" onPress={sheet.open} />
      <ConfirmRequestSheet
        {...sheet.props}
        title="Sign out?"
        message="Matches and stats saved for offline use are removed from this phone."
        confirmLabel={uploadCount > 0 ? 'Sign out anyway' : 'Sign out'}
        isDestructive
        onConfirm={logOut}>
        {uploadCount > 0 && (
          <Notice
            icon="alert-outline"
            title={`${formatCount(uploadCount, 'video has', 'videos have')} not been sent`}
            message="Unsent video stays on this phone, and uploads only when you sign in here again."
          />
        )}
      </ConfirmRequestSheet>
    </>
  );
}
