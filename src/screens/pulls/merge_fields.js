import {StyleSheet, View} from 'react-native';
import ListRow from '../../components/cells/list_row';
import TextField from '../../components/controls/text_field';
import Icon from '../../components/icon';
import {GUTTER} from '../../theme/tokens';

/** The choice among `methods`, and the commit text unless `commit.title` is undefined. */
export default function MergeFields({methods, commit, titleError, onChange}) {
  return (
    <>
      <View role="radiogroup" aria-label="Merge method" style={styles.methods}>
        {methods.map(({value, title, description}) => {
          const isSelected = value === commit.method;
          return (
            <ListRow
              key={value}
              role="radio"
              aria-checked={isSelected}
              leading={
                <Icon
                  name={isSelected ? 'check-circle-fill' : 'circle'}
                  size={20}
                  color={isSelected ? 'accentText' : 'muted'}
                />
              }
              title={title}
              subtitle={description}
              trailing={null}
              onPress={() => onChange({method: value})}
            />
          );
        })}
      </View>
      {commit.title !== undefined && (
        <>
          <TextField
            label="Commit title"
            value={commit.title}
            error={titleError}
            onChangeText={title => onChange({title})}
          />
          <TextField
            multiline
            label="Commit message"
            placeholder="Leave empty for the repository’s default"
            value={commit.message}
            onChangeText={message => onChange({message})}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  methods: {marginHorizontal: -GUTTER},
});
