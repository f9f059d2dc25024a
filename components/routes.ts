import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Coordinates} from '../models/geo';
import type {SessionFilter} from '../services/database/sessionFilter';

export type TabParamList = {
  Journal: undefined;
  Calendar: undefined;
  Gallery: undefined;
  Map: undefined;
  Settings: undefined;
};

/** The screens that receive a chosen spot in their `pickedSpotId` parameter. */
export type SpotRequester = 'LogSession';

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `sessionId` edits that session; `date` (YYYY-MM-DD) starts a new one on that day. */
  LogSession:
    {sessionId?: string; date?: string; pickedSpotId?: string} | undefined;
  SessionDetail: {sessionId: string};
  SessionList: {title: string; filter: SessionFilter};
  SpotPicker: {returnTo: SpotRequester; query?: string};
  SpotEditor:
    | {
        spotId?: string;
        name?: string;
        coordinates?: Coordinates;
        returnTo?: SpotRequester;
      }
    | undefined;
  ShareCard: {sessionId: string};
  Boards: undefined;
  BoardEditor: {boardId: string} | undefined;
  CustomSpots: undefined;
  Search: undefined;
  Insights: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
