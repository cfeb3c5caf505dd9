import {View} from 'react-native';
import Svg, {G, Line, Path} from 'react-native-svg';

import {colors} from '../../constants/theme';
import {AxisLabel, GridLines} from './Axis';
import {createVerticalScale, getAxisTicks} from './axisTicks';
import {useLayoutWidth} from './useLayoutWidth';

const HEIGHT = 140;
const PLOT = {left: 28, top: 8, bottom: 114};
const SET_GAP = 8;
const MIN_AXIS_LEAD = 2;

/** Our lead after each rally: above the axis when we are ahead. `sets` are `{setNo, leads}`. */
export function MomentumChart({sets}) {
  const [width, onLayout] = useLayoutWidth();
  const filmedSets = sets.filter(set => set.leads.length > 0);
  const allLeads = filmedSets.flatMap(set => set.leads);
  const ticks = getAxisTicks([-MIN_AXIS_LEAD, MIN_AXIS_LEAD, ...allLeads], 1);
  const getY = createVerticalScale(ticks, PLOT);
  const rallyWidth = (width - PLOT.left - SET_GAP * (filmedSets.length - 1)) / allLeads.length;

  function renderSet({setNo, leads}, setIndex) {
    const earlierRallyCount = filmedSets.slice(0, setIndex).flatMap(set => set.leads).length;
    const left = PLOT.left + earlierRallyCount * rallyWidth + setIndex * SET_GAP;
    const right = left + leads.length * rallyWidth;
    const getAreaPath = clampLead => {
      const steps = leads.map(lead => `V${getY(clampLead(lead, 0))}h${rallyWidth}`);
      return `M${left} ${getY(0)}${steps.join('')}V${getY(0)}Z`;
    };
    return (
      <G key={setNo}>
        <Path d={getAreaPath(Math.max)} fill={colors.home} />
        <Path d={getAreaPath(Math.min)} fill={colors.away} />
        <Line x1={left} x2={right} y1={getY(0)} y2={getY(0)} stroke={colors.textSecondary} />
        <AxisLabel x={(left + right) / 2} y={HEIGHT - 4} textAnchor="middle">
          {`SET ${setNo}`}
        </AxisLabel>
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={filmedSets.map(describeSet).join(' ')}
      onLayout={onLayout}
      style={{height: HEIGHT}}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <GridLines
            ticks={ticks}
            left={PLOT.left}
            right={width}
            getY={getY}
            formatTick={formatLead}
          />
          {filmedSets.map(renderSet)}
        </Svg>
      )}
    </View>
  );
}

function formatLead(lead) {
  return lead > 0 ? `+${lead}` : String(lead).replace('-', '−');
}

function describeSet({setNo, leads}) {
  return `Set ${setNo}: largest lead ${Math.max(0, ...leads)}, largest deficit ${-Math.min(0, ...leads)}.`;
}
