import {colors} from '../../constants/theme';
import {Icon} from './Icon';

export function SelectionMark({isSelected}) {
  return isSelected ? (
    <Icon name="check-circle" color={colors.accentText} />
  ) : (
    <Icon name="circle-outline" color={colors.borderStrong} />
  );
}
