import { formatCount } from '@dayleaf/core';
import { formatRecordValue, sumFieldValues } from '@dayleaf/core/records';
import type { RecordField } from '../../sync/entities/notebook';
import { describeTrend, escapeMarkdown, formatBulletList, formatSection } from '../markdown';
import type { Report } from '../report';

function describeFieldTotal(field: RecordField, report: Report): string {
  const { current, previous, previousLabel, locale } = report;
  const fieldRecords = current.records.filter(({ values }) => typeof values[field.id] === 'number');
  const previousTotal = sumFieldValues(previous.records, field.id);
  const formatTotal = (value: number): string =>
    escapeMarkdown(formatRecordValue(field, value, locale));
  const previousText = formatTotal(previousTotal);
  const name = escapeMarkdown(field.name);
  if (fieldRecords.length === 0)
    return previousTotal === 0
      ? ''
      : `${name}: nothing recorded, after ${previousText} ${previousLabel}.`;

  const total = sumFieldValues(fieldRecords, field.id);
  const dayCount = new Set(fieldRecords.map(({ date }) => date)).size;
  const trend =
    previousTotal === 0
      ? ''
      : `, ${describeTrend(total, previousTotal, previousText, previousLabel)}`;
  return `${name}: **${formatTotal(total)}** over ${formatCount(dayCount, 'day')}${trend}.`;
}

export function writeRecordsSection(report: Report): string {
  const lines = report.recordFields
    .filter(({ kind }) => kind !== 'text')
    .map((field) => describeFieldTotal(field, report))
    .filter(Boolean);
  return formatSection('Record book', [formatBulletList(lines, String, Infinity)]);
}
