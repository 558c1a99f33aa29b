import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {createBriefRequest} from '../../api/feed';
import Button from '../../components/controls/button';
import {ActionBar} from '../../components/controls/form';
import IconButton from '../../components/controls/icon_button';
import ResourceView from '../../components/states/resource_view';
import {LinesSkeleton} from '../../components/states/skeleton';
import Text from '../../components/text';
import {useResource} from '../../hooks/use_resource';
import BriefCard, {formatBriefDate} from './brief_card';

function Brief({navigation, route}) {
  const requestedDate = route.params?.date;
  const resource = useResource(createBriefRequest(requestedDate));
  const {date = requestedDate, previousDate, nextDate} = resource.data ?? {};
  return (
    <>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-left"
          label="Previous day"
          isDisabled={!previousDate}
          onPress={() => navigation.setParams({date: previousDate})}
        />
        <Text variant="section" role="heading" style={styles.date}>
          {date ? formatBriefDate(date) : 'Latest'}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next day"
          isDisabled={!nextDate}
          onPress={() => navigation.setParams({date: nextDate})}
        />
      </View>
      <ResourceView
        resource={resource}
        skeleton={<LinesSkeleton lineCount={8} />}>
        {brief => <BriefCard headlines={brief.items} />}
      </ResourceView>
      {Boolean(requestedDate) && nextDate !== null && (
        <ActionBar>
          <Button
            label="Go to the latest brief"
            onPress={() => navigation.setParams({date: undefined})}
          />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: {alignItems: 'center', flexDirection: 'row', padding: 8},
  date: {flex: 1, textAlign: 'center'},
});

export default observer(Brief);
