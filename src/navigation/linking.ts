import type { LinkingOptions } from "@react-navigation/native";

import type { RootParamList } from "./routes";

const wordIdsCodec = {
  parse: { wordIds: (text: string) => text.split(",") },
  stringify: { wordIds: (wordIds: string[]) => wordIds.join(",") },
};

export const linking: LinkingOptions<RootParamList> = {
  prefixes: ["earword://"],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Home: "",
          Words: "words",
          Topics: "topics",
          Lessons: "lessons",
          Progress: "progress",
        },
      },
      CreateLesson: { path: "create-lesson", ...wordIdsCodec },
      EditWord: "words/:wordId/edit",
      Import: "import",
      Licences: "licences",
      Player: "lessons/:lessonId",
      Review: { path: "review", ...wordIdsCodec },
      Settings: "settings",
      TopicDetail: "topics/:topicId",
      WordDetail: "words/:wordId",
    },
  },
};
