import {useServices} from '../../services/ServicesContext';
import {Button} from '../Common/Button';
import {StateView} from '../Common/StateView';

const PERMISSION_STATES = {
  camera: {icon: 'video-off-outline', title: 'Camera access is off'},
  microphone: {icon: 'microphone-off', title: 'Microphone access is off'},
};

/** Explains a denied `permission` and links to Settings. `children` are further buttons. */
export function PermissionDeniedState({permission, message, children}) {
  const {systemSettings} = useServices();
  return (
    <StateView tone="warning" message={message} {...PERMISSION_STATES[permission]}>
      <Button label="Open Settings" icon="cog-outline" onPress={systemSettings.open} />
      {children}
    </StateView>
  );
}
