instruments: [oboe]
entries:
  - topic: first-sound
    answer: >-
      Soak the reed for two or three minutes and try it alone. Rest the tip on your lower lip, roll
      both lips gently over your teeth, seal the corners and blow fast. Once it peeps, put it in the
      oboe and play B4.
    why: >-
      The two blades must be damp and free to vibrate. A dry reed, or lips that clamp it shut, gives
      nothing however hard you blow.
    more: >-
      Look at the tip: it should be a slim oval with no crack. If the reed sounds alone but the oboe
      does not, check that the linking keys between the joints line up.
    lessonWords: [first sound, first buzz, first note, buzz, crow]

  - topic: embouchure
    answer: >-
      Say "ooh", rest the tip of the reed on the middle of your lower lip, and roll in just enough
      to cushion your teeth. Bring the corners in like a drawstring, keep your chin flat and your
      teeth apart, and take only a little reed.
    why: >-
      Even pressure all round lets the reed vibrate. Pressure from the jaw closes it, which makes
      you thin and sharp.
    more: >-
      Play the reed alone and hold one steady pitch, then bend it down and up by rolling out and in.
      Check in a mirror that you can still see some cane.
    exercise: { kind: longTone, note: B4, durationSec: 8, dynamic: mf }
    lessonWords: [your embouchure, flat chin, lips]

  - topic: tone
    answer: >-
      A quacking or harsh oboe sound usually comes from too much reed in the mouth, or a reed that
      is too soft. Play nearer the tip, round your lips into an "ooh" and keep the air fast and
      steady.
    levels:
      beginner: >-
        Some quack is normal in the first year, and it fades as your lips get stronger.
    why: >-
      Your lips damp the reed's brightest overtones. Too far down the cane they cannot do that, and
      biting only turns the quack into a pinch.
    more: >-
      Hold A4 and slide the reed out a hair at a time until the sound turns round. Compare two or
      three reeds, because a worn one makes anybody sound poor.
    exercise: { kind: longTone, note: A4, durationSec: 8, dynamic: mf }
    lessonWords: [breathy, long tone, the tone, your tone, steady note, sound]

  - topic: high-notes
    answer: >-
      Roll a little more reed in, think "ee" and speed up the air, keeping your teeth apart. Use the
      half-hole for C♯5 to E♭5, the thumb octave key from E5 to G♯5, and the side octave key from A5
      to C6.
    why: >-
      High notes need faster air, and biting closes the reed just when you need it open.
    more: >-
      Slur up octaves slowly and keep the top note as round as the lower one. The fingerings change
      from C♯6 and differ between thumbplate and conservatoire oboes, so use a chart for yours.
    exercise: { kind: scale, key: C, mode: major, octaves: 2, tempo: 66, noteValue: quarter }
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
      Move to the very tip of the reed, drop your jaw into an "oh" and have the air ready before the
      tongue lets go. Slur down from G4 first, checking that your ring fingers still cover their
      holes when the little fingers reach.
    why: >-
      The oboe's bore resists low notes, and the smallest leak or bite stops them.
    more: >-
      Start low D five times with a gentle "doo". If it speaks only when you squeeze the keys, the
      oboe needs adjusting, which is a quick job for a repairer.
    exercise: { kind: longTone, note: D4, durationSec: 8, dynamic: mf }
    lessonWords: [low note, low register, down to low, pedal]

  - topic: tuning
    answer: >-
      Keep the reed pushed fully in and tune with your lips and air. If you are sharp, take less
      reed and relax your jaw; if flat, roll in a little and blow faster. The lowest notes tend to
      be flat and E5 to G5 sharp.
    why: >-
      The reed sets the pitch. Pulling it out leaves a gap in the bore that makes some notes
      unstable.
    more: >-
      If every note leans the same way, change reeds: old, closed ones play sharp, and very open
      ones flat. Practise giving a steady A with your eyes shut, then check it.
    exercise: { kind: longTone, note: A4, durationSec: 8, dynamic: mf }
    lessonWords: [tuning with, tuning at, tuning up, tuning, drone]

  - topic: tonguing
    answer: >-
      Rest the tip of your tongue on the tip of the reed, build up the air, then let go with a light
      "dee". Keep blowing between notes and keep your jaw still.
    why: >-
      The note starts when the tongue leaves the reed. Striking it adds a thud and slows you down.
    more: >-
      Play four joined notes to a breath, then shorten them gradually. For speed, use bursts of five
      notes and keep the tongue close. A reed with a thick tip will always feel slow.
    exercise: { kind: scale, key: F, mode: major, octaves: 1, tempo: 80, noteValue: eighth }
    lessonWords: [tonguing your, first tonguing, staccato, articulation]

  - topic: posture
    answer: >-
      Keep your head level and bring the oboe to you, at about forty degrees from your body. The
      thumb rest sits by your right thumbnail, with wrists straight and fingers curved.
    why: >-
      Dropping your head squeezes your throat and presses the reed against one lip.
    more: >-
      Raise the music stand to eye level. If the oboe feels heavy, use a thumb cushion or a sling
      and take more breaks.
    lessonWords: [posture, holding the, balancing the, strap]

  - topic: reed-choice
    answer: >-
      Buy hand-finished reeds from a double-reed specialist, in the scrape your teacher plays. A
      good one speaks easily on low D, holds its pitch on C5 and does not tire you in ten minutes.
    levels:
      beginner: >-
        Begin with soft or medium-soft.
      intermediate: >-
        Medium-soft or medium suits most players at your stage.
      advanced: >-
        Choose for response and stability first, and for tone second.
    why: >-
      A reed that is too hard makes you bite, and one that is too soft is buzzy and unsteady. Labels
      vary between makers.
    more: >-
      Keep three working reeds. A synthetic one makes a dependable spare, though it costs more and
      feels different.
    lessonWords: [choosing]

  - topic: reed-care
    answer: >-
      Soak the cane, not the cork, in clean water for two or three minutes before playing.
      Afterwards blow it dry and keep it in a ventilated case. Rotate three reeds, and expect each
      to last a few weeks of daily playing.
    why: >-
      Cane needs water to vibrate, but soaking too long opens it up, and storing it wet grows mould.
    more: >-
      Replace a reed that is cracked, has black spots, or has gone closed, dull and sharp. Brush
      your teeth before playing, and never share reeds.
    lessonWords: [reed care, breaking in, soaking]

  - topic: reed-adjusting
    answer: >-
      Soak the reed first. If it is too open and hard, press the blades gently together behind the
      tip for a few seconds. If it is too closed, squeeze the sides very lightly. Change one thing,
      then play again.
    why: >-
      The size of the opening sets much of the resistance and pitch. Dry cane cracks when squeezed.
    more: >-
      Scraping the tip makes a reed easier and clipping it makes it firmer and sharper, but learn
      both from a teacher, on old reeds, as the knife is very sharp. Making your own can wait a few
      years.
    lessonWords: [adjusting, balancing a reed, scrap, wires]

  - topic: water
    answer: >-
      The gurgle is water in a tone hole, most often an octave key. Swab, then take off the top
      joint, close its holes and its end, and blow through while opening that key, with cigarette
      paper under the pad.
    why: >-
      Your breath condenses in the narrow bore, and water keeps following a path once it has made
      one.
    more: >-
      Warm the top joint under your arm before playing, swab often, and rest the oboe with its keys
      facing up.
    lessonWords: [water]

  - topic: half-hole
    answer: >-
      For C♯5, D5 and E♭5, roll your left index finger down just enough to uncover the small hole,
      while it keeps the plate closed. Roll it; do not lift or slide.
    why: >-
      That hole acts as a third octave key. Left shut, those notes crack or drop.
    more: >-
      Slur slowly from B4 to D5 and back, then from D5 to E5, watching in a mirror that the wrist
      stays still.
    exercise: { kind: scale, key: D, mode: major, octaves: 1, tempo: 66, noteValue: quarter }
    lessonWords: [half-hol]

  - topic: fingerings
    answer: >-
      Use the normal F whenever you can. Use forked F, with the right index and ring fingers, when F
      comes next to D, E♭, D♭ or low C. If your oboe has a left-hand F key, that usually sounds
      better.
    why: >-
      Those notes need your right ring finger on its hole, and it cannot jump to the F key without
      an extra note slipping in.
    more: >-
      Pencil an "f" over each forked F. Use left-hand E♭ next to D♭. For B♭4 and C5, check whether
      your oboe is thumbplate or conservatoire, as they differ.
    exercise: { kind: scale, key: F, mode: major, octaves: 1, tempo: 66, noteValue: quarter }
    lessonWords: [alternate, forked, positions]

  - topic: breath-length
    answer: >-
      On the oboe you usually feel breathless because you have too much air left. Breathe out first,
      then in. Mark separate places in the music for each, and take smaller breaths.
    why: >-
      Very little air fits through the reed, so stale air builds up long before your lungs are
      empty.
    more: >-
      Play four notes and breathe out, play four more and breathe in, until it feels normal. An
      easier reed helps too. Stop and sit if you feel light-headed.
    exercise: { kind: longTone, note: G4, durationSec: 12, dynamic: mp }
    lessonWords: [breath last, air planning, breathing, breaths]

  - topic: cleaning
    answer: >-
      Take the reed out and dry the bore after every session with an oboe swab, checking it for
      knots first. Wipe the keys with a dry cloth, and never wash the oboe.
    why: >-
      Water left inside damages pads and can crack wood.
    more: >-
      The top of the bore is very narrow. If a swab sticks, stop pulling and take it to a repairer.
      Leave the adjusting screws alone and have it serviced yearly.
    lessonWords: [cleaning, swab, care]

  - topic: warm-up
    answer: >-
      While the reed soaks, warm the top joint in your hands. Play a few steady notes on the reed
      alone, long tones from A4 downwards, slow slurred octaves, then one scale slurred and tongued.
    why: >-
      A reed changes from day to day, and the warm-up tells you what it needs.
    more: >-
      Keep it to five or ten minutes, with rests, so that your lips are fresh for the music.
    exercise: { kind: longTone, note: A4, durationSec: 8, dynamic: mf }
    lessonWords: [warm-up, warm up]

  - topic: vibrato
    answer: >-
      Make oboe vibrato with the air, keeping your lips still. Pulse a held note gently, two to a
      beat at 60 BPM, then three, four and five, without breaking the sound.
    levels:
      beginner: >-
        Build a steady, straight note first.
    why: >-
      Moving the jaw disturbs the reed, while an air pulse keeps the tone whole.
    more: >-
      Keep the wave centred on the note, and practise starting straight and warming into it.
    exercise: { kind: longTone, note: A4, durationSec: 8, dynamic: mf }
    lessonWords: [vibrato]

  - topic: cracked-notes
    answer: >-
      Oboe notes usually crack because the wrong vent is open, a finger is leaking, or there is
      water in an octave key. Check the half-hole and octave key for that note, then your ring
      fingers, then the reed.
    why: >-
      Each register depends on one small vent, so a tiny leak sends the note elsewhere.
    more: >-
      Play the two notes either side of the crack very slowly. If a second reed cures it, the first
      is split or leaking at the sides.
    lessonWords: [squeak, accuracy, covering, cracks]

  - topic: repertoire
    answer: >-
      Choose music that sings and gives you rests, with one new challenge in it.
    levels:
      beginner: >-
        Try the Largo from Dvořák's New World Symphony, or folk tunes such as Scarborough Fair.
      intermediate: >-
        Try Morricone's Gabriel's Oboe, the slow movement of the Marcello concerto, or the Cimarosa
        concerto.
      advanced: >-
        Try Schumann's Three Romances, the Saint-Saëns or Poulenc sonata, or the Mozart concerto.
    why: >-
      Stamina limits oboists as often as fingers do, so length matters as much as speed.
    more: >-
      For studies, go from Hinke to Barret to Ferling.

  - topic: listening
    answer: >-
      Listen to Albrecht Mayer, François Leleux, Heinz Holliger and Elaine Douvas.
    why: >-
      Oboe sounds differ a good deal between countries, and hearing several helps you choose your
      own.
    more: >-
      Compare two players in the Swan Lake solo, then copy one phrase from each.

  - topic: buying
    answer: >-
      Rent first, since oboes are expensive. A resin or lined oboe from an established maker will
      not crack at school. Look for a low B♭ and, if you can, a left-hand F key, in the key system
      your teacher uses.
    why: >-
      The mechanism is delicate, and a cheap oboe that will not stay adjusted is very hard to learn
      on.
    more: >-
      Have a second-hand one checked for cracks by a specialist, and budget for reeds.

  - topic: transposition
    answer: >-
      The oboe is in C, so the note you read is the note that sounds. Concert B♭ is your B♭, and you
      can read straight from a piano or flute melody.
    why: >-
      "Concert pitch" gives a band one name for each sound, since some instruments read that sound
      as a different note.
    more: >-
      The cor anglais is in F and sounds a fifth lower than written. To play from a B♭ instrument's
      part, read a tone lower.
    lessonWords: [transpos]
