const MAX_PROVIDER_LENGTH = 80;

/**
 * The model port, from its settings. With no address there is no model, and `isSet` says so.
 * `provider` is who the consent sheet names: AI_PROVIDER, or else the address's host.
 */
export function configuredModel(settings) {
  const [address, modelName, apiKey, provider] = [
    settings.AI_BASE_URL,
    settings.AI_MODEL,
    settings.AI_API_KEY,
    settings.AI_PROVIDER,
  ].map((value) => value?.trim());
  if (address && !(/^https?:\/\/\S+$/.test(address) && URL.canParse(address)))
    throw new Error('The setting AI_BASE_URL must be an http or https address.');
  if (address && !modelName)
    throw new Error('The setting AI_MODEL is missing: AI_BASE_URL needs the name of a model.');
  if (modelName && !address)
    throw new Error('The setting AI_BASE_URL is missing: AI_MODEL needs an address.');

  // Providers' docs often print the whole address of the call.
  const baseUrl = address?.replace(/\/chat\/completions\/?$/, '');
  return {
    secrets: ['AI_API_KEY'],
    isSet: Boolean(address),
    provider: address
      ? (provider || new URL(address).hostname).slice(0, MAX_PROVIDER_LENGTH)
      : null,
    async ask(question, { signal }) {
      const { askModel } = await import('./modelClient.js');
      return askModel({ baseUrl, modelName, apiKey }, question, signal);
    },
  };
}
