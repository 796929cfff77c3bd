instruments: [oboe, clarinet, saxophone, bassoon]
entries:
  - topic: double-tonguing
    answer: >-
      Double tonguing is possible on a reed but it is an advanced skill, so make your single tongue
      light and quick first. Then alternate "dee-gee" slowly on an easy middle note, with steady
      air.
    why: >-
      The "gee" stops the air with the back of the tongue, which also disturbs the pitch unless the
      movement is tiny.
    more: >-
      Practise "gee" alone until it matches "dee". For triplets use "dee-dee-gee". In a very fast
      passage, slurring two and tonguing two is a respectable answer.
    exercise: scale
    lessonWords: [double tonguing]
