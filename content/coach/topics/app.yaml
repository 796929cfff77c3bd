topics:
  - id: scoring
    title: how scores work
    keywords: >-
      score calculate, score work, score mean, scoring, good score, score measure, sustain mean,
      score based, how graded, score worked out, what sustain, app judge, score decide, app measure,
      score weight, how scored, score come from, app rate, app grade, app know tone, three number,
      good mark, phone judge, score accurate, affect score, score system, score out of, how score,
      tone score mean, tone score work, rhythm score work, pitch score work, tone score measure,
      overall mean, what overall, score determined, how mark
    hints: >-
      score, sustain
    asks:
      - How does the scoring work?
      - What does the tone score measure?
      - What is a good score?
      - What is sustain?
      - How does the app decide my mark?
      - What goes into the overall number?
      - What are the three numbers on the result?
      - Is 80 a good mark?
      - How can a phone judge tone?
      - Does vibrato lower my score?
      - Why does pitch count the most?
      - How accurate is the scoring?
      - How is my score calculated?
      - What does the tone number mean?
      - What counts as a good score?
      - How does it grade me?
      - What's the overall score made of?
      - Is the scoring accurate?
      - What is the sustain score?
      - How does the app know if my tone is good?
      - What do I need to do for a perfect score?
      - What are the scores based on?
      - How are points worked out?
      - How does the scoring work in this app?
      - What's a good overall score?

  - id: cents
    title: cents
    keywords: >-
      cent, plus minus chart, bar chart, cent mean, cent sharp mean, bar graph, sharp flat mean,
      minus mean, bar above line, graph, chart mean, what sharp flat mean
    asks:
      - What does cents mean?
      - How many cents off is acceptable?
      - How do I read the chart after a scale?
      - What does plus twelve mean?
      - What do the bars above and below the line mean?
      - Is ten cents a lot?
      - What does minus 20 mean?
      - What does it mean to be sharp or flat?
      - What are cents?
      - What does -15 mean on the tuner?
      - How many cents is in tune?
      - What do sharp and flat mean?
      - Is 5 cents off bad?
      - How do I read the pitch graph?
      - What do the plus and minus numbers mean?
      - Does flat mean too low?
      - How close is close enough on a tuner?
      - What does it mean when I'm 10 cents sharp?
      - What is a cent?

  - id: reference-pitch
    title: the reference pitch
    keywords: >-
      440, 442, hz, hertz, reference pitch, a440, a442, calibrate, tuner app disagree, tuner say app
      say, 441, 443, frequency, app tuner agree, app say flat tuner, app say sharp tuner, tuner fine
      app
    asks:
      - Should I tune to 440 or 442?
      - What is the reference pitch?
      - My tuner says I am in tune but the app says flat
      - Why is the app set to 442?
      - The app and my tuner don't agree
      - What frequency should A be?
      - What is A440?
      - Should my tuner be on 440?
      - My band tunes to 442
      - What does Hz mean on the tuner?
      - My tuner and this app give different readings
      - How do I calibrate the tuner?
      - Why do orchestras tune higher than 440?

  - id: recording
    title: recording for a score
    keywords: >-
      microphone, couldnt hear, app hear, phone put, not detect, record how, phone far, app pick up,
      background noise, phone where, phone close, recording rejected, app detect, phone distance,
      app recognise, record wont, undetected, app miss note, move closer, app say miss, headphone,
      app think wrong, audio, phone near, app listen, cant record, recording fail, recording work
      doesnt, hear clear, app note wrong, count in, pick up sound, permission, record for a score
    hints: >-
      record, phone
    asks:
      - The app can't hear me
      - Where should I put my phone?
      - Why was my recording rejected?
      - It doesn't pick up my notes
      - The microphone isn't working
      - It keeps telling me to move closer
      - It says I missed notes that I played
      - Does it work with headphones?
      - How near should the phone be?
      - The app thinks I played the wrong notes
      - Is my audio uploaded?
      - The app isn't picking up my sound
      - It says it couldn't hear me
      - How far should I be from the mic?
      - It keeps missing my notes
      - Why won't it record?
      - Where do I set my phone when recording?
      - It says too loud or too noisy
      - Can I use AirPods when recording?
      - The app marks notes wrong that I played right
      - Does room noise mess up the recording?
      - It doesn't register my low notes
      - The app can't hear my notes
      - My recording keeps failing

  - id: app-help
    title: using Windway
    keywords: >-
      subscription, cancel, premium, refund, delete account, change target, change level, settings,
      manual log, add practise log, delete session, sign out, password, edit session, change
      instrument app, how log, change goal daily, log rehearsal, stop paying, app level, forgot log,
      app clef, my data, many question, account, log practise, log session, export, dark mode,
      notification, unsubscribe, app change, log in, offline
    hints: >-
      app
    asks:
      - How do I cancel my subscription?
      - How do I change my daily target?
      - How do I log practice that I did at band?
      - How do I change my instrument in the app?
      - How do I delete a session?
      - How do I stop paying?
      - Can I move up to intermediate in the app?
      - I forgot to log yesterday
      - How do I switch to treble clef in the app?
      - How do I remove my data?
      - How many questions can I ask a day?
      - How do I cancel?
      - How do I change my goal?
      - How do I switch my instrument in here?
      - How do I add practice I did at school?
      - Can I delete a recording?
      - How much does premium cost?
      - How do I get my data on a new phone?
      - Does this work offline?
      - How do I change my level?
      - Where are the settings?
      - I want a refund
      - How do I sign in?
      - How do I restore my purchase?
      - I logged the wrong minutes
      - How do I cancel premium?
      - How do I change my practice goal?
