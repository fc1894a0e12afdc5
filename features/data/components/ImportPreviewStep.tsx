import { formatCount } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ImportedItem } from '@/services/import/types';
import { Button } from '@/shared/components/Button';
import { CategoryIcon } from '@/shared/components/CategoryIcon';
import { ListRow } from '@/shared/components/ListRow';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { StatisticRow } from '@/shared/components/StatisticRow';
import { Text } from '@/shared/components/Text';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { groupBy } from '@/shared/utils/collections';
import { formatNumber } from '@/shared/utils/formatNumber';
import type { ImportPreview } from '../hooks/useImport';
import { IMPORT_SOURCES, listExamples } from '../utils/wording';
import { StepActions, StepBanner } from './StepLayout';

const MAX_LISTED_PROJECT_COUNT = 30;

interface ImportPreviewStepProps {
  preview: ImportPreview;
  onImport(): void;
  onChooseFile(): void;
}

function ItemTypeRows({ items }: { items: ImportedItem[] }): ReactElement {
  return (
    <>
      {Array.from(
        groupBy(items, (item) => item.type),
        ([type, typeItems]) => (
          <ListRow
            key={type}
            leading={<CategoryIcon category={type} />}
            title={ITEM_TYPE_APPEARANCE[type].pluralLabel}
            subtitle={listExamples(
              typeItems.map(({ title }) => title),
              3,
            )}
            value={formatNumber(typeItems.length)}
          />
        ),
      )}
    </>
  );
}

export function ImportPreviewStep({
  preview,
  onImport,
  onChooseFile,
}: ImportPreviewStepProps): ReactElement {
  const {
    fileName,
    importedCount,
    content: { format, projects, items, warnings },
  } = preview;
  const newCount = items.length - importedCount;
  const isAlreadyImported = importedCount > 0 && newCount === 0;
  const unlistedProjectCount = projects.length - MAX_LISTED_PROJECT_COUNT;

  return (
    <>
      <ScrollView tabIndex={0}>
        <View style={styles.heading}>
          <Text variant="overline" color="accent">
            {IMPORT_SOURCES[format].name} file
          </Text>
          <Text variant="subheading" numberOfLines={2} style={styles.fileName}>
            {fileName}
          </Text>
          <StatisticRow
            statistics={[
              {
                label: 'Items',
                value: formatNumber(items.length),
                icon: 'check-circle',
                color: 'info',
              },
              {
                label: 'Projects',
                value: formatNumber(projects.length),
                icon: 'briefcase',
                color: 'accent',
              },
              {
                label: 'Adjustments',
                value: formatNumber(warnings.length),
                icon: 'sliders',
                color: 'warning',
              },
            ]}
          />
        </View>
        {importedCount > 0 && (
          <StepBanner
            tone="accent"
            icon="check"
            message={
              isAlreadyImported
                ? 'Everything in this file is already in your notebook, or in its Trash.'
                : `${formatCount(importedCount, 'item')} from an earlier import won't be added again.`
            }
          />
        )}
        <ItemTypeRows items={items} />
        {projects.length > 0 && <SectionLabel label="Projects and their columns" />}
        {projects.slice(0, MAX_LISTED_PROJECT_COUNT).map(({ id, title, columns }) => (
          <ListRow
            key={id}
            leading={<CategoryIcon category="project" />}
            title={title}
            subtitle={listExamples(
              columns.map(({ name }) => name),
              6,
            )}
          />
        ))}
        {unlistedProjectCount > 0 && (
          <ListRow
            icon="more-horizontal"
            title={formatCount(unlistedProjectCount, 'more project')}
          />
        )}
      </ScrollView>
      <StepActions>
        {!isAlreadyImported && (
          <Button
            label={newCount > 0 ? `Import ${formatCount(newCount, 'item')}` : 'Import'}
            size="large"
            onPress={onImport}
          />
        )}
        <Button
          label="Choose another file"
          variant={isAlreadyImported ? 'tinted' : 'plain'}
          onPress={onChooseFile}
        />
      </StepActions>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingVertical: Spacing.md },
  fileName: { marginBottom: Spacing.md },
});
