import WriteError from '../states/write_error';
import Button from './button';

/**
 * The footer of a form or sheet: the error of `write`, from `useWrite`, above the button that runs it.
 *
 * @param {{onLeave?: Function}} props `onLeave` closes a sheet before the error's action navigates.
 */
export default function SubmitButton({
  write,
  label,
  isDisabled,
  onPress = write.run,
  onLeave,
}) {
  return (
    <>
      <WriteError write={write} onLeave={onLeave} />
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
