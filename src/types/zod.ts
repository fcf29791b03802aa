// The part of zod that the app uses. `metro.config.js` leaves the rest out of the bundles.
export {
  array,
  boolean,
  date,
  enum,
  gte,
  int,
  iso,
  length,
  literal,
  nonnegative,
  nullable,
  number,
  object,
  optional,
  pick,
  string,
} from 'zod/mini';
export type { infer, ZodMiniObject, ZodMiniType } from 'zod/mini';
