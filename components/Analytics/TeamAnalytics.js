import {useState} from 'react';

import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {colors} from '../../constants/theme';
import {useTeamAnalytics} from '../../services/api/stats';
import {StatTileRow} from '../Charts/StatTile';
import {formatCount} from '../Common/formatting';
import {QueryView} from '../Common/QueryView';
import {ScrollContent} from '../Common/ScrollContent';
import {StateView} from '../Common/StateView';
import {Text} from '../Common/Text';
import {FirstMatchButton} from '../Library/FirstMatchButton';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {FlaggedNote} from '../Stats/FlaggedNote';
import {usePlaySeasonClips} from '../Stats/useClipActions';
import {Findings} from './Findings';
import {RateTile} from './RateTile';
import {RotationCards} from './RotationCards';
import {TrendCard} from './TrendCard';

const TILE_RATE_KEYS = ['attackEfficiency', 'sideOutRate', 'acesPerSet', 'blocksPerSet'];

export function TeamAnalytics({team}) {
  const analyticsQuery = useTeamAnalytics(team.id);
  const playClips = usePlaySeasonClips(team.id);
  return (
    <QueryView
      query={analyticsQuery}
      subject="Team analytics"
      skeleton={<CardsSkeleton heights={[72, 240, 120, 200]} />}
      hasOfflineBanner={false}>
      {analytics => (
        <ScrollContent onRefresh={analyticsQuery.refetch}>
          {analytics.matchCount > 0 ? (
            <SeasonFigures analytics={analytics} onPlay={playClips} />
          ) : (
            <StateView
              isNested
              icon="chart-line"
              title="No analytics yet"
              message="Trends, strengths and weaknesses appear after your first analyzed match.">
              {hasPermission(team, PERMISSIONS.captureVideo) && <FirstMatchButton team={team} />}
            </StateView>
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}

function SeasonFigures({analytics, onPlay}) {
  const [rateKey, setRateKey] = useState(TILE_RATE_KEYS[0]);
  return (
    <>
      <StatTileRow>
        {TILE_RATE_KEYS.map(key => (
          <RateTile
            key={key}
            rates={analytics.rates}
            rateKey={key}
            isSelected={key === rateKey}
            onPress={() => setRateKey(key)}
          />
        ))}
      </StatTileRow>
      <TrendCard
        analytics={analytics}
        rateKey={rateKey}
        onChangeRate={setRateKey}
        onPlay={onPlay}
      />
      <Findings strengths={analytics.strengths} weaknesses={analytics.weaknesses} onPlay={onPlay} />
      <RotationCards
        rotations={analytics.rotations}
        weaknesses={analytics.weaknesses}
        onPlay={onPlay}
      />
      <Text variant="caption" color={colors.textMuted}>
        From {formatCount(analytics.matchCount, 'analyzed match', 'analyzed matches')}.
      </Text>
      <FlaggedNote flaggedCount={analytics.flaggedCount} />
    </>
  );
}
