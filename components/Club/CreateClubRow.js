import {useNavigation} from '@react-navigation/native';
import {randomUUID} from 'expo-crypto';
import {StyleSheet} from 'react-native';

import {colors} from '../../constants/theme';
import {useCreateClub} from '../../services/api/clubs';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';
import {NameSheet} from '../Common/NameSheet';
import {useSheet} from '../Common/useSheet';

export function CreateClubRow() {
  const navigation = useNavigation();
  const creation = useCreateClub();
  // The subject is the new club's id, which makes a retry idempotent.
  const sheet = useSheet();

  async function createClub(name) {
    const club = await creation.mutateAsync({id: sheet.subject, name});
    navigation.navigate('Club', {clubId: club.id});
  }

  return (
    <>
      <ListRow
        leading={<Icon name="shield-plus-outline" color={colors.accentText} style={styles.icon} />}
        title="Create a club"
        onPress={() => sheet.openFor(randomUUID())}
      />
      <NameSheet
        {...sheet.props}
        title="Create a club"
        label="Club name"
        hint="A club gathers several teams and their coaches on one dashboard. You will be its owner."
        submitLabel="Create club"
        onSubmit={createClub}
      />
    </>
  );
}

const styles = StyleSheet.create({
  icon: {width: 36, textAlign: 'center'},
});
