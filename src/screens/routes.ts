import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SkillId } from '../data/skills';
import type { TrickId } from '../data/tricks';
import type { RoundSummary } from '../engine/roundSummary';

export type TabParams = {
  Map: undefined;
  Tricks: undefined;
  Videos: undefined;
  PetHome: { isNapping?: boolean } | undefined;
};

export type RootParams = {
  CreateExplorer: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SwitchExplorer: undefined;
  SkillLaunch: { skillId: SkillId };
  Lesson: { skillId: SkillId; level: number };
  Game: { skillId: SkillId };
  Results: { summary: RoundSummary };
  TrickLesson: { trickId: TrickId };
  TrickPractice: { trickId: TrickId };
  VideoPlayer: { videoId: string };
  /** `Account` skips the dashboard, for signing in at first launch. */
  GrownUps: { destination: 'Account' } | undefined;
};

export type GrownUpsParams = {
  Dashboard: undefined;
  SkillDetail: { profileId: string; skillId: SkillId };
  SkillList: { profileId: string };
  Settings: undefined;
  Profiles: undefined;
  AddExplorer: undefined;
  EditExplorer: { profileId: string };
  Account: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type GrownUpsScreenProps<Name extends keyof GrownUpsParams> = NativeStackScreenProps<
  GrownUpsParams,
  Name
>;
export type RootNavigation = NativeStackNavigationProp<RootParams>;
export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RootScreenProps<'Tabs'>
>;
