import {Fragment, useState} from 'react';
import {StyleSheet} from 'react-native';
import GroupHeader from '../../components/cells/group_header';
import ListRow from '../../components/cells/list_row';
import Button from '../../components/controls/button';
import Divider from '../../components/divider';
import Icon from '../../components/icon';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import {formatBytes, formatCount} from '../../utils/numbers';
import {encodePath} from '../../utils/urls';

const ASSET_BATCH_SIZE = 25;

function listAssets(release, repositoryUrl) {
  const uploads = release.assets.map(asset => ({
    icon: 'package',
    title: asset.name,
    subtitle: `${formatBytes(asset.size)} · ${formatCount(asset.download_count, 'download')}`,
    url: asset.browser_download_url,
  }));
  // A draft's tag may not exist yet. The API's archive URLs would need the token.
  const archives = (release.draft ? [] : ['zip', 'tar.gz']).map(format => ({
    icon: 'file-zip',
    title: `Source code (${format})`,
    url: `${repositoryUrl}/archive/refs/tags/${encodePath(release.tag_name)}.${format}`,
  }));
  return [...uploads, ...archives];
}

/** A release's files, each of which downloads in the browser. */
export default function ReleaseAssets({repoFullName, release}) {
  const {config} = useStore();
  const openInBrowser = useOpenInBrowser();
  const [shownCount, setShownCount] = useState(ASSET_BATCH_SIZE);
  const assets = listAssets(release, `${config.githubWebUrl}/${repoFullName}`);
  if (assets.length === 0) {
    return null;
  }
  return (
    <>
      <GroupHeader title="Assets" count={assets.length} />
      {assets.slice(0, shownCount).map(({url, ...rowProps}) => (
        <Fragment key={url}>
          <ListRow
            {...rowProps}
            role="link"
            trailing={<Icon name="download" color="accentText" />}
            onPress={() => openInBrowser(url)}
          />
          <Divider />
        </Fragment>
      ))}
      {assets.length > shownCount && (
        <Button
          label="Show more assets"
          onPress={() => setShownCount(shownCount + ASSET_BATCH_SIZE)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({more: {margin: GUTTER}});
