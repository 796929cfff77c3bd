instruments: [trumpet]
entries:
  - topic: embouchure
    answer: >-
      Say "mm", keep the corners firm and the centre soft, and leave a small gap between your teeth.
      Set the mouthpiece roughly in the middle, with its rim above the red of your top lip, and blow
      as if saying "poo".
    why: >-
      Firm corners hold the shape while the centre vibrates. A smile thins the lips and weakens
      them.
    more: >-
      Check in a mirror that your chin stays flat and that you do not reset after each breath.
      Slightly off-centre is fine. Make big changes only with a teacher.
    exercise: { kind: longTone, note: G4, durationSec: 8, dynamic: mf }
    lessonWords: [your embouchure, flat chin, lips]

  - topic: tone
    answer: >-
      Take a relaxed, full breath and blow through G4 at a medium volume, thinking "oh". Bend the
      note down a little with your lips and let it return to where it rings most. An airy sound
      means lips too far apart or tired; a pinched one means too tight.
    why: >-
      Each note has a centre where the trumpet resonates best, and most players sit just above it.
    more: >-
      Start some soft notes with breath alone, without the tongue. Rest as long as you play, and
      listen to a great player just before you practise.
    exercise: { kind: longTone, note: G4, durationSec: 8, dynamic: mf }
    lessonWords: [breathy, long tone, the tone, your tone, steady note, sound]

  - topic: high-notes
    answer: >-
      Go higher with faster air, not more pressure: arch your tongue from "ah" to "ee" and keep the
      corners firm. Slur gently up to your highest easy note, add one semitone, then rest. Three
      tries are enough for a day.
    levels:
      beginner: >-
        C5 to E5 is a good goal for the first year.
      advanced: >-
        Work on range every other day, and follow it with soft low notes.
    why: >-
      Pressing pins the lips and cuts off their blood supply, so it wins one note and costs you the
      rest of the session.
    more: >-
      Keep your little finger out of the hook, practise high notes softly, and play tunes you know
      in gradually higher keys. Range grows over months.
    exercise: { kind: scale, key: D, mode: major, octaves: 1, tempo: 72, noteValue: quarter }
    lessonWords:
      [
        high note,
        high register,
        high range,
        tongue arch,
        upper,
        palm key,
        third-octave,
        above the staff,
        high,
      ]

  - topic: low-notes
    answer: >-
      Drop your jaw slightly, think "oh" and blow slow, warm air, keeping the corners firm. Slur
      down from C4 a semitone at a time towards F♯3.
    why: >-
      Low notes need a larger opening, but if the whole embouchure goes slack the sound loses its
      core.
    more: >-
      Slur back up to G4 without resetting your lips. Push the third valve slide out for D4 and C♯4,
      which are sharp.
    exercise: { kind: longTone, note: A3, durationSec: 8, dynamic: mf }
    lessonWords: [low note, low register, down to low, pedal]

  - topic: tuning
    answer: >-
      Warm up, then play G4 and C5. Pull the main tuning slide out if you are sharp and push it in
      if flat. Push the third valve slide out for D4 and C♯4, lip D5 to E5 up, and relax G5 down.
    why: >-
      Valve combinations come out slightly too short, and some harmonics are naturally flat or
      sharp.
    more: >-
      Tune with your normal sound before you look at the tuner. If the slide is out a very long way,
      you are probably pinching.
    exercise: { kind: longTone, note: C5, durationSec: 8, dynamic: mf }
    lessonWords: [tuning with, tuning at, tuning up, tuning, drone]

  - topic: tonguing
    answer: >-
      Say "tah" or "dah", with the tip of your tongue just behind your top teeth and the air flowing
      throughout. End notes with the breath, not with "tut". For speed, lighten to "dah" and
      practise bursts of five notes.
    why: >-
      The tongue only releases the air. A heavy one splits notes and is slow.
    more: >-
      Blow the rhythm on your hand and feel for one steady stream, then play it. Keep your jaw
      still.
    exercise: { kind: scale, key: C, mode: major, octaves: 1, tempo: 80, noteValue: eighth }
    lessonWords: [tonguing your, first tonguing, staccato, articulation]

  - topic: posture
    answer: >-
      Your left hand carries the trumpet, with the ring finger in the third slide ring. Curve your
      right fingertips onto the valves, with the thumb under the leadpipe and the little finger on
      top of the hook. Sit tall, elbows easy, bell clear of the stand.
    why: >-
      A free right hand moves faster and cannot pull the mouthpiece into your lips.
    more: >-
      Bring the trumpet to your face, not your face to it. A slight downward angle is natural for
      most people.
    lessonWords: [posture, holding the, balancing the, strap]

  - topic: valves
    answer: >-
      Unscrew the top cap, draw the valve halfway out and add a few drops of valve oil. Slide it
      back and turn it gently until the guide clicks. If it still sticks, wipe the valve and its
      casing with a lint-free cloth and oil again.
    why: >-
      Valves fit very closely, so old oil, dirt or a sideways push makes them drag.
    more: >-
      Oil them a few times a week, one at a time, and use only valve oil. If air will not go through
      afterwards, a valve is turned round or in the wrong casing. A knock to the second slide can
      jam its valve, and that needs a repairer.
    lessonWords: [oil]

  - topic: cleaning
    answer: >-
      Empty the water after playing and brush the mouthpiece weekly. Every month or two, take out
      the valves and slides and wash the body and slides in lukewarm, soapy water with a flexible
      brush. Rinse, dry, grease the slides and oil the valves.
    why: >-
      Deposits narrow the leadpipe and corrode it. Hot water can lift the lacquer.
    more: >-
      Work over a towel, keep the valves in order and their felts dry, and use no metal polish on
      lacquer.
    lessonWords: [cleaning, swab, care]

  - topic: water
    answer: >-
      That gurgle is condensation. Hold the water key open and blow air through without buzzing. If
      it continues, empty the third valve slide, pressing that valve as you pull it.
    why: >-
      Warm breath condenses on cool metal and collects in the bends.
    more: >-
      Empty it in rests before an important entry. Replace the water key's cork if it leaks.
    lessonWords: [water]

  - topic: warm-up
    answer: >-
      Take a few slow breaths and buzz gently on the mouthpiece. Play soft long tones from G4
      downwards, easy lip slurs between C4 and G4 through all seven fingerings, then a tongued
      scale.
    why: >-
      Soft, easy playing gets the lips responding without using them up.
    more: >-
      Ten minutes with rests is plenty, and high notes come last. After hard playing, warm down with
      two minutes of quiet low notes.
    exercise: { kind: longTone, note: G4, durationSec: 8, dynamic: mp }
    lessonWords: [warm-up, warm up]

  - topic: mouthpiece
    answer: >-
      A 7C is the usual first mouthpiece, and many players move to a 5C or 3C as they grow. Lower
      numbers are wider, and the letter gives the cup's depth. Change only for a clear reason.
    why: >-
      A shallow cup brightens the sound and a deep one darkens it, but neither gives you range that
      you do not have.
    more: >-
      Try a new one for a couple of weeks across your whole range, with a teacher listening.
      Numbering differs between makers.

  - topic: mutes
    answer: >-
      Buy a straight mute first, since "con sordino" means that one. For jazz band add a cup, a
      plunger and a Harmon. Breathe on the inside of the bell and twist the mute in gently.
    why: >-
      Each filters the sound differently: straight is bright, cup is soft and Harmon is distant and
      buzzy.
    more: >-
      Straight and Harmon mutes tend to play sharp, and a cup can be flat, so check each with a
      tuner and rehearse the changes.
    lessonWords: [mute]

  - topic: fingerings
    answer: >-
      From C4 upwards, the C major scale is open, 1 and 3, 1 and 2, 1, open, 1 and 2, 2, open. Valve
      2 lowers a note by a semitone, valve 1 by a tone and valve 3 by a tone and a half.
    why: >-
      Each fingering gives a whole series of notes, and your lips and air choose between them.
    more: >-
      Going down chromatically from an open note, the order is always 2, 1, 1 and 2, 2 and 3, 1 and
      3, then all three. Press firmly with the fingertips.
    exercise: { kind: scale, key: C, mode: major, octaves: 1, tempo: 72, noteValue: quarter }
    lessonWords: [alternate, forked, positions]

  - topic: vibrato
    answer: >-
      Rock your right hand gently back and forth on the valves, or make a tiny "yah yah" with your
      jaw. Start with two pulses to a beat at 60 BPM and build to five.
    levels:
      beginner: >-
        Build a steady, straight note first.
    why: >-
      Both vary the pitch slightly while the air stays steady.
    more: >-
      Use it for solos and brass band playing, and keep section chords straight.
    exercise: { kind: longTone, note: G4, durationSec: 8, dynamic: mf }
    lessonWords: [vibrato]

  - topic: repertoire
    answer: >-
      Choose a piece whose top note you can play easily when tired.
    levels:
      beginner: >-
        Try Ode to Joy, When the Saints Go Marching In or Amazing Grace.
      intermediate: >-
        Try Clarke's Prince of Denmark's March, Balay's Petite Pièce Concertante or the slow
        movement of the Haydn concerto.
      advanced: >-
        Try the Haydn, Hummel or Arutiunian concerto, or the Hindemith sonata.
    why: >-
      Range and stamina decide whether a trumpet piece works on the day.
    more: >-
      Arban's method, Clarke's Technical Studies and Concone's lyrical studies will last you years.

  - topic: listening
    answer: >-
      Listen to Maurice André, Alison Balsom and Tine Thing Helseth, and for jazz to Louis
      Armstrong, Clifford Brown and Wynton Marsalis.
    why: >-
      Your lips copy the sound in your head.
    more: >-
      Play one phrase straight after hearing it, and match how each note begins.

  - topic: buying
    answer: >-
      A student B♭ trumpet from an established maker will last for years, and renting is sensible at
      first. A cornet has the same fingerings and is easier for a small child to hold.
    why: >-
      Good valves matter most, and the cheapest instruments often have poor ones.
    more: >-
      On a second-hand trumpet, check that the valves are quick, the slides move and the leadpipe
      has no pink spots.

  - topic: transposition
    answer: >-
      Your trumpet is in B♭, so it sounds a tone lower than you read. Go up a tone from any concert
      note: concert B♭ is your C, concert F your G and concert E♭ your F.
    why: >-
      Trumpets come in several keys, and transposing lets them share one set of fingerings.
    more: >-
      For piano music or a part in C, read a tone higher and add two sharps. For trumpet in A, read
      a semitone lower; in E♭, a fourth higher.
    lessonWords: [transpos]
