import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';
import {Switch} from '../Common/Switch';
import {Text} from '../Common/Text';
import {ORIENTATIONS} from './orientations';

export function ReelStyleFields({control}) {
  return (
    <View style={styles.fields}>
      <OrientationField control={control} />
      <ListCard>
        <SwitchRow
          control={control}
          name="hasTitleCard"
          icon="format-title"
          title="Title card"
          subtitle="Opens with the title, without emoji"
        />
        <SwitchRow
          control={control}
          name="hasMarker"
          icon="target-account"
          title="Spotlight the athlete"
          subtitle="Pauses on each touch to show who made it"
        />
      </ListCard>
    </View>
  );
}

function OrientationField({control}) {
  const {field} = useController({control, name: 'orientation'});
  return (
    <View role="radiogroup" aria-label="Shape" style={styles.orientations}>
      {Object.entries(ORIENTATIONS).map(([value, {label, description, icon}]) => {
        const isSelected = value === field.value;
        return (
          <Card
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => field.onChange(value)}
            style={[styles.orientation, isSelected && styles.selectedOrientation]}>
            <Icon name={icon} size={28} color={isSelected ? colors.accentText : colors.textMuted} />
            <Text variant="bodyStrong">{label}</Text>
            <Text variant="caption" color={colors.textMuted}>
              {description}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

function SwitchRow({control, name, title, ...rowProps}) {
  const {field} = useController({control, name});
  return (
    <ListRow
      title={title}
      trailing={<Switch label={title} value={field.value} onChange={field.onChange} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.md},
  orientations: {flexDirection: 'row', gap: spacing.md},
  orientation: {flex: 1, padding: spacing.md},
  selectedOrientation: {borderColor: colors.accent, backgroundColor: colors.surfaceSelected},
});
