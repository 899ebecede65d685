import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Draft } from '@/domain/draft';
import type { SheetReference } from '@/domain/sheets';

export type RouteParams = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  Home: undefined;
  GuardPicker: undefined;
  GuardChange: { sessionId: string };
  /** Several guards start a firing line. `repeatedRecordId` prefills that record's setup. */
  SessionSetup: { guardIds: string[]; repeatedRecordId?: string };
  StageRunner: { sessionId: string } | { lineId: string };
  /** Scores the sheet's pending or saved photo, and opens the camera when it has neither. */
  TargetScoring: SheetReference & { sessionId: string };
  /** Offers a choice among several `sessionIds`. `stringNumber` makes it an alibi in that string. */
  InterruptionLog: { sessionIds: string[]; stageOrder: number; stringNumber?: number };
  /** Photographs each of the stage's sheets that these sessions still lack. */
  LinePhotos: { sessionIds: string[]; stageOrder: number };
  LineSummary: { lanes: Draft['lineLanes'] };
  Signatures: { sessionId: string };
  Review: { sessionId: string };
  RecordDetail: { recordId: string };
  RecordList: undefined;
  ImageViewer: { recordId: string; fileHash: string };
  Requalification: undefined;
  SyncStatus: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type Navigation = NativeStackNavigationProp<RouteParams>;
