import {useState} from 'react';
import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import FieldError from '../controls/field_error';
import SegmentedControl from '../controls/segmented_control';
import TextField from '../controls/text_field';
import Markdown from '../markdown/markdown';
import Text from '../text';

const MODES = [
  {value: 'write', label: 'Write'},
  {value: 'preview', label: 'Preview'},
];

/**
 * A multi-line field with Write and Preview tabs. Other props go to the TextField.
 *
 * @param {object} props
 * @param {boolean} [props.hidesLabel] The caller draws its own heading.
 * @param {boolean} [props.isTall] For the main field of a screen.
 * @param {*} [props.preview] Replaces the Markdown in the Preview tab.
 */
export default function MarkdownField({
  label,
  hidesLabel,
  value,
  context,
  isTall,
  preview,
  error,
  ...inputProps
}) {
  const styles = useStyles();
  const [mode, setMode] = useState('write');
  return (
    <View style={styles.field}>
      <View style={styles.toolbar}>
        {!hidesLabel && (
          <Text variant="meta" weight="semibold" style={styles.label}>
            {label}
          </Text>
        )}
        <SegmentedControl
          options={MODES}
          value={mode}
          onChange={setMode}
          style={styles.modes}
        />
      </View>
      {mode === 'write' ? (
        <TextField
          multiline
          hidesLabel
          label={label}
          value={value}
          error={error}
          inputStyle={isTall && styles.tall}
          {...inputProps}
        />
      ) : (
        <>
          <View style={[styles.preview, isTall && styles.tall]}>
            {value.trim() === '' ? (
              <Text color="muted">Nothing to preview</Text>
            ) : (
              (preview ?? <Markdown source={value} context={context} />)
            )}
          </View>
          <FieldError error={error} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 2},
  toolbar: {alignItems: 'center', flexDirection: 'row', gap: 12},
  label: {flex: 1},
  modes: {width: 156},
  preview: {
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    minHeight: 96,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  tall: {minHeight: 220},
}));
