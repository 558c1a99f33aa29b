import {useNavigation} from '@react-navigation/native';
import IconButton from '../controls/icon_button';

export default function SearchButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search"
      label="Search GitHub"
      onPress={() => navigation.navigate('Search')}
    />
  );
}
