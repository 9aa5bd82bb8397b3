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
          <View className="min-h-44 gap-2">
            <Text variant="mono" color="heading" className="text-center">
              {t('ar.guide.progress', {
                pageNumber: pageIndex + 1,
                pageCount: GUIDE_TOPICS.length,
              })}
            </Text>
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
