import { isProblem, Problem } from '@demilune/core/problems';

/** Each cause: the Problem that she is shown, and what the log tells whoever runs the server. */
const CAUSES = {
  timeout: [
    'tooSlow',
    'The model did not answer in time. Use a faster one, or one that reasons less.',
  ],
  unreachable: ['serverTrouble', 'Nothing answers at AI_BASE_URL. Check its host and port.'],
  notAModelServer: [
    'serverTrouble',
    'AI_BASE_URL does not serve chat completions. It usually ends in /v1.',
  ],
  keyRefused: ['serverTrouble', 'The model’s server refused the key. Check AI_API_KEY.'],
  unknownModel: ['serverTrouble', 'The server has no such model for this key. Check AI_MODEL.'],
  noVision: [
    'serverTrouble',
    'The model takes no images. Name a vision model in AI_MODEL; llama.cpp also needs --mmproj.',
  ],
  contextTooSmall: [
    'serverTrouble',
    'The request does not fit the model’s context. Give it 16,384 tokens or more.',
  ],
  requestRefused: [
    'serverTrouble',
    'The model’s server refused the request. It must take a response_format of type json_schema.',
  ],
  rateLimited: [
    'serverTrouble',
    'The key is over its rate limit, or its account is out of credit.',
  ],
  serverError: ['serverTrouble', 'The model’s server failed. Look at its own log or status page.'],
  cutOff: [
    'unreadable',
    'The reply ran to the token limit: the model loops, or reasons at length.',
  ],
  declined: ['unreadable', 'The model declined to answer, or a content filter stopped it.'],
  notJson: ['unreadable', 'The reply was not JSON of the shape asked for. Try a stronger model.'],
  sawNoFood: ['noFood', 'The model found no food. If there was some, it may not see images.'],
  failedChecks: [
    'unreadable',
    'The reply had the right shape but failed our checks of its content. Try a stronger model.',
  ],
};

/**
 * A Problem whose `cause` is `{ code, advice, status }`. That is all that may be logged: a server's
 * own message can quote her photo, her note or the reply.
 */
export function modelFailure(code, { status, retryAfterMs } = {}) {
  const [kind, advice] = CAUSES[code];
  return new Problem(kind, {}, { cause: { code, advice, status, retryAfterMs } });
}

/** Whether the model was missing, down, silent or of no use, as against her being refused. */
export const isModelFailure = (error) =>
  isProblem(error, 'aiUnavailable', 'serverTrouble', 'tooSlow', 'unreadable');
