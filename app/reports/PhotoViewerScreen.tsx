import type { ReactElement } from 'react';

import { PhotoViewer } from '@/components/reports/PhotoViewer';
import { ReportLoader } from '@/components/reports/ReportLoader';

import type { StackScreenProps } from '../navigation/routes';

export function PhotoViewerScreen({
  navigation,
  route,
}: StackScreenProps<'PhotoViewer'>): ReactElement {
  const { reportId, photoId } = route.params;
  return (
    <ReportLoader reportId={reportId} onBack={navigation.goBack}>
      {({ photos }) => (
        <PhotoViewer photos={photos} initialPhotoId={photoId} onBack={navigation.goBack} />
      )}
    </ReportLoader>
  );
}
