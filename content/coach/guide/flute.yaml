instruments: [flute]
entries:
  - topic: first-sound
    answer: >-
      Take the headjoint on its own. Rest the edge of the hole just under your lower lip, covering
      about a quarter of it, and blow a thin stream across it as if saying "poo". Roll it slowly in
      and out until the note catches.
    why: >-
      A flute sounds only when the air splits on the far edge of the hole. If all of it goes over or
      all of it goes in, you just hear breath.
    more: >-
      Use a mirror. A small triangle of mist should appear on the far side of the lip plate,
      pointing straight ahead. Rest after every few tries, and put the flute together once the
      headjoint speaks five times in a row.
    lessonWords: [first sound, first buzz, first note, buzz, crow]

  - topic: embouchure
    answer: >-
      Let your lower lip lie soft and wide on the lip plate, and blow through a small oval opening,
      as if cooling one spot on a spoonful of soup. Keep the corners relaxed and slightly forward,
      never stretched into a smile.
    why: >-
      A smile thins the lips and fixes the air at one angle. Soft lips can move, and that movement
      is how you change octave, colour and pitch.
    more: >-
      Play low G and slur to the G above by easing your lips forward, without blowing harder. If
      your top lip has a teardrop in the middle, it is fine to blow slightly to one side of it.
    exercise: { kind: longTone, note: B4, durationSec: 8, dynamic: mf }
    lessonWords: [your embouchure, flat chin, lips]

  - topic: tone
    answer: >-
      An airy or unfocused flute sound usually means the opening in your lips is too big or is
      missing the far edge. Make it smaller, aim the air slightly down, and cover only a quarter to
      a third of the hole. Find your best B4, then slur down a semitone at a time, carrying that
      sound with you.
    levels:
      beginner: >-
        Nearly every flautist sounds breathy in the first months, so a few minutes a day is enough.
      advanced: >-
        Play a note as a harmonic of a low fingering, then match that focus with the normal
        fingering.
    why: >-
      Any air that misses the edge is heard as hiss. Rolling in hides the hiss but makes the tone
      small, dull and flat.
    more: >-
      Keep space between your back teeth, as in a yawn. Bend a note down and up with your lips and
      stop where it rings most. A little hiss under your own ear does not carry across a room.
    exercise: { kind: longTone, note: B4, durationSec: 8, dynamic: mf }
    lessonWords: [breathy, long tone, the tone, your tone, steady note, sound]

  - topic: high-notes
    answer: >-
      For high notes, make the air faster, not bigger. Bring your lips forward as if saying "ooh",
      so that the opening shrinks and the stream lifts a little, and support from your waist. Check
      the fingerings too, because they change from D6 upwards.
    levels:
      beginner: >-
        Get comfortable up to B♭5 before you try the third octave.
    why: >-
      The flute has no octave key, so the speed and angle of the air choose the register. Forcing
      gets the note out, but shrill and sharp.
    more: >-
      Finger low C and blow its harmonics, C5, G5 and C6, using only lips and air. Then climb a slow
      scale, adding one new top note a week. Keep your teeth apart all the way up.
    exercise: { kind: scale, key: D, mode: major, octaves: 2, tempo: 66, noteValue: quarter }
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
      Drop your jaw slightly, aim the air further down into the hole and blow warm, steady air
      through a wider, flatter opening. Slur down from G4 one note at a time, and check that your
      right-hand fingers stay on their keys as the little finger reaches across.
    why: >-
      Low notes need slow, focused air and a tube with no leaks. Blowing harder only cracks them up
      the octave.
    more: >-
      Turn the footjoint so that your little finger reaches its keys without pulling the ring finger
      off. If low C speaks only when you squeeze, a pad is leaking and a repairer can fix it
      quickly.
    exercise: { kind: longTone, note: D4, durationSec: 8, dynamic: mf }
    lessonWords: [low note, low register, down to low, pedal]

  - topic: tuning
    answer: >-
      Warm the flute first, then play A4 and A5 with your normal sound. If you are sharp, pull the
      headjoint out a little; if flat, push it in. Expect C♯5 and the third octave to be sharp, so
      aim the air lower there, and raise it for low and soft notes.
    why: >-
      A longer tube sounds lower. The angle of the air matters too, which is why a flute goes sharp
      when loud and flat when soft.
    more: >-
      Correct single notes with your lips and jaw, not by rolling the flute. To check the cork, put
      the cleaning rod into the headjoint: its line should sit in the middle of the hole.
    exercise: { kind: longTone, note: A4, durationSec: 8, dynamic: mf }
    lessonWords: [tuning with, tuning at, tuning up, tuning, drone]

  - topic: tonguing
    answer: >-
      Touch the tip of your tongue just behind your top teeth and say "too" or "doo", with the air
      flowing all the time. Play one long note, then divide it into four with the tongue alone.
    why: >-
      The tongue only releases the air. A fuzzy tongued note is usually a note whose air stopped, or
      whose jaw moved.
    more: >-
      Play short notes with no tongue at all, "ha ha ha", until each one is clear. Then add the
      lightest "t". For speed, keep the movement tiny and work in bursts of five notes.
    exercise: { kind: scale, key: F, mode: major, octaves: 1, tempo: 80, noteValue: eighth }
    lessonWords: [tonguing your, first tonguing, staccato, articulation]

  - topic: posture
    answer: >-
      Balance the flute on three points: your chin, the base of your left index finger and your
      right thumb, with the right little finger steadying it. Turn your head a little to the left
      and bring the flute to you, with its end slightly forward and down.
    why: >-
      The keywork is heavy and rolls the flute towards you. When the three points push gently
      against each other, it stays still even on C♯ and your fingers are free.
    more: >-
      Put your right thumb slightly behind the tube, not right under it. Rock slowly between C5 and
      D5 in a mirror until nothing wobbles. In band, turn your chair a little to the right.
    lessonWords: [posture, holding the, balancing the, strap]

  - topic: assembly
    answer: >-
      Hold the body by the plain barrel at the top and twist the joints together gently, never
      gripping the keys. Line the blow hole up with the centre of the first key, and the footjoint
      rod with the centre of the last key on the body.
    why: >-
      Rods bend easily, and the position of the headjoint decides how much of the hole you cover.
    more: >-
      If a joint is tight, wipe both surfaces clean and use no grease. If it is still tight, or
      loose enough to slip, a repairer can refit it in minutes.
    lessonWords: [assembl]

  - topic: cleaning
    answer: >-
      After every session, thread a soft cloth through the cleaning rod and dry all three joints,
      then wipe off fingerprints. Keep the damp cloth outside the case. Never put the body in water
      or use metal polish.
    why: >-
      Moisture and polish both ruin pads, and worn pads leak.
    more: >-
      Tarnish is harmless and does not change the sound. Rinse your mouth before playing, leave the
      small screws alone, and have the flute serviced about once a year.
    lessonWords: [cleaning, swab, care]

  - topic: warm-up
    answer: >-
      Start on B4 and slur down in slow semitones, listening for an even sound. Then play a few
      slurred octaves, some harmonics from low C, and one scale slurred and tongued.
    why: >-
      Starting in the easy middle finds the focus of the sound before you ask anything of the
      extremes.
    more: >-
      Five to ten minutes is enough. If you have only a minute, close all the keys, breathe warm air
      through the flute and play three slow octaves.
    exercise: { kind: longTone, note: B4, durationSec: 8, dynamic: mf }
    lessonWords: [warm-up, warm up]

  - topic: vibrato
    answer: >-
      Flute vibrato is a pulse in the air. On one held note, push gentle "ha ha ha" swells without
      letting the sound stop: two to a beat at 60 BPM, then three, four and five.
    levels:
      beginner: >-
        Wait until you can hold a straight, clear note for eight seconds.
    why: >-
      Pulsing the air varies loudness and pitch together, as a singer does. Shaking the jaw or the
      flute only disturbs your aim.
    more: >-
      As it speeds up, the pulse moves naturally to a relaxed throat. Keep it silent there, and
      practise switching it on and off in one breath.
    exercise: { kind: longTone, note: A5, durationSec: 8, dynamic: mf }
    lessonWords: [vibrato]

  - topic: cracked-notes
    answer: >-
      A flute note cracks when the air is set for the wrong octave. If it jumps up, blow slower and
      aim lower; if it drops, make the opening smaller and the air faster. For D5 and E♭5, lift your
      left index finger.
    why: >-
      The two lower octaves share most of their fingerings, so only your air tells them apart. E5
      and F♯5 are especially quick to split.
    more: >-
      Slur slow octaves on the troublesome note, then start it cleanly five times with a soft "doo".
      Keep the tongue light, since a hard attack kicks the note over.
    exercise: { kind: longTone, note: E5, durationSec: 8, dynamic: mf }
    lessonWords: [squeak, accuracy, covering, cracks]

  - topic: breath-length
    answer: >-
      Running out of air on the flute usually means too much is escaping. Make the opening in your
      lips smaller, take a full, low breath, and spend very little in the first second of the note.
      Pencil in a breath before you need one.
    why: >-
      The flute gives no resistance, so your lips have to meter the air. It uses more than most wind
      instruments, and a focused sound uses the least.
    more: >-
      Time one comfortable note each day and try to add a second a week. Rest between tries, and sit
      down and stop if you feel light-headed.
    exercise: { kind: longTone, note: G4, durationSec: 12, dynamic: mp }
    lessonWords: [breath last, air planning, breathing, breaths]

  - topic: fingerings
    answer: >-
      Keep your right little finger on the E♭ key for nearly every note except the two lower Ds and
      the notes below them. Lift the left index finger for D5 and E♭5, and play F♯ with the right
      ring finger. Use the thumb B♭ key in flat keys.
    why: >-
      Wrong fingerings often produce almost the right note, so they turn into habits, but they are
      duller and out of tune.
    more: >-
      There are three B♭s: both index fingers, the thumb key and the side lever. Come off the thumb
      B♭ for F♯6, which will not speak with it down.
    exercise: { kind: scale, key: G, mode: major, octaves: 1, tempo: 72, noteValue: quarter }
    lessonWords: [alternate, forked, positions]

  - topic: repertoire
    answer: >-
      Choose a piece that you can nearly play slowly at first sight, with one new challenge in it.
    levels:
      beginner: >-
        Try the Largo from Dvořák's New World Symphony, Greensleeves or Gossec's Gavotte.
      intermediate: >-
        Try a Handel sonata, Fauré's Sicilienne or Gluck's Dance of the Blessed Spirits.
      advanced: >-
        Try Debussy's Syrinx, Chaminade's Concertino, the Poulenc Sonata or Mozart's Concerto in G.
    why: >-
      A piece just within reach leaves you attention for tone and phrasing.
    more: >-
      For studies, go from Gariboldi to Köhler to Andersen, with Taffanel and Gaubert for daily
      scales.

  - topic: listening
    answer: >-
      Listen to Emmanuel Pahud, James Galway, Jean-Pierre Rampal and Jasmine Choi, and to Hubert
      Laws for jazz.
    why: >-
      You can only aim for a sound that you can already imagine.
    more: >-
      Pick one phrase, notice where the vibrato starts and where the breaths fall, then copy it
      straight away.

  - topic: buying
    answer: >-
      A silver-plated student flute from an established maker, with closed holes, an offset G and a
      C foot, suits almost everyone. Renting is sensible for the first year. A curved headjoint
      helps a small child.
    why: >-
      Pads that seal matter far more than silver or open holes, and repairers often cannot adjust
      the cheapest flutes.
    more: >-
      When you outgrow it, try a better headjoint first. Have any second-hand flute checked, as a
      full set of pads can cost more than it is worth.

  - topic: doubling
    answer: >-
      Piccolo uses the flute's fingerings and sounds an octave higher. Place it a little higher on
      your lip, use a smaller opening with fast air, and wear earplugs for the top register. Warm up
      and finish on flute.
    why: >-
      Everything is half the size, so small changes move the pitch a long way, and its tuning habits
      differ from the flute's.
    more: >-
      Ten minutes a day with a drone is plenty at first. If you are adding a quite different
      instrument, take a few lessons on it and keep up your daily flute tone work.

  - topic: transposition
    answer: >-
      The flute is in C, so the note you read is the note that sounds. Concert B♭ is simply your B♭,
      and you can read straight from a piano, violin or oboe melody.
    why: >-
      "Concert pitch" gives a band one name for each sound, since some instruments read that sound
      as a different note.
    more: >-
      To play from a B♭ instrument's part, read everything a tone lower. Piccolo sounds an octave
      above what is written, and alto flute a fourth below.
    lessonWords: [transpos]

  - topic: mouthpiece
    answer: >-
      On the flute, the headjoint does that job. Stay with the one that came with your flute until
      your tone is steady in all three octaves, then try several with a teacher listening.
    why: >-
      The cut of the blow hole shapes the response more than the metal does.
    more: >-
      Test soft high notes, loud low notes and quick tonguing on each, and have the winner fitted to
      your flute.

  - topic: effects
    answer: >-
      For flutter-tonguing, roll an "r" while you blow, or gargle the "r" at the back if yours will
      not roll. Bend a note by lowering the airstream, and make a growl by humming as you play.
    why: >-
      Each effect disturbs the airstream, so it needs more support than a plain note.
    more: >-
      Learn it away from the flute, then on a middle note. Finish with a plain long tone to reset
      your lips.
    lessonWords: [flutter, growl, glissando]
