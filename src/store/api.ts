import { generatedApi } from './api.generated';
import type { RequestArgs } from './baseApi';
import { attendanceCacheTags } from './cacheTags/attendance';
import { communityCacheTags } from './cacheTags/community';
import { filesCacheTags } from './cacheTags/files';
import { homeCacheTags } from './cacheTags/home';
import { importsCacheTags } from './cacheTags/imports';
import { leaveCacheTags } from './cacheTags/leave';
import { opsCacheTags } from './cacheTags/ops';
import { payrollCacheTags } from './cacheTags/payroll';
import { peopleCacheTags } from './cacheTags/people';
import type { CacheTag, CacheTags } from './cacheTags/cacheTags';

export * from './api.generated';

const AREA_CACHE_TAGS: CacheTags[] = [
  attendanceCacheTags,
  communityCacheTags,
  filesCacheTags,
  homeCacheTags,
  importsCacheTags,
  leaveCacheTags,
  opsCacheTags,
  payrollCacheTags,
  peopleCacheTags,
];

/** The parts of a generated definition that this directory reads. The generator writes tags as plain arrays. */
interface GeneratedDefinition {
  type: 'query' | 'mutation';
  query: (args: object) => RequestArgs;
  providesTags?: CacheTag[];
  invalidatesTags?: CacheTag[];
}

type EndpointName = keyof CacheTags;

const definitions = new Map<string, GeneratedDefinition>();

function addAreaCacheTags(name: EndpointName, definition: GeneratedDefinition): void {
  const field = definition.type === 'query' ? 'providesTags' : 'invalidatesTags';
  definition[field] = [...(definition[field] ?? []), ...AREA_CACHE_TAGS.flatMap((area) => area[name] ?? [])];
  definitions.set(name, definition);
}

for (const name of Object.keys(generatedApi.endpoints) as EndpointName[]) {
  const enhanceDefinition = (definition: object) => addAreaCacheTags(name, definition as GeneratedDefinition);
  generatedApi.enhanceEndpoints({ endpoints: { [name]: enhanceDefinition } });
}

export const api = generatedApi;

export function getEndpointDefinition(name: string): GeneratedDefinition {
  const definition = definitions.get(name);
  if (!definition) throw new Error(`endpoint ${name} is not in the generated API`);
  return definition;
}
