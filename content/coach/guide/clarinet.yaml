instruments: [clarinet]
entries:
  - topic: first-sound
    answer: >-
      Wet the reed and line its tip up with the tip of the mouthpiece. Using just the mouthpiece and
      barrel, put your top teeth on top, cushion your lower teeth with your lip, seal the corners
      and blow fast.
    why: >-
      The reed needs room to vibrate. Biting shuts it, too little mouthpiece muffles it, and loose
      corners leak the air.
    more: >-
      If you hear only air, take a little more mouthpiece and firm your lips, or try a softer reed.
      When the note is steady, add the rest of the clarinet and play open G.
    lessonWords: [first sound, first buzz, first note, buzz, crow]

  - topic: embouchure
    answer: >-
      Rest your top teeth about a centimetre along the mouthpiece, with a little lower lip over your
      bottom teeth. Pull your chin flat and pointing down, as if putting on lip balm, draw the
      corners in, and think "ee" inside.
    why: >-
      A flat chin gives the reed a firm, thin cushion. A bunched one smothers it, and then you bite
      to make up for it.
    more: >-
      On mouthpiece and barrel alone you should get about a concert F♯. Much lower means too loose.
      Hold it in front of a mirror and watch that your chin stays still.
    exercise: { kind: longTone, note: G4, durationSec: 8, dynamic: mf }
    lessonWords: [your embouchure, flat chin, lips]

  - topic: tone
    answer: >-
      For a clear clarinet sound, keep your tongue high as in "ee" and blow fast, cool air, with a
      flat chin and firm corners. If it is fuzzy or stuffy, try a softer reed; if thin and buzzy, a
      fresher or slightly harder one.
    levels:
      advanced: >-
        Match the throat notes to their neighbours by adding right-hand fingers.
    why: >-
      The high tongue speeds the air and focuses the sound. An open "ah" makes it spread and go
      flat.
    more: >-
      On open G, take a little more mouthpiece until it squeaks, then back off slightly: that is
      your best spot. Then play long tones down to low E, keeping the same ring.
    exercise: { kind: longTone, note: C4, durationSec: 8, dynamic: mf }
    lessonWords: [breathy, long tone, the tone, your tone, steady note, sound]

  - topic: cracked-notes
    answer: >-
      Most squeaks come from a finger not quite covering its hole, so use the soft pads of your
      fingers and check both ring fingers. Next look for a chipped, dry or crooked reed. Then make
      sure you are not biting or taking too much mouthpiece.
    why: >-
      A squeak is really a very high note. Any small leak acts like an extra register key and sends
      the clarinet up to it.
    more: >-
      Notice when it happens. On one note change, it is a finger, or a knuckle brushing a side key.
      On tongued notes, it is the jaw moving. Everywhere, even with a new reed, ask a repairer to
      check for leaks.
    exercise: { kind: longTone, note: C4, durationSec: 8, dynamic: mf }
    lessonWords: [squeak, accuracy, covering, cracks]

  - topic: register-break
    answer: >-
      Keep your right-hand fingers down while you play G, A and B♭, so that only the left hand moves
      for B. Roll your index finger onto the A key instead of lifting it, and keep blowing through
      the change.
    why: >-
      You are going from almost no tube to the whole tube. Every hole must close at once, and the
      long note needs more air.
    more: >-
      Learn it downwards first: play low E, add the register key for B4, then slur to A4 and back
      without changing your mouth. Five slow repeats a day will do it.
    exercise: { kind: scale, key: C, mode: major, octaves: 1, tempo: 60, noteValue: quarter }
    lessonWords: [the break]

  - topic: high-notes
    answer: >-
      Keep your tongue high, your chin flat and the air fast, and do not bite. Play a full low note
      and add the register key, so that C4 becomes G5, then work upwards. From C♯6, the left index
      finger comes off its hole.
    levels:
      beginner: >-
        Make the low register full and steady first, and the upper one will come far more easily.
    why: >-
      Biting closes the reed, while a low tongue gives a grunt under the note. A worn or very soft
      reed collapses up there too.
    more: >-
      Slur A3, E5, C♯6 by adding the register key and then rolling the index finger off. From D6
      upwards, add the right-hand E♭ key.
    exercise: { kind: longTone, note: G5, durationSec: 8, dynamic: mf }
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
      Walk down from C4 one finger at a time, with the same firm embouchure and plenty of air. When
      a note fails, the last finger you added, or one that moved as it reached, is not sealing.
    why: >-
      Low notes need every hole above them closed. Unlike some instruments, the clarinet does not
      want a looser mouth down there.
    more: >-
      Press briefly and look for a full ring on each fingertip. Check that your thumb is off the
      register key. If low E needs a squeeze, have the pads checked.
    exercise: { kind: longTone, note: F3, durationSec: 8, dynamic: mf }
    lessonWords: [low note, low register, down to low, pedal]

  - topic: tuning
    answer: >-
      Warm up, then tune open G at the barrel: pull out if sharp, push in if flat. Next check C5 and
      pull the middle joint slightly if it is still sharp. The clarinet goes flat when loud and
      sharp when soft, and G4 to B♭4 run sharp.
    why: >-
      The barrel moves the short-tube notes most, so one tuning note is not enough.
    more: >-
      Add right-hand fingers to lower the throat notes. If you are flat with everything pushed in,
      raise your tongue, firm your corners and try a newer reed.
    exercise: { kind: longTone, note: C5, durationSec: 8, dynamic: mf }
    lessonWords: [tuning with, tuning at, tuning up, tuning, drone]

  - topic: tonguing
    answer: >-
      Touch the tip of the reed with the top of the tip of your tongue, as in "dee", and keep
      blowing the whole time. For speed, move less and more lightly: play bursts of five quick
      notes, rest, and repeat.
    why: >-
      The tongue only stops the reed for an instant. If the air stops or the whole tongue moves,
      notes come late and grunt.
    more: >-
      For staccato, put the tongue back on the reed with the air still pushing behind it. Watch in a
      mirror that your chin and throat stay still.
    exercise: { kind: scale, key: F, mode: major, octaves: 1, tempo: 80, noteValue: eighth }
    lessonWords: [tonguing your, first tonguing, staccato, articulation]

  - topic: posture
    answer: >-
      Keep your head level and hold the clarinet about thirty-five degrees from your body. The thumb
      rest sits by your right thumbnail, your left thumb points to two o'clock, and your fingers
      curve as if round a ball.
    why: >-
      The angle sets where your lip meets the reed, and curved fingers cover the holes without
      gripping.
    more: >-
      Do not prop the clarinet on your right index finger or your knees. A thumb cushion or neck
      strap takes the weight if it feels heavy.
    lessonWords: [posture, holding the, balancing the, strap]

  - topic: assembly
    answer: >-
      Rub a little cork grease on each cork and join the parts with a gentle twist. Hold the rings
      of the upper joint down to lift the bridge key, then line it up. Put the ligature on first and
      slide the reed in behind it, tip level with the mouthpiece.
    why: >-
      Dry corks make you grip hard, which bends keys, and the bridge key is the easiest to damage.
    more: >-
      Take it apart after playing so that the corks recover. If a joint sticks, do not force it:
      wood swells, and a repairer can ease it.
    lessonWords: [assembl]

  - topic: cleaning
    answer: >-
      Dry it every time you play. Take the reed off, pull the swab through from bell to barrel, and
      dry the sockets. Wash the mouthpiece weekly in cool, soapy water, and keep the rest out of
      water.
    why: >-
      Moisture rots pads and can crack wood, and hot water turns a hard-rubber mouthpiece green.
    more: >-
      Unfold the swab fully so that it cannot catch on the register tube. If it sticks, do not pull
      harder. Have the clarinet serviced about once a year.
    lessonWords: [cleaning, swab, care]

  - topic: reed-choice
    answer: >-
      Use the strength that speaks softly without effort and still holds up the high notes. Stuffy
      and tiring means too hard; buzzy and flat means too soft. Move half a strength at a time.
    levels:
      beginner: >-
        Start on a 2, and try a 2.5 after a few months.
      intermediate: >-
        Most players at your stage use a 2.5 or 3.
      advanced: >-
        A 3 or 3.5 is usual, depending on how open your mouthpiece is.
    why: >-
      Strength has to match the mouthpiece. A harder reed is not a sign of a better player.
    more: >-
      Numbers differ between brands, and reeds vary within a box. A synthetic reed is a useful
      spare, especially outdoors.
    lessonWords: [choosing]

  - topic: mouthpiece
    answer: >-
      A good mouthpiece is the best-value upgrade for a clarinet. Choose a medium facing from an
      established maker, and try several with your own reeds and a tuner.
    why: >-
      A more open tip needs a softer reed and a closer tip a harder one, so test them as pairs.
    more: >-
      Any ligature that holds the reed evenly will do. A rubber patch on top steadies your teeth.
      Replace a mouthpiece with a chipped tip.

  - topic: fingerings
    answer: >-
      Low E, F and F♯, and the B, C and C♯ above the break, each have a left and a right
      little-finger key. Alternate hands so that the same little finger never plays two notes in a
      row.
    why: >-
      Sliding one finger between keys leaves a bump in the slur.
    more: >-
      On most clarinets E♭5 is right-hand only, so plan backwards from it and pencil in L and R. In
      chromatic runs, use the side F♯4 and the forked B3.
    exercise: { kind: scale, key: C, mode: chromatic, octaves: 1, tempo: 66, noteValue: quarter }
    lessonWords: [alternate, forked, positions]

  - topic: warm-up
    answer: >-
      Play long tones from C4 down to low E, then slur each low note up a twelfth with the register
      key. Finish with a scale across the break and some light tonguing on one note.
    why: >-
      The low register sets your air and finger seal, and the slurs carry them upwards.
    more: >-
      Five to ten minutes is enough. Tune afterwards, as a cold clarinet is flat.
    exercise: { kind: longTone, note: C4, durationSec: 8, dynamic: mf }
    lessonWords: [warm-up, warm up]

  - topic: vibrato
    answer: >-
      Classical clarinet is usually played without vibrato. For jazz or klezmer, use a tiny jaw
      movement, "ya ya ya", starting at two pulses to a beat and building to four.
    why: >-
      Easing the lip dips the pitch just below the note and back.
    more: >-
      Keep it narrow, and leave it out in a band section unless asked.
    lessonWords: [vibrato]

  - topic: repertoire
    answer: >-
      Choose a piece that you can nearly play slowly at first sight, with one new challenge in it.
    levels:
      beginner: >-
        Try Ode to Joy, Amazing Grace or the Largo from Dvořák's New World Symphony, all below the
        break.
      intermediate: >-
        Try Finzi's Five Bagatelles, Baermann's Adagio or the slow movement of the Mozart concerto.
      advanced: >-
        Try Weber's Concertino, a Brahms sonata, the Poulenc Sonata or the whole Mozart concerto.
    why: >-
      A piece just within reach leaves you attention for tone and phrasing.
    more: >-
      For studies, go from Demnitz to the Rose études, with Baermann or Klosé for scales.

  - topic: listening
    answer: >-
      Listen to Sabine Meyer, Martin Fröst and Anthony McGill, and to Benny Goodman and Anat Cohen
      for jazz.
    why: >-
      You can only aim for a sound that you can already imagine.
    more: >-
      Listen for how evenly they cross between registers, then copy one phrase.

  - topic: buying
    answer: >-
      A plastic B♭ clarinet from an established maker, with a decent mouthpiece, is right for the
      first years and for playing outdoors. Renting is sensible at first. Move to wood when your
      teacher hears the instrument holding you back.
    why: >-
      The mouthpiece, the reed and pads that seal affect the sound more than the body's material.
    more: >-
      Have a second-hand clarinet checked for cracks and worn pads before you pay.

  - topic: transposition
    answer: >-
      Your clarinet is in B♭, so it sounds a tone lower than you read. Go up a tone from any concert
      note: concert B♭ is your C, concert F your G and concert A your B.
    why: >-
      Clarinets come in several sizes, and transposing lets them all share one set of fingerings.
    more: >-
      To play from piano music, read a tone higher and add two sharps to the key, or remove two
      flats. For a part in A, read a semitone lower.
    lessonWords: [transpos]

  - topic: effects
    answer: >-
      For a smear, slide your fingers gradually off the holes in the upper register while lowering
      your tongue and keeping the air strong. To growl, hum as you play; to flutter, roll an "r"
      clear of the reed.
    why: >-
      The bend comes mainly from your tongue and throat, and the fingers only guide it.
    more: >-
      Start by bending C6 down as far as you can without moving a finger. Finish with a plain long
      tone.
    lessonWords: [flutter, growl, glissando]
