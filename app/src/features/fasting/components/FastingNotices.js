export const FastingNotices = () => null;
