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

  - id: reference-pitch
    title: the reference pitch
    isDominant: true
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
