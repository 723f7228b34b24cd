import { sql } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** A UTC instant, read and written as the ISO text that the API carries. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from these builders. */
export const id = () => uuid().primaryKey().defaultRandom();

/** The moment of the insert, not of its transaction's start, so that rows sort in the order written. */
export const insertedAt = () =>
  instant()
    .notNull()
    .default(sql`clock_timestamp()`);
