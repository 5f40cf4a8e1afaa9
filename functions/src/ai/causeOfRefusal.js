// Servers agree on few statuses: a blind model is a 400 on one and a 500 on the next, and Gemini's
// wrong key is a 400. So their words are matched here, and go no further.
const CAUSE_BY_MESSAGE = [
  // llama.cpp's 500 for a garbled reply. It comes first, since it goes on to quote that reply.
  [/failed to parse input/i, 'notJson'],
  [/api[ _-]?key/i, 'keyRefused'],
  [/context (?:size|length|window)|maximum model length/i, 'contextTooSmall'],
  [/image input|image_url|support images|multimodal|mmproj/i, 'noVision'],
  [/model.{0,160}(?:not[ _]found|does not exist)|not_found_error.{0,40}model/i, 'unknownModel'],
];

const CAUSE_BY_STATUS = {
  401: 'keyRefused',
  402: 'rateLimited',
  403: 'keyRefused',
  429: 'rateLimited',
};

/** Which cause in modelFailure.js a failed HTTP call has. */
export function causeOfRefusal({ statusCode: status, responseBody = '' }) {
  if (!status) return 'unreachable';
  if (status < 400) return 'notAModelServer';
  const named = CAUSE_BY_MESSAGE.find(([words]) => words.test(responseBody))?.[1];
  const cause = CAUSE_BY_STATUS[status] ?? named;
  if (cause) return cause;
  if (status === 404 || status === 405) return 'notAModelServer';
  return status < 500 && status !== 408 ? 'requestRefused' : 'serverError';
}
