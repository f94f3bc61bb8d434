import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Stage } from "@/domain/schedule";

export type TabParamList = {
  Home: undefined;
  Words: { stage?: Stage } | undefined;
  Topics: undefined;
  Lessons: undefined;
  Progress: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CreateLesson: { wordIds: string[] } | undefined;
  EditWord: { wordId: string };
  Import: undefined;
  Licences: undefined;
  /** Starts or resumes the lesson, unless `keepsPlaybackState` is set. */
  Player: { lessonId: string; keepsPlaybackState?: boolean };
  /** Without `wordIds`, the round takes the due words. */
  Review: { wordIds: string[] } | undefined;
  Settings: undefined;
  TopicDetail: { topicId: string };
  WordDetail: { wordId: string };
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends AppParamList {}
  }
}
