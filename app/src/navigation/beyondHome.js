// All that Home can be drawn without. On the web it is a file of its own, over half of the app.
import { SheetFrame } from '../shared/components/SheetFrame';

export { OTHER_TABS, ROUTES_BY_STAGE } from './routes';

export const drawSheetFrame = (props) => <SheetFrame {...props} />;
