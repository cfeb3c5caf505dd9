import {Text} from './Text';

/** A name as a one-line title or, when longer than `maxTitleLength`, in two smaller lines. */
export function NameText({name, maxTitleLength, ...textProps}) {
  const isLong = name.length > maxTitleLength;
  return (
    <Text variant={isLong ? 'longName' : 'title'} numberOfLines={isLong ? 2 : 1} {...textProps}>
      {name}
    </Text>
  );
}
