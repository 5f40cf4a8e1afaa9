import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTheme } from '../theme';

/** The mark at the end of a row that leads to another screen. */
export const Chevron = memo(function Chevron() {
  return <ChevronRight size={18} color={useTheme().colors.secondary} />;
});
