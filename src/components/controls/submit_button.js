import WriteError from '../states/write_error';
import Button from './button';

/** The footer of a form or sheet: the error of `write`, from `useWrite`, above the button that runs it. */
export default function SubmitButton({
  write,
  label,
  isDisabled,
  onPress = write.run,
}) {
  return (
    <>
      <WriteError write={write} />
      <Button
        variant="primary"
        label={label}
        isPending={write.isPending}
        isDisabled={write.isDisabled || isDisabled}
        onPress={onPress}
      />
    </>
  );
}
