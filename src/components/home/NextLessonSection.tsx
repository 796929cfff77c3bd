import { useNavigation } from "@react-navigation/native";
import Music from "lucide-react-native/icons/music";
import Play from "lucide-react-native/icons/play";

import { EMPTY_CATALOGUE_CONTENT } from "@/src/components/lessons/emptyCatalogueContent";
import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ListRow } from "@/src/components/ui/ListRow";
import { Skeleton } from "@/src/components/ui/Skeleton";
import { isLessonLocked } from "@/src/domain/lessons/access";
import { formatLessonPosition, type Lesson } from "@/src/domain/lessons/lesson";
import { recommendLesson } from "@/src/domain/lessons/nextLesson";
import { useCatalogue } from "@/src/hooks/useCatalogue";
import { useIsOnline } from "@/src/hooks/useConnectivity";
import { useOpenLesson, useViewer } from "@/src/hooks/useLessonAccess";
import { useLessonProgress } from "@/src/hooks/useLessonProgress";
import { useProfile } from "@/src/hooks/useProfile";

import { HERO_MIN_HEIGHT, HeroCard } from "./HeroCard";
import { ResumeCard } from "./ResumeCard";

export function NextLessonSection() {
  const navigation = useNavigation();
  const { instrument, level } = useProfile();
  const viewer = useViewer();
  const isOnline = useIsOnline();
  const openLesson = useOpenLesson();
  const { lessons, emptyReason, refresh } = useCatalogue(instrument);
  const progress = useLessonProgress();

  if (emptyReason === "loading" || !progress) return <Skeleton height={HERO_MIN_HEIGHT} />;
  if (emptyReason) {
    const { title, message, retryLabel } = EMPTY_CATALOGUE_CONTENT[emptyReason];
    return (
      <HeroCard overline="Next lesson" title={title} subtitle={message}>
        {retryLabel && <Button label={retryLabel} variant="heroPrimary" onPress={refresh} />}
      </HeroCard>
    );
  }

  const renderAlternative = (lesson: Lesson, subtitle: string) => (
    <Card isFlush>
      <ListRow
        title={lesson.title}
        subtitle={isLessonLocked(lesson, viewer) ? `${subtitle} · Premium` : subtitle}
        leading={<IconBadge icon={Play} />}
        onPress={() => openLesson(lesson)}
      />
    </Card>
  );

  const recommendation = recommendLesson(lessons, { ...viewer, level }, progress);
  if (recommendation.kind === "complete") {
    const { earlierLesson } = recommendation;
    return (
      <>
        <HeroCard
          overline="Well done"
          title={earlierLesson ? "Your level is complete" : "Every lesson complete"}
          subtitle={
            earlierLesson
              ? "There are still earlier lessons to explore."
              : "Revisit a favourite, or explore another instrument."
          }
        >
          <Button
            label="Browse lessons"
            variant="heroPrimary"
            onPress={() => navigation.navigate("Tabs", { screen: "Lessons" })}
          />
        </HeroCard>
        {earlierLesson &&
          renderAlternative(earlierLesson, `Unfinished ${earlierLesson.level} lesson`)}
      </>
    );
  }

  const { lesson } = recommendation;
  const freeLesson = recommendation.kind === "locked" ? recommendation.freeLesson : null;
  return (
    <>
      <ResumeCard
        lesson={lesson}
        subtitle={formatLessonPosition(lessons, lesson, { hasLevel: lesson.level !== level })}
        progress={progress.get(lesson.id)}
        isLocked={recommendation.kind === "locked"}
        onPress={() => openLesson(lesson)}
      />
      {freeLesson && renderAlternative(freeLesson, "Your next free lesson")}
      {recommendation.kind === "locked" && !freeLesson && (
        <Card isFlush>
          <ListRow
            title="Keep practising for free"
            subtitle="Scales, long tones and the tuner"
            leading={<IconBadge icon={Music} />}
            onPress={() => navigation.navigate("Tabs", { screen: "Practice" })}
          />
        </Card>
      )}
      {!isOnline && (
        <Banner variant="offline" message="You're offline. Videos need a connection." />
      )}
    </>
  );
}
