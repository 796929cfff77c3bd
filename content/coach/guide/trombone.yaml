instruments: [trombone]
entries:
  - topic: embouchure
    answer: >-
      Say "mm", with firm corners, a flat chin and your teeth apart. Centre the mouthpiece, usually
      with a little more top lip than bottom, and blow as if saying "poh".
    why: >-
      The corners hold the shape so that the middle can vibrate freely.
    more: >-
      Breathe through the corners without moving the mouthpiece, and check in a mirror for smiling.
      Make big changes only with a teacher.
    exercise: { kind: longTone, note: F3, durationSec: 8, dynamic: mf }
    lessonWords: [your embouchure, flat chin, lips]

  - topic: tone
    answer: >-
      Take a full breath, keep your teeth apart and blow warm air with an "oh" shape. Hold F3, then
      glide slowly out to sixth position and back, keeping the sound equally full all the way.
    why: >-
      A thin or fuzzy sound is usually too little air, or lips bending a note because the slide is
      in the wrong place.
    more: >-
      Move the slide slightly on a held note until it rings. If loud notes blare, firm your corners
      and back off a little.
    exercise: { kind: longTone, note: F3, durationSec: 8, dynamic: mf }
    lessonWords: [breathy, long tone, the tone, your tone, steady note, sound]

  - topic: high-notes
    answer: >-
      Use faster air and an "ee" tongue, with firm corners and no extra pressure. Glide up from an
      outer position to first on one harmonic, so that the slide carries you to the new note. Add a
      semitone at a time, and rest often.
    levels:
      beginner: >-
        B♭3 to D4 is a good goal for the first year.
    why: >-
      A glissando keeps the air and the buzz going, which is just what stops when you strain.
    more: >-
      G4 needs a short second position, and A♭4 is best in third. Play easy tunes in gradually
      higher keys, and follow with low notes.
    exercise: { kind: scale, key: Eb, mode: major, octaves: 1, tempo: 72, noteValue: quarter }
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
      Drop your jaw, think "aw" and blow slow, warm air, with your corners still firm. Glide down
      from B♭2 to E2, keeping the sound full. Pedal notes start at B♭1 in first position.
    why: >-
      Low notes need a wide, slow vibration and a lot of air.
    more: >-
      The notes between E2 and the pedals need an F attachment. Breathe more often, and check that
      you reach the outer positions fully.
    exercise: { kind: longTone, note: Bb2, durationSec: 8, dynamic: mf }
    lessonWords: [low note, low register, down to low, pedal]

  - topic: tuning
    answer: >-
      Warm up and tune B♭3 with the tuning slide: out if sharp, in if flat. After that, tune every
      note with your hand, not your lips. F4 is sharp in first position, D4 is flat, and G4 needs a
      short second.
    why: >-
      Positions are not fixed points: they shift a little with each harmonic.
    more: >-
      Play slow scales against a drone. The usual faults are a second position that is too long, and
      fifth to seventh that are too short.
    exercise: { kind: longTone, note: Bb3, durationSec: 8, dynamic: mf }
    lessonWords: [tuning with, tuning at, tuning up, tuning, drone]

  - topic: tonguing
    answer: >-
      Say "toh" just behind your top teeth, with the air flowing throughout. Move the slide at the
      same instant as the tongue. For speed, lighten to "doh" and practise the rhythm on one note
      before adding the slide.
    why: >-
      Messy tonguing on trombone is often a late slide.
    more: >-
      Play the passage with no tongue at all to check the slide's timing, then put it back. Keep
      your jaw still.
    exercise: { kind: scale, key: Bb, mode: major, octaves: 1, tempo: 80, noteValue: eighth }
    lessonWords: [tonguing your, first tonguing, staccato, articulation]

  - topic: slurs
    answer: >-
      For legato without a smear, keep the air constant, move the slide late and quickly, and add a
      very soft "doo" or "loo". When the slur crosses to another harmonic, you need no tongue at
      all.
    why: >-
      Two notes on the same harmonic are joined by a glissando, and the soft tongue hides it.
    more: >-
      Play the phrase with all its smears first, to get the air right. For lip slurs, go between
      B♭2, F3 and B♭3 in each position, using "oh" and "ee".
    exercise: { kind: scale, key: Bb, mode: major, octaves: 1, tempo: 60, noteValue: quarter }
    lessonWords: [lip slur, legato, slur]

  - topic: hand-slide
    answer: >-
      Wipe the inner slide clean, put a little slide cream or lubricant on the thicker ends, work it
      in and spray with water. Clean inside the outer slide with a rod and cloth every week or two.
    why: >-
      Old cream and grit cause most dragging, and too much cream is as slow as none.
    more: >-
      If it catches in the same spot each time, it is dented or out of line and needs a repairer.
      Lock the slide whenever you put it down, and never lean on it.
    lessonWords: [slide care, slide cream]

  - topic: fingerings
    answer: >-
      The seven positions are a semitone apart. From B♭2, the B♭ major scale is 1, 6, 4, 3, 1, 4, 2,
      1. Third is just before the bell and fourth just past it. For sixth and seventh, let your
      shoulder come forward and hold the slide with your fingertips.
    why: >-
      Each position gives a series of notes, and the gaps get wider as you go out.
    more: >-
      If your arm is too short, an extension handle helps, or an F attachment puts C3 in first.
      Learn F3 in sixth and B♭3 in fifth as alternatives, and do not feel for the bell.
    exercise: { kind: scale, key: Bb, mode: major, octaves: 1, tempo: 66, noteValue: quarter }
    lessonWords: [alternate, forked, positions]

  - topic: extra-valve
    answer: >-
      The F attachment adds tubing that lowers the trombone by a fourth. With the trigger down, C3
      and F2 are in first position and B2 and E2 in a long second, and you gain most of the notes
      below E2.
    why: >-
      It saves trips to sixth and seventh. The tube is longer, so the positions spread out and only
      six fit.
    more: >-
      Tune its slide so that C3 matches sixth position, and oil the rotor weekly.
    exercise: { kind: longTone, note: C3, durationSec: 8, dynamic: mf }
    lessonWords: [fourth valve, attachment, trigger, thumb valve, double horn]

  - topic: valves
    answer: >-
      If your trombone has a trigger, put a drop of bearing oil under its cap and on the spindle,
      and some rotor oil into the valve from the slide receiver, about once a week. Never force a
      stuck lever.
    why: >-
      A rotor seizes when it dries out.
    more: >-
      If it clanks or stays stiff, take it to a repairer. The hand slide needs its own lubricant.
    lessonWords: [oil]

  - topic: posture
    answer: >-
      Your left hand takes all the weight, with the thumb round the bell brace or trigger and the
      index finger up by the mouthpiece. Hold the slide lightly with your right thumb and two
      fingers, wrist loose, and keep your head upright.
    why: >-
      Any weight on the right hand drags the slide and jolts your lips.
    more: >-
      Set the slide at about a right angle to the bell. A hand support helps if it feels heavy.
    lessonWords: [posture, holding the, balancing the, strap]

  - topic: clefs
    answer: >-
      In tenor clef, the second line from the top is middle C, and the lines from the bottom are D,
      F, A, C and E. In alto clef, middle C is the middle line. Most trombone music is in bass clef.
    why: >-
      These clefs keep high parts on the stave.
    more: >-
      Read easy tunes in the new clef for five minutes a day. Brass band treble-clef parts read like
      tenor clef with two flats added, though accidentals need care.
    lessonWords: [clef]

  - topic: cleaning
    answer: >-
      Every month or two, give it a bath in lukewarm, soapy water, with the bell, inner slide and
      outer slide apart. Run a flexible brush through, rinse, dry and lubricate. Empty the water
      daily and brush the mouthpiece weekly.
    why: >-
      Dirt slows the slide and corrodes it. Hot water can lift the lacquer.
    more: >-
      Lay a towel in the bath and hold the slide by its braces, as the tubes bend easily. Leave a
      trigger section to a repairer.
    lessonWords: [cleaning, swab, care]

  - topic: water
    answer: >-
      Point the slide down, hold the water key open and blow air through without buzzing. Keep hold
      of the slide as you do it.
    why: >-
      Your breath condenses and runs to the bottom bow, where it gurgles.
    more: >-
      Empty it in rests. If the key drips or the tone turns airy, its cork needs replacing.
    lessonWords: [water]

  - topic: warm-up
    answer: >-
      Take a few deep breaths and buzz some gentle sirens. Play long tones from F3 out through the
      positions, slow lip slurs in each position, then a scale tongued and legato.
    why: >-
      That wakes up air, lips, tongue and arm, one at a time.
    more: >-
      Ten minutes with rests is enough. Warm down with soft low notes after loud playing.
    exercise: { kind: longTone, note: F3, durationSec: 8, dynamic: mp }
    lessonWords: [warm-up, warm up]

  - topic: mouthpiece
    answer: >-
      A 12C or a 6½AL is the usual start, and many players on large-bore trombones move to about a
      5G. Check whether yours takes a small or a large shank.
    why: >-
      Bigger cups give a broader sound but make high notes and stamina harder.
    more: >-
      Change only for a clear reason, and test it for a couple of weeks with a teacher listening.

  - topic: vibrato
    answer: >-
      For classical playing, use a small "yah yah" of the jaw. For ballads and jazz, move the slide
      a little either side of the note from your wrist. Start at two pulses to a beat and build to
      five.
    why: >-
      Both bend the pitch while the air stays steady.
    more: >-
      Slide vibrato needs room, so use an alternative to first position. Keep section chords
      straight.
    exercise: { kind: longTone, note: Bb3, durationSec: 8, dynamic: mf }
    lessonWords: [vibrato]

  - topic: effects
    answer: >-
      For a glissando, keep blowing and move the slide with no tongue. It works only along one
      harmonic, so it spans six semitones at most: try F3 in first to B2 in seventh. To growl,
      flutter your tongue or hum.
    why: >-
      If the two notes are on different harmonics, the slide cannot join them without a break.
    more: >-
      Look for alternative positions that put both ends on one harmonic, and blow more as you move.
    lessonWords: [flutter, growl, glissando]

  - topic: repertoire
    answer: >-
      Choose a piece whose top note you can play easily when tired.
    levels:
      beginner: >-
        Try Ode to Joy, When the Saints Go Marching In or The Acrobat's main tune taken slowly.
      intermediate: >-
        Try a Marcello or Galliard sonata, or Barat's Andante et Allegro.
      advanced: >-
        Try Guilmant's Morceau Symphonique, the David Concertino or the Grøndahl concerto.
    why: >-
      A piece just within reach leaves you attention for tone and phrasing.
    more: >-
      Use the Bordogni vocalises, edited by Rochut, for legato, and Arban for technique.

  - topic: listening
    answer: >-
      Listen to Joseph Alessi, Christian Lindberg and Jörgen van Rijen, and for jazz to J. J.
      Johnson and Urbie Green.
    why: >-
      Your lips copy the sound in your head.
    more: >-
      Listen to how they join notes, then copy one slow phrase.

  - topic: buying
    answer: >-
      Start on a small-bore B♭ tenor from an established maker, rented if you can. A plastic one is
      light for a young child. A larger bore with an F attachment is the usual next step.
    why: >-
      The slide matters most: it should glide under its own weight, silently.
    more: >-
      On a second-hand one, look along the slide for dents and worn plating.

  - topic: transposition
    answer: >-
      In bass clef, you read concert pitch: concert B♭ is your B♭, in first position. The trombone
      is said to be in B♭ only because that is its first-position note.
    why: >-
      Bass-clef brass parts are written as they sound.
    more: >-
      British brass band parts are in treble clef and sound a ninth lower than written, so their C
      is your B♭.
    lessonWords: [transpos]
