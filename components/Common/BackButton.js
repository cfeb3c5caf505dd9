import {useNavigation} from '@react-navigation/native';

import {IconButton} from './IconButton';

/** Leaves the current screen, unless `onPress` replaces that action. */
export function BackButton({icon = 'chevron-left', onPress}) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={icon}
      size={26}
      label={icon === 'chevron-left' ? 'Back' : 'Close'}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
