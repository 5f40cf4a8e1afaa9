export const SWITCH_POSITIONS = {
  model: ['working', 'slow', 'invalid', 'invalidOnce', 'failing', 'noFood', 'unkind'],
  media: ['working', 'failing'],
};
