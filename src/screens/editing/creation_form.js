import {InputError} from '../../api/github/repository_writes';
import Button from '../../components/controls/button';
import Form from '../../components/controls/form';
import WriteError from '../../components/states/write_error';

/** Fails a form's write with `message` beside `field`, if there is a message. */
export function requireValidInput(field, message) {
  if (message) {
    throw new InputError(field, message);
  }
}

export function getFieldError({error}, field) {
  return error?.field === field ? error.message : undefined;
}

/** A form with one submit button. An error that has a `field` is left for that field to show. */
export default function CreationForm({label, write, children}) {
  return (
    <Form
      footer={
        <>
          {!write.error?.field && <WriteError write={write} />}
          <Button
            variant="primary"
            label={label}
            isPending={write.isPending}
            isDisabled={write.isDisabled}
            onPress={write.run}
          />
        </>
      }>
      {children}
    </Form>
  );
}
