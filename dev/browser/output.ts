import type { Services } from '@/types/services';
import type { FileSystem } from '@/types/services/file-system';
import type { OutputFile, PrintJob } from '@/types/services/output';

function addPageStyle({ html, page }: PrintJob): string {
  return html.replace(
    '</head>',
    `<style>@page { size: ${page.width}pt ${page.height}pt; margin: ${page.margin}pt; }</style></head>`
  );
}

function downloadUrl(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

async function printHtml(job: PrintJob): Promise<void> {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    srcdoc: addPageStyle(job),
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

/** Sharing downloads the file. A page cannot write a PDF, so a PDF downloads as its HTML source. */
export function createOutput(
  fileSystem: FileSystem
): Pick<Services, 'printing' | 'sharing' | 'directoryExport'> {
  async function downloadFile({ path }: OutputFile): Promise<void> {
    const isHtmlSource =
      path.endsWith('.pdf') && fileSystem.readText(path).startsWith('<!DOCTYPE html>');
    downloadUrl(
      fileSystem.getUri(path),
      path.slice(path.lastIndexOf('/') + 1) + (isHtmlSource ? '.html' : '')
    );
  }

  return {
    printing: {
      printHtml,
      writePdf: async (job, targetPath) => fileSystem.writeText(targetPath, addPageStyle(job)),
    },
    sharing: {
      shareFile: downloadFile,
      shareText: async (text) => downloadUrl(URL.createObjectURL(new Blob([text])), 'message.txt'),
    },
    directoryExport: { saveFile: (file) => downloadFile(file).then(() => 'saved') },
  };
}
