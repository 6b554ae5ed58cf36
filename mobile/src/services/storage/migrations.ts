/** Migration n is at index n - 1. Append new ones; never edit one that has been released. */
export const MIGRATIONS = [
  `CREATE TABLE documents (
     owner_id TEXT NOT NULL,
     collection TEXT NOT NULL,
     id TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (owner_id, collection, id)
   );
   CREATE TABLE sync_queue (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     owner_id TEXT NOT NULL,
     client_id TEXT NOT NULL UNIQUE,
     kind TEXT NOT NULL,
     partition_key TEXT NOT NULL,
     payload TEXT NOT NULL,
     is_attempted INTEGER NOT NULL DEFAULT 0,
     error_code TEXT
   );`,
];
