import { type AuthCredential, GoogleAuthProvider } from 'firebase/auth';

/** An unsigned Google credential, which only the Auth emulator accepts. */
export function createTestCredential(loginId: string): AuthCredential {
  return GoogleAuthProvider.credential(JSON.stringify({ sub: loginId, email: `${loginId}@ambo.example` }));
}
