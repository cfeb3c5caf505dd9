import {Image} from 'expo-image';

import {getImageSource} from '../Common/Thumbnail';

/** The picture at a signed `url`, which may be null. */
export function SignedImage({url, ...imageProps}) {
  return <Image alt="" source={url && getImageSource(url)} {...imageProps} />;
}
