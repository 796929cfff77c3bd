topics:
  - id: what-to-practise
    title: what to practise next
    isComputed: true
    keywords: >-
      what next, work on, focus on, practise today, practise next, weakest, weakness, weak spot,
      weak point, biggest problem, suggest exercise, recommend exercise, next goal, practise
      suggest, need work, exercise today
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

  - id: plan
    title: a practice plan
    isComputed: true
    keywords: >-
      have duration, got duration, only duration, duration plan, duration routine, duration session,
      duration spare, duration free, duration left, do duration practise, plan practise, plan
      session, routine practise, daily routine, schedule practise, structure session, structure
      practise, quick session, short practise, short session, quick practise, workout, plan today,
      make plan, give plan, split time, divide time, plan week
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

  - id: progress
    title: your progress
    isComputed: true
    keywords: >-
      my progress, am improve, have improve, trend, how doing, on track, score improve, score going,
      score dropping, compare last week, making progress, getting worse score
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

  - id: practice-time
    title: your practice time
    isComputed: true
    keywords: >-
      streak, logged, my log, much did practise, much have practise, many did practise, many have
      practise, did practise enough, last practise when, meet target, hit target, reach target,
      total minute, minute week, hour week did, daily target did, been practise enough, minute far,
      practise yesterday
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

  - id: last-score
    title: your latest score
    isComputed: true
    keywords: >-
      last score, latest score, my score, last recording, last attempt, last result, my result, last
      scale, last longtone, score low, score bad, score raise, score higher, best score, did score,
      my pitch score, my rhythm score, my tone score, my sustain score, lose point, recent score,
      latest recording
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

  - id: note-tuning
    title: the tuning of a note
    isComputed: true
    isDominant: true
    keywords: >-
      notename sharp, notename flat, notename outoftune, notename intune, notename intonation,
      notename tuning, notename cent, which note sharp, which note flat, which note outoftune, worst
      note, tendency
    asks:
      - Why is my low D sharp?
      - My high G is always flat
      - How do I get my C sharp in tune?
      - Which notes am I playing out of tune?
      - What is my worst note?
      - Which notes tend to be sharp on my instrument?
      - What are the pitch tendencies?

  - id: note-fingering
    title: the fingering of a note
    isComputed: true
    keywords: >-
      notename fingering, how finger notename, how play notename, what position notename, which
      position notename, which valve notename, what valve notename, press notename, which finger
      notename, what finger notename, where notename slide
    asks:
      - How do I play F sharp?
      - What is the fingering for B flat?
      - Which valves do I press for E?
      - What position is D in?

  - id: scale-notes
    title: the notes of a scale
    isComputed: true
    keywords: >-
      notename major, notename minor, notename scale, notename key signature
    asks:
      - What notes are in D major?
      - How many sharps does E major have?
      - How do I play the concert B flat scale?
      - What is the key signature of G minor?

  - id: greeting
    title: saying hello
    isComputed: true
    keywords: >-
      who you, what can you, are you robot, are you real, are you human, are you ai, your name,
      chatgpt, you help with
    hints: >-
      hello, hi, hey, hiya, good morning, good evening, help, coach, yo
    asks:
      - Hello
      - Hi coach
      - What can you do?
      - Who are you?
      - Are you a real person?
      - Help
      - What can I ask you?

  - id: thanks
    title: saying thanks
    isComputed: true
    hints: >-
      thank, thx, ty, cheers, ok, okay, cool, great, bye, goodbye, awesome, got it, will do, nice,
      perfect
    asks:
      - Thanks
      - Thank you, that helped
      - OK cool
      - Great, I will try that
      - Bye
      - That worked
