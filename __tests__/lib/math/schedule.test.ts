import { advance, inSlices } from '@/lib/math/schedule';

jest.useFakeTimers();

/** Yields these results in turn, each after more than a slice of work. */
function* slowly(...results) {
  for (const result of results) {
    const now = performance.now();
    jest.spyOn(performance, 'now').mockReturnValueOnce(now + 10);
    if (result instanceof Error) throw result;
    yield result;
  }
  return 'final';
}

function start(task, wait = 0) {
  const heard = [];
  const abandon = inSlices(task, advance(task, 0), {
    report: ({ value }) => heard.push(value),
    fail: (error) => heard.push(error),
    wait,
  });
  return { heard, abandon };
}

afterEach(() => jest.restoreAllMocks());

test('a waiting task hurries to its first result, and refines it only after the wait', () => {
  const { heard } = start(slowly(undefined, undefined, 'rough', undefined, 'finer'), 200);
  jest.advanceTimersByTime(199);
  expect(heard).toEqual(['rough']);
  jest.advanceTimersByTime(10);
  expect(heard).toEqual(['rough', 'finer', 'final']);
});

test('an abandoned task reports nothing more', () => {
  const { heard, abandon } = start(slowly('rough', 'finer'));
  abandon();
  jest.runAllTimers();
  expect(heard).toEqual([]);
});

test('an error in a slice is handed on, and ends the task', () => {
  const error = new Error('broken');
  const { heard } = start(slowly('rough', error, 'finer'));
  jest.runAllTimers();
  expect(heard).toEqual([error]);
});
