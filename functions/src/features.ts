import * as account from './account';
import * as angel from './angel';
import * as announcements from './announcements';
import * as billing from './billing';
import * as challenge from './challenge';
import * as chat from './chat';
import * as deletion from './deletion';
import * as events from './events';
import * as friends from './friends';
import * as groups from './groups';
import * as grow from './grow';
import * as learn from './learn';
import * as liturgy from './liturgy';
import * as media from './media';
import * as profile from './profile';
import * as push from './push';
import * as reports from './reports';
import * as signIn from './signIn';
import * as site from './site';
import * as study from './study';
import type { Definition } from './runtime/definitions';

/** Every callable, trigger, job and endpoint. A feature's `index.ts` exports only definitions. */
export const DEFINITIONS: Record<string, Definition> = {
  ...account,
  ...angel,
  ...announcements,
  ...billing,
  ...challenge,
  ...chat,
  ...deletion,
  ...events,
  ...friends,
  ...groups,
  ...grow,
  ...learn,
  ...liturgy,
  ...media,
  ...profile,
  ...push,
  ...reports,
  ...signIn,
  ...site,
  ...study,
};
