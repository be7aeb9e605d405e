import { buildDocument } from '@dev/sample-data/builders';
import { mockPickedFile, readSharedFile, readStoredEvent } from '@test/support/app';
import { pressControls, renderEventScreen } from '@test/support/render-app';
import { getLastProps } from '@test/support/services';
import { act, screen } from 'expo-router/testing-library';

function renderDocuments() {
  return renderEventScreen('documents', {
    documents: [buildDocument({ title: 'Guest Contract' })],
  });
}

it('attaches a PDF under its file name', async () => {
  const services = await renderEventScreen('documents/new');
  mockPickedFile(services, 'Rider v2.PDF', '%PDF-1.4');

  await pressControls('Files', 'Save document');

  expect(readStoredEvent(services)).toMatchObject({
    documents: [{ title: 'Rider v2', mimeType: 'application/pdf' }],
    attachments: [btoa('%PDF-1.4')],
  });
});

it('refuses another file type by its content', async () => {
  mockPickedFile(await renderEventScreen('documents/new'), 'rider.pdf', 'plain text');

  await pressControls('Files');

  expect(screen.getByText(/“rider.pdf” isn’t a PDF or an image/)).toBeOnTheScreen();
});

it('refuses a file over 50 MB', async () => {
  const services = await renderEventScreen('documents/new');
  mockPickedFile(services, 'map.pdf', '%PDF-1.4');
  services.fileSystem.getFileSize = () => 50 * 1024 * 1024 + 1;

  await pressControls('Files');

  expect(screen.getByText(/“map.pdf” is over 50 MB/)).toBeOnTheScreen();
});

it('changes the status from the preview', async () => {
  const services = await renderDocuments();

  await pressControls(/^Guest Contract/, 'Signed');

  expect(readStoredEvent(services).documents).toMatchObject([{ status: 'signed' }]);
});

it('shares a copy named after the title', async () => {
  const services = await renderDocuments();

  await pressControls(/^Guest Contract/, 'Share document');

  expect(readSharedFile(services)).toEqual({
    name: 'guest-contract.pdf',
    text: 'attachments/contract.pdf',
  });
});

it('shows the missing file state', async () => {
  const { fileSystem } = await renderDocuments();
  fileSystem.deletePath('documents/data/harbor/attachments');

  await pressControls(/^Guest Contract/);

  expect(screen.getByText('This file is missing')).toBeOnTheScreen();
});

it('shows the unreadable file state', async () => {
  const { PdfViewer } = await renderDocuments();
  await pressControls(/^Guest Contract/);

  act(() => getLastProps(PdfViewer).onError());

  expect(screen.getByText('This file can’t be shown')).toBeOnTheScreen();
});

it('returns to the list after deleting a document', async () => {
  await renderDocuments();

  await pressControls(/^Guest Contract/, 'Edit document', 'Delete document', 'Delete');

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});
