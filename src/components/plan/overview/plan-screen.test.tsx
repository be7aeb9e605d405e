import { buildContact } from '@dev/sample-data/builders';
import { createServicesWith } from '@test/support/app';
import {
  fillFields,
  getControl,
  pressControls,
  renderApp,
  renderEventScreen,
} from '@test/support/render-app';
import { getLastProps } from '@test/support/services';

const contacts = [
  buildContact({ kind: 'organizer', name: 'Alex', phone: '1' }),
  buildContact({ name: 'Dana', phone: '+1 (206) 555-0142' }),
];
const event = { venueLat: 47.6, venueLng: -122.3 };

it('calls the handler with one tap', async () => {
  const { links } = await renderEventScreen('plan', { contacts });

  await pressControls('Call Dana');

  expect(links.openUrl).toHaveBeenCalledWith('tel:+12065550142');
});

it('offers to copy the number when no dialer opens', async () => {
  const { links, clipboard } = await renderEventScreen('plan', { contacts });
  links.openUrl.mockRejectedValue(new Error('No activity found'));

  await pressControls('Call Dana', 'Copy');

  expect(clipboard.copyText).toHaveBeenCalledWith('+1 (206) 555-0142');
});

it('counts a new contact on its tile', async () => {
  await renderEventScreen('plan', { contacts });

  await pressControls(/^Contacts/, 'Add contact');
  await fillFields({ Name: 'Sam' });
  await pressControls('Save contact', 'Back');

  expect(getControl('Contacts, 1 handler, 2 organizers')).toBeOnTheScreen();
});

it('pins a venue that has coordinates', async () => {
  const { MapView } = await renderEventScreen('plan', { event });

  expect(getLastProps(MapView).coordinates).toEqual({ lat: 47.6, lng: -122.3 });
});

it('offers directions where no map can mount', async () => {
  await renderApp('/events/harbor/plan', { ...createServicesWith({ event }), MapView: undefined });

  expect(getControl('Directions')).toBeEnabled();
});
