import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { EmptyResponseSchema, LanguageSchema, RegionCodeSchema, TimeCursorSchema, UuidSchema } from './fields';
import { PlayerSummarySchema } from './players';
import { createSingleLineTextSchema, SearchTextSchema } from './text';
import { CoordinatesSchema } from './venues';

export const CLUB_LIMITS = { nameMinLength: 2, nameMaxLength: 50, cityMaxLength: 60 } as const;

export const CLUB_ERROR_STATUSES = {
  ALREADY_IN_CLUB: 409,
  LAST_ADMIN: 409,
  OTHER_ADMINS_REMAIN: 409,
  TABLE_LABEL_TAKEN: 409,
} as const;

export const clubPayloadSchemas = [
  /** On `user:{id}`: the user's role in the club changed, or something that its admins manage. */
  v.object({ type: v.literal('clubUpdated'), clubId: v.string() }),
] as const;

export const ClubFieldsSchema = v.object({
  name: createSingleLineTextSchema(CLUB_LIMITS.nameMinLength, CLUB_LIMITS.nameMaxLength),
  city: createSingleLineTextSchema(1, CLUB_LIMITS.cityMaxLength),
  regionCode: RegionCodeSchema,
  latitude: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  longitude: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  /** The language of the club's table screens and printed codes. */
  language: LanguageSchema,
});
export type ClubFields = v.InferOutput<typeof ClubFieldsSchema>;

const ClubSummarySchema = v.object({ id: v.string(), name: v.string(), city: v.string(), memberCount: v.number() });
export type ClubSummary = v.InferOutput<typeof ClubSummarySchema>;

const ClubSchema = v.object({
  ...ClubFieldsSchema.entries,
  ...ClubSummarySchema.entries,
  /** The link that opens the club's page in the app. */
  url: v.string(),
  /** The caller's. An 'applicant' has a pending join request. */
  role: v.picklist(['admin', 'member', 'applicant', 'visitor']),
  isOnlyAdmin: v.boolean(),
  /** 0 unless the caller is an admin. */
  joinRequestCount: v.number(),
  /** The members whom a block or a suspension hides from the caller. Empty unless the caller is an admin. */
  hiddenMemberIds: v.array(v.string()),
});
export type Club = v.InferOutput<typeof ClubSchema>;

const ClubMemberSchema = v.object({ ...PlayerSummarySchema.entries, isAdmin: v.boolean() });
export type ClubMember = v.InferOutput<typeof ClubMemberSchema>;

const JoinRequestSchema = v.object({ ...PlayerSummarySchema.entries, requestedAt: v.string() });
export type JoinRequest = v.InferOutput<typeof JoinRequestSchema>;

const ClubSearchSchema = v.object({
  query: v.optional(SearchTextSchema),
  // The centre of the city that `query` names. Its clubs match too, however they spell their city or district.
  ...v.partial(CoordinatesSchema).entries,
});
export type ClubSearch = v.InferOutput<typeof ClubSearchSchema>;

const ClubInputSchema = v.object({ clubId: UuidSchema });
const ClubUserInputSchema = v.object({ clubId: UuidSchema, userId: UuidSchema });

export const clubsContract = {
  search: oc
    .route({ method: 'GET', path: '/v1/clubs', summary: 'Find clubs by name or city; by default, in the own region' })
    .input(ClubSearchSchema)
    .output(v.object({ clubs: v.array(ClubSummarySchema) })),
  create: oc
    .route({ method: 'POST', path: '/v1/clubs', summary: 'Create a club and become its admin' })
    .input(ClubFieldsSchema)
    .output(ClubSchema),
  get: oc
    .route({ method: 'GET', path: '/v1/clubs/{clubId}', summary: 'Get a club' })
    .input(ClubInputSchema)
    .output(ClubSchema),
  update: oc
    .route({ method: 'PUT', path: '/v1/clubs/{clubId}', summary: 'Edit a club, as an admin' })
    .input(v.object({ ...ClubFieldsSchema.entries, clubId: UuidSchema }))
    .output(ClubSchema),
  delete: oc
    .route({ method: 'DELETE', path: '/v1/clubs/{clubId}', summary: 'Delete a club, as its only admin' })
    .input(ClubInputSchema)
    .output(EmptyResponseSchema),
  listMembers: oc
    .route({ method: 'GET', path: '/v1/clubs/{clubId}/members', summary: 'List the members by name' })
    .input(v.object({ clubId: UuidSchema, cursor: v.optional(UuidSchema) }))
    .output(v.object({ members: v.array(ClubMemberSchema), nextCursor: v.nullable(v.string()) })),
  updateMember: oc
    .route({ method: 'PATCH', path: '/v1/clubs/{clubId}/members/{userId}', summary: 'Appoint or dismiss an admin' })
    .input(v.object({ ...ClubUserInputSchema.entries, isAdmin: v.boolean() }))
    .output(EmptyResponseSchema),
  removeMember: oc
    .route({ method: 'DELETE', path: '/v1/clubs/{clubId}/members/{userId}', summary: 'Leave, or remove a member' })
    .input(ClubUserInputSchema)
    .output(EmptyResponseSchema),
  listJoinRequests: oc
    .route({ method: 'GET', path: '/v1/clubs/{clubId}/join-requests', summary: 'List join requests, oldest first' })
    .input(v.object({ clubId: UuidSchema, cursor: v.optional(TimeCursorSchema) }))
    .output(v.object({ requests: v.array(JoinRequestSchema), nextCursor: v.nullable(v.string()) })),
  answerJoinRequest: oc
    .route({ method: 'POST', path: '/v1/clubs/{clubId}/join-requests/{userId}', summary: 'Approve or decline' })
    .input(v.object({ ...ClubUserInputSchema.entries, isApproved: v.boolean() }))
    .output(EmptyResponseSchema),
  getOwnJoinRequest: oc
    .route({ method: 'GET', path: '/v1/me/join-request', summary: 'Get the club of the own pending join request' })
    .output(v.object({ club: v.nullable(v.object({ id: v.string(), name: v.string() })) })),
  requestToJoin: oc
    .route({ method: 'PUT', path: '/v1/me/join-request', summary: 'Ask to join a club, replacing any other request' })
    .input(ClubInputSchema)
    .output(EmptyResponseSchema),
  withdrawJoinRequest: oc
    .route({ method: 'DELETE', path: '/v1/me/join-request', summary: 'Withdraw the own join request' })
    .output(EmptyResponseSchema),
};
