import { resolveAttachmentPath } from '@/api/storage/attachments';
import { createExportPath } from '@/api/storage/export-path';
import { toFileSlug } from '@/lib/files/file-name';
import { getPageSize } from '@/lib/reports/page-size';
import { renderHtml } from '@/lib/reports/render-html';
import type { Report, ReportSource } from '@/lib/reports/report';
import { buildStatementWithReceipts } from '@/lib/reports/settlement-statement';
import { buildTransactionsCsv } from '@/lib/reports/transactions-csv';
import { yieldToEventLoop } from '@/lib/timeout';
import type { Services } from '@/types/services';
import type { PrintJob } from '@/types/services/output';

function buildPrintJob({ locale }: Services, report: Report): PrintJob {
  return { html: renderHtml(report), page: getPageSize(locale.regionCode) };
}

export function printReport(services: Services, report: Report): Promise<void> {
  return services.printing.printHtml(buildPrintJob(services, report));
}

export async function shareReportPdf(
  services: Services,
  report: Report,
  fileSuffix: string
): Promise<void> {
  const path = createExportPath(services, `${toFileSlug(report.title)}-${fileSuffix}.pdf`);
  await services.printing.writePdf(buildPrintJob(services, report), path);
  await services.sharing.shareFile({ path, mimeType: 'application/pdf' });
}

export async function shareTransactionsCsv(
  services: Services,
  source: ReportSource
): Promise<void> {
  // Lets the progress indicator render before the synchronous work.
  await yieldToEventLoop();
  const path = createExportPath(services, `${toFileSlug(source.data.event.name)}-report.csv`);
  services.fileSystem.writeText(path, buildTransactionsCsv(source));
  await services.sharing.shareFile({ path, mimeType: 'text/csv' });
}

export function shareStatementPdf(services: Services, source: ReportSource): Promise<void> {
  const { fileSystem } = services;
  const statement = buildStatementWithReceipts(source, (attachmentPath) => {
    const path = resolveAttachmentPath(source.data.event.id, attachmentPath);
    return fileSystem.hasPath(path) ? fileSystem.readBase64(path) : undefined;
  });
  return shareReportPdf(services, statement, 'settlement');
}
