export { estimateKcal } from './energy.js';
export { MOVES } from './moves.js';
export { ROUTINES, routineById } from './routines.js';
export {
  pauseSession,
  previousStep,
  resumeSession,
  sessionSummary,
  sessionView,
  skipStep,
  startSession,
} from './session.js';
