instruments: [horn]
entries:
  - topic: embouchure
    answer: >-
      Place the mouthpiece with about two thirds on your top lip and one third on the lower. Keep
      your corners firm and your chin flat, halfway between a smile and a whistle, with the leadpipe
      angled slightly down.
    why: >-
      That placement lets the top lip vibrate freely over the horn's very wide range.
    more: >-
      Use a mirror, and keep the same setting as you slur from low to high. Make big changes only
      with a teacher.
    exercise: { kind: longTone, note: C4, durationSec: 8, dynamic: mf }
    lessonWords: [your embouchure, flat chin, lips]

  - topic: tone
    answer: >-
      Blow warm, generous air with an "oh" shape, and check your right hand: too far in sounds
      muffled and too far out sounds brassy. Hold G4 and move the hand until the sound is round but
      clear.
    why: >-
      The bell faces backwards and your hand is part of the instrument, so it shapes the tone as
      much as your lips do.
    more: >-
      Keep the bell from pointing into your body. Practise some long tones on the F side, and record
      from across the room to hear what others hear.
    exercise: { kind: longTone, note: G4, durationSec: 8, dynamic: mf }
    lessonWords: [breathy, long tone, the tone, your tone, steady note, sound]

  - topic: hand-position
    answer: >-
      Keep your right fingers straight and together with the thumb alongside, slightly cupped as if
      holding a little water. Put the backs of the fingers against the far side of the bell, in to
      about the thumb knuckle, leaving a clear gap by your palm.
    why: >-
      The hand mellows the tone, steadies the high notes and tunes: closing it flattens a note and
      opening it sharpens it.
    more: >-
      Hold a note against a tuner and open and close slowly to learn how far it moves. Tune the horn
      with your hand in its usual place.
    exercise: { kind: longTone, note: G4, durationSec: 8, dynamic: mf }
    lessonWords: [right hand, hand in]

  - topic: hand-stopping
    answer: >-
      A + over a note means stopped. Seal the bell tightly with your right hand, finger a semitone
      lower on the F side, and blow firmly for a thin, metallic buzz. A small circle means open
      again.
    why: >-
      A fully stopped F horn sounds about a semitone higher. On the B♭ side the change is larger and
      out of tune.
    more: >-
      Start around G4 to C5, and match each stopped note to the open one. If your hand is small or
      the notes are low, a brass stopping mute does the job.
    lessonWords: [stopped, stopping]

  - topic: extra-valve
    answer: >-
      On a double horn, the thumb valve switches between the longer F side and the shorter B♭ side.
      A common rule is F side up to G4 and B♭ side from G♯4 upwards. The B♭ side also helps from C♯3
      to F3.
    why: >-
      On the shorter tube, the high harmonics are further apart, so they are easier to hit.
    more: >-
      Tune the two sides to match on C5. Some horns stand in B♭, with the thumb working the other
      way, and many European players use that side for most notes.
    exercise: { kind: scale, key: F, mode: major, octaves: 1, tempo: 66, noteValue: quarter }
    lessonWords: [fourth valve, attachment, trigger, thumb valve, double horn]

  - topic: cracked-notes
    answer: >-
      Hear the note before you play it. Sing it, buzz it on the mouthpiece, then breathe in time and
      play with no pause. Take the horn off your face and repeat until you get five clean starts in
      a row.
    why: >-
      The horn plays high in its harmonic series, where notes with the same fingering lie very close
      together. Every horn player splits some.
    more: >-
      Notice whether you miss from above or below, and adjust. Use the B♭ side higher up, and commit
      your air: caution causes more splits than boldness.
    exercise: { kind: longTone, note: E4, durationSec: 6, dynamic: mf }
    lessonWords: [squeak, accuracy, covering, cracks]

  - topic: high-notes
    answer: >-
      Use faster air and an "ee" tongue, with firm corners and as little pressure as you can. Use
      the B♭ side, keep your hand properly in the bell, and slur up to one new semitone at a time.
    levels:
      beginner: >-
        C5 is a good goal for the first year.
    why: >-
      The hand helps the top notes lock in, while pressure stops the lips vibrating.
    more: >-
      Spend only a few minutes up there, then play low. Hear each note first, because they lie close
      together.
    exercise: { kind: scale, key: F, mode: major, octaves: 1, tempo: 66, noteValue: quarter }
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
      Bring your jaw down and slightly forward, think "aw" and blow slow, wide air, keeping the
      corners firm. Slur down from C4 by semitones, playing fully.
    why: >-
      Low notes need a bigger opening, and most players have a small shift somewhere below middle C.
    more: >-
      Slur slowly across that shift each day until it is smooth. Try the B♭ side from F3 down to C♯3
      for clearer starts.
    exercise: { kind: longTone, note: G3, durationSec: 8, dynamic: mf }
    lessonWords: [low note, low register, down to low, pedal]

  - topic: tuning
    answer: >-
      Warm up and put your hand in its normal place. Tune C5 with the main slide, out if sharp and
      in if flat, then match the other side of a double horn with its own slide. For single notes,
      close your hand to flatten and open it to sharpen.
    why: >-
      A double horn is two instruments, and they have to agree. On the F side E4 tends to be flat
      and G4 sharp.
    more: >-
      If you are always sharp with the slides far out, your hand is probably too open. Layouts vary,
      so trace which slide belongs to which side.
    exercise: { kind: longTone, note: C5, durationSec: 8, dynamic: mf }
    lessonWords: [tuning with, tuning at, tuning up, tuning, drone]

  - topic: tonguing
    answer: >-
      Use a clear "tah" or "dah" behind the top teeth, with full air from the very start of the
      note. Tongue lower for low notes and higher for high ones. For speed, stay light and practise
      short bursts.
    why: >-
      The horn's sound reaches listeners off a wall, so it needs crisper starts than you expect.
    more: >-
      Avoid swelling after each start. Aim for notes shaped like bricks, and check on a recording.
    exercise: { kind: scale, key: C, mode: major, octaves: 1, tempo: 80, noteValue: eighth }
    lessonWords: [tonguing your, first tonguing, staccato, articulation]

  - topic: posture
    answer: >-
      Sit tall and bring the leadpipe to your lips, angled slightly down. Rest the bell on your
      right thigh or hold it free, whichever keeps your head level, and point it past your body.
    why: >-
      Twisting or stooping to reach the mouthpiece limits your breath and changes your embouchure.
    more: >-
      Children often do best with the bell on the chair or with a support. A hand strap takes weight
      off the left little finger.
    lessonWords: [posture, holding the, balancing the, strap]

  - topic: valves
    answer: >-
      Put a drop of bearing oil under each valve cap and on the spindle behind, and thin rotor oil
      down the valve slides. Never force a stuck lever; turn the rotor gently from the back. A
      snapped string needs new cord, threaded in a figure of eight like its neighbour.
    why: >-
      Rotors seize when they dry out, and the lever and string give way before the rotor does.
    more: >-
      Photograph a good valve before restringing, and ask your teacher to show you the first time.
      Leave taking rotors out to a repairer.
    lessonWords: [oil]

  - topic: water
    answer: >-
      Popping or gurgling is water. Empty the main slide and the leadpipe first, turning the horn
      like a steering wheel. Then press the valves, tip the water into the third valve slides and
      empty those.
    why: >-
      The horn has several metres of coiled tube, and condensation collects in every low bend.
    more: >-
      Press a valve whenever you pull its slide. Find which fingering gurgles to know where to look,
      and empty before every solo.
    lessonWords: [water]

  - topic: cleaning
    answer: >-
      Empty the water after playing, wipe the outside and brush the mouthpiece weekly. Once a month,
      run a flexible brush and lukewarm water through the leadpipe with the main slide out, and
      regrease the slides.
    why: >-
      Most dirt stays in the leadpipe, and washing it further on carries it into the rotors.
    more: >-
      Leave a full bath to a repairer, about once a year. Use no hot water or metal polish.
    lessonWords: [cleaning, swab, care]

  - topic: warm-up
    answer: >-
      Buzz gently, play long tones around C4, then slur slowly through the open harmonics on the F
      side and repeat on each fingering. Widen the range gradually and finish with some clean single
      starts.
    why: >-
      The harmonics remind your lips and ear where each note lies.
    more: >-
      Ten minutes with rests is enough. Go low before you go high.
    exercise: { kind: longTone, note: C4, durationSec: 8, dynamic: mp }
    lessonWords: [warm-up, warm up]

  - topic: mouthpiece
    answer: >-
      Start with a medium cup and a medium rim from an established maker, and stay with it. Check
      that the shank fits your leadpipe without wobbling.
    why: >-
      A deep funnel is darker and a shallow cup brighter, and either extreme costs you one end of
      the range.
    more: >-
      Try alternatives with a teacher listening from across the room. Fuller lips often like a wider
      rim.

  - topic: fingerings
    answer: >-
      On the F side, C major from C4 is open, 1, open, 1, open, 1 and 2, 2, open. On the B♭ side, A4
      is 1 and 2, B4 is 2, C5 is open, D5 is 1 and 2, E5 is 2 and F5 is open.
    why: >-
      Many notes share a fingering, so your ear has to choose the right one.
    more: >-
      Say the note, finger it and sing it before you play. Keep your fingertips curved on the
      levers.
    exercise: { kind: scale, key: C, mode: major, octaves: 1, tempo: 66, noteValue: quarter }
    lessonWords: [alternate, forked, positions]

  - topic: transposition
    answer: >-
      Your horn is in F and sounds a fifth lower than you read, so concert B♭ is your F and concert
      F your C. For horn in E♭, read a tone lower; in E, a semitone lower; in D, a minor third
      lower; in C, a fourth lower.
    why: >-
      Before valves, players changed key by changing crooks, and the parts were written to match.
    more: >-
      Those parts mostly use the notes of a C major chord, so think of the same shapes in the new
      key. Start with Mozart in E♭.
    lessonWords: [transpos]

  - topic: clefs
    answer: >-
      Horn music is mostly in treble clef, with bass clef for low notes. In modern parts, middle C
      is the first ledger line above the bass stave. Older parts write bass-clef notes an octave
      lower than you play them.
    why: >-
      The horn's range is too wide for one clef.
    more: >-
      If a bass-clef note looks impossibly low, it is old notation. Read a few easy bass-clef tunes
      each week.
    lessonWords: [clef]

  - topic: repertoire
    answer: >-
      Choose a piece whose range feels safe, so that you can think about the line.
    levels:
      beginner: >-
        Try Ode to Joy, simple hunting calls or the Largo from Dvořák's New World Symphony.
      intermediate: >-
        Try Saint-Saëns's Romance, Mozart's Concerto No. 3 or Franz Strauss's Nocturno.
      advanced: >-
        Try Richard Strauss's Concerto No. 1, Dukas's Villanelle or Schumann's Adagio and Allegro.
    why: >-
      Confidence is most of accuracy on the horn.
    more: >-
      For studies, use Kopprasch and Maxime-Alphonse.

  - topic: listening
    answer: >-
      Listen to Dennis Brain, Radek Baborák, Stefan Dohr and Sarah Willis.
    why: >-
      A clear sound in your head improves both tone and accuracy.
    more: >-
      Start with the Mozart concertos, and sing along before you play.

  - topic: buying
    answer: >-
      Rent first. A single or compact horn is light enough for a child, but most players need a full
      double in F and B♭ within a few years.
    why: >-
      The double gives the F side's tone and the B♭ side's security.
    more: >-
      A good second-hand double beats a cheap new one. Have the rotors checked for wear.
