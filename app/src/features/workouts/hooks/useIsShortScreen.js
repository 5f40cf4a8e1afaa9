import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;

export const useIsShortScreen = () => useWindowDimensions().height < MIN_TALL_HEIGHT;
