export const StoreSection = () => null;
