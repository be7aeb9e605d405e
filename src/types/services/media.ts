export type PhotoRequest = {
  source: 'camera' | 'library';
  maxCount: number;
  maxSidePixels: number;
};

/** `paths` are JPEG files without metadata in TEMPORARY_DIRECTORY; empty after a cancellation. */
export type PhotoResult = { status: 'picked'; paths: string[] } | { status: 'denied' };

export type Photos = {
  /** The caller requests camera permission first. */
  pickPhotos: (request: PhotoRequest) => Promise<PhotoResult>;
  /** Returns, once, the photos of a capture during which Android destroyed the app's activity. */
  takePendingPhotos: (maxSidePixels: number) => Promise<string[]>;
};

/** A copy in TEMPORARY_DIRECTORY. `name` is the original file name. */
export type PickedFile = { path: string; name: string };

export type DocumentPicker = {
  /** Offers every file type, so the caller validates the content. Undefined after a cancellation. */
  pickFile: () => Promise<PickedFile | undefined>;
};

/** The viewer fills its parent. */
export type PdfViewerProps = { uri: string; onError: () => void };
