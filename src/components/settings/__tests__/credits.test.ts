import { dependencies } from "@/package.json";

import { CREDIT_SECTIONS } from "../credits";

test("every dependency is credited (run `npm run generate:licences` after adding one)", () => {
  const names = CREDIT_SECTIONS.flatMap(({ data }) => data.map(({ name }) => name));

  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
