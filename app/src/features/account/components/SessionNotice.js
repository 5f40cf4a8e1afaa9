export const SessionNotice = () => null;
