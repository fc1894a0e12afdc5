import { formatCount } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { useProjectSummary } from '@/features/projects/hooks/useProjectQueries';
import { ShareButton } from '@/features/sharing/components/ShareButton';
import type { Project } from '@/shared/api/generated';
import { StackHeader } from '@/shared/components/Header';
import { IconButton } from '@/shared/components/IconButton';

interface ProjectHeaderProps {
  project: Project;
  onOpenMenu(): void;
}

export function ProjectHeader({ project, onOpenMenu }: ProjectHeaderProps): ReactElement {
  const summary = useProjectSummary(project.id);
  const details = [
    project.archivedAt !== null && 'Archived',
    project.isPublic ? 'Public' : 'Private',
    project.pendingTransferTo !== null && 'Transfer pending',
    summary && formatCount(summary.openCount + summary.doneCount, 'to-do'),
  ];
  return (
    <StackHeader
      title={project.title}
      subtitle={details.filter(Boolean).join(' · ')}
      actions={
        <>
          <ShareButton project={project} />
          <IconButton icon="more-horizontal" label="Project options" onPress={onOpenMenu} />
        </>
      }
    />
  );
}
