import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Defect } from '../../domain/defects';
import type { ProFeature } from '../../domain/entitlement';
import type { DutyEntry } from '../../domain/records';
import type { Report, ReportRef } from '../../domain/report';
import type { DateRange, LogDate, Minute } from '../../domain/time';

export type TabParams = {
  Today: undefined;
  Inspection: undefined;
  Settings: undefined;
};

export type StackParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  VoiceLink: { action?: unknown };
  Timeline: { date: LogDate };
  AddEntry: { date: LogDate; at?: Minute };
  EditEntry: {
    entry: Pick<DutyEntry, 'id' | 'startAt'>;
    /** The day that it was opened from. */ date?: LogDate;
  };
  DayDetails: { date: LogDate };
  FillIn: DateRange;
  /** `among` are the days being signed in a row. */
  SignDay: { date: LogDate; among?: LogDate[] };
  Days: { showing: LogDate | 'unsigned' };
  SignSeveral: { dates: LogDate[]; why: 'daysOff' | 'corrected' };
  SignPriorHours: undefined;
  Recap: undefined;
  Plan: undefined;
  Exceptions: { at: Minute };
  Export: { unsent: boolean } | undefined;
  NewReport: Pick<Report, 'kind'>;
  Report: ReportRef;
  Correction: { defect: Defect };
  Profile: undefined;
  Carrier: { isNew: boolean } | undefined;
  Rules: undefined;
  PriorHours: undefined;
  Vehicles: undefined;
  EditVehicle: { id?: string };
  Reminders: undefined;
  VoiceShortcuts: undefined;
  Subscription: undefined;
  GoPro: { feature?: ProFeature };
  Account: undefined;
  Backup: undefined;
  Restore: undefined;
  DamagedRecords: undefined;
  Article: { topic: 'help' | 'privacy' | 'terms' };
  OpenSource: undefined;
  DeleteData: undefined;
};

export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
