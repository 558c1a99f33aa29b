import {StyleSheet, useWindowDimensions, View} from 'react-native';
import BenefitList from '../../components/benefit_list';
import BrandMark from '../../components/brand_mark';
import Text from '../../components/text';

// The window height that the whole screen fills. A third of any more goes above it.
const FILLED_HEIGHT = 600;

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
  const {height, fontScale} = useWindowDimensions();
  const paddingTop = Math.max(0, (height - FILLED_HEIGHT * fontScale) / 3);
  return (
    <View style={[styles.introduction, {paddingTop}]}>
      <View style={styles.heading}>
        <BrandMark size={80} />
        <Text variant="title" role="heading" style={styles.centered}>
          Bring your GitHub to Starwake
        </Text>
      </View>
      <BenefitList benefits={BENEFITS} />
      <Text variant="meta" color="muted" style={styles.centered}>
        Starwake is independent of GitHub.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: 20},
  heading: {alignItems: 'center', gap: 16, paddingBottom: 8},
  centered: {textAlign: 'center'},
});
