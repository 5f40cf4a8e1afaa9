/** The model port, from its settings. With no address there is no model, and `isSet` says so. */
export function configuredModel({ AI_BASE_URL: baseUrl, AI_MODEL: modelName, AI_API_KEY: apiKey }) {
  if (baseUrl && !/^https?:\/\/\S+$/.test(baseUrl))
    throw new Error('The setting AI_BASE_URL must be an http or https address.');
  if (baseUrl && !modelName)
    throw new Error('The setting AI_MODEL is missing: AI_BASE_URL needs the name of a model.');
  if (modelName && !baseUrl)
    throw new Error('The setting AI_BASE_URL is missing: AI_MODEL needs an address.');

  return {
    secrets: ['AI_API_KEY'],
    isSet: Boolean(baseUrl),
    async ask(question, { signal }) {
      const { askModel } = await import('./modelClient.js');
      return askModel({ baseUrl, modelName, apiKey }, question, signal);
    },
  };
}
