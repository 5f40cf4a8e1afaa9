export const BodyShortcuts = () => null;
