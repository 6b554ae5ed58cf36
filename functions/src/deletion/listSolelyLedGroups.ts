import { listSolelyLedGroupsCallable } from '@ambo/core/deletion/callables';
import { defineCallable } from '../runtime/definitions';
import { findSolelyLedGroups } from './userMemberships';

export const listSolelyLedGroups = defineCallable(listSolelyLedGroupsCallable, ({ db, uid }) =>
  findSolelyLedGroups(db, uid),
);
