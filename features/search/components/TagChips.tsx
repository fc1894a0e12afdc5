import { useState, type ReactElement } from 'react';
import { useTagsInUse } from '@/features/items/hooks/useTagsInUse';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from './ChipGroup';

const TAG_PAGE_SIZE = 24;

interface TagChipsProps {
  selectedTag?: string | null;
  onSelect(tag: string | null): void;
}

export function TagChips({ selectedTag, onSelect }: TagChipsProps): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(TAG_PAGE_SIZE);
  const tags = useTagsInUse();
  if (tags.length === 0) return null;
  return (
    <ChipGroup label="Tags">
      {tags.slice(0, visibleCount).map((tag) => (
        <Chip
          key={tag}
          role="checkbox"
          label={`#${tag}`}
          isSelected={tag === selectedTag}
          onPress={() => onSelect(tag === selectedTag ? null : tag)}
        />
      ))}
      {tags.length > visibleCount && (
        <Chip
          label="More tags"
          icon="more-horizontal"
          onPress={() => setVisibleCount(visibleCount + TAG_PAGE_SIZE)}
        />
      )}
    </ChipGroup>
  );
}
