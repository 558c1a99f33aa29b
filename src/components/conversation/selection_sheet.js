import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useSheetResource} from '../../hooks/use_sheet_resource';
import {useWrite} from '../../hooks/use_write';
import {haveSameValues, toggleValue} from '../../utils/selections';
import SubmitButton from '../controls/submit_button';
import PickerSheet from '../sheets/picker_sheet';

function removeDuplicateOptions(options) {
  return [...new Map(options.map(option => [option.value, option])).values()];
}

/**
 * A picker whose choices are written to GitHub by its Save button.
 *
 * @param {object} props
 * @param {(items: object[]) => object[]} props.getOptions Gets the items of `request`.
 * @param {(edit: {before: Array, after: Array}) => Promise<*>} props.onSave `before` is
 *   `storedValues` at the user's first change.
 */
function SelectionSheet({
  isOpen,
  onClose,
  title,
  emptyText,
  request,
  getOptions,
  storedValues,
  isSingle,
  maxCount = Infinity,
  onSave,
}) {
  const resource = useSheetResource(request, isOpen);
  const [edit, setEdit] = useState(null);
  const {before, after} = edit ?? {before: storedValues, after: storedValues};
  const isOverLimit = after.length > maxCount;
  const write = useWrite(
    async () => {
      await onSave({before, after});
      onClose();
    },
    {showsErrorInline: isOpen},
  );

  function toggleOption(value) {
    const values = toggleValue(after, value);
    setEdit({before, after: isSingle ? values.slice(-1) : values});
  }

  function resetAndClose() {
    setEdit(null);
    write.clearError();
    onClose();
  }

  return (
    <PickerSheet
      isOpen={isOpen}
      onClose={resetAndClose}
      title={title}
      emptyText={emptyText}
      resource={resource}
      options={
        resource.hasData
          ? removeDuplicateOptions(getOptions(resource.items))
          : []
      }
      selectedValues={after}
      onSelect={toggleOption}
      footer={
        <SubmitButton
          write={write}
          label={isOverLimit ? `Choose at most ${maxCount}` : 'Save'}
          isDisabled={isOverLimit || haveSameValues(before, after)}
        />
      }
    />
  );
}

export default observer(SelectionSheet);
