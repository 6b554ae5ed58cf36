import { type GroupType, groupTypeSchema } from '@ambo/core/groups/group';
import { selectionAsync } from 'expo-haptics';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { GROUP_TYPE_ICONS } from './GroupAvatar';

interface GroupTypePickerProps {
  selectedType: GroupType;
  onSelect: (type: GroupType) => void;
}

export function GroupTypePicker({ selectedType, onSelect }: GroupTypePickerProps): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsLayoutCramped();
  return (
    <View className="mb-1.5 gap-1.5">
      <Text variant="secondaryStrong">{t('groups.form.type')}</Text>
      <View role="radiogroup" aria-label={t('groups.form.type')} className="flex-row flex-wrap gap-2">
        {groupTypeSchema.options.map((type) => {
          const isSelected = type === selectedType;
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                void selectionAsync();
                onSelect(type);
              }}
              className={`grow items-center gap-1 rounded-tile border-[1.5px] px-1 py-2.5 ${isCramped ? 'basis-2/5' : 'basis-[30%]'} ${isSelected ? 'border-accent bg-accent-muted' : 'border-border bg-surface'}`}
            >
              <Icon icon={GROUP_TYPE_ICONS[type]} color={isSelected ? 'accentText' : 'textMuted'} size={24} />
              <Text variant="captionStrong" color={isSelected ? 'accentText' : 'text'}>
                {t(`groups.types.${type}`)}
              </Text>
              {isSelected && (
                <View className="absolute right-1.5 top-1.5">
                  <Icon icon={CircleCheck} color="accentText" size={16} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
