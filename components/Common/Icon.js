import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import {colors} from '../../constants/theme';

/** A decorative MaterialCommunityIcons glyph. The control around it carries the label. */
export function Icon({name, size = 24, color = colors.textPrimary, style}) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
