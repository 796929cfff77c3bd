instruments: [tuba]
entries:
  - topic: embouchure
    answer: >-
      Keep your corners firm and the middle of your lips loose, with your teeth well apart, as if
      saying "poh". Centre the mouthpiece, with a little more top lip if your nose allows.
    why: >-
      Tuba notes are slow vibrations, so the lips need room, and the corners stop them collapsing.
    more: >-
      Flap your lips like a horse, then bring the mouthpiece to them. Check in a mirror that your
      cheeks stay in.
    exercise: { kind: longTone, note: Bb1, durationSec: 6, dynamic: mf }
    lessonWords: [your embouchure, flat chin, lips]

  - topic: tone
    answer: >-
      Think of a wide, warm column of air and an "oh" shape, with your teeth apart. Hold F2 at a
      comfortable volume until it rings, then carry that sound downwards. Breathe as often as you
      need.
    why: >-
      The tuba needs a large flow at low pressure. Saving air makes it thin, and forcing makes it
      blare.
    more: >-
      Buzz a simple tune on the mouthpiece, then play it. Practise melodies as well as bass lines,
      in the biggest room you can find.
    exercise: { kind: longTone, note: F2, durationSec: 8, dynamic: mf }
    lessonWords: [breathy, long tone, the tone, your tone, steady note, sound]

  - topic: high-notes
    answer: >-
      Use faster air and firmer corners, moving from "oh" towards "oo", without pressing. Slur up
      from B♭2, adding one semitone at a time, and hear each note first.
    levels:
      beginner: >-
        B♭2 to C3 is a good goal for the first year.
    why: >-
      The harmonics lie closer together up there, and squeezing shuts off the air.
    more: >-
      Play a tune you know in gradually higher keys, then an octave down to relax.
    exercise: { kind: scale, key: Eb, mode: major, octaves: 1, tempo: 66, noteValue: quarter }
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
      Drop your jaw down and a little forward, think "aw" and blow slow, warm air. Keep the corners
      anchored so that the lips vibrate instead of flapping. Walk down from B♭1 by semitones, with a
      breath for every note.
    why: >-
      The lowest notes use a great deal of air at very little pressure, and blowing harder breaks
      the buzz.
    more: >-
      Play each note an octave higher first, to hear it. Use the fourth valve from F1 downwards, and
      let pedal notes come softly before you make them loud.
    exercise: { kind: longTone, note: G1, durationSec: 6, dynamic: mf }
    lessonWords: [low note, low register, down to low, pedal]

  - topic: tuning
    answer: >-
      Warm the tuba well, then play B♭2 and F2. If you are flat, push the main slide in; if sharp,
      pull it out. Use valve 4 instead of 1 and 3, lip D3 up and relax F3 down.
    why: >-
      A longer tube sounds lower, and so much cold metal stays flat for a good while. The band tunes
      to you.
    more: >-
      If you are flat with the slide right in, use faster air and firmer corners. Pull a valve slide
      for any combination that stays sharp.
    exercise: { kind: longTone, note: Bb2, durationSec: 8, dynamic: mf }
    lessonWords: [tuning with, tuning at, tuning up, tuning, drone]

  - topic: extra-valve
    answer: >-
      The fourth valve lowers the pitch by a fourth. On a B♭ tuba, use it in place of 1 and 3 for C2
      and F1, and with valve 2 for B1 and E1. It also opens up the notes below those.
    why: >-
      The three-valve combinations are sharp, and the fourth valve's tube is the right length.
    more: >-
      Tune its slide on C2. Below E1, fingerings vary between tubas, so find yours with a tuner and
      write them down.
    exercise: { kind: longTone, note: C2, durationSec: 8, dynamic: mf }
    lessonWords: [fourth valve, attachment, trigger, thumb valve, double horn]

  - topic: breath-length
    answer: >-
      Every tuba player breathes often, so plan for it. Fill right up with a quiet "oh", top up
      before you are empty, and pencil in a breath every bar or two in loud, low music.
    why: >-
      The tuba uses air faster than almost any instrument, and the last of a breath gives the worst
      sound.
    more: >-
      Take the time from the end of a note so that the next one is not late, and stagger breaths
      with your section. Stop and rest if you feel light-headed.
    exercise: { kind: longTone, note: F2, durationSec: 8, dynamic: mp }
    lessonWords: [breath last, air planning, breathing, breaths]

  - topic: tonguing
    answer: >-
      Say "toh", with the tongue low and only its tip moving, and have the air there from the first
      instant. For speed, lighten to "doh" and practise short bursts.
    why: >-
      Low notes take a moment to speak, so a slow start sounds both muddy and late.
    more: >-
      Breathe in time and think of a plucked double bass. Keep your jaw still, and end notes with
      the breath.
    exercise: { kind: scale, key: Bb, mode: major, octaves: 1, tempo: 72, noteValue: eighth }
    lessonWords: [tonguing your, first tonguing, staccato, articulation]

  - topic: posture
    answer: >-
      Sit tall with your feet flat, then bring the mouthpiece to your lips. If it is too high, rest
      the tuba on the chair or a tuba stand, or sit on a firm cushion. If it is too low, put a pad
      on your lap.
    why: >-
      Stretching or slumping to reach it costs you air and changes your embouchure.
    more: >-
      Your left arm steadies it and your right hand stays free. Lift with your knees, and ask about
      a three-quarter size if it is too big.
    lessonWords: [posture, holding the, balancing the, strap]

  - topic: valves
    answer: >-
      For pistons, draw each one partly out, add a few drops of valve oil and turn it until the
      guide locks. For rotors, oil the bearings under the cap and behind, and put rotor oil down the
      slides. Never force either kind.
    why: >-
      Large valves dry out quickly and drag if pushed sideways.
    more: >-
      Wipe a sticky piston and its casing with a lint-free cloth. If air will not go through, one is
      turned round or in the wrong casing. Leave removing rotors to a repairer.
    lessonWords: [oil]

  - topic: cleaning
    answer: >-
      Empty the water after playing and brush the mouthpiece weekly. Every few months, wash the
      slides and leadpipe with lukewarm, soapy water and a flexible brush, then grease and oil.
    why: >-
      Most of the dirt stays in the first stretch of tubing.
    more: >-
      A whole wet tuba is heavy and slippery, so get help or leave it to a yearly service. Use no
      hot water.
    lessonWords: [cleaning, swab, care]

  - topic: warm-up
    answer: >-
      Start with a minute of slow, full breaths and some gentle buzzing. Play long tones from F2
      downwards, lip slurs between B♭1, F2 and B♭2 on each fingering, then a scale and a tune.
    why: >-
      It gets your air moving and warms the metal up to pitch.
    more: >-
      Ten minutes is enough. Tune at the end, not the beginning.
    exercise: { kind: longTone, note: F2, durationSec: 8, dynamic: mp }
    lessonWords: [warm-up, warm up]

  - topic: mouthpiece
    answer: >-
      A medium size, such as an 18, a 24AW or a Helleberg style, suits most players, and a 25 suits
      a smaller face. Check that the shank fits your tuba.
    why: >-
      A deep funnel is darker and a bowl is punchier. One that is too large wastes air.
    more: >-
      Try it for a couple of weeks across your range, with a teacher listening.

  - topic: fingerings
    answer: >-
      On a B♭ tuba, the scale from B♭1 is open, 1 and 3 (or 4), 1 and 2, 1, open, 1 and 2, 2, open.
      On an E♭, C or F tuba, the same pattern starts on that instrument's own note.
    why: >-
      Bass-clef parts are at concert pitch, so each size of tuba needs its own fingerings.
    more: >-
      Valve 2 lowers a note by a semitone, valve 1 by a tone and valve 3 by a tone and a half. Press
      quickly and fully.
    exercise: { kind: scale, key: Bb, mode: major, octaves: 1, tempo: 66, noteValue: quarter }
    lessonWords: [alternate, forked, positions]

  - topic: marching
    answer: >-
      Settle the sousaphone on the muscle of your left shoulder, with a pad, and set the neck and
      bits so that the mouthpiece comes to you. Stand tall, roll your steps from heel to toe, and
      plan frequent breaths.
    why: >-
      Every jolt reaches your lips, and leaning to the mouthpiece tires your back.
    more: >-
      Build up carrying time gradually, drink water and put it down in breaks. Aim for a round
      sound, since blasting does not carry further.

  - topic: repertoire
    answer: >-
      Play melodies, since band parts rarely give you one.
    levels:
      beginner: >-
        Try Ode to Joy, In the Hall of the Mountain King or Asleep in the Deep.
      intermediate: >-
        Try Haddad's Suite, Capuzzi's Andante and Rondo or a Marcello sonata.
      advanced: >-
        Try the Vaughan Williams or Gregson concerto, or the Hindemith sonata.
    why: >-
      Tunes build the range and phrasing that bass lines leave out.
    more: >-
      For studies, use Bordogni, Blazhevich and Kopprasch.

  - topic: listening
    answer: >-
      Listen to Øystein Baadsvik, Carol Jantsch, Roger Bobo and John Fletcher.
    why: >-
      Your lips copy the sound in your head.
    more: >-
      Use good headphones, as a phone's speaker loses most of a tuba's sound.

  - topic: buying
    answer: >-
      Borrow or rent first, since most schools and bands lend tubas. B♭ is usual in American and
      many European bands, and E♭ in Britain. Choose a size that you can hold, with four valves if
      possible.
    why: >-
      Tubas are costly, and the right key depends on where you will play.
    more: >-
      Small dents do not matter on a second-hand one, but worn valves do. Check that the case fits
      your transport.

  - topic: transposition
    answer: >-
      In bass clef, you read concert pitch whatever the key of your tuba, so concert B♭ is your B♭.
    why: >-
      Tuba players change fingerings for each size of instrument, and the written notes stay the
      same.
    more: >-
      British brass band parts are in treble clef and transposed, so that an open note is written as
      C on both E♭ and B♭ basses.
    lessonWords: [transpos]
