import { countUtf8Bytes, estimateMessageBytes } from '@/domain/reports/messageSize';
import { resolveRecipients } from '@/domain/reports/recipients';
import type { Report } from '@/domain/reports/report';
import type { MessageSize } from '@/domain/reports/sendBlocker';
import { getLocalDate } from '@/domain/reports/zonedTime';
import type { Account } from '@/domain/session/account';

import type { Formatter } from '../format/formatter';
import { i18n } from '../i18n/i18n';
import { buildEmailBody, convertToSingleLine } from './emailBody';
import { buildGeoJson } from './geoJson';

interface ReportEmail {
  recipients: string[];
  subject: string;
  body: string;
  /** In the order in which the body lists them. */
  attachmentNames: string[];
  /** The content of `report.gisFileName`. Null when GIS data is not attached. */
  geoJson: string | null;
  size: MessageSize;
}

/** `Discrepancy: Valve 2 m off record (2027-01-08)`. */
function buildSubject({ category, title, createdAt }: Report, { isDemo }: Account): string {
  const prefix = isDemo ? i18n.t('reports.email.demoSubject') : '';
  const categoryName = i18n.t(`reports.categories.${category}`);
  return convertToSingleLine(`${prefix} ${categoryName}: ${title} (${getLocalDate(createdAt)})`);
}

export function buildEmail(report: Report, account: Account, formatter: Formatter): ReportEmail {
  const body = buildEmailBody(report, account, formatter);
  const geoJson = report.isGisDataAttached ? buildGeoJson(report, account, formatter) : null;
  const files = [...report.measurements, ...report.photos].flatMap(({ file }) => file ?? []);
  if (geoJson) files.push({ name: report.gisFileName, byteCount: countUtf8Bytes(geoJson) });
  const byteCounts = files.map(({ byteCount }) => byteCount);
  return {
    recipients: resolveRecipients(report).addresses,
    subject: buildSubject(report, account),
    body,
    attachmentNames: files.map(({ name }) => name),
    geoJson,
    size: { encodedByteCount: estimateMessageBytes(body, byteCounts), bodyLength: body.length },
  };
}
