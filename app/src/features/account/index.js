export { AccountSection } from './components/AccountSection';
export { SessionNotice } from './components/SessionNotice';
export { accountCopy } from './copy';
export { accountRoutes, restoringRoutes, signInRoutes } from './routes';
export {
  restoreSession,
  signInWithToken,
  signOut,
  useSession,
  watchSessionExpiry,
  wipeDeletedAccount,
} from './session';
