export const FastingCard = () => null;
