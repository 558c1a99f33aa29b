import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import Text from '../../components/text';
import {RADIUS, TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';

/** Opens the repository at `branch`, unless the repository is deleted. */
function BranchLink({branch, name, description}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const pill = (
    <View style={[styles.pill, branch.repo && styles.linkPill]}>
      <Text variant="code" color={branch.repo ? 'accentText' : 'muted'}>
        {name}
      </Text>
    </View>
  );
  if (!branch.repo) {
    return (
      <View style={[styles.target, styles.pair]}>
        {pill}
        <Text variant="meta" color="muted">
          Fork deleted
        </Text>
      </View>
    );
  }
  const params = {repoFullName: branch.repo.full_name, ref: branch.ref};
  return (
    <Touchable
      dimsOnPress
      role="link"
      aria-label={`${description} ${name}`}
      onPress={() => navigation.push('Repository', params)}
      style={styles.target}>
      {pill}
    </Touchable>
  );
}

/** The head branch, and the repository and branch that it is proposed to. */
export default function BranchRoute({pull}) {
  const styles = useStyles();
  const {base, head, state} = pull.pullRequest;
  const isFromFork = head.repo?.id !== base.repo.id;
  // The branch of a closed pull request is often deleted, while its last commit remains.
  const headBranch = state === 'open' ? head : {...head, ref: head.sha};
  return (
    <View style={styles.route}>
      <BranchLink
        branch={headBranch}
        name={(isFromFork && head.label) || head.ref}
        description="From"
      />
      <View style={styles.pair}>
        <Icon name="arrow-right" size={14} />
        <BranchLink
          branch={base}
          name={`${base.repo.full_name}:${base.ref}`}
          description="Into"
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  route: {
    alignItems: 'center',
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    paddingVertical: 4,
  },
  pill: {
    flexShrink: 1,
    backgroundColor: colors.fill,
    borderRadius: RADIUS.small,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  pair: {alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 6},
  linkPill: {backgroundColor: colors.accentTint},
}));
