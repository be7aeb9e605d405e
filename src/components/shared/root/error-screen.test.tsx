import { pressControls, renderApp } from '@test/support/render-app';
import { createTestServices } from '@test/support/services';
import { screen } from 'expo-router/testing-library';

afterEach(() => jest.restoreAllMocks());

it('offers a retry that starts the app after a failed startup', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createTestServices();
  jest.spyOn(services.fileSystem, 'listDirectories').mockImplementationOnce(() => {
    throw new Error('EIO');
  });
  await renderApp('/', services);

  await pressControls('Try again');

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});
