import {View} from 'react-native';
import Icon from '../../components/icon';
import Text from '../../components/text';
import {createThemedStyles} from '../../theme/use_theme';

const BENEFITS = [
  {
    icon: 'star',
    title: 'Remember why you starred it',
    text: 'Reasons and groups stay on this device.',
  },
  {
    icon: 'git-pull-request',
    title: 'Triage, review and merge',
    text: 'Your inbox, issues, pull requests and files.',
  },
  {
    icon: 'shield-lock',
    title: 'Nothing is collected',
    text: 'Your token is kept in the keychain.',
  },
];

export default function Introduction() {
  const styles = useStyles();
  return (
    <View style={styles.introduction}>
      <View style={styles.heading}>
        <View style={styles.mark}>
          <Icon name="star-fill" size={36} color="onAccent" />
        </View>
        <Text variant="title" role="heading" style={styles.centered}>
          Bring your GitHub to Starwake
        </Text>
      </View>
      {BENEFITS.map(({icon, title, text}) => (
        <View key={title} accessible style={styles.benefit}>
          <View style={styles.badge}>
            <Icon name={icon} size={20} color="accentText" />
          </View>
          <View style={styles.benefitText}>
            <Text weight="semibold">{title}</Text>
            <Text variant="summary" color="muted">
              {text}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="meta" color="muted" style={styles.centered}>
        Starwake is independent of GitHub.
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  introduction: {gap: 20, paddingHorizontal: 4},
  heading: {alignItems: 'center', gap: 16, paddingBottom: 8, paddingTop: 20},
  mark: {
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: 20,
    height: 72,
    justifyContent: 'center',
    width: 72,
  },
  centered: {textAlign: 'center'},
  benefit: {alignItems: 'center', flexDirection: 'row', gap: 12},
  badge: {backgroundColor: colors.accentTint, borderRadius: 12, padding: 12},
  benefitText: {flex: 1},
}));
