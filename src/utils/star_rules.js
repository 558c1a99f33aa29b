export const REASON_LIMIT = 280;
export const GROUP_NAME_LIMIT = 40;
export const UNGROUPED_NAME = 'Ungrouped';

/** Counts code points, so that an emoji is not two characters. */
export function countCharacters(text) {
  return [...text].length;
}

export function cleanReason(reason) {
  return reason.replace(/\r\n?/g, '\n').trim();
}

export function cleanGroupName(name) {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function isSameGroupName(firstName, secondName) {
  return getGroupNameKey(firstName) === getGroupNameKey(secondName);
}

/** Names with equal keys are duplicates. */
export function getGroupNameKey(name) {
  return cleanGroupName(name).normalize('NFKC').toLowerCase();
}

/** Returns the message for an invalid `reason`, or null. */
export function getReasonError(reason) {
  const length = countCharacters(cleanReason(reason));
  return length > REASON_LIMIT
    ? `A reason holds ${REASON_LIMIT} characters; this one has ${length}`
    : null;
}

/** Returns the message for a `name` that is invalid or duplicates one of `otherNames`, or null. */
export function getGroupNameError(name, otherNames = []) {
  const length = countCharacters(cleanGroupName(name));
  if (length === 0) {
    return 'Enter a name for the group';
  }
  if (length > GROUP_NAME_LIMIT) {
    return `A group name holds ${GROUP_NAME_LIMIT} characters; this one has ${length}`;
  }
  const duplicateName = [UNGROUPED_NAME, ...otherNames].find(otherName =>
    isSameGroupName(otherName, name),
  );
  return duplicateName ? `“${duplicateName}” already exists` : null;
}
