import {Switch} from 'react-native-paper';
import ListRow from './list_row';

export default function SwitchRow({value, onChange, isDisabled, ...rowProps}) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
    />
  );
}
