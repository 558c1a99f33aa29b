import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import ListRow from '../../components/cells/list_row';
import Icon from '../../components/icon';
import Text from '../../components/text';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {CHECK_STATES} from '../../utils/pulls/checks';
import SummarySection from './summary_section';

function CheckSection({resource, pullRequestUrl}) {
  const openInBrowser = useOpenInBrowser();
  const {checks = [], isIncomplete} = resource.data ?? {};

  function renderCheck({key, name, state, label, description, url}) {
    const {icon, color} = CHECK_STATES[state];
    return (
      <ListRow
        key={key}
        role="link"
        icon={icon}
        iconColor={color}
        title={name}
        subtitle={description}
        trailing={
          <Text variant="meta" color="muted" style={styles.result}>
            {label}
          </Text>
        }
        onPress={url ? () => openInBrowser(url) : undefined}
      />
    );
  }

  return (
    <SummarySection
      title="Checks"
      resource={resource}
      items={checks}
      renderItem={renderCheck}
      emptyText={!isIncomplete && 'No checks ran on the latest commit'}
      footer={
        isIncomplete && (
          <ListRow
            role="link"
            icon="lock"
            title="See all checks on GitHub"
            subtitle="Your token cannot read every check"
            trailing={<Icon name="link-external" />}
            onPress={() => openInBrowser(`${pullRequestUrl}/checks`)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  result: {maxWidth: '40%', textAlign: 'right'},
});

export default observer(CheckSection);
