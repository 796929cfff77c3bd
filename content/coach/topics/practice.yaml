topics:
  - id: doubling
    title: a second instrument
    keywords: >-
      piccolo, switch instrument, second instrument, another instrument, doubling, change
      instrument, two instrument, cor anglais, english horn, bass clarinet, flugelhorn, switch from,
      contrabassoon, also learn, move from alto, mellophone, both instrument, pick up too, moving
      from, move over to, play both, switch to, add instrument, different instrument learn, tenor
      alto, soprano alto, double on, swap instrument, learn as well, transition from, change from
    hints: >-
      switch
    asks:
      - Should I learn a second instrument?
      - Is it hard to switch instruments?
      - Will playing another instrument ruin my embouchure?
      - I have been asked to double
      - I am moving from trumpet to euphonium
      - Can I play both sax and clarinet?
      - Would tenor be easier than alto?
      - The band needs someone on a different instrument
      - Which instrument should I add?

  - id: practice-amount
    title: how much to practise
    keywords: >-
      how long practise, often practise, much should practise, many minute should, many hour, minute
      day, hour day, everyday practise, day off, practise too much, rest day, minute enough, skip
      day, times week, day week should, long should session, hour enough, duration enough, duration
      day, duration too much, long session short, professional practise much, miss day, long should
      play, much practise need, much practise day, long practise day, ideal practise, much time
      should, many day should, how much to practise, much should kid practise, long should kid
    asks:
      - How long should I practise each day?
      - How often should I play?
      - Is twenty minutes a day enough?
      - Do I need to practise every day?
      - Is it OK to take a day off?
      - Can you practise too much?
      - How much should my child practise?
      - Is half an hour a day enough?
      - How many times a week should I play?
      - Is one long session better than several short ones?
      - How much do professionals practise?
      - Is three hours too much?
      - Will I lose anything if I miss a couple of days?
      - How long should a seven-year-old play for?
      - How many minutes should I do each day?
      - Am I meant to practise daily?
      - What is the right amount of practice?
      - How long should each session be?
      - Is it bad to play every single day?

  - id: practice-habit
    title: making practice a habit
    keywords: >-
      habit, busy, no time, find time, forget practise, consistent, procrastinate, regularly, make
      myself, kid practise wont, get kid practise, fit practise, discipline, nag, putting off, make
      time, stick to routine, never time, stand over, never practise, homework, full time, skip
      practise, stickto, refuse practise, dont have time, remember practise, kid practise, routine
      keep, put off, hardly practise, time to practise, am lazy, too lazy, once a week, toddler,
      manage practise, family commitment, shift work
    asks:
      - I never have time to practise
      - How do I make practice a habit?
      - I keep forgetting to practise
      - How do I get my child to practise?
      - I am too busy with school and work
      - How can I be more consistent?
      - My son only plays if I stand over him
      - I mean to practise and then never do
      - Homework takes up all my evenings
      - I work full time and have kids
      - How do I stop skipping days?
      - The case stays shut all week
      - How do I stick with it?
      - I struggle to practise regularly
      - How do I fit practice around work?
      - I only manage weekends
      - How do I build a routine that lasts?
      - I have so little time with school and sport
      - I keep putting it off
      - How do I get my daughter to practise without a fight?

  - id: practice-method
    title: practising well
    keywords: >-
      practise effective, practise efficient, practise properly, practise smarter, best way
      practise, distracted, concentrate, practise better, most out practise, practise right way,
      waste time, slow practise, mind wander, practise tip, stay focused, practise wrong, practise
      count make, noodle, many time repeat, cant focus, record myself, how should practise, how to
      practise, productive, deliberate, good practise look, practise well
    asks:
      - How do I practise effectively?
      - What is the best way to practise?
      - I just play things through and nothing changes
      - I get distracted when I practise
      - Does slow practice really work?
      - Am I practising the wrong way?
      - How do I make my practice count?
      - I just noodle about
      - How many times should I repeat something?
      - I can't focus for long
      - Should I record myself?

  - id: new-piece
    title: learning a new piece
    keywords: >-
      learn new piece, approach piece, learn piece quick, piece hard, part hard, start new piece,
      tackle piece, piece difficult, learn part, music too hard, learn piece how, new song start,
      new piece where, new music, break down piece, break down solo, week learn, step learn,
      overwhelming, new piece, hard piece, learn song how, new song, song hard, solo hard
    asks:
      - How do I learn a new piece?
      - My band part is too hard
      - Where do I begin with a difficult piece?
      - How can I learn my part quickly?
      - We got new music and it looks impossible
      - How do I break down a hard solo?
      - I have a week to learn this
      - What are the steps for learning a song?
      - This piece is overwhelming

  - id: motivation
    title: motivation
    keywords: >-
      motivation, bored, quit, give up, no fun, not enjoy, burnout, burnt out, hate practise, lost
      interest, chore, dont feel like, dont want practise, fed up, cant bothered, more fun, lost
      love, sick of, pointless, unmotivated, dont enjoy, boredom, used to love, make me play, drop
      band, carry on worth, mood, frustrated, discouraged, inspired, motivated, whats the point,
      stop playing want, dont like playing, hate instrument, hate playing, dont like practise, lost
      passion, demotivated, see the point, no point, why bother, enthusiasm, look forward dont, keep
      interested, stay interested, no energy
    hints: >-
      fun, hate, enjoy
    asks:
      - I have lost my motivation
      - Practice is boring
      - I feel like giving up
      - I don't enjoy playing any more
      - How do I make practice fun?
      - I can't be bothered to play
      - My parts are dull and I am dying of boredom
      - I dread getting it out of the case
      - I used to love it and now I don't
      - My parents make me play
      - Should I drop band next year?
      - Is it even worth carrying on?
      - I am not in the mood
      - I am so frustrated with this instrument
      - I have lost my enthusiasm
      - I don't look forward to playing
      - How do I keep myself interested?
      - I am thinking of quitting
      - I am bored of my pieces
      - Practising feels like a punishment
      - How do I enjoy it again?
      - I can't make myself care
      - My child has lost interest
      - I am burnt out
      - I have no energy for it lately
      - Band is not fun any more

  - id: plateau
    title: feeling stuck
    keywords: >-
      plateau, not improve, no progress, stuck same, rut, stopped improve, never improve, same
      level, hit wall, stagnate, feel stuck, no improve, going nowhere, not progress, dont improve,
      same standard, get nowhere, stalled, going backward, next level, why not improve, still bad,
      still sound same, same for month, practise still, progress slow, getting worse, not getting
      better, dont think improve, stopped progress, sound the same, no better
    asks:
      - I am not getting any better
      - I have hit a plateau
      - I practise but nothing improves
      - I feel stuck at the same level
      - I sound the same as a year ago
      - I have been at the same standard for two years
      - However much I do, I get nowhere
      - My progress has stalled
      - It feels like I am going backwards
      - How do I get to the next level?
      - Why am I not improving?
      - I don't think I am improving
      - I have stopped making progress
      - I practise every day and sound the same
      - It has been a year and I am no better
      - I feel like I am getting worse
      - Why is my progress so slow?
      - How do I break through a plateau?
      - I don't seem to get any better

  - id: confidence
    title: confidence
    keywords: >-
      everyone better, confidence, last chair, worst band, worst section, not good enough, no
      talent, i suck, embarrass, behind everyone, behind other, compare myself, laugh, better than
      me, didnt get in, failed, rejected, useless, ashamed, worst player, tease, talented, im
      rubbish, im terrible, yelled, fraud, moved down, letting down, never be good, not musical,
      bombed, already ahead, other kid better, friend better, im bad, am i bad, so bad at this,
      impostor, insecure, self conscious, lost chair, didnt make, everyone else good, made fun of,
      make fun of
    asks:
      - Everyone else is better than me
      - I am the worst in my section
      - I don't think I have any talent
      - I am embarrassed by my playing
      - I didn't get into the band
      - I feel behind the others
      - My friend started later and is already ahead
      - I got moved down to third part
      - People made fun of my playing
      - I feel like a fraud in my band
      - Maybe I am just not musical
      - I bombed my audition
      - I am scared I am letting the section down
      - I will never be good
      - I feel like I am the worst one
      - I am ashamed of how I sound
      - Others are so much better
      - I lost my confidence after a bad concert
      - I don't think I am cut out for this

  - id: bad-day
    title: bad days
    keywords: >-
      bad day, off day, yesterday fine, worse today, inconsistent, some day, nothing work today,
      yesterday good today, yesterday great, suddenly worse, day to day, yesterday could, woke up,
      one day next, disaster, today bad, today cant, today worse, was fine yesterday, good day, last
      night fine, out of nowhere
    asks:
      - Yesterday I sounded fine and today I am awful
      - Why is my playing so inconsistent?
      - Nothing works today
      - Some days are good and some are terrible
      - It all felt fine last night and now it is gone
      - I woke up and can't play
      - One day I have it and the next I don't
      - Today was a disaster
      - My lips feel stiff and strange today

  - id: returning
    title: coming back after a break
    isDominant: true
    keywords: >-
      comeback, havent played, year off, year break, long break, returning, rusty, used to play,
      pick up again, start again, after year, year ago played, decade, year away, since school,
      since college, month off, attic, restart, havent touched, back shape, play again, retired,
      loft, dug out, gap year playing, as a teenager, as a kid played, gave up year, stopped year,
      been year, took year, took month, picked back, in school played, hiatus, yrs, out of practise,
      out of shape, break year, break month, resume, dust off, quit year ago, am coming back, coming
      back to, coming back after, returning player, returner, time off, rebuild, lockdown, get back
      into, getting back into, get back to, am back after, lip back after, back into playing
    asks:
      - I am coming back after twenty years
      - I used to play at school
      - How do I get back into playing?
      - I haven't touched it all summer
      - I am very rusty
      - I am picking it up again in retirement
      - I just retired and dug it out of the loft
      - I stopped when I had children and want to restart
      - It has been thirty years
      - I played as a teenager
      - I took six months off and lost everything
      - How long until my lip comes back after a gap?
      - I gave up at university and regret it
      - I am starting again after a long time
      - I played years ago and want to pick it up
      - How do I rebuild after time off?
      - I have not played since I left school
      - I am back after ten years and sound awful
      - What should a comeback player do first?
      - I took the summer off and lost my lip
      - I stopped during lockdown
      - Will it come back to me after so long?
      - I am an adult returning to it

  - id: starting-out
    title: starting out
    keywords: >-
      too old, too late, complete beginner, just started, where start, how long take learn, how long
      get good, adult beginner, brand new, first week, hard learn, learn first, age start, new to,
      total beginner, how long until, too young, just got instrument, where begin, newbie, basics,
      how soon, beginner tip, beginner advice, just begun, starting out, from scratch, at my age,
      start age, old start, year old start, long take good, first day, just bought, noob, never
      played before, never played instrument, is the instrument hard, instrument hard learn,
      instrument easy learn, instrument difficult learn, am a beginner what
    hints: >-
      beginner, start
    asks:
      - Am I too old to learn?
      - I am a complete beginner
      - Where do I start?
      - How long does it take to get good?
      - Is this instrument hard to learn?
      - What should I learn first?
      - I am 45 and have never played anything
      - I got one for my birthday, now what?
      - Can a seven-year-old start?
      - How soon will I be able to play a tune?
      - What are the basics?
      - Any advice for a newbie?
      - I have just begun, what should I know?
      - Is it too late to start at 60?
      - What do I do in my first month?
      - How hard is it to learn?
      - I am new, any advice?

  - id: teacher
    title: lessons with a teacher
    keywords: >-
      need teacher, private lesson, teach myself, self taught, find teacher, without teacher, tutor,
      online lesson, afford lesson, get teacher, learn own, lesson worth, take lesson, youtube
      learn, new teacher, just video, often lesson, have lesson, without lesson, no teacher, get
      lesson, need lesson, good teacher, teacher worth, by myself learn, change teacher, learn on my
      own
    hints: >-
      teacher, lesson
    asks:
      - Do I need a teacher?
      - Can I learn on my own?
      - How do I find a good teacher?
      - Are lessons worth it?
      - I can't afford lessons
      - Can I get by with just videos?
      - How often should I have lessons?
      - Is this app enough without a tutor?
      - My teacher and I don't get on
      - There is nobody nearby who teaches it

  - id: joining-band
    title: joining a band
    keywords: >-
      join band, join orchestra, community band, find band, find group, join group, first rehearsal,
      people play with, ready band, join ensemble, local band, playing alone, adult group, town
      band, join, amateur
    asks:
      - Am I ready to join a band?
      - How do I find people to play with?
      - What should I expect at my first rehearsal?
      - I am tired of playing alone
      - Are there groups for adult learners?
      - How good do I need to be for a town band?
      - I would like to play in an orchestra

  - id: quiet-practice
    title: practising quietly
    isDominant: true
    keywords: >-
      neighbour, practise quiet, disturb, practice mute, practise night, silent practise, roommate,
      soundproof, thin wall, noise complain, dorm, annoy family, bother family, without annoy, live
      flat, too loud home, too loud house, landlord, asleep, housemate, flatmate, parent complain,
      sleep practise, sleep play, block of flats, hotel, at home noise, at home loud, at home quiet,
      muffle home, street hear, complain, keep noise down, late night, bother people, condo, dog
      howl, family hear, silent brass, too noisy, baby sleep, baby practise, wake baby, wake people,
      wake family, practise quietly, an apartment, my apartment, in apartment, apartment practise,
      parent loud, family loud, mum loud, mom loud, practise in a flat, live in a flat, neighbour
      loud
    asks:
      - How can I practise without disturbing anyone?
      - My neighbours complain
      - I can only play late at night
      - Do practice mutes work?
      - My family says it is too noisy
      - My wife sleeps in the day so I can hardly play
      - I live in a block of flats
      - The dog howls and my parents moan
      - How do I muffle it at home?
      - Can I play in a hotel room?
      - I don't want the whole street to hear
      - How do I practise without making much noise?
      - I don't want to wake anyone up
      - The people next door bang on the wall
      - Is there a way to make it quieter at home?
      - I share a house and feel bad about the noise

  - id: away-practice
    title: practising without the instrument
    keywords: >-
      without instrument, holiday, mental practise, away instrument, no instrument, on bus, cant
      bring, instrument shop while, practise away, left instrument, business trip, on the train,
      left school, while away, camping, trip practise, dont have instrument, cant take instrument
    asks:
      - How can I practise without my instrument?
      - I am going on holiday for two weeks
      - Does mental practice work?
      - My instrument is at the repairer's this week
      - What can I do on the train?
      - I left it at school over the weekend
      - How do I keep in shape while I am away?
