import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Coordinates} from '../models/geo';
import type {PhotoEdit} from '../models/media';
import type {Attachment} from '../models/mediaDraft';
import type {Spot} from '../models/spot';
import type {SessionFilter} from '../services/database/sessionFilter';

export type TabParamList = {
  Journal: undefined;
  Calendar: undefined;
  Gallery: undefined;
  Map: undefined;
  Settings: undefined;
};

/** The screens that receive a chosen spot in their `pickedSpotId` parameter. */
export type SpotRequester = 'LogSession' | 'Import';

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `sessionId` edits that session; `date` (YYYY-MM-DD) starts a new one on that day. */
  LogSession:
    | {
        sessionId?: string;
        date?: string;
        pickedSpotId?: string;
        editedPhoto?: Attachment;
      }
    | undefined;
  SessionDetail: {sessionId: string};
  SessionList: {title: string; filter: SessionFilter};
  /** `importSpots` are an import's custom spots, which may not be stored yet. */
  SpotPicker: {returnTo: SpotRequester; query?: string; importSpots?: Spot[]};
  SpotEditor:
    | {
        spotId?: string;
        name?: string;
        coordinates?: Coordinates;
        returnTo?: SpotRequester;
        /** With it, the new spot is not stored but returned to Import as `placedSpot`. */
        importSpots?: Spot[];
      }
    | undefined;
  /** Swipes through the session's media, or through the whole Gallery without `sessionId`. */
  MediaViewer: {originalId: string; sessionId?: string};
  /** A `form` edit returns to LogSession as `editedPhoto`; a `journal` edit is stored at once. */
  PhotoEditor: {
    original: Attachment;
    photoEdit: PhotoEdit | null;
    target: 'form' | 'journal';
  };
  ShareCard: {sessionId: string};
  Boards: undefined;
  BoardEditor: {boardId: string} | undefined;
  CustomSpots: undefined;
  Transfer: undefined;
  Import: {pickedSpotId?: string; placedSpot?: Spot} | undefined;
  Account: undefined;
  About: undefined;
  Licenses: undefined;
  ConfirmEmail: {isCorrecting: boolean} | undefined;
  SetPassword: undefined;
  SignInAgain: undefined;
  DeleteAccount: undefined;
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
