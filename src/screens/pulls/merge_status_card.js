import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {updatePullRequestBranch} from '../../api/github/merges';
import Button from '../../components/controls/button';
import Icon from '../../components/icon';
import Text from '../../components/text';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../../theme/use_theme';

const UpdateBranchButton = observer(function UpdateBranchButton({pull}) {
  const {api, messages} = useStore();
  const {repoFullName, number, pullRequest} = pull;
  const write = useWrite(async () => {
    await updatePullRequestBranch(api, {
      repoFullName,
      number,
      headSha: pullRequest.head.sha,
    });
    messages.showToast({text: 'GitHub is updating the branch'});
  });
  return (
    <Button
      icon="sync"
      label="Update branch"
      isPending={write.isPending}
      isDisabled={write.isDisabled}
      onPress={write.run}
    />
  );
});

/** Says whether the pull request can be merged, and what prevents it. */
export default function MergeStatusCard({pull}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const openInBrowser = useOpenInBrowser();
  const {pullRequest, rules} = pull;
  const {kind, icon, color, title, detail} = pull.mergeStatus;
  return (
    <View style={styles.card}>
      <View accessible role="status" aria-live="polite" style={styles.status}>
        <View style={[styles.badge, {backgroundColor: `${colors[color]}1F`}]}>
          <Icon name={icon} size={18} color={color} />
        </View>
        <View style={styles.text}>
          <Text weight="semibold">{title}</Text>
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        </View>
      </View>
      {kind === 'behind' && rules?.viewerCanUpdateBranch && (
        <UpdateBranchButton pull={pull} />
      )}
      {kind === 'conflicting' && (
        <Button
          icon="link-external"
          label="Open on GitHub"
          onPress={() => openInBrowser(pullRequest.html_url)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    gap: 12,
    padding: 12,
  },
  status: {alignItems: 'center', flexDirection: 'row', gap: 12},
  badge: {
    alignItems: 'center',
    borderRadius: 18,
    height: 36,
    justifyContent: 'center',
    width: 36,
  },
  text: {flex: 1},
}));
