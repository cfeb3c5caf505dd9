import {useNavigation} from '@react-navigation/native';

import {BackButton} from '../Common/BackButton';
import {CrestHeader} from '../Common/CrestHeader';
import {IconButton} from '../Common/IconButton';
import {OptionSheet} from '../Common/OptionSheet';
import {useSheet} from '../Common/useSheet';
import {getSeasonOptions} from '../Team/seasonLabels';

/** Names `club` and its `season`. With teams in several seasons, it opens a season switcher. */
export function ClubHeader({club, clubTeams, season, onChangeSeason}) {
  const navigation = useNavigation();
  const switcher = useSheet();
  const hasSeveralSeasons = clubTeams.some(team => team.season !== clubTeams[0].season);
  const seasonLabel = hasSeveralSeasons ? (season ?? 'All seasons') : clubTeams[0]?.season;
  return (
    <>
      <CrestHeader
        name={club.name}
        subtitle={seasonLabel ? `Club · ${seasonLabel}` : 'Club'}
        switchLabel="Switch season"
        onPress={hasSeveralSeasons ? switcher.open : undefined}
        leading={<BackButton />}
        trailing={
          <IconButton
            icon="cog-outline"
            label="Club settings"
            onPress={() => navigation.navigate('ClubSettings', {clubId: club.id})}
          />
        }
      />
      <OptionSheet
        {...switcher.props}
        title="Season"
        options={getSeasonOptions(clubTeams)}
        value={season}
        onSelect={onChangeSeason}
      />
    </>
  );
}
