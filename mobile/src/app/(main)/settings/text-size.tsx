import { textSizeSchema } from '@ambo/core/account/preferences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppearanceScreen } from '@/components/settings/AppearanceScreen';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useUpdatePreferences } from '@/hooks/account/useUpdatePreferences';
import { useUser } from '@/hooks/account/useUser';

export default function TextSizeScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const updatePreferences = useUpdatePreferences();
  return (
    <AppearanceScreen title={t('settings.textSize.title')} hint={t('settings.textSize.hint')}>
      <RadioGroup
        label={t('settings.textSize.title')}
        options={textSizeSchema.options.map((value) => ({
          value,
          label: t(`settings.textSize.options.${value}`),
        }))}
        selectedValue={user.textSize}
        onSelect={(textSize) => updatePreferences({ textSize })}
      />
    </AppearanceScreen>
  );
}
