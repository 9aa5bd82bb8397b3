import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LiveText } from '@/components/ui/LiveText';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

import { GUIDE_TOPICS, GuideIllustration } from './GuideIllustration';

interface ArGuideProps {
  onBack(): void;
  onFinish(): void;
}

function PageIndicator({ pageIndex }: { pageIndex: number }): ReactElement {
  const { t } = useTranslation();
  const counts = { pageNumber: pageIndex + 1, pageCount: GUIDE_TOPICS.length };
  return (
    <View
      accessible
      role="img"
      aria-label={t('ar.guide.progress', counts)}
      className="flex-row justify-center gap-2"
    >
      {GUIDE_TOPICS.map((topic, index) => (
        <View
          key={topic}
          className={`h-2 rounded-full ${index === pageIndex ? 'w-6 bg-primary' : 'w-2 bg-border'}`}
        />
      ))}
    </View>
  );
}

export function ArGuide({ onBack, onFinish }: ArGuideProps): ReactElement {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const topic = GUIDE_TOPICS[pageIndex];
  const isFirstPage = pageIndex === 0;
  const isLastPage = pageIndex === GUIDE_TOPICS.length - 1;

  return (
    <Screen title={t('ar.guide.title')} onBack={onBack}>
      <ScreenBody>
        <View className="grow justify-center gap-5">
          <GuideIllustration topic={topic} />
          <PageIndicator pageIndex={pageIndex} />
          <View className="min-h-32 gap-2">
            <LiveText role="heading" variant="title" className="text-center">
              {t(`ar.guide.${topic}.title`)}
            </LiveText>
            <Text color="text-muted" className="text-center">
              {t(`ar.guide.${topic}.message`)}
            </Text>
          </View>
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={isFirstPage ? t('ar.guide.skip') : t('ar.guide.previous')}
          variant="secondary"
          onPress={isFirstPage ? onFinish : () => setPageIndex(pageIndex - 1)}
          className="flex-1"
        />
        <Button
          label={isLastPage ? t('common.done') : t('ar.guide.next')}
          onPress={isLastPage ? onFinish : () => setPageIndex(pageIndex + 1)}
          className="flex-1"
        />
      </ScreenFooter>
    </Screen>
  );
}
