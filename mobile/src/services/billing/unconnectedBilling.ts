import type { Billing } from './billing';

export const unconnectedBilling: Billing = {};
