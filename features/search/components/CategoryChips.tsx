import type { ReactElement } from 'react';
import type { SearchPage } from '@/repositories/search';
import type { SearchCategory } from '@/repositories/searchResults';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { CATEGORY_APPEARANCE } from '@/shared/constants/categoryAppearance';
import { ITEM_TYPES } from '@/shared/constants/itemAppearance';

const CATEGORIES: SearchCategory[] = [
  ...ITEM_TYPES,
  'page',
  'project',
  'boardElement',
  'record',
  'dayClose',
];

interface CategoryChipsProps {
  countsByCategory: SearchPage['countsByCategory'];
  selectedCategory: SearchCategory | null;
  onSelect(category: SearchCategory | null): void;
}

/** Shows the categories that have a match, and the selected one even when it has none. */
export function CategoryChips({
  countsByCategory,
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactElement | null {
  const categories = CATEGORIES.filter(
    (category) => category in countsByCategory || category === selectedCategory,
  );
  if (categories.length === 0) return null;
  return (
    <ChipRow>
      <Chip
        role="radio"
        label="All"
        count={Object.values(countsByCategory).reduce((sum, count) => sum + count, 0)}
        isSelected={selectedCategory === null}
        onPress={() => onSelect(null)}
      />
      {categories.map((category) => (
        <Chip
          key={category}
          role="radio"
          label={CATEGORY_APPEARANCE[category].pluralLabel}
          count={countsByCategory[category] ?? 0}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipRow>
  );
}
