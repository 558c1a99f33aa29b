import {cleanupAsync, screen} from '@testing-library/react-native/pure';

/** A browser draws these strings, but a phone does not. */
function findStringsOutsideText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  const children = node?.type === 'Text' ? [] : (node?.children ?? []);
  return children.flatMap(findStringsOutsideText);
}

// The library's own cleanup waits first, so a late response would render outside act().
afterEach(async () => {
  const rootNodes = screen.isDetached ? [] : [screen.toJSON()].flat();
  await cleanupAsync();
  expect(rootNodes.flatMap(findStringsOutsideText)).toEqual([]);
});
