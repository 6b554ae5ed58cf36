import { themeSchema } from '@ambo/core/account/preferences';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppearanceScreen } from '@/components/settings/AppearanceScreen';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useUpdatePreferences } from '@/hooks/account/useUpdatePreferences';
import { useUser } from '@/hooks/account/useUser';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export default function ThemeScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const updatePreferences = useUpdatePreferences();
  return (
    <AppearanceScreen title={t('settings.theme.title')} hint={t('settings.theme.hint')}>
      <RadioGroup
        label={t('settings.theme.title')}
        options={themeSchema.options.map((value) => ({
          value,
          label: t(`settings.theme.options.${value}`),
          icon: THEME_ICONS[value],
        }))}
        selectedValue={user.theme}
        onSelect={(theme) => updatePreferences({ theme })}
      />
    </AppearanceScreen>
  );
}
