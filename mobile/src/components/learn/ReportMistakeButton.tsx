import { mistakeReasonSchema } from '@ambo/core/learn/callables';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/app/useSession';
import { reportMistake } from '@/services/learn/reportMistake';
import { ReportSheet } from '../reports/ReportSheet';
import { IconButton } from '../ui/IconButton';

/** `contentId` is the id of a card or of a question. */
export function ReportMistakeButton({ contentId }: { contentId: string }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('learn.mistake.title');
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
          reasons={mistakeReasonSchema.options.map((value) => ({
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
