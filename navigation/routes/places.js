import { NearbyScreen } from '../../src/features/nearby/NearbyScreen.js';
import { RankingsScreen } from '../../src/features/rankings/RankingsScreen.js';
import { EditSeriesScreen } from '../../src/features/schedule/EditSeriesScreen.js';
import { NewSeriesScreen } from '../../src/features/schedule/NewSeriesScreen.js';
import { ScheduleScreen } from '../../src/features/schedule/ScheduleScreen.js';

export const tabs = {
  Rankings: { screen: RankingsScreen, path: 'rankings', icon: 'podium-outline' },
  Nearby: { screen: NearbyScreen, path: 'nearby', icon: 'location-outline' },
};

export const screens = {
  Schedule: { screen: ScheduleScreen, path: 'schedule' },
  NewSeries: { screen: NewSeriesScreen, path: 'new-series' },
  EditSeries: { screen: EditSeriesScreen, path: 'series/:seriesId' },
};
