import { IconTile } from '@/shared/components/IconTile';
import { Photo } from '@/shared/components/Photo';
import { VERDICT_LOOKS } from '../looks';
import { hasPhoto, verdictOf } from '../scans';

/** A scan's photo, or for a typed list the sign of its verdict. */
export function Thumbnail({ scan, size }) {
  if (!hasPhoto(scan)) return <IconTile {...VERDICT_LOOKS[verdictOf(scan)]} size={size} />;
  return <Photo photo={scan} style={{ width: size, height: size, borderRadius: size * 0.3 }} />;
}
