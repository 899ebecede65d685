import type { components } from './schema';

/** The request and response bodies of the server's OpenAPI file, by name. */
export type ApiSchemas = components['schemas'];
