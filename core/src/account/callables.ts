import { z } from 'zod/v3';
import { displayNameSchema } from './displayName';
import { appearanceSchema } from './preferences';
import { userSchema } from './user';

export const onboardingFormSchema = z.object({
  displayName: displayNameSchema,
  isAgeConfirmed: z.boolean().refine(Boolean, 'onboarding.ageRequired'),
  hasConsented: z.boolean().refine(Boolean, 'onboarding.consentRequired'),
});
export type OnboardingForm = z.infer<typeof onboardingFormSchema>;

export const createProfileCallable = {
  name: 'createProfile',
  input: onboardingFormSchema.merge(appearanceSchema).strict(),
  output: userSchema,
};
