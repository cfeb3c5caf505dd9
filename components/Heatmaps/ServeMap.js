import {colors} from '../../constants/theme';
import {SERVE_OUTCOMES} from '../Charts/OutcomeCounts';
import {formatCount} from '../Common/formatting';
import {Text} from '../Common/Text';
import {formatPercent} from '../Stats/statFormats';
import {RouteMapLayout, SideFigure} from './RouteMapLayout';
import {ZoneCourts} from './ZoneCourts';
import {ZONE_MEASURES} from './zoneMeasures';

const SKILL = {
  mapName: 'Serve map',
  title: 'Serves',
  noun: 'serve',
  stat: 'serveAttempts',
  outcomes: SERVE_OUTCOMES,
};
const LISTED_SERVER_COUNT = 2;

/** Each serve of the match, or the share of each zone beside the season's. */
export function ServeMap(props) {
  const {
    heatmap: {match, season},
    discipline,
    onPlay,
    onPlaySeason,
  } = props;
  if (season) {
    return (
      <ZoneCourts
        discipline={discipline}
        measure={ZONE_MEASURES.serves}
        match={match}
        season={season}
        onPlay={onPlay}
        onPlaySeason={onPlaySeason}
      />
    );
  }
  const {attempts, errors, inRate} = match.total;
  const headline = {
    value: formatPercent(inRate),
    captions: [`${attempts - errors} of ${attempts} in`],
  };
  const topServers = [...match.players]
    .sort((first, second) => second.points - first.points)
    .slice(0, LISTED_SERVER_COUNT);
  return (
    <RouteMapLayout skill={SKILL} headline={headline} {...props}>
      {topServers.map(server => (
        <ServerFigure key={server.player.key} server={server} onPlay={onPlay} />
      ))}
    </RouteMapLayout>
  );
}

function ServerFigure({server: {player, points, attempts, flaggedCount}, onPlay}) {
  const aces = formatCount(points, 'ace');
  const serves = formatCount(attempts, 'serve');
  return (
    <SideFigure
      title={player.kind === 'roster' ? player.label : player.name}
      value={aces}
      label={`${player.name}: ${aces}, ${serves}`}
      isFlagged={flaggedCount > 0}
      onPress={() =>
        onPlay(`Serves by ${player.shortName}`, {stats: [SKILL.stat], player: player.key})
      }>
      <Text variant="caption" color={colors.textMuted}>
        {serves}
      </Text>
    </SideFigure>
  );
}
