import { showSnapshot } from './ios/showSnapshot';

export const homeScreen = { show: (snapshot) => showSnapshot(snapshot) };
