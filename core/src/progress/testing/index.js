export { scoreMembers } from './score.js';
export { LIFESTYLES, LOOSER_LOGGING, simulateMembers } from './simulation.js';
