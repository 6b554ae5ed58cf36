import type { GroupReport } from '@ambo/core/reports/report';
import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberName } from '@/hooks/chat/useMemberName';
import { useResolveReport } from '@/hooks/reports/useGroupReports';
import { DeleteMessageSheet } from '../chat/DeleteMessageSheet';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

export function ReportCard({ groupId, report }: { groupId: string; report: GroupReport }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { name } = useMemberName(groupId, report.reportedUserId);
  const { mutate: resolveReport, isPending, variables: resolution } = useResolveReport(groupId, report);
  const [isConfirming, setIsConfirming] = useState(false);
  const isMessage = report.kind === 'message';

  return (
    <Card className="mb-3 gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar seed={report.reportedUserId ?? name} name={name} />
        <View className="flex-1">
          <Text variant="bodyStrong">{t(`reports.list.${report.kind}`, { name })}</Text>
          <Text variant="caption" color="textMuted">
            {format(report.createdAt, 'MMM d, h:mm aaa')}
          </Text>
        </View>
      </View>
      <View className="flex-row">
        <Chip icon={Flag} label={t(`reports.reasons.${report.reason}`)} />
      </View>
      {isMessage && (
        <View className="rounded-tile bg-surface-muted px-3 py-2.5">
          <Text color={report.text ? 'text' : 'textMuted'}>{report.text || t('reports.list.noText')}</Text>
        </View>
      )}
      {report.note ? (
        <Text variant="secondary" color="textMuted">
          {t('reports.list.note', { note: report.note })}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('reports.list.dismiss')}
          variant="secondary"
          size="small"
          isLoading={isPending && resolution === 'dismiss'}
          onPress={() => resolveReport('dismiss')}
          className="grow"
        />
        <Button
          label={t(isMessage ? 'reports.list.deleteMessage' : 'reports.list.manageMembers')}
          variant={isMessage ? 'danger' : 'primary'}
          size="small"
          isLoading={isPending && resolution === 'deleteMessage'}
          onPress={() => (isMessage ? setIsConfirming(true) : router.dismissTo(`/group/${groupId}/manage`))}
          className="grow"
        />
      </View>
      {isConfirming && (
        <DeleteMessageSheet
          onConfirm={() => resolveReport('deleteMessage')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
