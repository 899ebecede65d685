import { z } from 'zod';

import { FIREARM_TYPES } from '@/domain/course';
import { stateCodeSchema } from '@/domain/fields';
import { FIREARM_TYPE_LABELS } from '@/domain/formatting';
import { STATE_NAMES } from '@/domain/states';

import { optionalLineSchema } from './fieldSchemas';
import { buildOptions } from './options';

export const STATE_OPTIONS = buildOptions(STATE_NAMES);
export const FIREARM_TYPE_OPTIONS = buildOptions(FIREARM_TYPE_LABELS);

export const requiredDateSchema = z.iso.date('Enter a date.');
export const nullableDateSchema = z.string().transform((text) => text || null);
export const nullableLineSchema = optionalLineSchema.transform((text) => text || null);
export const stateSchema = z.string().min(1, 'Choose a state.');
export const firearmTypesSchema = z
  .array(z.enum(FIREARM_TYPES))
  .min(1, 'Choose at least one firearm type.');

/** The URL parameters of `ScopeFilters`. */
export const SCOPE_PARAM_SCHEMAS = { state: stateCodeSchema, firearmType: z.enum(FIREARM_TYPES) };
