import {useServices} from '../../services/ServicesContext';
import {Button} from '../Common/Button';
import {FieldError} from '../Common/FieldError';
import {Notice} from '../Common/Notice';
import {ProgressBar} from '../Common/ProgressBar';
import {SAVE_FAILURE_MESSAGE} from './useSaveFile';

export function SaveButton({label, fileUrl, saving, disabled}) {
  if (saving.status === 'saving') {
    return (
      <Button
        label="Cancel saving"
        icon="close"
        variant="text"
        isCompact
        onPress={saving.cancelSaving}
      />
    );
  }
  const isSaved = saving.savedUrl === fileUrl;
  return (
    <Button
      label={isSaved ? 'Saved to photos' : label}
      icon={isSaved ? 'check' : 'tray-arrow-down'}
      variant="text"
      isCompact
      disabled={disabled}
      onPress={() => saving.saveFile(fileUrl)}
    />
  );
}

export function SaveStatus({saving}) {
  const {systemSettings} = useServices();
  switch (saving.status) {
    case 'saving':
      return <ProgressBar label="Saving" progress={saving.progress} />;
    case 'failed':
      return <FieldError message={SAVE_FAILURE_MESSAGE} />;
    case 'denied':
      return (
        <Notice
          icon="image-off-outline"
          title="Rallyline isn’t allowed to add photos"
          actionLabel="Open Settings"
          onAction={systemSettings.open}
        />
      );
    default:
      return null;
  }
}
