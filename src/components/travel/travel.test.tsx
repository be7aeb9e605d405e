import { buildSegment } from '@dev/sample-data/builders';
import { readStoredEvent } from '@test/support/app';
import {
  fillFields,
  getControl,
  pickDateTime,
  pickTime,
  pressControls,
  renderEventScreen,
} from '@test/support/render-app';
import { fireEvent, screen } from 'expo-router/testing-library';

const flight = buildSegment({
  type: 'flight',
  tripGroupId: 'trip',
  carrier: 'United',
  confirmation: 'K7Q2LM',
  originIata: 'AUS',
  destIata: 'DEN',
  startAt: '2027-03-04T07:05:00-06:00',
  startTimeZone: 'America/Chicago',
  endAt: '2027-03-04T08:30:00-07:00',
  endTimeZone: 'America/Denver',
});

function renderTimeline(...travelSegments) {
  return renderEventScreen('travel', { travelSegments });
}

async function enterFlight({ origin, destination, departure = '10:00', arrival = '20:00' }) {
  const services = await renderTimeline();
  await pressControls('Add travel', 'Flight');
  await fillFields({ 'From airport': origin, 'To airport': destination });
  await pickDateTime('Departs', `2024-11-09T${departure}`);
  await pickTime('Arrives', arrival);
  await pressControls('Save flight');
  return services;
}

async function selectTimeZone(controlName, city) {
  await pressControls(controlName);
  await fillFields({ 'Search by city or country': city });
  await pressControls(new RegExp(`^${city}`));
}

function listDestinations({ links }) {
  return links.openUrl.mock.calls.map(([url]) => decodeURIComponent(url.split('=').at(-1)));
}

it.each([
  {
    origin: 'HND',
    departure: '19:53',
    destination: 'EWR',
    arrival: '18:59',
    duration: '13 h 6 min',
  },
  { origin: 'ATL', departure: '15:10', destination: 'BHM', arrival: '15:05', duration: '55 min' },
])('saves $origin $departure to $destination $arrival as $duration', async (fields) => {
  await enterFlight(fields);

  expect(screen.getByText(fields.duration)).toBeOnTheScreen();
});

it('stores airport codes in uppercase', async () => {
  const services = await enterFlight({ origin: 'aus', destination: 'den' });

  expect(readStoredEvent(services).travelSegments).toMatchObject([
    { originIata: 'AUS', destIata: 'DEN' },
  ]);
});

it('refuses an arrival before the departure instant', async () => {
  await enterFlight({ origin: 'BHM', departure: '15:00', destination: 'ATL', arrival: '15:30' });

  expect(screen.getByText(/This is before the start/)).toBeOnTheScreen();
});

it('saves an unknown airport once its zone is chosen', async () => {
  const services = await enterFlight({ origin: 'AUS', destination: 'QQQ' });

  await selectTimeZone('Arrival time zone, Not set', 'Denver');
  await pressControls('Save flight');

  expect(readStoredEvent(services).travelSegments).toMatchObject([
    { destIata: 'QQQ', endAt: '2024-11-09T20:00:00-07:00' },
  ]);
});

it('prefills a connection from the previous leg', async () => {
  const services = await renderTimeline(flight);

  await pressControls('Add connection');
  await fillFields({ 'To airport': 'SEA' });
  await pickTime('Departs', '09:10');
  await pressControls('Save flight');

  expect(readStoredEvent(services).travelSegments[1]).toMatchObject({
    tripGroupId: 'trip',
    carrier: 'United',
    confirmation: 'K7Q2LM',
    originIata: 'DEN',
    startAt: '2027-03-04T09:10:00-07:00',
  });
});

it('warns about a tight connection between two legs', async () => {
  await renderTimeline(flight, {
    ...flight,
    id: 'second',
    originIata: 'DEN',
    destIata: 'SEA',
    startAt: '2027-03-04T09:10:00-07:00',
    endAt: undefined,
  });

  expect(screen.getByText('Tight connection · 40 min')).toBeOnTheScreen();
});

it('copies a confirmation code with a tap', async () => {
  const { clipboard } = await renderTimeline(flight);

  await pressControls('Copy confirmation code K7Q2LM');

  expect(clipboard.copyText).toHaveBeenCalledWith('K7Q2LM');
});

it('offers directions to both airports, departure first', async () => {
  await renderTimeline(flight);

  await pressControls('Directions');

  expect(screen.getAllByRole('button', { name: /^(AUS|DEN), / })).toEqual([
    getControl(/^AUS, /),
    getControl(/^DEN, /),
  ]);
});

it('directs to the pickup and the drop-off of a car from their own entries', async () => {
  const services = await renderTimeline(
    buildSegment({
      type: 'car',
      fromText: 'Airport',
      toText: 'Downtown',
      endAt: '2027-03-08T10:00:00-08:00',
    })
  );

  screen
    .getAllByRole('button', { name: 'Directions' })
    .forEach((button) => fireEvent.press(button));

  expect(listDestinations(services)).toEqual(['Airport', 'Downtown']);
});

it('falls back to HTTPS when no maps app opens', async () => {
  const { links } = await renderTimeline(buildSegment({ toText: 'Downtown' }));
  links.openUrl.mockRejectedValueOnce(new Error('No activity found'));

  await pressControls('Directions');

  expect(links.openUrl).toHaveBeenLastCalledWith(expect.stringMatching(/^https:.*=Downtown$/));
});

it('disables Directions without an address', async () => {
  await renderTimeline(buildSegment());

  expect(getControl('Directions')).toBeDisabled();
});

it('uses the zone of a hotel for both ends', async () => {
  const services = await renderEventScreen('segments/new/hotel');

  await fillFields({ 'Hotel name': 'Bay Hotel' });
  await selectTimeZone(/^Time zone/, 'Tokyo');
  await pressControls('Save hotel');

  expect(readStoredEvent(services).travelSegments).toMatchObject([
    { startAt: '2027-03-04T15:00:00+09:00', endAt: '2027-03-08T11:00:00+09:00' },
  ]);
});

it('deletes a segment', async () => {
  await renderTimeline(buildSegment({ type: 'ground', carrier: 'Taxi' }));

  await pressControls(/^Taxi/, 'Delete ride', 'Delete');

  expect(screen.getByText('No travel yet')).toBeOnTheScreen();
});

it('reads the arrival time of an overnight flight as the next day', async () => {
  await enterFlight({ origin: 'ORD', departure: '22:00', destination: 'FRA', arrival: '13:30' });

  expect(screen.getByText('1:30 PM +1')).toBeOnTheScreen();
});

it('changes the drop-off zone of a car together with an equal pickup zone', async () => {
  await renderEventScreen('segments/new/car');

  await selectTimeZone(/^Pickup time zone/, 'Denver');

  expect(getControl('Drop-off time zone, Denver')).toBeOnTheScreen();
});
