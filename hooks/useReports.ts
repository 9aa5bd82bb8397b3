import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Report, ReportSummary } from '@/domain/reports/report';
import { reportQueryKeys } from '@/stores/reports/reportQueryKeys';

import { useAccountScope } from './useAccountScope';

export function useReports(): UseQueryResult<ReportSummary[]> {
  const { reports } = useAccountScope();
  // The list stays mounted under the editor, where each keystroke would otherwise reload it.
  const subscribed = useIsFocused();
  return useQuery({ queryKey: reportQueryKeys.list, queryFn: reports.listReports, subscribed });
}

/** The stored report, without unsaved changes. The data is null when it does not exist. */
export function useReport(reportId: string): UseQueryResult<Report | null> {
  const { reports } = useAccountScope();
  return useQuery({
    queryKey: reportQueryKeys.detail(reportId),
    queryFn: () => reports.readReport(reportId),
    gcTime: 0,
  });
}

/** The number of photos in the draft `reportId`, or else in the open draft. */
export function usePhotoCount(reportId: string | undefined): number {
  const report = useReports().data?.find(({ id, isOpen }) => (reportId ? id === reportId : isOpen));
  return report?.photoCount ?? 0;
}

export function useRecentRecipients(): string[] {
  const { reports } = useAccountScope();
  const queryKey = reportQueryKeys.recentRecipients;
  return useQuery({ queryKey, queryFn: reports.listRecentRecipients }).data ?? [];
}

/** The size of the account's photos and drawings. */
export function useReportStorageBytes(): number {
  const { reports } = useAccountScope();
  const queryKey = reportQueryKeys.storageBytes;
  return useQuery({ queryKey, queryFn: reports.getStorageBytes }).data ?? 0;
}

export function useReportFileUri(fileName: string): string {
  return useAccountScope().reports.getFileUri(fileName);
}

export function useHasSaveFailed(reportId: string): boolean {
  const { editStore } = useAccountScope().reports;
  return useStore(editStore, (state) => Boolean(state.editsByReportId[reportId]?.saveFailure));
}
