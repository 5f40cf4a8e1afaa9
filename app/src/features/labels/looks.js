import Candy from 'lucide-react-native/icons/candy';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Leaf from 'lucide-react-native/icons/leaf';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { VERDICT_COLORS } from '@/shared/theme';

export const VERDICT_LOOKS = {
  friendly: { icon: Leaf, color: VERDICT_COLORS.friendly },
  caution: { icon: ScanSearch, color: VERDICT_COLORS.caution },
  avoid: { icon: Hourglass, color: VERDICT_COLORS.avoid },
  none: { icon: CircleQuestionMark, color: 'accent' },
};

export const RISK_COLORS = { low: 'friendly', medium: 'caution', high: 'calories' };

export const CATEGORY_ICONS = { hidden_sugar: Candy, additive: FlaskConical };
