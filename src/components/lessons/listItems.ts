import type { Lesson } from "@/src/domain/lessons/lesson";

export type ListSection = { title: string; detail?: string; lessons: Lesson[] };

export type HeadingItem = { kind: "heading"; key: string; title: string; detail?: string };
/** `isFirst` and `isLast` refer to the section, whose rows form one card. */
export type RowItem = {
  kind: "row";
  key: string;
  lessons: Lesson[];
  isFirst: boolean;
  isLast: boolean;
};
export type ListItem = HeadingItem | RowItem;

/** Flattens sections for a virtualized list, with up to `columnCount` lessons in each row. */
export function buildListItems(sections: ListSection[], columnCount: number): ListItem[] {
  return sections.flatMap(({ title, detail, lessons }, sectionIndex) => {
    const items: ListItem[] = [{ kind: "heading", key: `heading:${sectionIndex}`, title, detail }];
    for (let start = 0; start < lessons.length; start += columnCount) {
      const end = start + columnCount;
      items.push({
        kind: "row",
        key: lessons[start].id,
        lessons: lessons.slice(start, end),
        isFirst: start === 0,
        isLast: end >= lessons.length,
      });
    }
    return items;
  });
}
