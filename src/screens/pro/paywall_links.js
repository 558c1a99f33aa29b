import {StyleSheet, View} from 'react-native';
import Touchable from '../../components/controls/touchable';
import Text from '../../components/text';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {useStore} from '../../hooks/use_store';
import {TARGET_SIZE} from '../../theme/tokens';
import {useManageSubscription} from './use_manage_subscription';

function Link({label, onPress}) {
  return (
    <Touchable dimsOnPress role="link" onPress={onPress} style={styles.link}>
      <Text variant="meta" weight="medium" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

export default function PaywallLinks({showsManageLink}) {
  const {config} = useStore();
  const openInBrowser = useOpenInBrowser();
  const manageSubscription = useManageSubscription();
  return (
    <View style={styles.links}>
      <Link label="Terms" onPress={() => openInBrowser(config.termsUrl)} />
      <Link label="Privacy" onPress={() => openInBrowser(config.privacyUrl)} />
      {showsManageLink && (
        <Link label="Manage subscription" onPress={manageSubscription} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  link: {
    justifyContent: 'center',
    minHeight: TARGET_SIZE,
    paddingHorizontal: 10,
  },
});
