const MB = 1024 * 1024;

/** Ten keen years are 50,000 rows in about 20 MB of text, and about 3 GB of photos. */
export const IMPORT_LIMITS = {
  fileBytes: 64 * MB,
  zipBytes: 20 * 1024 * MB,
  // Of everything in a zip but its photos.
  unpackedBytes: 512 * MB,
  rows: 250_000,
};
