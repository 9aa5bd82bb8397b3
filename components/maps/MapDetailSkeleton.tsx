import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useIsTablet } from '@/hooks/useDevice';

const BUTTON_CLASS = 'h-14 grow rounded-control bg-secondary';

export function MapDetailSkeleton(): ReactElement {
  const isTablet = useIsTablet();
  const actions = (
    <>
      {isTablet && (
        <Card>
          <View className="h-72 rounded-control bg-background" />
        </Card>
      )}
      <View className="flex-row gap-3">
        <View className={BUTTON_CLASS} />
        <View className={BUTTON_CLASS} />
      </View>
      <View className={BUTTON_CLASS} />
    </>
  );
  const layers = (
    <>
      <View className="h-4 w-20 rounded-full bg-secondary" />
      <SkeletonCards cardCount={5} leadingClass="my-8 h-8 w-8" />
    </>
  );
  return <Columns first={actions} second={layers} />;
}
