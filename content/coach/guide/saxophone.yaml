instruments: [saxophone]
entries:
  - topic: first-sound
    answer: >-
      Wet the reed and line it up with the tip of the mouthpiece. With just the neck and mouthpiece,
      rest your top teeth on top, cushion your lower teeth with your lip, close round it and blow
      steadily. Then add the body and play B4.
    why: >-
      The reed must be free to vibrate. Biting, or too little mouthpiece, shuts it.
    more: >-
      If you hear only air, try a softer reed. If the neck sounds but the saxophone does not, check
      that the octave pad on the neck is closed and that your palms are clear of the side keys.
    lessonWords: [first sound, first buzz, first note, buzz, crow]

  - topic: embouchure
    answer: >-
      Rest your top teeth on the mouthpiece, let your lower lip cushion the bottom teeth, and bring
      the corners in as if saying "ooh". Take in mouthpiece up to where the reed leaves it, and keep
      the pressure even all round.
    why: >-
      A round, cushioned grip lets the whole reed vibrate. Biting upwards makes you thin and sharp.
    more: >-
      Play low G and tap the octave key without changing your mouth. If the top note will not come
      you are too loose, and if it will not drop back you are too tight.
    exercise: { kind: longTone, note: B4, durationSec: 8, dynamic: mf }
    lessonWords: [your embouchure, flat chin, lips]

  - topic: tone
    answer: >-
      Blow warm, steady air with an open throat, and take enough mouthpiece. A thin sound usually
      means biting, a honk means too much mouthpiece or a soft reed, and an airy one means the reed
      is too hard or worn. Play long tones from G4 downwards every day.
    levels:
      advanced: >-
        Finger low B♭, sound its overtones, and match the normal fingerings to their fullness.
    why: >-
      The shape inside your mouth affects a saxophone's sound as much as the equipment does.
    more: >-
      Play into a corner of the room to hear yourself, and copy a player you love straight after
      listening.
    exercise: { kind: longTone, note: G4, durationSec: 8, dynamic: mf }
    lessonWords: [breathy, long tone, the tone, your tone, steady note, sound]

  - topic: high-notes
    answer: >-
      Raise the back of your tongue towards "ee" and keep the air fast, without biting. Slur up to
      the palm keys from A5, a note at a time. Altissimo, above F♯6, grows out of overtones: finger
      low B♭ and sound B♭4, F5 and B♭5 with your tongue and throat alone.
    levels:
      beginner: >-
        Leave altissimo for later, and make the notes up to C6 easy first.
    why: >-
      High notes depend on voicing. Biting closes the reed and pushes an already sharp register
      sharper.
    more: >-
      Hear the note before you play it. When the overtones are secure, start from front F and try G6
      with a chart for your size of saxophone. A very soft reed will not hold up there.
    exercise: { kind: longTone, note: C6, durationSec: 6, dynamic: mf }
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
      Keep your embouchure steady, open your throat and blow warm, generous air. Slur down from G4
      to find the feeling, then start the low note with a gentle "doo". If it jumps the octave or
      warbles, you are biting or a pad is leaking.
    why: >-
      The lowest notes need every pad to seal and the reed to swing freely.
    more: >-
      While playing low D, press the G♯ key: if the sound changes, the saxophone needs adjusting. A
      warble can also mean that the mouthpiece is too far out.
    exercise: { kind: longTone, note: C4, durationSec: 8, dynamic: mf }
    lessonWords: [low note, low register, down to low, pedal]

  - topic: cracked-notes
    answer: >-
      Check the reed first: it should be wet, straight and unchipped. Then take slightly less
      mouthpiece, stop biting, and make sure that your hands are not brushing the palm or side keys.
    why: >-
      A squeak is a high overtone, set off by a leak or by uneven pressure on the reed.
    more: >-
      If G5 or D5 splits, relax your tongue and check that the neck's octave pad is shut on those
      notes. If it happens with every reed, have the saxophone checked for leaks.
    lessonWords: [squeak, accuracy, covering, cracks]

  - topic: tuning
    answer: >-
      Warm up, then move the mouthpiece on the cork: push in if you are flat, pull out if sharp.
      Check your F♯ in both octaves. D5, E5 and the palm keys run sharp, so relax there, and open
      C♯5 runs flat.
    why: >-
      Two octave vents have to serve the whole range, so some notes are always a compromise.
    more: >-
      Add the low B key to lower D5, and side C to lift C♯5. Many players pull out too far and bite
      up to pitch; try pushing in and relaxing.
    exercise: { kind: longTone, note: F#5, durationSec: 8, dynamic: mf }
    lessonWords: [tuning with, tuning at, tuning up, tuning, drone]

  - topic: tonguing
    answer: >-
      Touch the tip of the reed with the spot just behind the tip of your tongue, as in "doo", and
      keep the air moving. For speed, lighten the touch and practise bursts of five notes.
    why: >-
      The tongue only interrupts the reed. Too much tongue on the flat of it makes a slap.
    more: >-
      Keep your jaw still, and check it in a mirror. In swing, tongue the off-beat quavers and slur
      onto the beat.
    exercise: { kind: scale, key: G, mode: major, octaves: 1, tempo: 80, noteValue: eighth }
    lessonWords: [tonguing your, first tonguing, staccato, articulation]

  - topic: posture
    answer: >-
      Sit or stand tall and adjust the strap until the mouthpiece comes straight to your mouth. The
      strap carries the weight and your thumbs only steer. Keep your fingers curved and resting on
      the pearls.
    why: >-
      Reaching for the mouthpiece bends your throat and drops the weight onto your lower lip.
    more: >-
      Turn the mouthpiece so that your head stays upright. A harness spreads the weight of a larger
      saxophone.
    lessonWords: [posture, holding the, balancing the, strap]

  - topic: assembly
    answer: >-
      Put the strap on first and lift the saxophone by its bell. Grease the cork, twist the
      mouthpiece about halfway on, fit the reed level with the tip, then slide the neck in and
      tighten its screw.
    why: >-
      The octave key and the long rods bend easily when gripped.
    more: >-
      If the neck is tight, loosen the screw and wipe the metal clean; grease is for the cork only.
      Put the end plug back before closing the case.
    lessonWords: [assembl]

  - topic: sticky-keys
    answer: >-
      G♯ and low C♯ stick on almost every saxophone. Lift the pad gently, slip cleaning paper under
      it, close it and open it a few times. Check both keys before you play.
    why: >-
      Those pads rest closed and only a light spring opens them, so dried moisture glues them down.
    more: >-
      Swab every time, drink only water while playing, and let the saxophone air for a few minutes.
      If a key flops loosely, its spring may be unhooked, which a repairer can fix at once.

  - topic: cleaning
    answer: >-
      After playing, take the reed off, pull a swab through the body from the bell, and dry the neck
      and mouthpiece with a smaller one. Wash the mouthpiece weekly in cool, soapy water. Never put
      the body in water.
    why: >-
      Moisture hardens the leather pads and makes them stick and leak.
    more: >-
      Wipe the lacquer with a dry cloth and use no metal polish. On a baritone, empty the water key
      too. Have it serviced about once a year.
    lessonWords: [cleaning, swab, care]

  - topic: reed-choice
    answer: >-
      Buy reeds for your size of saxophone, in a strength that lets low notes speak softly while
      high notes hold. Stuffy means too hard; buzzy and closing up means too soft.
    levels:
      beginner: >-
        Start on a 2, and try a 2.5 after a few months.
      intermediate: >-
        Most players at your stage use a 2.5 or 3.
      advanced: >-
        Match it to the mouthpiece: about a 3 on a classical one, often softer on an open jazz one.
    why: >-
      Strength has to suit the tip opening, and harder does not mean better.
    more: >-
      Jazz cuts are brighter and often run softer than their number. A synthetic reed is handy
      outdoors or when doubling.
    lessonWords: [choosing]

  - topic: mouthpiece
    answer: >-
      Choose by the shape inside, not the material. A medium-opening hard-rubber mouthpiece suits
      band and classical playing. A more open one with a higher baffle, in rubber or metal, is
      louder and brighter for jazz and pop.
    levels:
      beginner: >-
        A good student mouthpiece is all you need for the first year or two.
    why: >-
      The baffle, chamber and tip opening make the sound, and extreme ones are harder to play softly
      and in tune.
    more: >-
      Try several with a tuner and a few reed strengths, and record them. Any ligature that holds
      the reed evenly is fine.

  - topic: fingerings
    answer: >-
      The two main octaves share fingerings, with the thumb's octave key added from D5. For B♭, use
      the small bis key in flat keys, and side B♭ next to B natural. Use side C between B and C in
      quick passages.
    why: >-
      Alternatives avoid swapping one finger for another, which is where blips come from.
    more: >-
      Choose once and pencil it in. Front F makes leaps from C6 much easier than the palm keys do.
    exercise: { kind: scale, key: F, mode: major, octaves: 1, tempo: 72, noteValue: quarter }
    lessonWords: [alternate, forked, positions]

  - topic: register-break
    answer: >-
      Going from C5 or C♯5 to D5, keep your fingers touching the pearls and land them together with
      the octave key. Rock your thumb without lifting it, and blow through the change.
    why: >-
      You go from a very short tube to a long one, so one late finger makes a blip.
    more: >-
      Slur the pair slowly in long-short rhythms. You can leave the right hand down on C♯5.
    exercise: { kind: scale, key: G, mode: major, octaves: 1, tempo: 60, noteValue: quarter }
    lessonWords: [the break]

  - topic: warm-up
    answer: >-
      Play long tones from G4 down to the bottom, then slow slurred octaves, then a scale both
      slurred and tongued. Tune once the saxophone is warm.
    why: >-
      Low notes open your throat and stop you biting before you go high.
    more: >-
      Five to ten minutes is enough. Add a minute of overtones on low B♭ when you are ready.
    exercise: { kind: longTone, note: G4, durationSec: 8, dynamic: mf }
    lessonWords: [warm-up, warm up]

  - topic: vibrato
    answer: >-
      Saxophone vibrato comes from the jaw. Say a very small "vah vah vah" on a held note with
      steady air: two to a beat at 72 BPM, then three, then four.
    levels:
      beginner: >-
        Get a steady, straight note first.
    why: >-
      Easing the pressure on the reed dips the pitch slightly and brings it back.
    more: >-
      Classical players keep it even and narrow. Jazz players often start straight and add it at the
      end of the note.
    exercise: { kind: longTone, note: A4, durationSec: 8, dynamic: mf }
    lessonWords: [vibrato]

  - topic: effects
    answer: >-
      To growl, hum a different pitch while you play, starting on a loud note around A5. To scoop or
      bend, loosen your jaw and bring it back. For subtone, draw the jaw back and blow warm, soft
      air.
    why: >-
      The hum clashes with the note, and that clash is the rasp.
    more: >-
      Keep your throat easy and do only a minute or two at a time. Finish with a plain long tone.
    lessonWords: [flutter, growl, glissando]

  - topic: repertoire
    answer: >-
      Choose a piece that you can nearly play slowly at first sight, with one new challenge in it.
    levels:
      beginner: >-
        Try When the Saints Go Marching In, Amazing Grace or C Jam Blues.
      intermediate: >-
        Try Bozza's Aria or The Old Castle from Pictures at an Exhibition, or Autumn Leaves and
        Summertime for jazz.
      advanced: >-
        Try the Glazunov concerto, the Creston sonata or Maurice's Tableaux de Provence, or a
        Charlie Parker solo by ear.
    why: >-
      A piece just within reach leaves you attention for tone and phrasing.
    more: >-
      For studies, use Lacour and then Ferling, or Niehaus for jazz phrasing.

  - topic: listening
    answer: >-
      For jazz, try Cannonball Adderley and Paul Desmond on alto, Dexter Gordon on tenor, Gerry
      Mulligan on baritone and Sidney Bechet on soprano. For classical, try Claude Delangle and Jess
      Gillam.
    why: >-
      The saxophone can make very different sounds, and you need one in your head to aim for.
    more: >-
      Learn four bars by ear and copy every detail.

  - topic: buying
    answer: >-
      Most people start on a student alto from an established maker, as it is lighter and takes less
      air. Tenor is fine for teenagers and adults. Renting is sensible for the first year.
    why: >-
      A saxophone that leaks makes low notes nearly impossible, and the cheapest do not stay
      adjusted.
    more: >-
      Have a second-hand one checked before you pay. Upgrade the mouthpiece before the saxophone.

  - topic: transposition
    answer: >-
      Alto and baritone are in E♭: go down three semitones from the concert note's name, so concert
      B♭ is your G. Soprano and tenor are in B♭: go up a tone, so concert B♭ is your C.
    why: >-
      Transposing lets every size of saxophone share one set of fingerings.
    more: >-
      Reading from piano music, add three sharps to the key on an E♭ saxophone and two on a B♭ one.
    lessonWords: [transpos]
