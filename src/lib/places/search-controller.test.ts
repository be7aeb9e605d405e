import { startSearch } from './search-controller';

beforeEach(() => jest.useFakeTimers());

function runSearch(query, search = jest.fn().mockResolvedValue([])) {
  const states = [];
  const cancelSearch = startSearch({ search }, query, (state) => states.push(state));
  return { search, states, cancelSearch };
}

it.each([
  [' ab ', 0],
  ['abc', 1],
])('for the query %j makes %i calls', async (query, expectedCount) => {
  const { search } = runSearch(query);

  await jest.advanceTimersByTimeAsync(400);

  expect(search).toHaveBeenCalledTimes(expectedCount);
});

it('makes no call when cancelled within 400 ms', async () => {
  const { search, cancelSearch } = runSearch('Pike');

  await jest.advanceTimersByTimeAsync(399);
  cancelSearch();
  await jest.advanceTimersByTimeAsync(400);

  expect(search).not.toHaveBeenCalled();
});

it('reports at most 10 results', async () => {
  const { states } = runSearch('Pike', async () => Array(11).fill({}));

  await jest.advanceTimersByTimeAsync(400);

  expect(states.at(-1).places).toHaveLength(10);
});

it.each([
  [7999, 'searching'],
  [8000, 'unavailable'],
])('after %i ms without a response is %s', async (durationMs, status) => {
  const { states } = runSearch('Pike', () => new Promise(() => undefined));

  await jest.advanceTimersByTimeAsync(400 + durationMs);

  expect(states.at(-1)).toEqual({ status });
});

it('treats a rejection like a timeout', async () => {
  const { states } = runSearch(
    'Pike',
    jest.fn().mockRejectedValue(new Error('ERR_GEOCODING_NETWORK'))
  );

  await jest.advanceTimersByTimeAsync(400);

  expect(states.at(-1)).toEqual({ status: 'unavailable' });
});

it('discards a response that arrives after cancellation', async () => {
  const { states, cancelSearch } = runSearch(
    'Pike',
    () => new Promise((resolve) => setTimeout(resolve, 1000, []))
  );
  await jest.advanceTimersByTimeAsync(400);

  cancelSearch();
  await jest.advanceTimersByTimeAsync(1000);

  expect(states).toEqual([{ status: 'searching' }]);
});
