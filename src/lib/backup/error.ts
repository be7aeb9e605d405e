type BackupErrorCode =
  | 'not_zip'
  | 'truncated'
  | 'no_manifest'
  | 'invalid_manifest'
  | 'unsupported_version'
  | 'checksum_mismatch'
  | 'count_mismatch'
  | 'invalid_record'
  | 'duplicate_record'
  | 'orphan_record'
  | 'missing_file'
  | 'unsafe_path'
  | 'unsupported_time_zone'
  | 'insufficient_space'
  | 'archive_too_large'
  | 'data_too_large';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    /** For `data_too_large`: the largest events, descending by size. */
    readonly eventNames: string[] = []
  ) {
    super(message);
  }
}
