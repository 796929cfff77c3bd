topics:
  - id: doubling
    title: a second instrument
    keywords: >-
      piccolo, switch instrument, second instrument, another instrument, doubling, change
      instrument, two instrument, cor anglais, english horn, bass clarinet, flugelhorn, switch from,
      contrabassoon, also learn, move from alto, mellophone, both instrument, pick up too
    hints: >-
      switch
    asks:
      - Should I learn a second instrument?
      - Is it hard to switch instruments?
      - Will playing another instrument ruin my embouchure?
      - I have been asked to double

  - id: practice-amount
    title: how much to practise
    keywords: >-
      how long practise, often practise, much should practise, many minute should, many hour, minute
      day, hour day, everyday practise, day off, practise too much, rest day, minute enough, skip
      day, times week, day week should, long should session, hour enough
    asks:
      - How long should I practise each day?
      - How often should I play?
      - Is twenty minutes a day enough?
      - Do I need to practise every day?
      - Is it OK to take a day off?
      - Can you practise too much?
      - How much should my child practise?

  - id: practice-habit
    title: making practice a habit
    keywords: >-
      habit, busy, no time, find time, forget practise, consistent, procrastinate, regularly, make
      myself, kid practise wont, get kid practise, fit practise, discipline, lazy, nag, putting off,
      make time, stick to routine, never time, fit in
    asks:
      - I never have time to practise
      - How do I make practice a habit?
      - I keep forgetting to practise
      - How do I get my child to practise?
      - I am too busy with school and work
      - How can I be more consistent?

  - id: practice-method
    title: practising well
    keywords: >-
      practise effective, practise efficient, practise properly, practise smarter, best way
      practise, distracted, concentrate, practise better, most out practise, practise right way,
      waste time, slow practise, mind wander, practise tip, stay focused
    asks:
      - How do I practise effectively?
      - What is the best way to practise?
      - I just play things through and nothing changes
      - I get distracted when I practise
      - Does slow practice really work?

  - id: new-piece
    title: learning a new piece
    keywords: >-
      learn new piece, approach piece, learn piece quick, piece hard, part hard, start new piece,
      tackle piece, piece difficult, learn part, music too hard, learn piece how, new song start,
      new piece where
    asks:
      - How do I learn a new piece?
      - My band part is too hard
      - Where do I begin with a difficult piece?
      - How can I learn my part quickly?

  - id: motivation
    title: motivation
    keywords: >-
      motivation, bored, quit, give up, no fun, not enjoy, burnout, burnt out, hate practise, lost
      interest, chore, dont feel like, dont want practise, fed up, cant bothered, more fun, lost
      love, sick of, pointless, unmotivated, dont enjoy
    hints: >-
      fun, hate, enjoy
    asks:
      - I have lost my motivation
      - Practice is boring
      - I feel like giving up
      - I don't enjoy playing any more
      - How do I make practice fun?
      - I can't be bothered to play

  - id: plateau
    title: feeling stuck
    keywords: >-
      plateau, not improve, no progress, stuck same, rut, stopped improve, never improve, same
      level, hit wall, stagnate, feel stuck, no improve, going nowhere, not progress, dont improve
    asks:
      - I am not getting any better
      - I have hit a plateau
      - I practise but nothing improves
      - I feel stuck at the same level
      - I sound the same as a year ago

  - id: confidence
    title: confidence
    keywords: >-
      everyone better, confidence, last chair, worst band, worst section, not good enough, no
      talent, i suck, embarrass, behind everyone, behind other, compare myself, laugh, better than
      me, didnt get in, failed, rejected, useless, ashamed, worst player, tease, talented, im
      rubbish, im terrible, yelled
    asks:
      - Everyone else is better than me
      - I am the worst in my section
      - I don't think I have any talent
      - I am embarrassed by my playing
      - I didn't get into the band
      - I feel behind the others

  - id: bad-day
    title: bad days
    keywords: >-
      bad day, off day, yesterday fine, worse today, inconsistent, some day, nothing work today,
      yesterday good today, yesterday great, suddenly worse, day to day, yesterday could
    asks:
      - Yesterday I sounded fine and today I am awful
      - Why is my playing so inconsistent?
      - Nothing works today
      - Some days are good and some are terrible

  - id: returning
    title: coming back after a break
    isDominant: true
    keywords: >-
      comeback, havent played, year off, year break, long break, returning, rusty, used to play,
      pick up again, back into, start again, after year, year ago played, decade, back after, year
      away, since school, since college, month off, attic, restart, havent touched, back shape, play
      again
    asks:
      - I am coming back after twenty years
      - I used to play at school
      - How do I get back into playing?
      - I haven't touched it all summer
      - I am very rusty
      - I am picking it up again in retirement

  - id: starting-out
    title: starting out
    keywords: >-
      too old, too late, complete beginner, just started, never played, where start, how long take
      learn, how long get good, adult beginner, brand new, first week, hard learn, learn first, age
      start, new to, total beginner, how long until, too young, just got instrument, where begin
    hints: >-
      beginner, start
    asks:
      - Am I too old to learn?
      - I am a complete beginner
      - Where do I start?
      - How long does it take to get good?
      - Is this instrument hard to learn?
      - What should I learn first?

  - id: teacher
    title: lessons with a teacher
    keywords: >-
      need teacher, private lesson, teach myself, self taught, find teacher, without teacher, tutor,
      online lesson, afford lesson, get teacher, learn own, lesson worth, take lesson, youtube
      learn, new teacher
    hints: >-
      teacher, lesson
    asks:
      - Do I need a teacher?
      - Can I learn on my own?
      - How do I find a good teacher?
      - Are lessons worth it?
      - I can't afford lessons

  - id: joining-band
    title: joining a band
    keywords: >-
      join band, join orchestra, community band, find band, find group, join group, first rehearsal,
      people play with, ready band, join ensemble, local band
    asks:
      - Am I ready to join a band?
      - How do I find people to play with?
      - What should I expect at my first rehearsal?

  - id: quiet-practice
    title: practising quietly
    isDominant: true
    keywords: >-
      neighbour, apartment, practise quiet, disturb, practice mute, practise night, silent practise,
      roommate, soundproof, baby, thin wall, wake, noise complain, dorm, annoy family, bother
      family, without annoy, live flat, too loud home, too loud house, landlord, asleep, housemate,
      flatmate, parent complain
    asks:
      - How can I practise without disturbing anyone?
      - My neighbours complain
      - I can only play late at night
      - Do practice mutes work?
      - My family says it is too noisy

  - id: away-practice
    title: practising without the instrument
    keywords: >-
      without instrument, holiday, mental practise, away instrument, no instrument, on bus, cant
      bring, instrument shop while, practise away, left instrument, business trip
    asks:
      - How can I practise without my instrument?
      - I am going on holiday for two weeks
      - Does mental practice work?
