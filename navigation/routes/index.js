import * as account from './account.js';
import * as chat from './chat.js';
import * as games from './games.js';
import * as places from './places.js';
import * as search from './search.js';
import * as stats from './stats.js';
import * as tournaments from './tournaments.js';

const areas = [account, places, chat, games, search, stats, tournaments];

export const tabs = Object.assign({}, ...areas.map((area) => area.tabs));
export const screens = Object.assign({}, ...areas.map((area) => area.screens));
export const useTabBadges = () => ({ Home: games.useBadge(), Inbox: chat.useBadge() });
