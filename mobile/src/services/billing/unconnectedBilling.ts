import type { Billing } from './billing';

/** The `Billing` of a build that has no store adapter. */
export const unconnectedBilling: Billing = {
  managementUrl: null,
  getProducts: async () => [],
  purchase: async () => ({ status: 'refused' }),
  restore: async () => null,
  entitlement: async () => null,
};
