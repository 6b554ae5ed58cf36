import { getFunctionUrl } from '../../../dev/backendAddress';
import { backendAddress } from '../../support/database';

test.each([
  ['code=4%2Fa+b&state=xyz&id_token=secret&redirect_uri=https://other.example', 'code=4%2Fa+b&state=xyz'],
  ['error=access_denied&state=xyz', 'state=xyz&error=access_denied'],
  ['code=a&code=b&state=%0D%0Ax', 'state=%0D%0Ax'],
])('the redirect function forwards %s to the app as %s', async (query, expectedQuery) => {
  const response = await fetch(`${getFunctionUrl(backendAddress, 'redirectSignIn')}?${query}`, {
    redirect: 'manual',
  });

  expect(response.headers.get('location')).toBe(`ambo://sign-in?${expectedQuery}`);
});
