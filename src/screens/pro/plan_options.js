import {View} from 'react-native';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import {SkeletonBlock, SkeletonFrame} from '../../components/states/skeleton';
import Text from '../../components/text';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {PLANS, getYearlySavingPercent} from '../../utils/pro_rules';

const OPTION_HEIGHT = 60;

export function PlanOptionsSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonFrame style={styles.options}>
      {PLANS.map(({id}) => (
        <SkeletonBlock key={id} height={OPTION_HEIGHT} style={styles.block} />
      ))}
    </SkeletonFrame>
  );
}

function PlanOption({product, savingPercent, isSelected, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      dimsOnPress
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <Icon
        name={isSelected ? 'check-circle-fill' : 'circle'}
        size={20}
        color={isSelected ? 'accentText' : 'muted'}
      />
      <View style={styles.terms}>
        <View>
          <Text variant="rowTitle" weight="semibold">
            {product.title}
          </Text>
          {savingPercent > 0 && (
            <Text variant="meta" weight="medium" color="accentText">
              Save {savingPercent}%
            </Text>
          )}
        </View>
        <Text variant="section">
          {product.price}
          <Text variant="meta" weight="regular" color="muted">
            {` a ${product.period}`}
          </Text>
        </Text>
      </View>
    </Touchable>
  );
}

export default function PlanOptions({products, selectedId, onSelect}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.options}>
      {products.map(product => (
        <PlanOption
          key={product.id}
          product={product}
          savingPercent={
            product.period === 'year' ? getYearlySavingPercent(products) : 0
          }
          isSelected={product.id === selectedId}
          onPress={() => onSelect(product.id)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: {gap: 8, padding: 0},
  block: {borderRadius: RADIUS.control},
  option: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    flexDirection: 'row',
    gap: 12,
    minHeight: OPTION_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  selected: {backgroundColor: colors.accentTint, borderColor: colors.accent},
  terms: {
    alignItems: 'center',
    columnGap: 12,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));
