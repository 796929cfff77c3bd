topics:
  - id: nerves
    title: nerves
    keywords: >-
      nervous, stage fright, front people, front audience, calm, front class, freeze stage, shake
      perform, shake solo, shake stage, butterflies, people watching, heart race, choke pressure,
      fall apart lesson, fine home, front everyone, under pressure perform, bricking, mind blank,
      sweat, go to pieces, sick before, stressed, worried solo, worried concert, worried perform,
      shy, playing alone class, hand shake, leg shake, people listen, in public, on stage shake,
      adrenaline, choke, performance nervous, hand wobble, my turn, play class, leg wobble, in
      front, nervous audition, nervous exam, nervous contest, nervous concert, nervous solo,
      butterflies before, freeze up, i freeze, clam up, worse concert, anyone listen, relax stage,
      nervous perform, play alone nervous, puke, throw up, queasy
    hints: >-
      audience, stage, worry, shake, sweaty, jittery, stress, pressure, watching, spotlight, crowd,
      intimidated, nerve wracking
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
      - I get so nervous playing in front of people
      - Stage fright tips
      - I shake when I have a solo
      - My heart races before I play
      - I'm fine in my room but choke in front of my teacher
      - How do I not freak out during playing tests?
      - I'm scared of messing up on stage
      - Performance anxiety is ruining it
      - My stomach is in knots before concerts
      - I hate when the director goes down the line
      - How do I stay calm when performing?
      - I'm super anxious about my audition
      - I get the jitters whenever someone listens
      - My legs turn to jelly when all eyes are on me
      - I'm worried about my solo
      - I get really nervous before solos
      - I shake so much when I play for people
      - How do I get over stage fright?
      - I always choke when it counts
      - I'm scared to play alone in class
      - I feel like throwing up before a recital
      - Just thinking about the concert makes me queasy
      - I get butterflies and a dry mouth before I go on
      - I'm scared because my part is exposed and everyone will hear
      - I lie awake worrying about performing
      - I get shaky and forget everything in lessons
      - I'm freaking out about playing at a ceremony

  - id: auditions
    title: auditions
    keywords: >-
      audition, tryout, try out, chair test, all state, honour band, first chair, excerpt, chair
      placement, music college, conservatoire, playing test, seating, youth orchestra, move up
      chair, top band, scholarship, district, all region, all county, chair challenge, get into
      band, get into orchestra
    hints: >-
      chair, placement, seat, callback, panel, screened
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
      - I have an audition coming up
      - How do I make all state?
      - Tips for chair placements
      - How do I beat the first chair?
      - Tryouts are in two weeks what do I do
      - What do they look for in auditions?
      - How do I get into wind ensemble?
      - I want to make the jazz band next year
      - How do I prepare the region etudes?
      - College audition advice
      - How do I record a good audition tape?
      - We have a playing test for seats
      - I want to challenge for a higher chair
      - What happens in a blind audition?
      - How should I prepare for my audition?
      - I want to get a better chair
      - Honor band tryouts are coming up, any advice

  - id: exams
    title: exams
    keywords: >-
      exam, abrsm, trinity, grade test, examiner, aural test, distinction, pass grade, taking grade,
      merit, aural, graded, grade prepare, grade ready, grade month, grade week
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
      - How do I pass grade 5?
      - What's in the ABRSM exam?
      - My music exam is next week
      - How do I get a distinction?
      - How are grade exams marked?
      - Should I take grades as an adult?
      - What do I need for my Trinity exam?
      - How do I prepare for my jury?
      - Should I skip a grade?
      - RCM level exam tips
      - I have my grade 4 soon, how do I prepare
      - What does the examiner want?

  - id: contests
    title: contests
    keywords: >-
      contest, competition, festival, adjudicator, solo ensemble, compete, regionals, nationals,
      test piece, championship, superior rating, gold medal, judge look, judge listen, judge want,
      judge said
    hints: >-
      judge, rating, medal, state, ribbon, trophy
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
      - How do I get a 1 at solo and ensemble?
      - We have contest next week
      - Tips for UIL
      - What do judges score you on?
      - How do I prepare for a competition?
      - Our band has festival soon
      - How do I qualify for state with my solo?
      - What happens at NYSSMA?
      - I'm entering a concerto competition
      - What should I say to the judge?
      - How do we get straight superiors at assessment?
      - How do I do well at solo contest?
      - What are judges listening for at festival?
      - Our competition is in three weeks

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
      - My concert is tonight any tips
      - What should I do the night before a performance?
      - Should I practice on the day of the concert?
      - What do I need to bring to the concert?
      - First concert ever tomorrow
      - How do I get ready on recital day?
      - We perform in an hour
      - How early should I get there for the gig?
      - What should I do backstage?
      - Last minute advice before the show
      - Playing at a wedding this weekend, how do I prepare on the day
      - I have a concert tomorrow, what should I do
      - How much should I play on the day of the show?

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
      - I keep messing up the same measure
      - What do I do if I mess up during a performance?
      - I can't get through it without a mistake
      - I always restart when I screw up
      - How do I keep going after a wrong note?
      - I make different dumb mistakes every time
      - I learned it wrong and now I can't fix it
      - How do I stop making silly errors?
      - I always trip at the same spot
      - How do I recover when I flub something?
      - I keep making the same mistake over and over
      - What if I play a wrong note in the concert?

  - id: marching
    title: marching
    keywords: >-
      parade, sousaphone, drum corps, field show, walk play, band camp, halftime, drill field, in
      step, on the field, feet play, roll step, move and play, marching band, marching, i march, we
      march, march play, sousa
    hints: >-
      field, drill, step, formation, bleachers, pep band, football
    asks:
      - How do I play while marching?
      - My sound shakes when I walk
      - Any tips for band camp?
      - I have a parade coming up
      - I can't move my feet and play at once
      - The mouthpiece bangs about on the field
      - How do I keep my horn up for a whole show?
      - How do I stay in step?
      - How do I march and play at the same time?
      - My tone is bad when I'm moving
      - First year of marching band any tips
      - How do I survive band camp?
      - I get out of step when I play
      - How do I keep my horn angle up on the field?
      - The sousaphone is hard to carry
      - How do I roll step?
      - I run out of gas during the show
      - How do I play while marching backwards?
      - I can't remember my drill and music together
      - The mouthpiece jiggles when I walk
      - I want to do DCI
      - Any tips for marching band?
      - It's hard to play while I'm marching
      - My notes bump when I step
      - How do I carry a sousa for a whole parade?
      - The contra is so heavy on my shoulder

  - id: music-career
    title: a career in music
    keywords: >-
      career, make living, music major, major in music, become professional, go pro, music degree,
      study music college, paid gig, military band, music school, job play, job music
    asks:
      - Can I make a living playing music?
      - Should I major in music?
      - How do I become a professional?
      - I want to be a band director
      - Am I good enough to study music in college?
      - How do I get into an orchestra as a job?
      - How do I get paid gigs?
      - What about military bands as a career?
      - Do I have what it takes to go pro?
      - Can you get a job playing music?
      - Are there jobs for my instrument?
