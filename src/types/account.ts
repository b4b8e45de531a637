import type { components } from './api.generated';

type Schemas = components['schemas'];

export type ArtworkComment = Schemas['ArtworkComment'];
export type BlockedUser = Schemas['BlockedUser'];
export type CommentPage = Schemas['CommentPage'];
export type Favourite = Schemas['SavedArtwork'];
export type Membership = Schemas['MembershipDetails'];
export type Profile = Schemas['Profile'];
export type ReportReason = Schemas['ReportReason'];
export type SignInResult = Schemas['SignInResult'];
