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
      - Should I switch instruments?
      - How hard is it to go from clarinet to sax?
      - I want to learn piccolo too
      - Director asked me to move to bass clarinet
      - Will playing two instruments mess me up?
      - Switching from alto to bari
      - I have to play mellophone for marching season
      - What's a good second instrument?
      - Can I play a brass and a woodwind?
      - I need to double for the pit orchestra
      - Thinking about changing to a different instrument
      - Is English horn much different?
      - I'm being moved to another instrument next year
      - I want to try another instrument as well
      - Is it hard to switch from trumpet to French horn?
      - Should I learn tenor too?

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
      - How many days a week should I practice?
      - Is 15 minutes a day enough?
      - Is it bad to skip a day?
      - How many hours do I need to get really good?
      - Can I over practice?
      - How much should a beginner practice?
      - Is it better to do a little every day or a lot on weekends?
      - Do I need rest days?
      - How much daily practice does an adult need?
      - Is two hours a day too much?
      - How often do I need to play to improve?
      - How much should a sixth grader be playing at home?
      - How much should I practice a day?
      - Is 30 minutes enough?
      - Do I have to practice every single day?
      - What's a sensible amount of practice per day at my level?
      - How long each day should a grade 3 player do?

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
      - I never practice at home
      - How do I make myself practice?
      - I can't find time with sports and homework
      - I keep procrastinating
      - How do I stay consistent?
      - I practice for a few days then stop
      - My kid won't practice unless I nag
      - Between work and family I can't fit it in
      - How do I remember to practice?
      - I always end up on my phone instead
      - How do I get into a routine and stick to it?
      - I only pick it up the night before my lesson
      - I'm too lazy to get it out of the case
      - My schedule is packed
      - I can never get myself to practice
      - How do I find time to practice with a full time job?
      - How do I practice more regularly?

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
      - How do I practice better?
      - What's the right way to practice?
      - I just run through my songs, is that bad
      - How do I practice more efficiently?
      - I can't concentrate when I practice
      - I practice a lot but it doesn't stick
      - How do pros practice?
      - Is practicing slowly really better?
      - How many reps should I do?
      - I waste my practice time messing around
      - How do I get the most out of a session?
      - What I fix one day is gone the next?
      - Should I keep a practice journal?
      - I have ADHD and lose focus
      - How can I practice more effectively?
      - I don't really know how to practice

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
      - How do I start learning a new song?
      - We got a really hard piece and I'm lost
      - The music is way above my level
      - How do I learn my part fast?
      - What's the best way to tackle a new solo?
      - I have to learn this by next week
      - Should I learn a piece in chunks?
      - This song has so many notes I don't know where to start
      - How do I work up a difficult etude?
      - Just got my part and it looks scary
      - What's the best way to learn a hard piece?
      - We just got new music and it's too difficult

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
      fun, hate, enjoy, boring, meh, apathy, uninspired, drag, dull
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
      - I want to quit
      - I don't feel like practicing anymore
      - Band isn't fun anymore
      - I'm so burned out
      - I'm sick of playing
      - I hate practicing
      - Should I quit band?
      - I've lost the spark
      - Playing feels like a chore
      - I'm only doing it because my mom makes me
      - Our music is so boring
      - I get so frustrated I want to throw it
      - Why should I keep going?
      - My heart isn't in it
      - How do I make it fun again?
      - I don't want to play anymore
      - I'm losing interest in band
      - How do I get motivated to practice?
      - I never feel like playing when I get home
      - I have zero desire to practice

  - id: plateau
    title: feeling stuck
    keywords: >-
      plateau, not improve, no progress, stuck same, rut, stopped improve, never improve, same
      level, hit wall, stagnate, feel stuck, no improve, going nowhere, not progress, dont improve,
      same standard, get nowhere, stalled, going backward, next level, why not improve, still bad,
      still sound same, same for month, practise still, progress slow, getting worse, not getting
      better, dont think improve, stopped progress, sound the same, no better
    hints: >-
      stuck, stall, flatline, peaked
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
      - I'm not improving
      - I feel stuck
      - I practice all the time and don't get better
      - Haven't gotten better in months
      - I think I've peaked
      - I improved fast at first and now nothing
      - I'm in a rut
      - I feel like I'm getting worse the more I practice
      - How do I get past intermediate?
      - I've hit a wall
      - I sound the same as last year
      - My progress has flatlined
      - I feel like I've stopped getting better
      - No matter how much I practice I stay the same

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
    hints: >-
      inferior, inadequate, dumb, stupid, failure, humiliated, jealous, worst, hopeless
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
      - I'm the worst in the band
      - Everybody is better than me
      - I'm last chair and feel awful
      - I feel like I'm just bad at this
      - I didn't make the cut
      - A freshman is better than me
      - People laughed when I played
      - I'm embarrassed to play out
      - Maybe I don't have the talent
      - How do I stop comparing myself to others?
      - My director called me out and I feel dumb
      - How do I be more confident?
      - I feel like I'm holding the group back
      - I don't belong with these players
      - I messed up my solo and feel terrible about it
      - I feel like I'm not good enough
      - All my friends are better than me
      - I think I'm just bad
      - My friend never practices and is still better than me
      - I work harder than the others and they're still ahead
      - Everyone picks it up faster than I do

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
      - Why do I suddenly sound bad today?
      - I could play it yesterday and now I can't
      - Some days I'm great and other days I'm awful
      - Having an off day
      - Everything feels wrong today
      - My playing is so up and down from day to day
      - Today's practice was horrible
      - It's like I forgot how to play overnight
      - Chops feel weird this morning
      - Why am I so inconsistent?
      - I sound way worse today than yesterday
      - Why can I play well one day and not the next?

  - id: returning
    title: coming back after a break
    keywords: >-
      comeback, havent played, year off, year break, long break, returning, rusty, used to play,
      pick up again, start again, after year, year ago played, decade, year away, since school,
      since college, month off, attic, restart, havent touched, back shape, play again, retired,
      loft, dug out, gap year playing, as a teenager, as a kid played, gave up year, stopped year,
      been year, took year, took month, picked back, in school played, hiatus, yrs, out of practise,
      out of shape, break year, break month, resume, dust off, quit year ago, am coming back, coming
      back to, coming back after, returning player, returner, time off, rebuild, lockdown, get back
      into, getting back into, get back to, am back after, lip back after, back into playing
    hints: >-
      again, years, ago, decades, former, lapsed, relearn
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
      - Haven't played in 25 years
      - Getting back into it after a long time
      - I played in college and want to start again
      - Picking it back up now that the kids are grown
      - Didn't touch it all summer and I'm rusty
      - How long to get back to where I was?
      - I quit after high school and miss it
      - Found my old horn in the closet and want to play again
      - Comeback player here, where do I start
      - Took a few years off
      - I used to be good and now I can barely play
      - Relearning after decades away
      - My last time playing was in 1995
      - How do I ease back in without overdoing it?
      - I'm starting again after 30 years away
      - I played in school and want to get back into it
      - I haven't played in ages, how do I get my chops back
      - I haven't played since the eighties
      - My last lesson was in 1990 and I've agreed to play again
      - Not played since I was a kid and now I'm 58
      - I have started again and my lip is nowhere near what it was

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
      - I just started, any tips
      - Am I too old to start at 50?
      - I've never played an instrument before
      - How long till I sound decent?
      - What should a total beginner learn first?
      - Is this a hard instrument?
      - Starting band this year what should I know
      - Is it too late to start in high school?
      - Can an adult learn from zero?
      - How long before I can play real songs?
      - What's the first thing to learn?
      - I'm a newbie and overwhelmed
      - What age can kids begin?
      - I'm a total beginner, where do I begin
      - I'm 60, is it too late to learn
      - How long does it take to learn?
      - I'm 70 and have never read music, is it hopeless
      - I'm in sixth grade and just starting band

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
      - Do I need private lessons?
      - Can I teach myself?
      - How do I find a private teacher?
      - Are online lessons any good?
      - Lessons are too expensive
      - Is YouTube enough to learn?
      - How do I know if my teacher is good?
      - Should I switch teachers?
      - Would a few lessons help as an adult?
      - Is band class enough or do I need a tutor?
      - How much do lessons cost?
      - My two teachers tell me different things
      - Should I get a private teacher?
      - Can I get good without lessons?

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
      - How do I find a community band?
      - Am I good enough to join a group?
      - Where can adults play?
      - I want to play with other people
      - What's the first rehearsal like?
      - Are there bands for beginners my age?
      - How do I keep playing after I graduate?
      - Is there an orchestra near me I could join?
      - What is New Horizons band?
      - I'd like to meet other musicians to play with
      - Thinking of joining the church ensemble
      - I'd like to join a local band but I'm not sure I'm ready
      - How do I find a group to play in?

  - id: quiet-practice
    title: practising quietly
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
    hints: >-
      apartment, noise, walls, family, neighbour, sleeping, townhouse, duplex, complain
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
      - How do I practice in an apartment?
      - My family hates the noise
      - How can I practice without waking the baby?
      - My neighbors can hear everything
      - Is there a way to make it silent?
      - I can only practice after everyone is in bed
      - Does playing into a closet help?
      - Where can I practice in a dorm?
      - My roommate gets annoyed
      - How do I soundproof my room?
      - My parents work from home and need quiet
      - Is a practice mute worth it?
      - I don't want to bother anybody
      - How can I practice without annoying the neighbors?
      - I need to practice quietly at night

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
      - How do I practice without my horn?
      - Going on vacation and can't take it
      - My instrument is in the shop
      - I forgot my instrument at school
      - Can I practice in my head?
      - What can I do on a long car ride?
      - How do I keep my chops up while traveling for work?
      - Does fingering along on a pencil help?
      - I'll be at camp for a month with no instrument
      - Ways to practice with no instrument
      - How do I practice when I don't have my instrument?
      - I'll be away for two weeks without it

  - id: bad-habits
    title: changing a bad habit
    keywords: >-
      bad habit, unlearn, old habit, wrong for years, old way, break habit
    asks:
      - How do I break a bad habit?
      - I taught myself and picked up bad habits
      - I have been playing wrong for years
      - I slip back into my old way of playing
      - How long does it take to unlearn something?
      - I got worse after my teacher changed my technique
      - How do I relearn my technique?
      - The new way feels harder than the old way
