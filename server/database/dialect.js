import {SqliteIntrospector} from 'kysely';

export const isSqlite = db => db.introspection instanceof SqliteIntrospector;
