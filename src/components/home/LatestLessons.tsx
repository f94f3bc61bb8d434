import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { LessonRow } from "@/components/lessons/LessonRow";
import { Button } from "@/components/ui/Button";
import { CardRow } from "@/components/ui/Card";
import { SectionHeader } from "@/components/ui/Headers";
import { useLatestLessons } from "@/hooks/useLessons";

const LESSON_COUNT = 2;

export function LatestLessons(): ReactElement | null {
  const navigation = useNavigation();
  const lessons = useLatestLessons(LESSON_COUNT);
  if (!lessons?.length) return null;

  const seeAllButton = (
    <Button
      label="See all"
      variant="link"
      isCompact
      onPress={() => navigation.navigate("Tabs", { screen: "Lessons" })}
    />
  );
  return (
    <>
      <SectionHeader title="Latest lessons" action={seeAllButton} />
      <View>
        {lessons.map((lesson, index) => (
          <CardRow key={lesson.id} index={index} rowCount={lessons.length}>
            <LessonRow lesson={lesson} />
          </CardRow>
        ))}
      </View>
    </>
  );
}
