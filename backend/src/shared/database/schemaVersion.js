import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const MIGRATIONS_DIR = fileURLToPath(new URL('../../../migrations/', import.meta.url));

/** The number of the last migration that this release has. */
export const SCHEMA_VERSION = Math.max(...readdirSync(MIGRATIONS_DIR).map((name) => parseInt(name, 10) || 0));
