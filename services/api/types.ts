import type {components} from './schema';

/** The request and response types that are generated from server/openapi.json. */
export type Schemas = components['schemas'];
