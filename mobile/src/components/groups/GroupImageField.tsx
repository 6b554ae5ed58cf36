import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MediaFile } from '@/services/media/mediaStore';
import { pickImage } from '@/services/media/pickImage';
import { Button } from '../ui/Button';
import { GroupAvatar } from './GroupAvatar';

interface GroupImageFieldProps {
  /** The group as it would be saved. */
  group: ComponentProps<typeof GroupAvatar>['group'];
  /** Receives `null` when the image is removed. */
  onChange: (image: MediaFile | null) => void;
}

export function GroupImageField({ group, onChange }: GroupImageFieldProps): ReactNode {
  const { t } = useTranslation();
  const picker = useMutation({
    mutationFn: pickImage,
    onSuccess: (image) => {
      if (image) onChange(image);
    },
  });

  return (
    <View className="items-center gap-1">
      <GroupAvatar group={group} size={88} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          label={t(group.imageUrl ? 'groups.form.changeImage' : 'groups.form.addImage')}
          icon={ImagePlus}
          variant="link"
          size="small"
          isLoading={picker.isPending}
          onPress={() => picker.mutate()}
        />
        {group.imageUrl !== null && (
          <Button
            label={t('groups.form.removeImage')}
            variant="link"
            size="small"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}
