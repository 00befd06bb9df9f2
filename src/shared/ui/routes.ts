import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DocumentKind } from '../domain/entities/document';

export type TabParamList = {
  Documents: undefined;
  Presets: undefined;
  Terms: undefined;
  Settings: undefined;
};

export type DocumentEditorParams =
  | { mode: 'create'; kind: DocumentKind; customerId?: string }
  | { mode: 'edit'; documentId: string }
  | { mode: 'recover' };

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  DocumentEditor: DocumentEditorParams;
  DocumentDetail: { documentId: string };
  DocumentPreview: { documentId: string };
  ShoppingList: { documentId: string };
  RecentlyDeleted: undefined;
  PresetEditor: { presetId?: string };
  ClauseEditor: { clauseId?: string };
  Customers: undefined;
  CustomerDetail: { customerId: string };
  CustomerEditor: { customerId?: string };
  BusinessSetup: undefined;
  Rates: undefined;
  Pro: undefined;
  Paywall: undefined;
  /** With `shouldRestore`, the screen asks for sign-in and then starts a restore. */
  Account: { shouldRestore: boolean } | undefined;
  SignIn: undefined;
  Export: undefined;
};

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
