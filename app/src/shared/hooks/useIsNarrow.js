import { useWindowDimensions } from 'react-native';

/** Whether this is one of the smallest phones, which are 320 points wide. */
export const useIsNarrow = () => useWindowDimensions().width < 360;
