/** A seeded login's `id` is also its uid. */
export const TEST_LOGINS = [
  { id: 'newcomer', label: 'New user' },
  { id: 'learner', label: 'Learner part-way through' },
  { id: 'plus', label: 'Plus user' },
  { id: 'leader', label: 'Group leader' },
] as const;

export type TestLogin = (typeof TEST_LOGINS)[number];
