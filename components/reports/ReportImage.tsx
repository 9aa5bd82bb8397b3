import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ReportFile } from '@/domain/reports/report';
import { useReportFileUri } from '@/hooks/useReports';

/** Fills its parent. The image is not cached on disk, so a deleted photo leaves no copy. */
export function ReportImage({ file, ...props }: { file: ReportFile } & ImageProps): ReactElement {
  const uri = useReportFileUri(file.name);
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
