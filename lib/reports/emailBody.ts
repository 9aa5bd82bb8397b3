import type { FeatureItem, MeasurementItem, PhotoItem, Report } from '@/domain/reports/report';
import { formatZonedTime } from '@/domain/reports/zonedTime';
import type { Account } from '@/domain/session/account';

import type { Formatter } from '../format/formatter';
import type { LabeledValue } from '../format/labeledValue';
import { i18n } from '../i18n/i18n';
import { describeMeasurementItem, listLocationRows, listPhotoRows } from './describeItems';

const INDENT = '    ';
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** Replaces line breaks and control characters, which would end a header or cut the text short. */
export function convertToSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Indents every line after the first, so that a value cannot pass for a part of the layout. */
function indentText(text: string, indent: string): string {
  const lines = text.split(LINE_BREAK).map((line) => line.replace(/\p{Cc}/gu, ' '));
  return lines.join(`\n${indent}`);
}

function formatRows(rows: LabeledValue[], indent: string): string {
  const lines = rows.map(
    ({ label, value }) =>
      `${indent}${convertToSingleLine(label)}: ${indentText(value, indent + INDENT)}`,
  );
  return lines.join('\n');
}

function formatEntry(label: string, name: string, rows: LabeledValue[]): string {
  return `${label}: ${convertToSingleLine(name)}\n${formatRows(rows, INDENT)}`;
}

function formatFeature(feature: FeatureItem, number: number, formatter: Formatter): string {
  const entry = formatEntry(i18n.t('reports.email.asset', { number }), feature.title, [
    { label: i18n.t('reports.email.layer'), value: feature.layerName },
    { label: i18n.t('reports.email.objectId'), value: String(feature.objectId) },
    ...listLocationRows(feature, formatter),
  ]);
  if (feature.attributes.length === 0) return entry;
  const noValue = i18n.t('reports.email.noValue');
  const rows = feature.attributes.map(({ label, value }) => ({ label, value: value ?? noValue }));
  const heading = INDENT + i18n.t('reports.email.attributes');
  return [entry, heading, formatRows(rows, INDENT + INDENT)].join('\n');
}

function formatMeasurement(item: MeasurementItem, number: number, formatter: Formatter): string {
  const { title, summary, rows } = describeMeasurementItem(item, formatter);
  return formatEntry(i18n.t('reports.email.measurement', { number }), title, [
    { label: i18n.t('reports.email.result'), value: summary },
    ...rows,
    ...(item.file ? [{ label: i18n.t('reports.email.drawing'), value: item.file.name }] : []),
  ]);
}

function formatPhoto(photo: PhotoItem, number: number, formatter: Formatter): string {
  const label = i18n.t('reports.email.photo', { number });
  return formatEntry(label, photo.file.name, listPhotoRows(photo, formatter));
}

function formatSummary(report: Report, account: Account): string {
  const category = i18n.t(`reports.categories.${report.category}`);
  const rows = [
    { label: i18n.t('reports.email.category'), value: category },
    { label: i18n.t('reports.email.date'), value: formatZonedTime(report.createdAt) },
    { label: i18n.t('reports.email.reporter'), value: account.username },
  ];
  return formatRows(rows, '');
}

/** Lays the report out as plain text for a reader who has never seen the app. */
export function buildEmailBody(report: Report, account: Account, formatter: Formatter): string {
  function listSection<Item>(
    name: 'assets' | 'measurements' | 'photos',
    items: Item[],
    formatItem: (item: Item, number: number, formatter: Formatter) => string,
  ): string[] {
    if (items.length === 0) return [];
    const entries = items.map((item, index) => formatItem(item, index + 1, formatter));
    return [i18n.t(`reports.email.${name}`, { total: items.length }), ...entries];
  }

  const notes = report.notes.trim();
  const gisNote = i18n.t('reports.email.gisFile', { fileName: report.gisFileName });
  const paragraphs = [
    account.isDemo ? i18n.t('reports.email.demoNotice') : [],
    convertToSingleLine(report.title),
    formatSummary(report, account),
    notes ? [i18n.t('reports.email.notes'), indentText(notes, '')] : [],
    listSection('measurements', report.measurements, formatMeasurement),
    listSection('assets', report.features, formatFeature),
    listSection('photos', report.photos, formatPhoto),
    report.isGisDataAttached ? [i18n.t('reports.email.gisData'), gisNote] : [],
    i18n.t('reports.email.about'),
    i18n.t('reports.email.aboutCoordinates'),
    i18n.t('reports.email.aboutAssets'),
    i18n.t('reports.email.signature'),
  ];
  return `${paragraphs.flat().join('\n\n')}\n`;
}
