import {getPatchLines} from '../../../src/utils/diff/patches';
import {
  describePosition,
  getRangePosition,
} from '../../../src/utils/review/anchors';
import {
  getAdjacentLines,
  getSelectedLines,
  selectLine,
} from '../../../src/utils/review/line_selection';

const FILE = {
  patch: '@@ -1,4 +1,3 @@\n a\n-b\n-c\n+d\n e\n@@ -20 +19 @@\n-f\n+g',
};

function tapLines(texts) {
  const lines = getPatchLines(FILE);
  return [...texts].reduce(
    (selection, text) =>
      selectLine(
        selection,
        FILE,
        lines.find(line => line.text === text),
      ),
    null,
  );
}

test.each([
  ['d', 'Line 2'],
  ['c', 'Old line 3'],
  ['ae', 'Lines 1–3'],
  ['ea', 'Lines 1–3'],
  ['bc', 'Old lines 2–3'],
  ['bd', 'Old line 2 to line 2'],
  ['aed', 'Line 2'],
  ['ag', 'Line 19'],
])('tapping the lines “%s” selects %s', (texts, expected) => {
  const lines = getSelectedLines(tapLines(texts));

  expect(describePosition(getRangePosition(lines))).toBe(expected);
});

test('a second tap on the only selected line clears the selection', () => {
  expect(tapLines('aa')).toBeNull();
});

test('a selection cannot grow past its hunk', () => {
  expect(getAdjacentLines(tapLines('ae'))).toEqual({above: null, below: null});
});
