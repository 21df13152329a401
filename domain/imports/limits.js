export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 50;
export const MAX_UNZIPPED_MEGABYTES = 200;
export const MAX_ROW_COUNT = 60_000;
