import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/controls/button';
import {ActionBar} from '../../components/controls/form';
import Banner from '../../components/states/banner';
import {formatCount} from '../../utils/numbers';
import {listConflicts} from '../../utils/text_merge';
import ConflictCard from './conflict_card';

/** Asks for a choice in every conflict of `regions`. Nothing is chosen for the user. */
export default function ConflictResolver({regions, onResolve, onCancel}) {
  const conflicts = useMemo(() => listConflicts(regions), [regions]);
  const [choices, setChoices] = useState({});
  const openCount = conflicts.length - Object.keys(choices).length;
  return (
    <>
      <Banner icon="git-merge" text="These lines also changed on GitHub" />
      <FlashList
        data={conflicts}
        extraData={choices}
        contentContainerStyle={styles.list}
        renderItem={({item: conflict, index}) => (
          <ConflictCard
            title={`Conflict ${index + 1} of ${conflicts.length}`}
            conflict={conflict}
            choice={choices[conflict.index]}
            onChoose={choice =>
              setChoices({...choices, [conflict.index]: choice})
            }
          />
        )}
      />
      <ActionBar style={styles.actions}>
        <Button label="Not now" onPress={onCancel} />
        <Button
          variant="primary"
          label={
            openCount > 0
              ? `${formatCount(openCount, 'conflict')} left`
              : 'Apply choices'
          }
          isDisabled={openCount > 0}
          onPress={() => onResolve(choices)}
          style={styles.apply}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: 16},
  actions: {flexDirection: 'row'},
  apply: {flex: 1},
});
