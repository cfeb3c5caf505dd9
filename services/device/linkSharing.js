import {Share} from 'react-native';

// expo-sharing takes only local files, and Android discards Share's `url`, so a link is sent as text.
export const linkSharing = {
  shareText: message => Share.share({message}),
};
