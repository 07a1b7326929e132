import type { addTagTypes, generatedApi } from '../api.generated';

export type CacheTag = (typeof addTagTypes)[number];

/**
 * Tags that an operation has in addition to its own in the contract.
 * A write invalidates them. A read is refetched when one of them is invalidated.
 */
export type CacheTags = { [Name in keyof typeof generatedApi.endpoints]?: CacheTag[] };
