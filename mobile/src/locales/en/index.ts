import angel from './angel.json';
import announcements from './announcements.json';
import billing from './billing.json';
import challenge from './challenge.json';
import chat from './chat.json';
import common from './common.json';
import deletion from './deletion.json';
import errors from './errors.json';
import events from './events.json';
import friends from './friends.json';
import groups from './groups.json';
import grow from './grow.json';
import learn from './learn.json';
import lesson from './lesson.json';
import onboarding from './onboarding.json';
import profile from './profile.json';
import push from './push.json';
import quiz from './quiz.json';
import reports from './reports.json';
import settings from './settings.json';
import study from './study.json';

export const en = {
  angel,
  announcements,
  billing,
  challenge,
  chat,
  common,
  deletion,
  errors,
  events,
  friends,
  groups,
  grow,
  learn,
  lesson,
  onboarding,
  profile,
  push,
  quiz,
  reports,
  settings,
  study,
};
