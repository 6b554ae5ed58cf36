import { onboardingFormSchema } from '@ambo/core/account/callables';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetAppearance } from '@/hooks/account/useAppearance';
import { useCreateProfile } from '@/hooks/account/useCreateProfile';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useAppState } from '@/hooks/app/useRuntime';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { usePushTokenSync } from '@/hooks/push/usePushTokenSync';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { GradientHeader } from '../ui/GradientHeader';
import { Screen, ScreenBody } from '../ui/Screen';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { DisplayNameField } from './DisplayNameField';
import { LegalLinks } from './LegalLinks';

const CONFIRMATIONS = ['isAgeConfirmed', 'hasConsented'] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const createProfile = useCreateProfile();
  const signOut = useSignOut();
  const setAppearance = useSetAppearance();
  const textSize = useAppState((state) => state.appearance.textSize);
  const { control, handleSubmit } = useSchemaForm(onboardingFormSchema, {
    displayName: '',
    isAgeConfirmed: false,
    hasConsented: false,
  });
  // The phone must stop getting the previous account's pushes before this one has a profile.
  usePushTokenSync();
  const submit = handleSubmit((form) => createProfile.mutate(form));

  return (
    <Screen>
      <GradientHeader className="px-5 pb-5">
        <Text role="heading" variant="title" color="onDark" maxScale={1.3} className="pt-4">
          {t('onboarding.title')}
        </Text>
      </GradientHeader>
      <ScreenBody>
        <DisplayNameField control={control} name="displayName" />
        <Card>
          <SwitchRow
            icon={ALargeSmall}
            title={t('onboarding.largerText')}
            isOn={textSize !== 'default'}
            onChange={(isOn) => setAppearance({ textSize: isOn ? 'larger' : 'default' })}
          />
        </Card>
        <View className="gap-1">
          {CONFIRMATIONS.map((name) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field, fieldState }) => (
                <Checkbox
                  label={t(`onboarding.${name}`)}
                  isChecked={field.value}
                  onChange={field.onChange}
                  errorKey={fieldState.error?.message}
                />
              )}
            />
          ))}
          <LegalLinks />
        </View>
        <View className="mt-auto gap-1">
          <Button
            label={t('onboarding.begin')}
            isLoading={createProfile.isPending}
            onPress={() => void submit()}
          />
          <Button
            label={t('onboarding.switchAccount')}
            variant="link"
            size="small"
            isLoading={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}
