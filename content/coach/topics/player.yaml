topics:
  - id: what-to-practise
    title: what to practise next
    isComputed: true
    keywords: >-
      what next, work on, focus on, practise today, practise next, weakest, weakness, weak spot,
      weak point, biggest problem, suggest exercise, recommend exercise, next goal, practise
      suggest, need work, exercise today, need attention, holding me back, what fix, pick exercise,
      what improve, should do score, exercise do next, where improve, help me improve, worst thing,
      give exercise, what to practise, what should i practise, what do i practise, what shall i
      practise, what can i practise, how can i improve, how do i improve my playing, what now,
      playing worst, playing weak, worst part my, worst at, priority, useful practise, start today
      where, what to play, concentrate on, challenge me
    hints: >-
      practise, suggest, recommend, exercise, advice, tip, improve
    asks:
      - What should I practise?
      - What should I work on today?
      - Give me something to do
      - What do I need to improve most?
      - Where am I weakest?
      - Any suggestions for tonight's practice?
      - What is my next goal?
      - I don't know what to practise
      - Which exercise should I do now?
      - How can I get better?
      - Any tips for me?
      - What needs the most attention?
      - Based on my scores, what should I do?
      - Where should I put my effort this week?
      - What is holding me back?
      - What is the one thing I should fix?
      - Pick an exercise for me
      - What now?
      - What would you do in my next session?
      - I am stuck for ideas today
      - Look at my results and tell me what to fix
      - What should be my priority?
      - What is the most useful thing to practise now?
      - Where should I start today?
      - What is my biggest weakness?
      - What do you recommend I do next?
      - What would help me most?
      - Which area needs work?
      - Tell me what to play
      - What should I concentrate on?
      - Set me a challenge
      - Idk what to work on
      - What do I need to work on most?
      - Give me an exercise
      - What's my weak spot?
      - How do I get better?
      - Tell me what to do next
      - I have my horn out, now what
      - How do I become a better player?
      - Any recommendations for me?
      - What would you have me do?
      - Which skill is lagging?
      - I want to improve but don't know where to begin
      - Got any drills for me
      - How do I get good fast?
      - What should I be practicing?
      - Not sure what to do today
      - What's the main thing I need to fix?
      - What should I spend my practice time on?
      - What deserves my attention right now?

  - id: plan
    title: a practice plan
    isComputed: true
    keywords: >-
      have duration, got duration, only duration, duration plan, duration routine, duration session,
      duration spare, duration free, duration left, do duration practise, plan practise, plan
      session, routine practise, daily routine, schedule practise, structure session, structure
      practise, quick session, short practise, short session, quick practise, workout, plan today,
      make plan, give plan, split time, divide time, plan week, duration practise plan, duration
      before bus, duration only practise, duration today do, what about duration, order practise,
      schedule, practise routine, minute plan, short on time, not much time, little time, dont have
      much time, not have much time, dont have long, pressed for time, in a hurry
    hints: >-
      plan, routine, schedule, duration
    asks:
      - Make me a practice plan
      - Plan a session for me
      - What should my daily routine be?
      - How should I split up my practice time?
      - I only have a little time before dinner
      - Give me a quick workout
      - How do I structure a short practice?
      - I can only spare ten minutes
      - Half an hour free, what shall I do?
      - Build me a 20 minute session
      - What can I get done in five minutes?
      - Map out today's session
      - I need a schedule for my practice
      - What about 30 minutes?
      - What order should I practise things in?
      - I have 15 minutes
      - Plan 20 minutes for me
      - Got half an hour what should I do
      - Make me a routine
      - I only have five minutes today
      - Give me a 45 minute practice session
      - How should I divide an hour of practice?
      - Can you make a practice schedule?
      - Quick practice before school
      - What's a good daily routine?
      - I've got 25 mins to kill
      - Lay out a session for tonight
      - What should a practice session look like?
      - Short on time today, what's most important
      - I've only got 20 minutes tonight
      - Can you give me a plan for 30 min?
      - Help me set up a practice routine

  - id: progress
    title: your progress
    isComputed: true
    keywords: >-
      my progress, am improve, have improve, trend, how doing, on track, score improve, score going,
      score dropping, compare last week, making progress, getting worse score, coming along, getting
      on, score change, summary, summarise, am any good, pitch improve my, rhythm improve my, am
      doing well, am doing ok, how week gone, have progress, better than before, improve since,
      improve lately, my stats, how my practise, see improve, is better than last, better than last
      week, improve this week, improve this month, improve recently, has improve my, did improve,
      score gone up, score gone down, score up my, score down my, making a difference, paying off
    hints: >-
      progress, improve
    asks:
      - How am I doing?
      - Have I improved?
      - Are my scores going up?
      - Show me my progress
      - Am I making progress?
      - Is my pitch better than last week?
      - Am I on track?
      - Have I got worse lately?
      - Is all this practice paying off?
      - Have my scores changed?
      - Do you see any improvement?
      - How is my playing coming along?
      - Am I better than when I started?
      - How has my week gone?
      - Give me a summary of how I am getting on
      - Is my rhythm improving?
      - Am I any good?
      - Am I getting anywhere?
      - Is my playing better than before?
      - How have I been doing lately?
      - Has my pitch improved?
      - Are my results trending up?
      - What does my data say?
      - Do I sound better than last week?
      - Am I getting better?
      - Have I gotten any better since last week?
      - Are my scores improving?
      - How have I been doing?
      - Is my tone getting better?
      - Am I improving at all?
      - How do I compare to when I started?
      - Give me a progress report
      - Are my numbers going up or down?
      - Do you think I'm doing well?
      - Has my rhythm gotten better?
      - Is the practice working?
      - Have I improved at all?
      - Am I making any progress?
      - How am I doing so far?

  - id: practice-time
    title: your practice time
    isComputed: true
    keywords: >-
      streak, logged, my log, much did practise, much have practise, many did practise, many have
      practise, did practise enough, last practise when, meet target, hit target, reach target,
      total minute, minute week, hour week did, daily target did, been practise enough, minute far,
      practise yesterday, done enough, have done week, did today much, in a row, have spend time,
      reach goal today, hit goal, long did practise, long have practise, time have practise, total
      practise, practise log, practise history, did practise today, minute left today, minute have
      done, did practise week, did play week
    hints: >-
      target, log, minute
    asks:
      - How many minutes have I done this week?
      - Did I practise enough?
      - What is my streak?
      - When did I last practise?
      - Am I hitting my daily target?
      - How long did I play yesterday?
      - How many days have I practised?
      - What does my log say?
      - How much time have I put in lately?
      - Have I done enough this week?
      - How much did I do today?
      - Did I reach my goal today?
      - How many hours have I clocked up?
      - How many days in a row have I played?
      - Have I been slacking?
      - How many minutes are left today?
      - What have I been spending my time on?
      - How much have I practiced this week?
      - How many minutes did I log?
      - What's my streak at?
      - Did I hit my goal?
      - When was the last time I practiced?
      - How many days did I miss?
      - How long did I practice today?
      - Have I been practicing enough lately?
      - Total time for the past two weeks
      - How many more minutes do I need today?
      - What's my average per day?
      - I need my minutes for my practice record
      - How much did I practice last week?
      - How many days in a row am I on?

  - id: last-score
    title: your latest score
    isComputed: true
    keywords: >-
      last score, latest score, my score, last recording, last attempt, last result, my result, last
      scale, last longtone, score low, score bad, score raise, score higher, best score, did score,
      my pitch score, my rhythm score, my tone score, my sustain score, lose point, recent score,
      latest recording, only get mark, gave me, only give me, marked down, mark me down, feedback,
      just recorded, my take, how did do, how was my, score why, score improve how, my overall,
      analyse recording, my recording, get 100, raise score, how was my longtone, how was my scale,
      i only get, i only got, my score lower, my score low why, how were my longtone, how were my
      scale, how is my longtone, how are my longtone, how is my pitch, how is my rhythm, how is my
      tone, how is my intonation, how is my tuning
    hints: >-
      score, result
    asks:
      - What was my last score?
      - Why was my score so low?
      - How did my last scale go?
      - Explain my result
      - How do I raise my rhythm score?
      - What went wrong in my last recording?
      - Why did I lose points?
      - How was my long tone?
      - Why is my tone score bad?
      - How can I get a higher score?
      - Why did I only get 64?
      - I got 72, is that good?
      - What dragged my mark down?
      - Break down my most recent take
      - Why did it mark me down for pitch?
      - How do I get to 100?
      - What happened in that scale I just recorded?
      - Give me feedback on my recording
      - What does my latest result tell you?
      - Why is my pitch score so bad?
      - My last attempt was poor, why?
      - How do I get my overall up?
      - What let me down in that recording?
      - What was my tone score?
      - Was my last scale in tune?
      - What did I get on my last one?
      - Why was my score so bad?
      - How did I do on that scale?
      - Why did I get a 58?
      - What went wrong on that attempt?
      - Explain my last result
      - How do I bring my pitch score up?
      - Why is my rhythm score low?
      - Was that recording any good?
      - I thought I played well but the score was low
      - What cost me points?
      - How was that last take?
      - Which part of my score was the worst?
      - Why did I score so low?
      - How was my last recording?

  - id: note-tuning
    title: the tuning of a note
    isComputed: true
    keywords: >-
      notename sharp, notename flat, notename outoftune, notename intune, notename intonation,
      notename tuning, notename cent, which note sharp, which note flat, which note outoftune, worst
      note, tendency, notename sag, notename under pitch, notename too high, notename too low,
      notename pitch, furthest off, notename is sharp, notename is flat, notename really sharp,
      notename really flat
    asks:
      - Why is my low D sharp?
      - My high G is always flat
      - How do I get my C sharp in tune?
      - Which notes am I playing out of tune?
      - What is my worst note?
      - Which notes tend to be sharp on my instrument?
      - What are the pitch tendencies?
      - My E keeps sagging
      - The tuner says my open G is too high
      - My middle D is way off pitch
      - What can I do about my flat F?
      - Which note is furthest off?
      - My top A is under the pitch
      - Why is my F4 flat?
      - Why is my C#5 sharp?
      - My low C is really sharp
      - How do I fix my flat high B?
      - My G is always out of tune
      - Which of my notes are out of tune?
      - What notes are naturally sharp or flat on my instrument?
      - Open C sharp is way off on the tuner
      - My A reads 20 cents high
      - Only my E is flat and the rest are fine
      - How do I bring down my D?
      - What are the bad notes for tuning on this instrument?
      - Why is my Bb3 sharp?
      - Why is my high A so sharp?
      - My low E is always flat
      - Which notes do I play most out of tune?
      - My D is stuffy and sharp
      - Middle C sharp is flat compared to D

  - id: note-fingering
    title: the fingering of a note
    isComputed: true
    keywords: >-
      notename fingering, how finger notename, how play notename, what position notename, which
      position notename, which valve notename, what valve notename, press notename, which finger
      notename, what finger notename, where notename slide, where is notename, button notename, hold
      down notename, finger notename, notename position, valve for notename, key for notename, how
      do you do a notename, show notename, fingering for notename, fingering for high notename,
      fingering for low notename, fingering high notename, fingering low notename, finger high
      notename, finger low notename
    asks:
      - How do I play F sharp?
      - What is the fingering for B flat?
      - Which valves do I press for E?
      - What position is D in?
      - Where is A flat?
      - How do you do a C sharp?
      - Which buttons make a G?
      - What do I hold down for low B?
      - I forgot how to finger E flat
      - Show me B natural
      - How do you play high C?
      - What's the fingering for G sharp?
      - What position is B natural?
      - Which valves for A flat?
      - How do I finger low E?
      - Fingering for Db5
      - What keys do I press for F?
      - What's the slide position for Eb?
      - How to play C#?
      - What fingers go down for B flat?
      - Is F sharp second valve?
      - Remind me how to play middle D
      - How do I play a B flat?
      - What position is F sharp?

  - id: scale-notes
    title: the notes of a scale
    isComputed: true
    keywords: >-
      notename major, notename minor, notename scale, notename key signature, notename major note,
      notename major sharp, notename major flat, notename minor note, notename harmonic minor,
      notename natural minor, notename melodic minor, notename major scale, notename minor scale,
      spell scale
    asks:
      - What notes are in D major?
      - How many sharps does E major have?
      - How do I play the concert B flat scale?
      - What is the key signature of G minor?
      - Spell the A major scale
      - Which flats are in E flat major?
      - Teach me the F scale
      - What is in B harmonic minor?
      - What are the notes in the G major scale?
      - How do I play the concert Eb scale?
      - How many flats in Db major?
      - What's in the F sharp minor scale?
      - Write out the B major scale
      - Give me the notes for concert F scale
      - What's the key signature for E major?
      - D harmonic minor notes
      - How does the C scale go?
      - List the Bb scale
      - What notes are in the F major scale?
      - What's the concert Ab scale for me?

  - id: greeting
    title: saying hello
    isComputed: true
    isSmallTalk: true
    keywords: >-
      who you, what can you, are you robot, are you real, are you human, are you ai, your name,
      chatgpt, you help with, help me please
    hints: >-
      hello, hi, hey, hiya, good morning, good evening, coach, yo
    asks:
      - Hello
      - Hi coach
      - What can you do?
      - Who are you?
      - Are you a real person?
      - Help
      - What can I ask you?
      - Good afternoon
      - Is this a bot?
      - How does this chat work?
      - What do you know about?
      - How are you?
      - Hey
      - Hi there
      - Yo what's up
      - Hello coach
      - Are you an AI?
      - What do you do?
      - What kind of stuff can you help with?
      - Am I talking to a human?
      - Good morning
      - What's your name?
      - Sup
      - Can you help me?
      - I have a question
      - Howdy
      - Hi, how's it going
      - Hey coach, are you there

  - id: thanks
    title: saying thanks
    isComputed: true
    isSmallTalk: true
    hints: >-
      thank, thx, ty, cheers, ok, okay, cool, great, bye, goodbye, awesome, got it, will do, nice,
      perfect, sounds good, brilliant, appreciate, makes sense, lovely, sweet, alright, wow, no,
      nope, nah, good night, see you, thanks, helpful, helped
    asks:
      - Thanks
      - Thank you, that helped
      - OK cool
      - Great, I will try that
      - Bye
      - That worked
      - Thanks a lot coach
      - Brilliant, see you tomorrow
      - That makes sense
      - Sounds good
      - Appreciate it
      - Thank you so much
      - Thx
      - Ok got it
      - Cool thanks
      - That makes sense thanks
      - Awesome I'll try it
      - Bye for now
      - That was helpful
      - Perfect
      - See ya
      - It worked thank you
      - You're the best
      - Ok will do
      - Gotcha
      - Much appreciated
      - Thanks, that's really useful
      - Thanks dude
      - Thank you for the help
      - Great advice thank you
      - Nice one
      - Thanks for the tips
      - Cool that helps a lot
      - OK
      - "No"
      - No thanks
      - Haha
      - Yep
