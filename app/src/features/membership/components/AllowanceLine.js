export const AllowanceLine = () => null;
