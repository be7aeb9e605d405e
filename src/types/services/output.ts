export type OutputFile = { path: string; mimeType: string };

/** The promises resolve identically for success and cancellation. */
export type Sharing = {
  /** The recipient sees the last segment of `file.path` as the file name. */
  shareFile: (file: OutputFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
};

/** Dimensions are integer points. */
export type PrintJob = {
  html: string;
  page: { width: number; height: number; margin: number };
};

export type Printing = {
  /** Opens the print dialog. A cancellation resolves. */
  printHtml: (job: PrintJob) => Promise<void>;
  writePdf: (job: PrintJob, targetPath: string) => Promise<void>;
};

export type DirectoryExport = {
  /** Asks the user for a directory and copies `file` into it. */
  saveFile: (file: OutputFile) => Promise<'saved' | 'cancelled'>;
};
