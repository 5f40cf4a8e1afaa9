export * from './activities.js';
export { announcementOf } from './announcement.js';
export { estimateKcal } from './energy.js';
export { MOVES } from './moves.js';
export { ROUTINES, routineById } from './routines.js';
export {
  pausePlayback,
  previousStep,
  resumePlayback,
  playbackSummary,
  playbackView,
  skipStep,
  beginPlayback,
} from './playback.js';
