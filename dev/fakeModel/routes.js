import { Router } from 'express';
import { switchesOf } from '../switches/state.js';
import { refusalOf } from './refusals.js';
import { fridgeRecipeReply } from './replies/fridgeRecipe.js';
import { mealReply } from './replies/meal.js';
import { mealTextReply } from './replies/mealText.js';
import { suggestionReply } from './replies/suggestion.js';

const REPLIES = {
  fridgeRecipe: fridgeRecipeReply,
  meal: mealReply,
  mealText: mealTextReply,
  suggestion: suggestionReply,
};

const completion = (content) => ({
  object: 'chat.completion',
  model: 'stand-in',
  choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
});

/** A server of the OpenAI-compatible chat protocol that is strict, and misbehaves on demand. */
export const modelRoutes = () =>
  Router().post('/:uid/chat/completions', async ({ params, body }, response) => {
    const message = refusalOf(body);
    if (message) return response.status(400).json({ error: { message } });

    const switches = switchesOf(params.uid);
    const mode = switches.model;
    switches.modelCalls += 1;
    if (mode === 'invalidOnce') switches.model = 'working';

    // A slow model never answers, so that the client's own timeout is tested.
    if (mode === 'slow') return;
    if (mode === 'failing') return response.status(503).json({ error: { message: 'Overloaded' } });
    if (mode === 'invalid' || mode === 'invalidOnce')
      return response.json(completion('That looks delicious!'));

    const reply = REPLIES[body.response_format.json_schema.name];
    response.json(completion(JSON.stringify(await reply({ messages: body.messages, mode }))));
  });
