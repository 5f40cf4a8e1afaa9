export { offerToEndFast } from './actions';
export { useLoweredTarget } from './hooks/useLoweredTarget';
