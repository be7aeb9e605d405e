import { Directory, File } from 'expo-file-system';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { DirectoryExport, Printing, PrintJob, Sharing } from '@/types/services/output';

import { hasErrorCode } from './error-code';
import { getFile } from './file-system';

/** iOS takes page margins as an option; Android reads them from CSS. */
function buildPrintOptions({ html, page }: PrintJob): Print.FilePrintOptions {
  const { width, height, margin } = page;
  if (Platform.OS === 'ios') {
    return {
      html,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
    };
  }
  const pageStyle = `<style>@page { margin: ${margin}pt; }</style>`;
  return { html: html.replace('</head>', `${pageStyle}</head>`), width, height };
}

export const printing: Printing = {
  async printHtml(job) {
    try {
      await Print.printAsync(buildPrintOptions(job));
    } catch (error) {
      // iOS reports a cancelled print dialog as this error.
      if (!hasErrorCode(error, ['ERR_PRINT_INCOMPLETE'])) throw error;
    }
  },

  async writePdf(job, targetPath) {
    const { uri } = await Print.printToFileAsync(buildPrintOptions(job));
    new File(uri).moveSync(getFile(targetPath));
  },
};

export const sharing: Sharing = {
  shareFile: ({ path, mimeType }) => shareAsync(getFile(path).uri, { mimeType }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};

export const directoryExport: DirectoryExport = {
  async saveFile({ path }) {
    try {
      await getFile(path).copy(await Directory.pickDirectoryAsync());
      return 'saved';
    } catch (error) {
      if (hasErrorCode(error, ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']))
        return 'cancelled';
      throw error;
    }
  },
};
