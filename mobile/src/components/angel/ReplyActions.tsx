import type { ReplyContent } from '@ambo/core/angel/message';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showToast } from '@/services/device/toast';
import { IconButton } from '../ui/IconButton';
import { ReportReplySheet } from './ReportReplySheet';

export function ReplyActions({ questionId, reply }: { questionId: string; reply: ReplyContent }): ReactNode {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const sources = [
    ...reply.scripture,
    ...reply.catechism.map((paragraphs) => t('learn.catechism', { paragraphs })),
  ];
  const { mutate: copyReply } = useMutation({
    mutationFn: () => setStringAsync(`${reply.text}\n\n${sources.join('; ')}`.trim()),
    onSuccess: () => showToast(t('common.copied')),
  });
  return (
    <View className="-my-2.5 flex-row">
      <IconButton
        icon={Copy}
        label={t('angel.copyReply')}
        color="textMuted"
        size={18}
        onPress={() => copyReply()}
      />
      <IconButton
        icon={Flag}
        label={t('angel.report.title')}
        color="textMuted"
        size={18}
        onPress={() => setIsReporting(true)}
      />
      {isReporting && <ReportReplySheet questionId={questionId} onClose={() => setIsReporting(false)} />}
    </View>
  );
}
