import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewsSection } from '@/components/grow/NewsSection';
import { ShortsSection } from '@/components/grow/ShortsSection';
import { VideosSection } from '@/components/grow/VideosSection';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Text } from '@/components/ui/Text';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';

const SECTIONS = ['news', 'videos', 'shorts'] as const;

export default function GrowScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('news');
  return (
    <Screen>
      <GradientHeader className="gap-3 px-5 pb-3.5">
        <Text role="heading" variant="display" color="onDark" maxScale={MAX_BAR_TEXT_SCALE}>
          {t('common.tabs.grow')}
        </Text>
        <SegmentedTabs
          tabs={SECTIONS.map((key) => ({ key, label: t(`grow.sections.${key}`) }))}
          selectedKey={section}
          onSelect={setSection}
        />
      </GradientHeader>
      {section === 'news' && <NewsSection />}
      {section === 'videos' && <VideosSection />}
      {section === 'shorts' && <ShortsSection />}
    </Screen>
  );
}
