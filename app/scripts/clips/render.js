import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { MOVES } from '@demilune/core/workouts';
import sharp from 'sharp';
import { LOOPS } from './moves/index.js';
import { drawScene, HEIGHT, WIDTH } from './scene.js';
import { sample, secondsOf } from './timeline.js';

const CLIPS = join(import.meta.dirname, '../../assets/clips');
const FPS = 24;
const SHEET_COLUMNS = 6;

// The colours are converted and tagged as sRGB, so that a clip matches the still it replaces.
const ENCODING = `-y -loglevel error -f rawvideo -pix_fmt rgb24 -s ${WIDTH}x${HEIGHT} -r ${FPS} -i -
  -vf scale=out_color_matrix=bt709:flags=accurate_rnd -pix_fmt yuv420p
  -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1
  -c:v libx264 -profile:v main -level 3.1 -preset slow -tune animation -crf 18
  -movflags +faststart -an`.split(/\s+/);

const framesOf = ({ keys, camera }, count) =>
  sample(keys, count).map((pose) => sharp(Buffer.from(drawScene(pose, camera))).removeAlpha());

async function writeClip(moveId) {
  const loop = LOOPS[moveId];
  const frames = framesOf(loop, Math.round(secondsOf(loop.keys) * FPS));
  await frames[0]
    .clone()
    .webp({ quality: 88, smartSubsample: true })
    .toFile(join(CLIPS, `${moveId}.webp`));
  const input = Buffer.concat(await Promise.all(frames.map((frame) => frame.raw().toBuffer())));
  execFileSync('ffmpeg', [...ENCODING, join(CLIPS, `${moveId}.mp4`)], { input });
}

async function writeSheet(moveIds, file) {
  const cells = moveIds
    .flatMap((moveId) => framesOf(LOOPS[moveId], SHEET_COLUMNS))
    .map((frame) =>
      frame
        .resize(WIDTH / 2)
        .png()
        .toBuffer(),
    );
  await sharp(await Promise.all(cells), { join: { across: SHEET_COLUMNS } }).toFile(file);
}

const { values, positionals } = parseArgs({
  options: { sheet: { type: 'string' } },
  allowPositionals: true,
});
const moveIds = positionals.length > 0 ? positionals : Object.keys(MOVES);
const unposed = moveIds.filter((moveId) => !Object.hasOwn(LOOPS, moveId));
if (unposed.length > 0) throw new Error(`No keyframes in moves/ for: ${unposed.join(', ')}`);

if (values.sheet) await writeSheet(moveIds, values.sheet);
else for (const moveId of moveIds) await writeClip(moveId);
