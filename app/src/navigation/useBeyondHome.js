import * as beyondHome from './beyondHome';

export const useBeyondHome = () => beyondHome;
