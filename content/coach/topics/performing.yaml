topics:
  - id: nerves
    title: nerves
    isDominant: true
    keywords: >-
      nervous, stage fright, front people, front audience, calm, front class, freeze stage, shake
      perform, shake solo, shake stage, butterflies, people watching, heart race, choke pressure,
      fall apart lesson, fine home, front everyone, under pressure perform, bricking, mind blank,
      sweat, go to pieces, sick before, stressed, worried solo, worried concert, worried perform,
      shy, playing alone class, hand shake, leg shake, people listen, in public, on stage shake,
      adrenaline, choke, performance nervous, hand wobble, my turn, play class, leg wobble, in
      front, nervous audition, nervous exam, nervous contest, nervous concert, nervous solo,
      butterflies before, freeze up, i freeze, clam up, worse concert, anyone listen, relax stage,
      nervous perform, play alone nervous
    hints: >-
      audience, stage, worry
    asks:
      - I get nervous when I perform
      - How do I deal with stage fright?
      - My hands shake on stage
      - I am scared to play in front of people
      - I play fine at home but fall apart in lessons
      - How do I calm down before a solo?
      - I have to play at a funeral and I am bricking it
      - My mind goes blank when people listen
      - My knees knock and my palms sweat
      - I go to pieces when the teacher points at me
      - I feel sick before concerts
      - I am stressed about my solo
      - I play worse as soon as I press record
      - I freeze when I have to play alone
      - I get so anxious before performing
      - How do I stop shaking during solos?
      - I am terrified of playing in front of others
      - My heart pounds when I play for people
      - I always play worse in concerts than in practice
      - How do I handle performance anxiety?
      - I clam up when the conductor asks me to play
      - My breathing goes when I am nervous
      - How can I feel more relaxed on stage?
      - I am dreading my solo
      - I mess up when anyone is listening
      - How do I get over my fear of performing?

  - id: auditions
    title: auditions
    isDominant: true
    keywords: >-
      audition, tryout, try out, chair test, all state, honour band, first chair, excerpt, chair
      placement, music college, conservatoire, playing test, seating, youth orchestra, move up
      chair, top band, scholarship, district, all region, all county, chair challenge, get into
      band, get into orchestra
    asks:
      - How do I prepare for an audition?
      - What do panels listen for?
      - I have tryouts next week
      - How do I get first chair?
      - I am trying for the youth orchestra
      - How do I move up a chair?
      - I want to get into the top band
      - I have to send a video for a scholarship
      - District band is next month

  - id: exams
    title: exams
    isDominant: true
    keywords: >-
      exam, abrsm, trinity, grade test, examiner, aural test, distinction, pass grade, my grade,
      taking grade, merit, aural, graded, grade prepare, grade ready, grade month, grade week
    hints: >-
      grade
    asks:
      - How do I prepare for my grade exam?
      - What do examiners look for?
      - I have grade five soon
      - Grade 6 is in March and I have not started the aural
      - How do I get a merit?
      - What happens in a graded exam?
      - Am I ready for grade 3?

  - id: contests
    title: contests
    isDominant: true
    keywords: >-
      contest, competition, festival, adjudicator, solo ensemble, compete, regionals, nationals,
      test piece, championship, superior rating, gold medal, judge look, judge listen, judge want,
      judge said
    asks:
      - How do we prepare for a contest?
      - What do judges listen for?
      - I have entered a solo competition
      - Our quartet is playing at a festival
      - How do we get a gold this year?
      - Our band is going to the area championships
      - How do I get a superior rating?
      - We have an ensemble contest coming up
      - We have a competition in a month
      - How do I get ready for a solo contest?
      - What should we work on before the festival?
      - How do I peak for contest day?
      - How can our quintet score higher with the judges?
      - The regional contest is next week

  - id: concert-day
    title: the day of a concert
    keywords: >-
      concert tomorrow, concert tonight, day before, before concert, concert day, night before,
      first concert, performance tomorrow, prepare concert, concert prepare, concert week, before
      performance, concert bring, show tonight, concert ready, show hour, concert friday, concert
      saturday, concert soon, first time perform, before stage, before gig, concert tip, concert day
      rest, perform tomorrow, concert coming, before show, perform tip, solo tomorrow
    hints: >-
      concert, performance, gig, recital
    asks:
      - My concert is tomorrow
      - What should I do on the day of a performance?
      - How much should I play the day before?
      - What do I take to a gig?
      - The show is in two hours
      - Should I rest the day before?
      - What should I eat before I go on stage?
      - The concert is on Friday and I am not ready
      - It is my first time performing

  - id: mistakes
    title: mistakes
    keywords: >-
      mistake, mess up, wrong note keep, same spot, screw up, slip up, same bar wrong, recover, same
      place wrong, trip up, stumble, howler, fall over same, back to the beginning, wrong note, go
      wrong, error, flub, muck up
    hints: >-
      wrong
    asks:
      - What do I do if I make a mistake in a concert?
      - I keep messing up the same bar
      - I always stop when I go wrong
      - How do I stop playing wrong notes?
      - I always fall over at the same place
      - I played a howler in the concert
      - I can never get through without a slip
      - I go back to the beginning every time I slip
      - I keep hitting wrong notes

  - id: marching
    title: marching
    isDominant: true
    keywords: >-
      parade, sousaphone, drum corps, field show, walk play, band camp, halftime, drill field, in
      step, on the field, feet play, roll step, move and play, marching band, marching, i march, we
      march, march play
    asks:
      - How do I play while marching?
      - My sound shakes when I walk
      - Any tips for band camp?
      - I have a parade coming up
      - I can't move my feet and play at once
      - The mouthpiece bangs about on the field
      - How do I keep my horn up for a whole show?
      - How do I stay in step?
