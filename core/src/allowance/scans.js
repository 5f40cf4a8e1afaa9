/**
 * One scan's use covers its further photos: the rest of its list, a retake, its panel. The tally
 * keeps `{ id, paidBy, at, photos }` for each recent scan, where `paidBy` is a request's key.
 */
import { MINUTE } from '../dates/index.js';

const PHOTOS_PER_SCAN = 3;
const SCAN_COVER_MS = 10 * MINUTE;

export const recentScans = (scans, now) => scans.filter(({ at }) => now - at <= SCAN_COVER_MS);

export const withPhotosAdded = (scans, id, photos) =>
  scans.map((scan) => (scan.id === id ? { ...scan, photos: scan.photos + photos } : scan));

/** The scans whose next photo is free. A use that may yet be given back covers nothing. */
export const coveredScans = ({ scans, pending }) =>
  scans
    .filter(({ paidBy, photos }) => photos < PHOTOS_PER_SCAN && !pending[paidBy])
    .map(({ id, at, photos }) => ({
      id,
      photosLeft: PHOTOS_PER_SCAN - photos,
      until: at + SCAN_COVER_MS,
    }));
