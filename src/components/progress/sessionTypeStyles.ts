import BookOpen from "lucide-react-native/icons/book-open";
import CirclePlay from "lucide-react-native/icons/circle-play";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListMusic from "lucide-react-native/icons/list-music";
import Music from "lucide-react-native/icons/music";
import Users from "lucide-react-native/icons/users";
import Wind from "lucide-react-native/icons/wind";

import type { IconSource } from "@/src/components/ui/Icon";
import type { SessionType } from "@/src/domain/records";
import type { ColorName } from "@/src/theme/palette";

export const SESSION_TYPE_STYLES: Record<SessionType, { icon: IconSource; color: ColorName }> = {
  lesson: { icon: CirclePlay, color: "lessonMark" },
  scale: { icon: ListMusic, color: "scaleMark" },
  longTone: { icon: Wind, color: "longToneMark" },
  etudes: { icon: BookOpen, color: "etudesMark" },
  repertoire: { icon: Music, color: "repertoireMark" },
  ensemble: { icon: Users, color: "ensembleMark" },
  other: { icon: Ellipsis, color: "otherMark" },
};
