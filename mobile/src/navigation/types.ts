import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Device, Member, Reward, Task } from '../types';

export type AuthStackParams = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  JoinFamily: undefined;
};

export type FamilySetupStepParams = Record<'Name' | 'Parent' | 'Pin' | 'Child' | 'Timezone', undefined>;
export type JoinAsParentStepParams = Record<'Parent' | 'Pin' | 'Code', undefined>;

export type SetupStackParams = {
  FamilySetup: NavigatorScreenParams<FamilySetupStepParams> | undefined;
  JoinAsParent: NavigatorScreenParams<JoinAsParentStepParams> | undefined;
};

export type ChildTabParams = {
  Today: undefined;
  Shop: undefined;
  Medals: undefined;
  Family: undefined;
};

export type ChildStackParams = {
  ChildTabs: NavigatorScreenParams<ChildTabParams> | undefined;
  TaskDetail: { instanceId: string };
  StarHistory: { childId: string };
};

export type ParentTabParams = {
  Review: undefined;
  Tasks: undefined;
  Rewards: { section: 'prizes' | 'handover' | 'history' } | undefined;
  Feed: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type ParentStackParams = {
  ParentTabs: NavigatorScreenParams<ParentTabParams> | undefined;
  RewardEditor: { reward: Reward } | undefined;
  StarHistory: { childId: string };
  FamilyCreated: undefined;
  Members: undefined;
  EditChild: { child: Member };
  OwnProfile: undefined;
  Devices: undefined;
  EditDevice: { device: Device };
  InviteCode: undefined;
  FamilyName: undefined;
  Timezone: undefined;
  Notifications: undefined;
  ChangePin: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  DeleteFamily: undefined;
  AddChild: undefined;
  Ideas: { section: 'tasks' | 'rewards'; childId?: string };
  Export: undefined;
  ChildDay: { childId: string };
  /** `childId` is preselected in the editor. */
  DaysOff: { childId: string } | undefined;
  DayOffEditor: { childId: string } | undefined;
  /** The editor gets a copy of `task`, so that a refetch cannot discard unsaved input. */
  TaskEditor: { task: Task } | undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParams> = NativeStackScreenProps<AuthStackParams, Name>;
export type SetupScreenProps<Name extends keyof SetupStackParams> = NativeStackScreenProps<SetupStackParams, Name>;
export type ChildScreenProps<Name extends keyof ChildStackParams> = NativeStackScreenProps<ChildStackParams, Name>;
export type ParentScreenProps<Name extends keyof ParentStackParams> = NativeStackScreenProps<ParentStackParams, Name>;

export type ChildTabProps<Name extends keyof ChildTabParams> = CompositeScreenProps<
  BottomTabScreenProps<ChildTabParams, Name>,
  NativeStackScreenProps<ChildStackParams>
>;
export type ParentTabProps<Name extends keyof ParentTabParams> = CompositeScreenProps<
  BottomTabScreenProps<ParentTabParams, Name>,
  NativeStackScreenProps<ParentStackParams>
>;

declare global {
  namespace ReactNavigation {
    // Types a bare useNavigation().
    interface RootParamList extends AuthStackParams, SetupStackParams, ChildStackParams, ParentStackParams {}
  }
}
