export { scoreMembers } from './score.js';
export { LIFESTYLES, simulateMembers } from './simulation.js';
