import { createCacheFile, Directory, Paths } from '@test/mocks/expo-file-system';
import * as Print from 'expo-print';
import { Platform } from 'react-native';

import { fileSystem } from './file-system';
import { directoryExport, printing } from './output';

jest.mock('expo-file-system', () => jest.requireActual('@test/mocks/expo-file-system'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const JOB = { html: '<head></head>', page: { width: 595, height: 842, margin: 42 } };
const BACKUP_FILE = { path: 'cache/backup.zip', mimeType: 'application/zip' };

it('passes margins as an option on iOS and as CSS on Android', async () => {
  await printing.printHtml(JOB);

  expect(Print.printAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: '<head></head>', margins: { top: 42, right: 42, bottom: 42, left: 42 } },
      android: { html: '<head><style>@page { margin: 42pt; }</style></head>' },
    }),
  });
});

it('resolves when the print dialog is cancelled', async () => {
  Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printing.printHtml(JOB)).resolves.toBeUndefined();
});

it('rejects on any other print failure', async () => {
  Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(printing.printHtml(JOB)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

it('renames the generated PDF', async () => {
  Print.printToFileAsync.mockResolvedValue(createCacheFile('3f2a.pdf', '%PDF'));

  await printing.writePdf(JOB, 'cache/report.pdf');

  expect(fileSystem.readText('cache/report.pdf')).toBe('%PDF');
});

it('copies a file into the picked directory', async () => {
  createCacheFile('backup.zip', 'archive');
  Directory.pickDirectoryAsync.mockResolvedValue(Paths.document);

  expect(await directoryExport.saveFile(BACKUP_FILE)).toBe('saved');
  expect(fileSystem.readText('documents/backup.zip')).toBe('archive');
});

it('reports a cancelled directory picker', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue({
    code: Platform.select({ ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' }),
  });

  expect(await directoryExport.saveFile(BACKUP_FILE)).toBe('cancelled');
});
