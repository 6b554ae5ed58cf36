import type { Scene } from '../scene';

const PATHS_BY_NAME = {
  invite: '/join/K7QM2XWD',
  terms: '/terms',
  privacy: '/privacy',
  deletion: '/delete-account',
};

export const scenes: Scene[] = [
  {
    name: 'site',
    run: async ({ capture, context, page }) => {
      for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
        await page.goto(`${context.services.site.getDetails().siteUrl}${path}`);
        await capture(name);
      }
    },
  },
];
