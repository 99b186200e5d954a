import type { Href } from 'expo-router';

export type ProposalVenue = { id: string; name: string };

/** What the proposal form is filled in with. Route parameters are strings. */
export type ProposalParams = { intent?: 'challenge'; venueId?: string; venueName?: string };

export function getConversationHref(conversationId: string): Href {
  return `/chats/${conversationId}`;
}

export function getProposalHref(conversationId: string, params: ProposalParams = {}): Href {
  return { pathname: '/chats/[conversationId]/proposal', params: { ...params, conversationId } };
}

export function getMessageHref(userId: string): Href {
  return `/chats/with/${userId}`;
}

/** Opens the conversation with the player, and the proposal form on top of it. */
export function getChallengeHref(userId: string): Href {
  return `/chats/with/${userId}?intent=challenge`;
}

export function getCoachingRequestHref(userId: string): Href {
  return `/chats/with/${userId}?intent=coaching`;
}

/** Opens the player selection, and then the proposal form with the venue. */
export function getVenueProposalHref(venue: ProposalVenue): Href {
  return { pathname: '/chats/new', params: { venueId: venue.id, venueName: venue.name } };
}
