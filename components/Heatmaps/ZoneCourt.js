import {StyleSheet} from 'react-native';
import {Circle, Path} from 'react-native-svg';

import {colors, radii, scaleSize, spacing} from '../../constants/theme';
import {Court, CourtLayer} from '../Charts/Court';
import {getHalfStyle} from '../Charts/courtGeometry';
import {getHeatColors, ZoneGrid} from '../Charts/ZoneGrid';
import {formatCount} from '../Common/formatting';
import {Text} from '../Common/Text';
import {Figure} from '../Stats/Figure';

/** A court whose `zones` show `measure`, colored relative to `scaleZones`. A zone plays its clips. */
export function ZoneCourt({discipline, measure, zones, scaleZones, filter, isCompact, onPlay}) {
  function renderZone(zone) {
    const {fill, text} = getHeatColors(measure.getIntensity(zone, scaleZones));
    const color = zone.attempts > 0 ? text : colors.textSecondary;
    const title = `${measure.titlePrefix} zone ${zone.zone}`;
    const value = measure.formatValue(zone);
    const sample = formatCount(zone.attempts, measure.noun);
    const textProps = {color, numberOfLines: 1, maxFontSizeMultiplier: 1.2};
    return (
      <Figure
        key={zone.zone}
        label={`${title}: ${value}, ${sample}`}
        isFlagged={zone.flaggedCount > 0}
        hasClips={zone.attempts > 0}
        onPress={() => onPlay(title, {stats: [measure.stat], zone: zone.zone, ...filter})}
        style={[styles.zone, {backgroundColor: fill}]}>
        {!isCompact && (
          <Text variant="label" {...textProps}>
            Zone {zone.zone}
          </Text>
        )}
        <Text
          variant={isCompact ? 'number' : 'stat'}
          adjustsFontSizeToFit
          style={isCompact ? styles.compactValue : styles.value}
          {...textProps}>
          {value}
        </Text>
        <Text variant={isCompact ? 'tabBarLabel' : 'caption'} {...textProps}>
          {isCompact ? zone.attempts : sample}
        </Text>
      </Figure>
    );
  }

  return (
    <Court discipline={discipline} isHalf={!measure.isOnFarHalf}>
      {geometry => (
        <>
          {measure.isOnFarHalf && <ServeArrow geometry={geometry} />}
          <ZoneGrid
            zones={zones}
            gap={isCompact ? 2 : spacing.xs}
            style={[getHalfStyle(geometry, measure.isOnFarHalf ? 'far' : 'near'), styles.grid]}
            renderZone={renderZone}
          />
        </>
      )}
    </Court>
  );
}

function ServeArrow({geometry}) {
  const {width, length} = geometry;
  return (
    <CourtLayer geometry={geometry}>
      <Path
        d={`M${width / 2} ${length}v-4.5m-0.4 0.6l0.4 -0.6l0.4 0.6`}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={0.1}
        strokeLinecap="round"
      />
      <Circle cx={width / 2} cy={length} r={0.32} fill={colors.serve} />
    </CourtLayer>
  );
}

const styles = StyleSheet.create({
  grid: {paddingVertical: 2},
  zone: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.badge},
  value: {fontSize: 34, lineHeight: 38},
  compactValue: {fontSize: scaleSize(16)},
});
