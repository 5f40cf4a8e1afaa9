import { PackScreen } from './screens/PackScreen';

export const packagedRoutes = { Pack: () => PackScreen };
