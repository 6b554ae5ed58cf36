export type SignInSettings = object;
