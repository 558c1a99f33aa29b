import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {
  cacheListedRelease,
  createReleaseRequest,
  createReleasesRequest,
} from '../../api/github/releases';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import ResourceList from '../../components/states/resource_list';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import ReleaseHeading from './release_heading';

const EMPTY = {
  icon: 'tag',
  title: 'No releases yet',
  message: 'Tags without a release are in the branch picker of the Code tab.',
};

function ReleaseList({repoFullName}) {
  const navigation = useNavigation();
  const {api} = useStore();
  const releases = useResource(createReleasesRequest(repoFullName));
  // Maintainers choose the latest release, so the list's order does not tell.
  const latest = useResource(
    releases.items.length > 0 ? createReleaseRequest(repoFullName) : null,
  );
  const latestId = latest.data?.id;

  async function openRelease(release) {
    const entry = {body: release, fetchedAt: releases.updatedAt};
    await cacheListedRelease(api, repoFullName, entry);
    // A second tap may have arrived during the cache's read.
    if (navigation.isFocused()) {
      navigation.push('Release', {repoFullName, releaseId: release.id});
    }
  }

  return (
    <ResourceList
      resource={releases}
      relatedResources={[latest]}
      empty={EMPTY}
      keyExtractor={release => String(release.id)}
      renderItem={({item: release}) => (
        <Touchable onPress={() => openRelease(release)} style={styles.row}>
          <ReleaseHeading
            release={release}
            isLatest={release.id === latestId}
            titleVariant="rowTitle"
          />
          <Icon name="chevron-right" />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
  },
});

export default observer(ReleaseList);
