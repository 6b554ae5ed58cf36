export { exchangeGoogleCode } from './exchangeGoogleCode';
export { redirectSignIn } from './redirectSignIn';
