import { playerProcedure } from '../../http/procedures';
import { listMembers, selectClub } from './clubQueries';
import { createClub, updateClub } from './clubs';
import { deleteClubAsOnlyAdmin } from './deleteClub';
import {
  answerJoinRequest,
  listJoinRequests,
  requestToJoin,
  selectRequestedClub,
  withdrawJoinRequest,
} from './joinRequests';
import { removeMember, updateMember } from './membership';
import { searchClubs } from './search';

const { clubs } = playerProcedure;

export const clubsRoutes = {
  search: clubs.search.handler(async ({ context, input }) => ({
    clubs: await searchClubs(context.server.db, context.userId, input),
  })),
  create: clubs.create.handler(({ context, input }) => createClub(context.server, context.userId, input)),
  get: clubs.get.handler(({ context, input }) => selectClub(context.server, input.clubId, context.userId)),
  update: clubs.update.handler(({ context, input }) => updateClub(context.server, context.userId, input)),
  delete: clubs.delete.handler(async ({ context, input }) => {
    await deleteClubAsOnlyAdmin(context.server, context.userId, input.clubId);
    return {};
  }),
  listMembers: clubs.listMembers.handler(({ context, input }) => listMembers(context.server.db, context.userId, input)),
  updateMember: clubs.updateMember.handler(async ({ context, input }) => {
    await updateMember(context.server, context.userId, input);
    return {};
  }),
  removeMember: clubs.removeMember.handler(async ({ context, input }) => {
    await removeMember(context.server, context.userId, input);
    return {};
  }),
  listJoinRequests: clubs.listJoinRequests.handler(({ context, input }) =>
    listJoinRequests(context.server.db, context.userId, input),
  ),
  answerJoinRequest: clubs.answerJoinRequest.handler(async ({ context, input }) => {
    await answerJoinRequest(context.server, context.userId, input);
    return {};
  }),
  getOwnJoinRequest: clubs.getOwnJoinRequest.handler(async ({ context }) => ({
    club: await selectRequestedClub(context.server.db, context.userId),
  })),
  requestToJoin: clubs.requestToJoin.handler(async ({ context, input }) => {
    await requestToJoin(context.server, context.userId, input.clubId);
    return {};
  }),
  withdrawJoinRequest: clubs.withdrawJoinRequest.handler(async ({ context }) => {
    await withdrawJoinRequest(context.server, context.userId);
    return {};
  }),
};
