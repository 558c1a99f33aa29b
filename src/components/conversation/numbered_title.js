import CodeSpans from '../code_spans';
import Text from '../text';

/** Names the issue or pull request that a form is for. */
export default function NumberedTitle({title, number}) {
  return (
    <Text variant="rowTitle" weight="semibold" numberOfLines={2}>
      <CodeSpans text={title} />
      <Text
        variant="inherit"
        weight="regular"
        color="muted">{` #${number}`}</Text>
    </Text>
  );
}
