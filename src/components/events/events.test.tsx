import {
  buildExpense,
  buildProduct,
  buildSale,
  buildScheduleItem,
} from '@dev/sample-data/builders';
import { createServicesWith, readStoredEvent, readStoredEvents } from '@test/support/app';
import {
  advanceTime,
  fillFields,
  getControl,
  pickDate,
  pressControls,
  renderApp,
  renderEventScreen,
} from '@test/support/render-app';
import { act, fireEvent, screen } from 'expo-router/testing-library';

const PAST_DATES = { startDate: '2027-01-22', endDate: '2027-01-23' };

describe('events list', () => {
  it("shows only today's sales on the live card", async () => {
    await renderApp(
      '/',
      createServicesWith({
        sales: [buildSale({ at: '2027-03-06T07:59:00.000Z' }), buildSale({ totalMinor: 2250 })],
      })
    );

    expect(screen.getByLabelText('Sales today, $22.50')).toBeOnTheScreen();
  });

  it('shows the next schedule item on the live card', async () => {
    await renderApp(
      '/',
      createServicesWith({ scheduleItems: [buildScheduleItem({ location: 'Room 611' })] })
    );

    expect(screen.getByText('2:00 PM · Room 611 · in 45 min')).toBeOnTheScreen();
  });

  it.each([
    [undefined, 'Net −$10.00'],
    [{ appearanceFeeMinor: 50_000 }, 'Take-home $490.00'],
  ])('shows the result of a past event with terms %j', async (terms, expected) => {
    await renderApp(
      '/',
      createServicesWith({ event: { ...PAST_DATES, terms }, expenses: [buildExpense()] })
    );

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['at midnight', () => advanceTime(60_000)],
    [
      'on return to the foreground',
      ({ appLifecycle }) => act(async () => appLifecycle.emitValue(true)),
    ],
  ])('updates the countdown %s', async (_description, triggerUpdate) => {
    const services = await renderApp('/', createServicesWith({}));
    services.clock.getNowMs.mockReturnValue(Date.parse('2027-03-07T00:00:00-08:00'));

    await triggerUpdate(services);

    expect(screen.getByText('Day 3 of 3')).toBeOnTheScreen();
  });

  it('reports a damaged event', async () => {
    const services = createServicesWith({});
    services.fileSystem.writeText(
      'documents/data/harbor/event.json',
      '{"event":{"name":"Harbor"}}'
    );

    await renderApp('/', services);

    expect(screen.getByText('“Harbor” can’t be opened')).toBeOnTheScreen();
  });

  it('dismisses the backup reminder', async () => {
    await renderApp('/', createServicesWith({ event: PAST_DATES }));

    await pressControls('Not now');

    expect(screen.queryByText(/has ended/)).toBeNull();
  });

  it('shows the not-found screen for an unknown event', async () => {
    await renderApp('/events/deleted/plan');

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('event editor', () => {
  it('refuses an end before the start', async () => {
    await renderEventScreen('edit');

    await pickDate('Ends', '2027-03-04');

    expect(screen.getByText('Pick Mar 5 or later.')).toBeOnTheScreen();
  });

  it('moves the end when the start passes it', async () => {
    await renderEventScreen('edit');

    await pickDate('Starts', '2027-04-16');

    expect(getControl('Ends, Sun, Apr 18')).toBeOnTheScreen();
  });

  it('finds a time zone by city', async () => {
    const services = await renderEventScreen('edit');

    await pressControls(/^Time zone/);
    await fillFields({ 'Search by city or country': 'atlanta' });
    await pressControls(/^New York/, 'Save event');

    expect(readStoredEvent(services).event.timeZone).toBe('America/New_York');
  });

  it('keeps the input and shows the cause when the write fails', async () => {
    const services = await renderEventScreen('edit');
    services.disk.isFull = true;

    await fillFields({ 'Event name': 'Renamed' });
    await pressControls('Save event');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Renamed')).toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', '/events/new'],
    ['Discard', '/'],
  ])('after leaving with changes, "%s" leads to %s', async (answer, expectedPathname) => {
    await renderApp();
    await pressControls('New event');
    await fillFields({ 'Event name': 'Draft' });

    await pressControls('Close', answer);

    expect(screen).toHavePathname(expectedPathname);
  });

  it('deletes an event with unsaved changes without asking to discard them', async () => {
    await renderApp('/', createServicesWith({}));
    await pressControls(/^Harbor City/, 'Edit event');
    await fillFields({ 'Event name': 'Draft' });

    await pressControls('Delete event', 'Delete');

    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  });

  it('creates one event after a double tap on Save', async () => {
    const services = await renderApp('/events/new');
    await fillFields({ 'Event name': 'Maple Anime Fest' });

    fireEvent.press(getControl('Save event'));
    await pressControls('Save event');

    expect(readStoredEvents(services)).toHaveLength(1);
  });

  it.each([{ sales: [buildSale()] }, { expenses: [buildExpense()] }])(
    'locks the currency once money is recorded',
    async (records) => {
      await renderEventScreen('edit', records);

      expect(getControl('Currency, USD')).toBeDisabled();
    }
  );

  it('changes the currency of prices after a confirmation', async () => {
    const services = await renderEventScreen('edit', {
      products: [buildProduct({ priceMinor: 500 })],
    });

    await pressControls(/^Currency/);
    await fillFields({ 'Search by name or country': 'japan' });
    await pressControls(/^Yen/, 'Save event', 'Change currency');

    expect(readStoredEvent(services)).toMatchObject({
      event: { currency: 'JPY' },
      products: [{ priceMinor: 5 }],
    });
  });
});
