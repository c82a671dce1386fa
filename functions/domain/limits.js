/** Text limits count UTF-16 units, as text fields and security rules do. */
export const MAX_LENGTH = {
  message: 2000,
  reason: 500,
  caption: 200,
  label: 60,
  query: 60,
  url: 2048,
};

export const DAILY_LIMIT = { games: 100, conversations: 100 };

/** Ids are uuids, alone or joined by underscores. Nothing that matches can leave its collection. */
export const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,159}$/;
