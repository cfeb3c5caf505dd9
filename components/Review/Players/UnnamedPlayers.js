import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../../constants/theme';
import {Button} from '../../Common/Button';
import {Card} from '../../Common/Card';
import {ListRow} from '../../Common/ListRow';
import {Section} from '../../Common/Section';
import {ParticipantBadge} from '../../Stats/ParticipantBadge';
import {formatTouchCounts} from '../reviewFormats';
import {PortraitStrip} from './PortraitStrip';

const COLLAPSED_PLAYER_COUNT = 3;

/** Those of the detected `players` whose touches count for nobody on the roster. */
export function UnnamedPlayers({players, onAssign}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const unnamedPlayers = players.filter(detected => detected.needsName);
  const shownPlayers = unnamedPlayers.slice(0, isExpanded ? undefined : COLLAPSED_PLAYER_COUNT);
  const hiddenCount = unnamedPlayers.length - shownPlayers.length;
  if (unnamedPlayers.length === 0) {
    return null;
  }
  return (
    <Section title="Not on the roster">
      {shownPlayers.map(detected => (
        <Card key={detected.player.key} style={styles.card}>
          <ListRow
            leading={<ParticipantBadge participant={detected.player} />}
            title={detected.player.name}
            subtitle={formatTouchCounts(detected.touchCounts)}
            trailing={
              <Button
                label="Assign"
                aria-label={`Assign ${detected.player.name}`}
                variant="outline"
                isCompact
                onPress={() => onAssign(detected)}
              />
            }
          />
          <PortraitStrip urls={detected.portraitUrls} />
        </Card>
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md, paddingTop: 0},
});
