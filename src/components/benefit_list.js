import {View} from 'react-native';
import {RADIUS} from '../theme/tokens';
import {createThemedStyles} from '../theme/use_theme';
import Icon from './icon';
import Text from './text';

/** @param {{benefits: {icon: string, title: string, text: string}[]}} props */
export default function BenefitList({benefits}) {
  const styles = useStyles();
  return benefits.map(({icon, title, text}) => (
    <View key={title} accessible style={styles.benefit}>
      <View style={styles.badge}>
        <Icon name={icon} size={20} color="accentText" />
      </View>
      <View style={styles.text}>
        <Text weight="semibold">{title}</Text>
        <Text variant="summary" color="muted">
          {text}
        </Text>
      </View>
    </View>
  ));
}

const useStyles = createThemedStyles(colors => ({
  benefit: {alignItems: 'flex-start', flexDirection: 'row', gap: 12},
  badge: {
    backgroundColor: colors.accentTint,
    borderRadius: RADIUS.control,
    padding: 11,
  },
  text: {flex: 1},
}));
