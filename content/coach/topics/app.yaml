topics:
  - id: scoring
    title: how scores work
    keywords: >-
      score calculate, score work, score mean, scoring, good score, score measure, sustain mean,
      score based, how graded, score worked out, what sustain, app judge, score decide, app measure,
      score weight, how scored, score come from, app rate, app grade, app know tone
    hints: >-
      score, sustain
    asks:
      - How does the scoring work?
      - What does the tone score measure?
      - What is a good score?
      - What is sustain?
      - How does the app decide my mark?
      - What goes into the overall number?

  - id: cents
    title: cents
    keywords: >-
      cent, plus minus chart, bar chart, cent mean, cent sharp mean, bar graph, sharp flat mean
    asks:
      - What does cents mean?
      - How many cents off is acceptable?
      - How do I read the chart after a scale?
      - What does plus twelve mean?

  - id: reference-pitch
    title: the reference pitch
    isDominant: true
    keywords: >-
      440, 442, hz, hertz, reference pitch, a440, a442, calibrate, tuner app disagree, tuner say app
      say, 441, 443
    asks:
      - Should I tune to 440 or 442?
      - What is the reference pitch?
      - My tuner says I am in tune but the app says flat

  - id: recording
    title: recording for a score
    keywords: >-
      microphone, couldnt hear, app hear, phone put, not detect, record how, phone far, app pick up,
      background noise, phone where, phone close, recording rejected, app detect, phone distance,
      app recognise, record wont, undetected, app miss note
    hints: >-
      record, phone
    asks:
      - The app can't hear me
      - Where should I put my phone?
      - Why was my recording rejected?
      - It doesn't pick up my notes
      - The microphone isn't working

  - id: app-help
    title: using Windway
    keywords: >-
      subscription, cancel, premium, refund, delete account, change target, change level, settings,
      manual log, add practise log, delete session, sign out, password, edit session, change
      instrument app, how log, change goal daily, log rehearsal
    hints: >-
      app
    asks:
      - How do I cancel my subscription?
      - How do I change my daily target?
      - How do I log practice that I did at band?
      - How do I change my instrument in the app?
      - How do I delete a session?
