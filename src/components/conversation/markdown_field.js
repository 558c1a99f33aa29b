import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {RADIUS, TARGET_SIZE} from '../../theme/tokens';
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
 * @param {'short' | 'tall' | 'fill'} [props.size] `fill` takes the remaining height of a screen that does not scroll.
 * @param {*} [props.action] A button that replaces the label.
 * @param {*} [props.preview] Replaces the Markdown in the Preview tab.
 */
export default function MarkdownField({
  label,
  hidesLabel,
  value,
  context,
  size = 'short',
  action,
  preview,
  error,
  ...inputProps
}) {
  const styles = useStyles();
  const [mode, setMode] = useState('write');
  const isFilling = size === 'fill';
  const Preview = isFilling ? ScrollView : View;
  return (
    <View style={[styles.field, isFilling && styles.fillingField]}>
      <View style={styles.toolbar}>
        {!hidesLabel && (
          <View style={styles.label}>
            {action || (
              <Text variant="meta" weight="semibold">
                {label}
              </Text>
            )}
          </View>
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
          style={isFilling && styles.flexible}
          inputStyle={styles[size]}
          {...inputProps}
        />
      ) : (
        <>
          <Preview style={[styles.preview, styles[size]]}>
            <View style={styles.previewContent}>
              {value.trim() === '' ? (
                <Text color="muted">Nothing to preview</Text>
              ) : (
                (preview ?? <Markdown source={value} context={context} />)
              )}
            </View>
          </Preview>
          <FieldError error={error} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 2},
  // The toolbar and three lines, which a small phone's keyboard would otherwise not leave.
  fillingField: {flex: 1, minHeight: 128},
  toolbar: {alignItems: 'center', flexDirection: 'row', gap: 12},
  label: {alignItems: 'flex-start', flex: 1},
  modes: {width: 156},
  preview: {
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  previewContent: {paddingHorizontal: 12, paddingVertical: 10},
  short: {minHeight: 96},
  tall: {minHeight: 220},
  fill: {flex: 1, maxHeight: '100%', minHeight: TARGET_SIZE},
  flexible: {flex: 1},
}));
