import RadioGroup from '../../components/controls/radio_group';
import TextField from '../../components/controls/text_field';
import TitleField from '../../components/conversation/title_field';

/** The choice among `methods`, and the commit text unless `commit.title` is undefined. */
export default function MergeFields({methods, commit, titleError, onChange}) {
  return (
    <>
      <RadioGroup
        label="Merge method"
        options={methods}
        value={commit.method}
        onChange={method => onChange({method})}
      />
      {commit.title !== undefined && (
        <>
          <TitleField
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
