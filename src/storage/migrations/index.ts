import initialSchema from "./0000_initial_schema.sql";

/** In order. A database's `user_version` is the number of scripts applied to it. */
export const MIGRATIONS: string[] = [initialSchema];
