import {useEffect} from 'react';
import {StyleSheet} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {useShareDestination} from '../../services/api/shareLinks';
import {useServices} from '../../services/ServicesContext';
import {Button} from '../Common/Button';
import {NavigationBar} from '../Common/NavigationBar';
import {QueryView} from '../Common/QueryView';
import {Screen} from '../Common/Screen';
import {ScrollContent} from '../Common/ScrollContent';
import {StateView} from '../Common/StateView';
import {Text} from '../Common/Text';
import {showErrorToast} from '../Common/Toast';
import {CardsSkeleton} from '../Stats/CardsSkeleton';
import {getTargetRoute, TARGET_TYPES} from './shareTargets';
import {StatCardPicture} from './StatCardPicture';
import {VideoPreview} from './VideoPreview';

const SKELETON = <CardsSkeleton heights={[196, 52]} />;

/** Opens a share link: a member goes on to its target, and anyone else gets its public page. */
export function ShareLinkScreen({navigation, route}) {
  const query = useShareDestination(route.params.token);
  const target = query.data?.target;

  useEffect(() => {
    if (target) {
      navigation.replace(...getTargetRoute(target));
    }
  }, [navigation, target]);

  return (
    <Screen header={<NavigationBar backIcon="close" />}>
      {query.error?.code === 'link_unavailable' ? (
        <StateView
          icon="link-variant-off"
          title="This link no longer works"
          message="It has expired or was turned off. Ask the person who sent it for a new one."
        />
      ) : (
        <QueryView query={query} subject="This link" skeleton={SKELETON}>
          {({preview}) => (preview ? <PublicPreview preview={preview} /> : SKELETON)}
        </QueryView>
      )}
    </Screen>
  );
}

function PublicPreview({preview}) {
  const {webBrowser} = useServices();
  const {targetType, title, description, imageUrl, browserUrl} = preview;
  const openPage = () =>
    webBrowser.openPage(browserUrl).catch(() => showErrorToast('Couldn’t open a browser.'));
  return (
    <ScrollContent contentStyle={styles.content}>
      <Text role="heading" variant="display" align="center">
        Shared with you
      </Text>
      {targetType === 'stat' ? (
        <StatCardPicture card={{imageUrl, description: `${title}. ${description}`}} />
      ) : (
        <VideoPreview imageUrl={imageUrl} title={title} subtitle={description} />
      )}
      <Button label={TARGET_TYPES[targetType].viewLabel} onPress={openPage} />
      <Text variant="caption" color={colors.textMuted} align="center">
        You don’t need to be on the team to see this.
      </Text>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center', paddingBottom: 3 * spacing.xl},
});
