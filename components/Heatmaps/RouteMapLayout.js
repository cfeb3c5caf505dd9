import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, scaleSize, sizes, spacing} from '../../constants/theme';
import {Court} from '../Charts/Court';
import {OutcomeCounts} from '../Charts/OutcomeCounts';
import {RouteLayer} from '../Charts/RouteLayer';
import {Button} from '../Common/Button';
import {Divider} from '../Common/Divider';
import {formatCount} from '../Common/formatting';
import {Text} from '../Common/Text';
import {Figure} from '../Stats/Figure';
import {UnlocatedNote} from './UnlocatedNote';

/**
 * A whole court with the routes of `heatmap`, beside a column of figures that ends in `children`.
 * `skill` is `{mapName, title, noun, stat, outcomes}` and `headline` is `{value, captions}`.
 */
export function RouteMapLayout({
  heatmap,
  discipline,
  ownerLabel,
  skill,
  headline,
  onPlay,
  children,
}) {
  const {
    routes,
    match: {total},
  } = heatmap;
  const stats = [skill.stat];
  const hasLargeText = useWindowDimensions().fontScale > 1;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.court}>
          <Court discipline={discipline}>
            {geometry => (
              <>
                <Text
                  aria-hidden
                  variant="label"
                  color={colors.textMuted}
                  align="center"
                  numberOfLines={2}
                  style={styles.owner}>
                  {ownerLabel}
                </Text>
                <RouteLayer
                  geometry={geometry}
                  label={`${skill.mapName} of ${ownerLabel}: ${formatCount(routes.length, skill.noun)}`}
                  routes={routes}
                  onSelect={({actionId}) => onPlay(`One ${skill.noun}`, {stats, actionId})}
                />
              </>
            )}
          </Court>
        </View>
        <View style={styles.figures}>
          <View accessible>
            <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
              {headline.value}
            </Text>
            {headline.captions.filter(Boolean).map(caption => (
              <Text key={caption} variant="caption" color={colors.textMuted}>
                {caption}
              </Text>
            ))}
          </View>
          <View>
            <Divider />
            <OutcomeCounts
              outcomes={skill.outcomes}
              counts={[total.points, total.inPlay, total.errors]}
              onPlay={onPlay}
            />
            <Divider />
          </View>
          {children}
          <Button
            isCompact
            variant="outline"
            icon={hasLargeText ? undefined : 'play'}
            label="Watch"
            onPress={() => onPlay(skill.title, {stats})}
            style={styles.watch}
          />
        </View>
      </View>
      <UnlocatedNote count={total.attempts - routes.length} noun={skill.noun} />
    </>
  );
}

/** One figure in the column beside the court. `children` explain it. */
export function SideFigure({title, value, children, ...figureProps}) {
  return (
    <Figure style={styles.sideFigure} {...figureProps}>
      <Text variant="label" color={colors.textMuted} numberOfLines={1}>
        {title}
      </Text>
      <Text variant="title">{value}</Text>
      {children}
    </Figure>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  // The court's free zone reaches into the gutter.
  court: {flex: 1, marginLeft: -spacing.sm},
  owner: {position: 'absolute', left: '10%', right: '10%', top: '80%'},
  figures: {width: scaleSize(112), gap: spacing.sm, paddingBottom: 10},
  sideFigure: {minHeight: sizes.target},
  watch: {marginTop: 'auto', paddingHorizontal: spacing.xs},
});
