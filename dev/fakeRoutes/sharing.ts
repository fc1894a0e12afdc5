// Unlike the server, these routes serve no drawings, and trashing a project revokes nothing.
import { createId, getChecklistProgress, type FieldValues } from '@dayleaf/core';
import { createPublicSheets } from '@dayleaf/core/sharing';
import type { Entity, EntityType } from '@/shared/api/entities';
import type {
  GetPublicationData,
  GetPublicBoardData,
  Project,
  Publication,
  PublicBoard,
  PublishProjectData,
  UnpublishProjectData,
} from '@/shared/api/generated';
import { authenticateRequest, FakeHttpError, type FakeAccount, type FakeRoute } from './fakeState';
import { applyFakeMutation } from './sync';

export function listFakeEntities<Type extends EntityType>(
  account: FakeAccount,
  entityType: Type,
): Entity<Type>[] {
  return [...account.entities.values()]
    .filter((stored) => stored.entityType === entityType && stored.fields)
    .map(({ entityId, fields }) => ({ ...fields, id: entityId }) as Entity<Type>);
}

export function getFakeProject(account: FakeAccount, projectId: string | undefined): Project {
  const project = listFakeEntities(account, 'project').find(({ id }) => id === projectId);
  if (!project) throw new FakeHttpError(404);
  return project;
}

/** Writes on the server's own authority. A null `changedFields` purges the entity. */
export function applyFakeServerChange(
  account: FakeAccount,
  entityType: EntityType,
  entityId: string,
  changedFields: FieldValues | null,
): void {
  applyFakeMutation(account, {
    entityType,
    entityId,
    operation: changedFields ? 'upsert' : 'purge',
    changedFields: { ...changedFields },
    deviceId: 'server',
    baseRevision: Infinity,
    updatedAt: new Date().toISOString(),
  });
}

function describePublication(shareSlug: string | null): Publication {
  if (!shareSlug) throw new FakeHttpError(404);
  return { shareSlug, url: `https://dayleaf.example/p/${shareSlug}` };
}

const publishProject: FakeRoute<PublishProjectData, Publication> = {
  method: 'post',
  url: '/projects/{id}/publication',
  handleRequest: (request) => {
    const account = authenticateRequest(request);
    const { id } = getFakeProject(account, request.path.id);
    const shareSlug = createId();
    applyFakeServerChange(account, 'project', id, { isPublic: true, shareSlug });
    return { data: describePublication(shareSlug) };
  },
};

const getPublication: FakeRoute<GetPublicationData, Publication> = {
  method: 'get',
  url: '/projects/{id}/publication',
  handleRequest: (request) => {
    const { shareSlug } = getFakeProject(authenticateRequest(request), request.path.id);
    return { data: describePublication(shareSlug) };
  },
};

const unpublishProject: FakeRoute<UnpublishProjectData> = {
  method: 'delete',
  url: '/projects/{id}/publication',
  handleRequest: (request) => {
    const account = authenticateRequest(request);
    const { id } = getFakeProject(account, request.path.id);
    applyFakeServerChange(account, 'project', id, { isPublic: false, shareSlug: null });
    return { status: 204 };
  },
};

function createPublicBoard(account: FakeAccount, project: Project): PublicBoard {
  const sheets = createPublicSheets({
    sheets: listFakeEntities(account, 'sheet').filter((sheet) => sheet.projectId === project.id),
    elements: listFakeEntities(account, 'boardElement'),
    items: listFakeEntities(account, 'item').map((item) => ({
      ...item,
      checklist: getChecklistProgress(item.body),
    })),
  });
  return { title: project.title, sheets };
}

const getPublicBoard: FakeRoute<GetPublicBoardData, PublicBoard> = {
  method: 'get',
  url: '/public/boards/{slug}',
  handleRequest: ({ state, path }) => {
    for (const account of state.accountsByEmail.values()) {
      const projects = listFakeEntities(account, 'project');
      const project = projects.find(({ shareSlug }) => shareSlug === path.slug);
      if (project) return { data: createPublicBoard(account, project) };
    }
    throw new FakeHttpError(404);
  },
};

export const sharingRoutes: FakeRoute[] = [
  publishProject,
  getPublication,
  unpublishProject,
  getPublicBoard,
];
