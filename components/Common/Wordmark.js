import {View} from 'react-native';
import Svg, {Path, Text as SvgText} from 'react-native-svg';

import {colors, fonts} from '../../constants/theme';
import {BallShape} from './BallShape';

const LETTER_R_PATH =
  'M21 13H56A27 27 0 0 1 68 64.2L80 87H60.5L50.5 67H33L30.5 87H12ZM55.5 21.5a18.5 18.5 0 1 0 .01 0Z';
const DRAWN_WIDTH = 336;
const DRAWN_HEIGHT = 76;

export function Wordmark({height = 28}) {
  return (
    <View accessible role="img" aria-label="Rallyline">
      <Svg
        width={(height * DRAWN_WIDTH) / DRAWN_HEIGHT}
        height={height}
        viewBox={`11 12 ${DRAWN_WIDTH} ${DRAWN_HEIGHT}`}>
        <Path d={LETTER_R_PATH} fill={colors.textPrimary} fillRule="evenodd" />
        <BallShape x={55.5} y={40} radius={16} />
        <SvgText x={86} y={87} fill={colors.textPrimary} fontFamily={fonts.wordmark} fontSize={70}>
          ALLYLINE
        </SvgText>
      </Svg>
    </View>
  );
}
