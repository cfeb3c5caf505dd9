import {View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect, Text as SvgText} from 'react-native-svg';

import {colors, fonts} from '../../constants/theme';
import {BallShape} from './BallShape';

const VIEW_BOXES = {
  plain: {x: 18, y: 87, width: 364, height: 151},
  positions: {x: 18, y: 87, width: 364, height: 151},
  rally: {x: 54, y: 42, width: 288, height: 198},
};

const FLOOR_PATH = 'M74.9 234.4L378.7 152L283.7 106.4L21.4 160.2Z';
const FRONT_ZONES_PATH = 'M195.2 201.7L294.8 174.7L208.5 121.8L122 139.6Z';
const CENTER_LINE_PATH = 'M247.2 187.6L166.8 130.4';
const NET_PATH = 'M253.8 165.5L162.6 106.3L162.2 90.8L254.5 146.6Z';
const NET_FRAME_PATH = 'M252.8 191.6L254.5 146.6L162.2 90.8L163.2 127.8';
const NET_MESH_PATH = [
  ...Array.from(
    {length: 25},
    (_, index) => `M${162.3 + index * 3.83} ${90.8 + index * 2.32}v${15.5 + index * 0.14}`,
  ),
  ...Array.from(
    {length: 5},
    (_, index) => `M162.3 ${90.8 + index * 3.88}L254.2 ${146.6 + index * 4.72}`,
  ),
].join('');

const PASS_AND_SET_PATH = 'M92.6 169.1Q115 77 146.3 122.3Q174 -5 212.4 95.6';
const ATTACK_PATH = 'M212.4 95.6Q266 117 303.4 145.1';
const CONTACTS = [
  {label: 'PASS #1', x: 93, ballY: 169.1, floorY: 185},
  {label: 'SET #2', x: 147, ballY: 122.3, floorY: 165},
  {label: 'KILL #7', x: 212, ballY: 95.6, floorY: 183},
];
const PLAYER_POSITIONS = [
  {x: 74, y: 160, radius: 13},
  {x: 98, y: 180, radius: 15},
  {x: 126, y: 204, radius: 17},
  {x: 154, y: 143, radius: 13},
  {x: 177, y: 162, radius: 14},
  {x: 205, y: 183, radius: 15},
];

/** A decorative court. `variant` adds a traced rally, or six empty player positions. */
export function CourtIllustration({variant = 'plain', width = '100%', height, style}) {
  const box = VIEW_BOXES[variant];
  const size = height ? {width, height} : {width, aspectRatio: box.width / box.height};
  return (
    <View aria-hidden style={[size, style]}>
      <Svg width="100%" height="100%" viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <G stroke={colors.accentText} strokeWidth={1.2}>
            <Path d={FLOOR_PATH} fill={colors.accentDark} />
            <Path d={FRONT_ZONES_PATH} fill={colors.accentDeep} />
            <Path d={CENTER_LINE_PATH} />
          </G>
          {variant === 'positions' && <PlayerPositions />}
          <Path d={NET_PATH} fill={colors.background} fillOpacity={0.4} />
          <Path
            d={NET_MESH_PATH}
            stroke={colors.textSecondary}
            strokeOpacity={0.5}
            strokeWidth={0.6}
          />
          <Path d={NET_FRAME_PATH} stroke={colors.textPrimary} strokeWidth={2} />
          {variant === 'rally' && <RallyTrace />}
        </G>
      </Svg>
    </View>
  );
}

function PlayerPositions() {
  return PLAYER_POSITIONS.map(({x, y, radius}) => (
    <Ellipse
      key={x}
      cx={x}
      cy={y}
      rx={radius}
      ry={radius * 0.45}
      stroke={colors.textPrimary}
      strokeWidth={1.2}
      strokeDasharray="2.5 3"
    />
  ));
}

function RallyTrace() {
  return (
    <>
      <Path
        d={PASS_AND_SET_PATH}
        stroke={colors.textPrimary}
        strokeWidth={1.6}
        strokeDasharray="0.1 5"
      />
      <Path d={ATTACK_PATH} stroke={colors.away} strokeWidth={2} />
      {CONTACTS.map(({label, x, ballY, floorY}) => (
        <G key={label}>
          <Ellipse cx={x} cy={floorY} rx={7} ry={2.8} fill={colors.accent} />
          <Path d={`M${x} ${ballY}V${floorY}`} stroke={colors.accentText} strokeOpacity={0.7} />
          <Circle
            cx={x}
            cy={ballY}
            r={3.4}
            fill={colors.background}
            stroke={colors.textPrimary}
            strokeWidth={1.6}
          />
          <Rect
            x={x - 22}
            y={floorY + 8}
            width={44}
            height={15}
            rx={4.5}
            fill={colors.background}
          />
          <SvgText
            x={x}
            y={floorY + 19}
            fill={colors.textPrimary}
            fontFamily={fonts.condensedSemiBold}
            fontSize={10}
            letterSpacing={0.6}
            textAnchor="middle">
            {label}
          </SvgText>
        </G>
      ))}
      <Ellipse cx={305.4} cy={155.1} rx={22} ry={8} stroke={colors.away} strokeOpacity={0.6} />
      <BallShape x={303.4} y={145.1} radius={10} />
    </>
  );
}
