import {
  createServicesWith,
  listFiles,
  mockPickedPhoto,
  readStoredEvent,
  writePhoto,
} from '@test/support/app';
import { fillFields, pressControls, renderApp, renderEventScreen } from '@test/support/render-app';
import { screen } from 'expo-router/testing-library';

async function pickReceipt() {
  const services = await renderEventScreen('showtime');
  mockPickedPhoto(services);
  await pressControls('Expenses', 'Add expense', 'Library');
  await fillFields({ Amount: '12,50' });
  return services;
}

it('stores a picked photo with the record', async () => {
  const services = await pickReceipt();

  await pressControls('Save expense');

  expect(readStoredEvent(services).attachments.map(atob)).toEqual(['photo']);
});

it('leaves no file after the form is discarded', async () => {
  const services = await pickReceipt();

  await pressControls('Close', 'Discard');

  expect(listFiles(services, '.jpg')).toEqual([]);
});

it('requests no permission for the photo library', async () => {
  expect((await pickReceipt()).permissions.requestAccess).not.toHaveBeenCalled();
});

it.each([
  ['products/new', 512],
  ['expenses/new', 1600],
])('limits the longest side on %s to %i pixels', async (screenPath, maxSidePixels) => {
  const { photos } = await renderEventScreen(screenPath);

  await pressControls('Camera');

  expect(photos.pickPhotos).toHaveBeenCalledWith({ source: 'camera', maxCount: 1, maxSidePixels });
});

it('reopens the form with its input and photo after a restart during the capture', async () => {
  const services = await renderApp('/events/harbor/expenses/new', createServicesWith({}));
  services.photos.pickPhotos.mockReturnValue(new Promise(() => undefined));
  services.photos.takePendingPhotos.mockImplementation(async () => [writePhoto(services)]);
  await fillFields({ Amount: '12.50' });
  await pressControls('Camera');
  screen.unmount();

  await renderApp('/', services);
  await pressControls('Save expense');

  expect(readStoredEvent(services)).toMatchObject({
    expenses: [{ amountMinor: 1250 }],
    attachments: [btoa('photo')],
  });
});
