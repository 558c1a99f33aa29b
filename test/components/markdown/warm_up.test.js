import {warmUpMarkdown} from '../../../src/components/markdown/warm_up';

beforeEach(() => {
  jest.useFakeTimers();
  global.requestIdleCallback = jest.fn();
});

test('the warm-up leaves the launch alone', () => {
  warmUpMarkdown();
  jest.advanceTimersByTime(999);
  expect(global.requestIdleCallback).not.toHaveBeenCalled();
});

test('every step of the warm-up runs without an error', () => {
  global.requestIdleCallback.mockImplementation(step => step());
  warmUpMarkdown();
  jest.runOnlyPendingTimers();
  expect(global.requestIdleCallback).toHaveReturnedTimes(4);
});
