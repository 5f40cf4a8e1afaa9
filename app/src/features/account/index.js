export { resumeSession, signInWithToken, signOut, useSession } from './session';
