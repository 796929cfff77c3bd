instruments: [oboe, bassoon]
entries:
  - topic: endurance
    answer: >-
      If your lips give out or leak within minutes, try an easier reed first. Then play in short
      spells with real rests, let the air do the work, and add a few long tones every day.
    why: >-
      A hard or very open reed makes your lips hold it shut, and those small muscles tire fast.
    more: >-
      Take the reed out of your mouth in every rest, and add a couple of minutes each week. Tired is
      normal, but pain is a sign to stop.
    exercise: longTone
    lessonWords: [endurance, stamina]

  - topic: braces
    answer: >-
      You can carry on with braces. Cover the front brackets with orthodontic wax, use an easier
      reed for a while, and play in short spells after each tightening.
    why: >-
      Both lips fold over your teeth, so biting presses them into the brackets.
    more: >-
      Most players adjust in a few weeks. If the braces cut or hurt, stop and tell your
      orthodontist.
    exercise: longTone

  - topic: mouthpiece
    answer: >-
      Your instrument has no mouthpiece: the double reed does that job. For a better sound or an
      easier blow, try reeds from a different specialist maker.
    why: >-
      The two blades vibrate against each other, so the reed decides most of the response.
    more: >-
      Order two or three in different strengths, and ask your teacher to try them with you.
