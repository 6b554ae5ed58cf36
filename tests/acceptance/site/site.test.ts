import { getFunctionUrl } from '../../../dev/backendAddress';
import { createDevSiteSettings } from '../../../dev/functions/devSiteSettings';
import { renderDocument } from '../../../functions/src/site/layout';
import { renderTermsPage } from '../../../functions/src/site/termsPage';
import { backendAddress, writeDocument } from '../../support/database';
import { writeGroup } from '../../support/groups';

function fetchPath(path) {
  return fetch(`${getFunctionUrl(backendAddress, 'site')}${path}`);
}

test.each([
  ['/join/K7QM2XWD', 'ambo://join/K7QM2XWD'],
  ['/join/k7qm-2xwd/?utm_source=bulletin', 'ambo://join/K7QM2XWD'],
  ['/friend/K7QM2XWD', 'ambo://friend/K7QM2XWD'],
])('%s shows the code, opens the app and links to both stores', async (path, appLink) => {
  const page = await (await fetchPath(path)).text();

  expect(page).toContain('K7QM 2XWD');
  expect(page).toContain(`href="${appLink}"`);
  expect(page).toContain('https://apps.apple.com/app/id0000000000');
  expect(page).toContain('https://play.google.com/store/apps/details?id=app.ambo.dev');
});

test('the invite page is the same whether or not its group exists', async () => {
  const pageBefore = await (await fetchPath('/join/SXTE2345')).text();
  await writeDocument('inviteCodes/SXTE2345', { groupId: await writeGroup('site-leader') });

  expect(await (await fetchPath('/join/SXTE2345')).text()).toBe(pageBefore);
});

test.each(['/join/SHORT', '/join/%3Cb%3Ebold', '/missing'])(
  '%s is not found, and is not echoed',
  async (path) => {
    const response = await fetchPath(path);

    expect(response.status).toBe(404);
    expect(await response.text()).not.toMatch(/SHORT|bold|missing/);
  },
);

test.each([
  ['/', 'Grow in faith, together'],
  ['/terms', 'Terms of use'],
  ['/privacy/', 'Privacy policy'],
  ['/delete-account', 'Delete your account'],
])('%s is titled "%s" and gives the contact address', async (path, title) => {
  const page = await (await fetchPath(path)).text();

  expect(page).toContain(`<h1>${title}</h1>`);
  expect(page).toContain('mailto:help@ambo.example');
});

test('a setting that holds markup is escaped', () => {
  const site = { ...createDevSiteSettings(backendAddress).getDetails(), operatorName: 'Peter & <Paul>' };

  expect(renderDocument(renderTermsPage(site), site)).toContain('Peter &amp; &lt;Paul&gt; provides Ambo');
});

test('the Apple association file claims only the invite paths', async () => {
  const response = await fetchPath('/.well-known/apple-app-site-association');

  expect(response.headers.get('content-type')).toContain('application/json');
  expect(await response.json()).toEqual({
    applinks: {
      details: [
        { appIDs: ['DEVTEAM000.app.ambo.dev'], components: [{ '/': '/join/*' }, { '/': '/friend/*' }] },
      ],
    },
  });
});

test('the Android asset links name the package and its certificate', async () => {
  expect(await (await fetchPath('/.well-known/assetlinks.json')).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.ambo.dev',
        sha256_cert_fingerprints: ['00:11:22'],
      },
    },
  ]);
});
