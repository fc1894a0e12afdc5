// An offer is a project with `pendingTransferTo`, and has the project's id. Unlike the server, an
// accepted offer moves only the project's own row.
import { createId } from '@dayleaf/core';
import type {
  AcceptTransferData,
  AcceptTransferResponse,
  CancelTransferData,
  DeclineTransferData,
  IncomingTransfer,
  ListTransfersData,
  OfferTransferData,
  OutgoingTransfer,
  Project,
  TransferList,
} from '@/shared/api/generated';
import {
  authenticateRequest,
  FakeHttpError,
  type FakeAccount,
  type FakeRequest,
  type FakeResponse,
  type FakeRoute,
} from './fakeState';
import { applyFakeServerChange, getFakeProject, listFakeEntities } from './sharing';

interface Offer {
  sender: FakeAccount;
  project: Project;
}

function listIncomingOffers(request: FakeRequest): Offer[] {
  const { email } = authenticateRequest(request).profile;
  return [...request.state.accountsByEmail.values()]
    .flatMap((sender) =>
      listFakeEntities(sender, 'project').map((project) => ({ sender, project })),
    )
    .filter(({ project }) => project.pendingTransferTo === email);
}

function getIncomingOffer(request: FakeRequest): Offer {
  const offer = listIncomingOffers(request).find(({ project }) => project.id === request.path.id);
  if (!offer) throw new FakeHttpError(404);
  return offer;
}

function describeIncomingOffer({ sender, project }: Offer): IncomingTransfer {
  const { id, title, color, updatedAt } = project;
  const { displayName, email } = sender.profile;
  const sheets = listFakeEntities(sender, 'sheet').filter((sheet) => sheet.projectId === id);
  const cards = listFakeEntities(sender, 'boardElement').filter(
    ({ itemId, sheetId }) => itemId && sheets.some((sheet) => sheet.id === sheetId),
  );
  return {
    id,
    createdAt: updatedAt,
    sender: { displayName, email },
    project: { title, color, sheetCount: sheets.length, itemCount: cards.length },
  };
}

function describeOutgoingOffer(project: Project, recipientEmail: string): OutgoingTransfer {
  return { id: project.id, projectId: project.id, recipientEmail, createdAt: project.updatedAt };
}

function withdrawOffer({ sender, project }: Offer): FakeResponse {
  applyFakeServerChange(sender, 'project', project.id, { pendingTransferTo: null });
  return { status: 204 };
}

const offerTransfer: FakeRoute<OfferTransferData, OutgoingTransfer> = {
  method: 'post',
  url: '/projects/{id}/transfer',
  handleRequest: (request) => {
    const sender = authenticateRequest(request);
    const project = getFakeProject(sender, request.path.id);
    applyFakeServerChange(sender, 'project', project.id, { pendingTransferTo: request.body.email });
    return { data: describeOutgoingOffer(project, request.body.email) };
  },
};

const listTransfers: FakeRoute<ListTransfersData, TransferList> = {
  method: 'get',
  url: '/transfers',
  handleRequest: (request) => {
    const outgoing = listFakeEntities(authenticateRequest(request), 'project').flatMap((project) =>
      project.pendingTransferTo ? describeOutgoingOffer(project, project.pendingTransferTo) : [],
    );
    return { data: { incoming: listIncomingOffers(request).map(describeIncomingOffer), outgoing } };
  },
};

const acceptTransfer: FakeRoute<AcceptTransferData, AcceptTransferResponse> = {
  method: 'post',
  url: '/transfers/{id}/accept',
  handleRequest: (request) => {
    const { sender, project } = getIncomingOffer(request);
    const { title, color } = project;
    const projectId = createId();
    applyFakeServerChange(authenticateRequest(request), 'project', projectId, { title, color });
    applyFakeServerChange(sender, 'project', project.id, null);
    return { data: { projectId } };
  },
};

const declineTransfer: FakeRoute<DeclineTransferData> = {
  method: 'post',
  url: '/transfers/{id}/decline',
  handleRequest: (request) => withdrawOffer(getIncomingOffer(request)),
};

const cancelTransfer: FakeRoute<CancelTransferData> = {
  method: 'post',
  url: '/transfers/{id}/cancel',
  handleRequest: (request) => {
    const sender = authenticateRequest(request);
    return withdrawOffer({ sender, project: getFakeProject(sender, request.path.id) });
  },
};

export const transferRoutes: FakeRoute[] = [
  offerTransfer,
  listTransfers,
  acceptTransfer,
  declineTransfer,
  cancelTransfer,
];
