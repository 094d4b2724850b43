// The values that stored records are made of.
import { z } from 'zod';
import { PRIORITIES, STATUSES } from '@/domain/types';

/** An empty value may be left out of a stored record. */
export const optional = <Schema extends z.ZodType>(
  schema: Schema
): z.ZodDefault<z.ZodNullable<Schema>> => schema.nullable().default(null);

export const id = z.string().regex(/^[\w-]+$/);
export const text = optional(z.string());
export const instant = z.iso.datetime({ precision: 3 });
export const day = z.iso.date();
export const amount = z.number().nonnegative();
export const currency = z.string().length(3);
export const money = z.object({ amount, currency });
export const fileName = z.string().regex(/^\w[\w.-]*$/);
export const priority = z.literal(PRIORITIES);
export const status = z.enum(STATUSES);
export const source = z.enum(['manual', 'link']);

/** A schema for each field. One that is left out, an optional one too, fails to compile. */
export type Shape<Record> = { [Field in keyof Required<Record>]: z.ZodType<Record[Field]> };
