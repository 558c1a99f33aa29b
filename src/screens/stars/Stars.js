import {observer} from 'mobx-react-lite';
import {useDeferredValue, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import IconButton from '../../components/controls/icon_button';
import SearchField from '../../components/controls/search_field';
import ScreenHeader from '../../components/header/screen_header';
import SignInPrompt from '../../components/states/sign_in_prompt';
import {useStore} from '../../hooks/use_store';
import {GUTTER} from '../../theme/tokens';
import StarList from './star_list';

function SearchableStarList() {
  const [query, setQuery] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const listQuery = useDeferredValue(query.trim());
  return (
    <>
      <SearchField
        placeholder="Search names and reasons"
        value={query}
        onChangeText={setQuery}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        style={styles.search}
      />
      <StarList query={listQuery} isTyping={isTyping} />
    </>
  );
}

function Stars({navigation}) {
  const {session} = useStore();
  return (
    <>
      <ScreenHeader>
        {session.isSignedIn && (
          <IconButton
            icon="file-directory"
            label="Manage groups"
            size={22}
            onPress={() => navigation.push('StarGroups')}
          />
        )}
      </ScreenHeader>
      {session.isSignedIn ? (
        <SearchableStarList key={session.accountId} />
      ) : (
        <ScrollView>
          <SignInPrompt
            icon="star"
            title="Remember why you starred it"
            message="Sign in to see your stars, add reasons and sort them into groups. Notes you have already written are kept on this device."
          />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: GUTTER, marginVertical: 10},
});

export default observer(Stars);
