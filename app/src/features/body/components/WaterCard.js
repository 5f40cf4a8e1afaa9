export const WaterCard = () => null;
