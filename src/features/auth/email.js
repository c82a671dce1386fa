import { withoutInvisibles } from '@basketball/functions/domain/text.js';

export const tidyEmail = (typed) => withoutInvisibles(typed.normalize('NFKC')).trim().toLowerCase();

export const looksLikeEmail = (typed) => /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(tidyEmail(typed));
