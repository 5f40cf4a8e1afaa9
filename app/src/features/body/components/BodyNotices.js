export const BodyNotices = () => null;
