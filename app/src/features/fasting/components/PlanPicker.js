export const PlanPicker = () => null;
