import Text from '../text';

/** The error below a field that is not a TextField. Draws nothing without one. */
export default function FieldError({error}) {
  return error ? (
    <Text variant="meta" color="danger" role="alert">
      {error}
    </Text>
  ) : null;
}
