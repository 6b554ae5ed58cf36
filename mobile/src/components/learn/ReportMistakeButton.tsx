import { mistakeReasonSchema } from '@ambo/core/learn/callables';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/app/useSession';
import { reportMistake } from '@/services/learn/reportMistake';
import { ReportSheet } from '../reports/ReportSheet';
import { IconButton } from '../ui/IconButton';

interface ReportMistakeButtonProps {
  contentId: string;
  kind: 'card' | 'question';
}

export function ReportMistakeButton({ contentId, kind }: ReportMistakeButtonProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('learn.mistake.title');
  const reasons = mistakeReasonSchema.options.filter((reason) => kind === 'question' || reason !== 'answer');
  return (
    <>
      <IconButton
        icon={Flag}
        label={title}
        color="textMuted"
        size={20}
        className="-my-2.5 -mr-3"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReportSheet
          title={title}
          message={t('learn.mistake.message')}
          reasons={reasons.map((value) => ({
            value,
            label: t(`learn.mistake.reasons.${value}`),
          }))}
          onSubmit={(report) => reportMistake(session, { contentId, ...report })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
