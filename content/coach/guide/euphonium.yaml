instruments: [euphonium]
entries:
  - topic: embouchure
    answer: >-
      Say "mm", with firm corners, a flat chin and your teeth apart. Centre the mouthpiece, with
      half or a little more on the top lip, and blow as if saying "poh".
    why: >-
      The corners hold the shape so that the middle can vibrate freely.
    more: >-
      Check in a mirror for smiling or puffing, and make sure that the mouthpiece meets you at the
      right height. Make big changes only with a teacher.
    exercise: { kind: longTone, note: F3, durationSec: 8, dynamic: mf }
    lessonWords: [your embouchure, flat chin, lips]

  - topic: tone
    answer: >-
      For a warm euphonium sound, breathe in deeply on "oh" and keep that shape as you blow, with
      your teeth apart and the air warm. Hold [F3] until it rings, then carry that sound down and up
      a semitone at a time.
    why: >-
      The wide, conical bore needs a lot of easy air. A closed jaw makes it thin and nasal.
    more: >-
      Buzz a hymn tune on the mouthpiece, then play it as a singer would. Record from across the
      room.
    exercise: { kind: longTone, note: F3, durationSec: 8, dynamic: mf }
    lessonWords: [breathy, long tone, the tone, your tone, steady note, sound]

  - topic: high-notes
    answer: >-
      Speed up the air and raise your tongue towards "ee", with firm corners and no extra pressure.
      Slur up from [Bb3] to your highest easy note, add one semitone, then rest.
    levels:
      beginner: >-
        [Bb3] to [D4] is a good goal for the first year.
    why: >-
      Pulling the instrument into your face stops the lips vibrating.
    more: >-
      Play a simple melody in gradually higher keys, and balance it with low notes. Range grows over
      months.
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
      Drop your jaw, think "aw" and blow slow, warm air, with the corners still firm. Slur down from
      [Bb2] by semitones, using the fourth valve from [F2] if you have one.
    why: >-
      Low notes need a wide, slow vibration and a lot of air.
    more: >-
      Play easy tunes an octave down. The pedal [Bb1] is open, and the notes just above it need a
      fourth valve.
    exercise: { kind: longTone, note: Bb2, durationSec: 8, dynamic: mf }
    lessonWords: [low note, low register, down to low, pedal]

  - topic: tuning
    answer: >-
      Warm up and tune [Bb3] with the main slide: out if sharp, in if flat. Use valve 4 instead of 1
      and 3, and 2 and 4 instead of all three. Lip [D4] up and [F4] down.
    why: >-
      Valve combinations come out too short, and some harmonics are naturally sharp or flat.
    more: >-
      Chart your own instrument with a tuner, and practise slow scales over a drone. If you have a
      tuning trigger, use it on the sharp notes around [F4].
    exercise: { kind: longTone, note: Bb3, durationSec: 8, dynamic: mf }
    lessonWords: [tuning with, tuning at, tuning up, tuning, drone]

  - topic: extra-valve
    answer: >-
      The fourth valve lowers the pitch by a fourth. Use it in place of 1 and 3 for [C3] and [F2],
      and with valve 2 for [B2] and [E2]. It also opens up the notes below those.
    why: >-
      The three-valve combinations are sharp, and the fourth valve's tube is the right length.
    more: >-
      Tune its slide on [C3]. A compensating euphonium adds extra tubing to keep the lowest notes in
      tune; on others, they often need fingering a semitone lower.
    exercise: { kind: longTone, note: C3, durationSec: 8, dynamic: mf }
    lessonWords: [fourth valve, attachment, trigger, thumb valve, double horn]

  - topic: clefs
    answer: >-
      Learn the clef that your band uses first, then the other. Bass clef is at concert pitch and is
      usual in wind bands and orchestras. Treble clef is in B♭, sounds a ninth lower than written
      and is used in brass bands.
    why: >-
      The sound and the valves are the same, and only the names differ: open B♭ in bass clef is
      called C in treble.
    more: >-
      Read easy tunes that you already know in the new clef for five minutes a day. You can change
      your clef in Settings.
    lessonWords: [clef]

  - topic: tonguing
    answer: >-
      Say "toh" or "doh" just behind your top teeth, with steady air and a still jaw. For speed,
      keep it light and practise bursts of five notes.
    why: >-
      The euphonium's mellow sound blurs starts, so it needs a clearer tongue than you expect.
    more: >-
      Slur a passage first to get the fingers even, then add the tongue. End notes with the breath.
    exercise: { kind: scale, key: Bb, mode: major, octaves: 1, tempo: 80, noteValue: eighth }
    lessonWords: [tonguing your, first tonguing, staccato, articulation]

  - topic: posture
    answer: >-
      Sit tall, hug the euphonium with your left arm and bring the mouthpiece to your lips. If it
      sits too low on your lap, put a cushion or rolled towel under it. Keep your right fingertips
      curved on the valves.
    why: >-
      Slouching down to the mouthpiece takes away much of your breath.
    more: >-
      Find your posture first, without the instrument, then fit it to you. A strap helps when
      standing.
    lessonWords: [posture, holding the, balancing the, strap]

  - topic: valves
    answer: >-
      Unscrew the top cap, draw the valve partly out, add a few drops of valve oil and turn it
      gently until the guide locks. If it still sticks, wipe the valve and casing with a lint-free
      cloth and oil again.
    why: >-
      The valves are long, so dirt or a sideways push makes them drag.
    more: >-
      Oil them a few times a week, including the fourth. If air will not go through, a valve is
      turned round or in the wrong casing. Clanking usually means worn felts.
    lessonWords: [oil]

  - topic: cleaning
    answer: >-
      Empty the water after playing and brush the mouthpiece weekly. Every two or three months, take
      out the valves and slides and wash the body in a bath of lukewarm, soapy water with a flexible
      brush. Rinse, dry, grease and oil.
    why: >-
      Deposits slow the valves and corrode the tubing. Hot water can lift the lacquer.
    more: >-
      Put a towel in the bath, keep the valves in order and keep their felts dry.
    lessonWords: [cleaning, swab, care]

  - topic: warm-up
    answer: >-
      Take a few deep breaths and buzz gently. Play long tones from [F3] downwards, lip slurs
      between [Bb2], [F3] and [Bb3] on each fingering, a tongued scale and a slow tune.
    why: >-
      It gets the air moving before you ask for range or speed.
    more: >-
      Ten minutes with rests is enough. Warm down with soft low notes.
    exercise: { kind: longTone, note: F3, durationSec: 8, dynamic: mp }
    lessonWords: [warm-up, warm up]

  - topic: mouthpiece
    answer: >-
      A 6½AL size suits most beginners, and many move on to a deeper euphonium cup, around a 51D or
      a 4AL. Check the shank, as euphoniums take small, medium or large.
    why: >-
      A deep cup gives the dark sound, and a shallow one makes it bright and thin.
    more: >-
      Go bigger only if your high notes and stamina survive a couple of weeks on it.

  - topic: fingerings
    answer: >-
      From [Bb2] upwards, the [Bb] major scale is open, 1 and 3 (or 4), 1 and 2, 1, open, 1 and 2,
      2, open. Valve 2 lowers a note by a semitone, valve 1 by a tone and valve 3 by a tone and a
      half.
    why: >-
      Each fingering gives a whole series of notes, and your lips and air choose between them.
    more: >-
      Valve 3 alone can stand in for 1 and 2 in awkward runs. Press quickly and fully, even in slow
      music.
    exercise: { kind: scale, key: Bb, mode: major, octaves: 1, tempo: 72, noteValue: quarter }
    lessonWords: [alternate, forked, positions]

  - topic: vibrato
    answer: >-
      Use your jaw: a gentle "yah yah yah" on a held note, with steady air. Practise two pulses to a
      beat at 60 BPM, then three, four and five.
    levels:
      beginner: >-
        Build a steady, straight note first.
    why: >-
      The jaw moves the pitch slightly and evenly, which gives the euphonium its singing sound.
    more: >-
      Vary it with the phrase, and use less in unison passages.
    exercise: { kind: longTone, note: Bb3, durationSec: 8, dynamic: mf }
    lessonWords: [vibrato]

  - topic: repertoire
    answer: >-
      Pair one singing piece with one that moves.
    levels:
      beginner: >-
        Try hymn tunes, Ode to Joy or the Largo from Dvořák's New World Symphony.
      intermediate: >-
        Try Capuzzi's Andante and Rondo, a Marcello sonata or Sparke's Song for Ina.
      advanced: >-
        Try the Horovitz concerto, Sparke's Pantomime or Boccalari's Fantasia di Concerto.
    why: >-
      Euphonium parts ask for both, often on the same page.
    more: >-
      Use Bordogni's vocalises for line and Arban for technique.

  - topic: listening
    answer: >-
      Listen to Steven Mead, David Childs, Brian Bowman and Demondrae Thurman.
    why: >-
      Your lips copy the sound in your head.
    more: >-
      Listen to cellists and singers too, and copy one slow phrase.

  - topic: buying
    answer: >-
      Borrow or rent first; many bands lend instruments. Three valves are fine to start, four are
      better, and a compensating four-valve model is the long-term choice.
    why: >-
      The fourth valve improves tuning and extends the low range.
    more: >-
      A British baritone is a different, narrower instrument with a lighter sound. Check second-hand
      valves for wear.

  - topic: transposition
    answer: >-
      In bass clef, you read concert pitch, so concert B♭ is your B♭. In treble clef, you read in B♭
      and sound a ninth lower, so concert B♭ is your C and concert F your G.
    why: >-
      Brass bands write nearly every part in treble clef so that players can swap instruments and
      keep their fingerings.
    more: >-
      Either way, concert B♭ and concert F are open notes. Check which clef a part is in before you
      play.
    lessonWords: [transpos]
