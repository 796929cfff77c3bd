topics:
  - id: nerves
    title: nerves
    isDominant: true
    keywords: >-
      nervous, stage fright, front people, front audience, calm, front class, freeze stage, shake
      perform, shake solo, shake stage, butterflies, people watching, heart race, choke pressure,
      fall apart lesson, fine home, front everyone, under pressure perform
    hints: >-
      audience, stage, worry
    asks:
      - I get nervous when I perform
      - How do I deal with stage fright?
      - My hands shake on stage
      - I am scared to play in front of people
      - I play fine at home but fall apart in lessons
      - How do I calm down before a solo?

  - id: auditions
    title: auditions
    isDominant: true
    keywords: >-
      audition, tryout, try out, chair test, all state, honour band, first chair, excerpt, chair
      placement, music college, conservatoire, playing test, seating
    asks:
      - How do I prepare for an audition?
      - What do panels listen for?
      - I have tryouts next week
      - How do I get first chair?

  - id: exams
    title: exams
    isDominant: true
    keywords: >-
      exam, abrsm, trinity, grade test, examiner, aural test, distinction, pass grade, my grade,
      taking grade
    hints: >-
      grade
    asks:
      - How do I prepare for my grade exam?
      - What do examiners look for?
      - I have grade five soon

  - id: contests
    title: contests
    isDominant: true
    keywords: >-
      contest, competition, festival, adjudicator, judge, solo ensemble, compete, regionals,
      nationals, test piece
    asks:
      - How do we prepare for a contest?
      - What do judges listen for?
      - I have entered a solo competition
      - Our quartet is playing at a festival

  - id: concert-day
    title: the day of a concert
    keywords: >-
      concert tomorrow, concert tonight, day before, before concert, concert day, night before,
      first concert, gig, recital, performance tomorrow, prepare concert, concert prepare, concert
      week, before performance, concert bring, show tonight, concert ready
    hints: >-
      concert, performance
    asks:
      - My concert is tomorrow
      - What should I do on the day of a performance?
      - How much should I play the day before?
      - What do I take to a gig?

  - id: mistakes
    title: mistakes
    keywords: >-
      mistake, mess up, wrong note keep, same spot, screw up, slip up, same bar wrong, recover, same
      place wrong, trip up, stumble
    hints: >-
      wrong
    asks:
      - What do I do if I make a mistake in a concert?
      - I keep messing up the same bar
      - I always stop when I go wrong
      - How do I stop playing wrong notes?

  - id: marching
    title: marching
    isDominant: true
    keywords: >-
      march, parade, sousaphone, drum corps, field show, walk play, band camp, halftime, drill field
    asks:
      - How do I play while marching?
      - My sound shakes when I walk
      - Any tips for band camp?
      - I have a parade coming up
