import { assessLayover } from './layover';

const arrival = { destIata: 'JFK', destTerminal: '4', endAt: '2027-03-04T10:00:00-05:00' };
const departure = { originIata: 'JFK', originTerminal: '4', startAt: '2027-03-04T10:45:00-05:00' };

it.each([
  [{}, []],
  [{ startAt: '2027-03-04T10:44:00-05:00' }, ['tight']],
  [{ startAt: '2027-03-04T09:59:00-05:00' }, ['overlap']],
  [{ originTerminal: '8' }, ['terminal_change']],
  [{ originTerminal: 'Terminal 4' }, []],
  [{ originIata: 'LGA' }, ['airport_change']],
])('warns about a departure with %j: %j', (changes, expected) => {
  expect(assessLayover(arrival, { ...departure, ...changes }).warnings).toEqual(expected);
});
