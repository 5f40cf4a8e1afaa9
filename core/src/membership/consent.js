/**
 * Whether her profile agrees to the AI as `provider` runs it. A yes holds for the provider that was
 * named to her; with no provider, nothing leaves our own server, and any yes will do.
 */
export const agreesToAi = ({ aiConsent, aiProvider }, provider) =>
  aiConsent && (!provider || aiProvider === provider);
