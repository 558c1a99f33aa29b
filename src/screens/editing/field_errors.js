import {InputError} from '../../api/github/repository_writes';

/** Fails a form's write with `message` beside `field`, if there is a message. */
export function requireValidInput(field, message) {
  if (message) {
    throw new InputError(field, message);
  }
}

export function getFieldError({error}, field) {
  return error?.field === field ? error.message : undefined;
}

/** Returns `write` for a submit button, without an error that a field already shows. */
export function omitFieldError(write) {
  return write.error?.field ? {...write, error: null} : write;
}
