import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import type { ReportSummary } from '@/domain/reports/report';
import { useCurrentTimeMs } from '@/hooks/useCurrentTimeMs';
import { useIsTablet } from '@/hooks/useDevice';
import { useDeleteReport } from '@/hooks/useReportActions';

import { ReportCard } from './ReportCard';

interface ReportListProps {
  reports: ReportSummary[];
  onOpen(reportId: string): void;
}

interface ReportSection {
  key: ReportSummary['status'];
  /** Rows of cards, because a section list has no columns of its own. */
  data: ReportSummary[][];
}

function createSections(reports: ReportSummary[], columnCount: number): ReportSection[] {
  const sections = (['draft', 'sent'] as const).map((key) => {
    const sectionReports = reports.filter(({ status }) => status === key);
    const data = Array.from(
      { length: Math.ceil(sectionReports.length / columnCount) },
      (_, rowIndex) => sectionReports.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    );
    return { key, data };
  });
  return sections.filter(({ data }) => data.length > 0);
}

export function ReportList({ reports, onOpen }: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const isTablet = useIsTablet();
  const deleteReport = useDeleteReport();
  return (
    <SectionList<ReportSummary[], ReportSection>
      sections={createSections(reports, isTablet ? 2 : 1)}
      keyExtractor={([firstReport]) => firstReport.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ paddingHorizontal: 10, paddingVertical: 4 }}
      renderSectionHeader={({ section }) => (
        <Section title={t(`reports.sections.${section.key}`)} className="px-1.5 pb-1 pt-3" />
      )}
      renderItem={({ item: rowReports }) => (
        <View className="flex-row">
          {rowReports.map((report) => (
            <View key={report.id} className={`p-1.5 ${isTablet ? 'w-1/2' : 'w-full'}`}>
              <ReportCard
                report={report}
                nowMs={nowMs}
                onOpen={() => onOpen(report.id)}
                onDelete={() => deleteReport(report)}
              />
            </View>
          ))}
        </View>
      )}
    />
  );
}
