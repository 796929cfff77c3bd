instruments: [bassoon]
entries:
  - topic: first-sound
    answer: >-
      Soak the reed for a couple of minutes and try it alone, with your lips softly over your teeth
      and about two thirds of the blade in your mouth. When it crows, put it on the crook and play
      C3: the left hand's three holes and the whisper key.
    why: >-
      The blades must be damp and free. Biting shuts them.
    more: >-
      If the reed crows but the bassoon will not sound, check that each finger seals its hole and
      that no swab is left inside.
    lessonWords: [first sound, first buzz, first note, buzz, crow]

  - topic: embouchure
    answer: >-
      Shape a whistle, drop your jaw and let your lips roll just over your teeth. Close round the
      reed like a drawstring, with your top lip a little short of the first wire.
    why: >-
      The bassoon needs a soft, even cushion. Jaw pressure makes it thin and sharp.
    more: >-
      Crow the reed alone. A rattly mix of high and low sounds is right; a single high peep means
      that you are pinching or the reed is stiff.
    exercise: { kind: longTone, note: C3, durationSec: 8, dynamic: mf }
    lessonWords: [your embouchure, flat chin, lips]

  - topic: tone
    answer: >-
      Open your throat as in "oh", keep your teeth apart and blow plenty of warm air. A buzzy sound
      usually means a soft or worn reed, and a muffled one means biting or too little reed in the
      mouth.
    why: >-
      Resonance comes from a reed that is free and well supported by air.
    more: >-
      Find your best C3 and slur outwards from it, matching each note. Add the left little finger's
      upper key to steady G3.
    exercise: { kind: longTone, note: C3, durationSec: 8, dynamic: mf }
    lessonWords: [breathy, long tone, the tone, your tone, steady note, sound]

  - topic: high-notes
    answer: >-
      Take a little more reed, think "ee" and blow faster, keeping your jaw open. Leave the whisper
      key off from A3 upwards, and learn each full fingering from a chart, since the pattern stops
      being logical.
    levels:
      beginner: >-
        Make everything up to C4 comfortable first.
    why: >-
      The tenor register goes flat without support, and biting only makes it thin.
    more: >-
      Slur up from C4 and add one note a week. A slightly firmer reed, with a rounder tube, helps
      the top.
    exercise: { kind: longTone, note: F4, durationSec: 6, dynamic: mf }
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
      Drop your jaw, move towards the tip of the reed and blow slow, warm air. Slur down from F2,
      and check that your fingers still seal as your thumbs reach for their keys.
    why: >-
      Low notes need the whole tube closed and the reed wide open. Any pinch makes them sharp or
      stops them.
    more: >-
      Practise the left thumb's path from D2 to B♭1 silently. If the notes will not speak softly on
      any reed, have the pads checked.
    exercise: { kind: longTone, note: C2, durationSec: 8, dynamic: mf }
    lessonWords: [low note, low register, down to low, pedal]

  - topic: tuning
    answer: >-
      Keep the crook pushed in and tune with your air and jaw. If you are sharp, relax into "oh" and
      take less reed; if flat, blow faster and think "ee". The lowest notes, F♯3 and G3 run sharp,
      and E3 sags on a soft reed.
    why: >-
      The reed and your voicing move the pitch much more than pulling the crook does.
    more: >-
      If you are always sharp, try a softer reed or a longer crook. If always flat, try a firmer
      reed or a shorter crook.
    exercise: { kind: longTone, note: A3, durationSec: 8, dynamic: mf }
    lessonWords: [tuning with, tuning at, tuning up, tuning, drone]

  - topic: tonguing
    answer: >-
      Touch the tip of the reed lightly with your tongue, as in "doo", and keep the air going and
      your jaw still. For speed, practise bursts of five notes with the smallest movement.
    why: >-
      A jaw that chews with each note scoops the pitch.
    more: >-
      Stop quick staccato notes with the tongue, and taper slower ones with the air. Check your chin
      in a mirror.
    exercise: { kind: scale, key: F, mode: major, octaves: 1, tempo: 80, noteValue: eighth }
    lessonWords: [tonguing your, first tonguing, staccato, articulation]

  - topic: posture
    answer: >-
      Put the seat strap near the front of the chair, sit tall, and adjust it until the reed comes
      to your mouth. The bassoon leans across you, against your right thigh, and you read the music
      to the right of it.
    why: >-
      The strap has to carry the weight so that both thumbs are free.
    more: >-
      If your left hand is loaded, move the strap forward or try a balance hanger with a harness.
      Small hands may need a short-reach model.
    lessonWords: [posture, holding the, balancing the, strap]

  - topic: assembly
    answer: >-
      Twist the wing joint into the boot, then add the long joint and lock them together. Hold the
      bell's key down as you fit the bell. Put the crook in last, holding it near the cork, with its
      vent facing the whisper pad.
    why: >-
      The crook and the long rods bend easily.
    more: >-
      Use cork grease on cork and wax on thread. Take the crook out whenever you carry the bassoon.
    lessonWords: [assembl]

  - topic: flicking
    answer: >-
      Flicking means tapping a left-thumb key just as you start A3, B♭3, B3, C4 or D4. Use the high
      A key for A, the high C key for B♭, B and C, and the high D key, if you have one, for D. It is
      well worth learning.
    why: >-
      Those notes have no proper octave vent, so without it they start with a croak.
    more: >-
      Slur slow octaves from A2, leaving the whisper key early so that the thumb is ready. Holding
      the key down for the whole note, called venting, is an easy way to begin.
    exercise: { kind: scale, key: C, mode: major, octaves: 1, tempo: 60, noteValue: quarter }
    lessonWords: [flick]

  - topic: half-hole
    answer: >-
      For F♯3, G3 and A♭3, roll your left index finger down to open part of its hole, and keep the
      whisper key on. F♯ needs the most opening, G about half and A♭ the least.
    why: >-
      The opening acts as an octave vent. Too little makes a growl and too much a squeak.
    more: >-
      Slur from G2 to G3 and back, pivoting the finger without lifting it.
    exercise: { kind: longTone, note: G3, durationSec: 6, dynamic: mf }
    lessonWords: [half-hol]

  - topic: crook
    answer: >-
      The number on a crook, or bocal, gives its length: higher is longer and flatter. Most players
      use a 2, or a 1 if they are always flat. Hold it near the cork when you twist it in.
    why: >-
      It is the start of the bore, so it affects tuning and response everywhere, and its thin metal
      kinks easily.
    more: >-
      Rinse it monthly with warm water and a crook brush. If the tiny vent blocks, clear it with a
      nylon bristle, never a pin.
    lessonWords: [crook, bocal]

  - topic: reed-choice
    answer: >-
      Buy hand-finished reeds from a double-reed specialist. A good one crows freely, plays low F
      softly and holds E3 and C♯3 up to pitch when you play loudly.
    levels:
      beginner: >-
        Begin with medium-soft.
      intermediate: >-
        Medium suits most players at your stage.
      advanced: >-
        Keep a lighter reed for soft, low parts and a firmer one for high solos.
    why: >-
      A sagging E3 shows that a reed is too weak, and stiff low notes show that it is too hard.
    more: >-
      Keep three working reeds. A synthetic one makes a dependable spare.
    lessonWords: [choosing]

  - topic: reed-care
    answer: >-
      Soak the whole reed in clean water for two or three minutes before playing. Afterwards rinse
      it and let it dry in a ventilated case. Rotate three, and each should last a month or so.
    why: >-
      Cane that never dries goes soft and mouldy.
    more: >-
      Replace a reed that is cracked, has black spots or has gone dull. Brush your teeth before
      playing, and never share reeds.
    lessonWords: [reed care, breaking in, soaking]

  - topic: reed-adjusting
    answer: >-
      Soak the reed, then use small pliers. Squeezing the first wire from the sides opens the tip
      and makes it stronger; from top and bottom closes it and makes it easier. The second wire
      moves the tip the opposite way.
    why: >-
      The wires set the arch of the blades, and you can undo a wire change, unlike a scrape.
    more: >-
      Make one tiny change and play again. Learn scraping, clipping and reed making from a teacher,
      on old reeds.
    lessonWords: [adjusting, balancing a reed, scrap, wires]

  - topic: fingerings
    answer: >-
      Hold the whisper key from F2 up to A♭3, and leave it off from A3. Half-hole F♯3, G3 and A♭3.
      Learn the full fingerings from a chart for the German system, unless you know that yours is
      French.
    why: >-
      Short cuts give nearly the right note, but unstable and out of tune. E♭3 is the usual example.
    more: >-
      Steady E♭3 by adding the right middle finger and the B♭ key, though the best mix varies
      between bassoons. Use the little-finger F♯ next to B♭.
    exercise: { kind: scale, key: F, mode: major, octaves: 1, tempo: 66, noteValue: quarter }
    lessonWords: [alternate, forked, positions]

  - topic: cracked-notes
    answer: >-
      A croak on A3 to D4 needs a flick key. A growl on F♯3 or G3 needs a bigger half-hole, and a
      squeak on A♭3 a smaller one. Elsewhere, look for a finger that is not sealing.
    why: >-
      The bassoon has no true octave key, so without the right vent both octaves try to sound.
    more: >-
      Start the note five times slowly. If low notes jump up, check that the whisper pad covers the
      crook's vent.
    lessonWords: [squeak, accuracy, covering, cracks]

  - topic: water
    answer: >-
      Take the crook off and blow through it from the cork end. For a gurgle in a finger hole, blow
      sharply into that hole. In a break, pour the boot out from its narrow side and swab it.
    why: >-
      Breath condenses in the crook and runs down the wing joint.
    more: >-
      Keep the bassoon upright in rests, since laying it flat lets water into the holes.
    lessonWords: [water]

  - topic: cleaning
    answer: >-
      After playing, blow out the crook, pour the water from the boot's narrow side, and swab the
      boot and wing joints. Drop the swab into the wide side of the boot and pull it out of the
      narrow one.
    why: >-
      Only the narrow side is lined, and water rots the bare wood of the other.
    more: >-
      Rinse the crook monthly, never wash the body, and have it serviced yearly. If a swab sticks,
      stop pulling and see a repairer.
    lessonWords: [cleaning, swab, care]

  - topic: warm-up
    answer: >-
      Crow the reed, play long tones from F3 down to the bottom, then slur slow octaves with
      half-holes and flicks. Finish with a scale, slurred and tongued.
    why: >-
      Going down first relaxes your jaw, and the octaves wake up your left hand.
    more: >-
      Five to ten minutes is enough. Check E3 to see how today's reed is behaving.
    exercise: { kind: longTone, note: F3, durationSec: 8, dynamic: mf }
    lessonWords: [warm-up, warm up]

  - topic: vibrato
    answer: >-
      Pulse the air from your abdomen on a held note, with your jaw still: two to a beat at 60 BPM,
      then three, then four.
    levels:
      beginner: >-
        Build a steady, straight note first.
    why: >-
      An air pulse colours the note without unsettling the reed.
    more: >-
      Exaggerate at first, then make it smaller and quicker. Try it on the long notes of a slow
      tune.
    exercise: { kind: longTone, note: C4, durationSec: 8, dynamic: mf }
    lessonWords: [vibrato]

  - topic: clefs
    answer: >-
      Bassoon music is in bass clef, with tenor clef for high passages. In tenor clef, the second
      line from the top is middle C, and the lines from the bottom are D, F, A, C and E.
    why: >-
      It saves reading many ledger lines.
    more: >-
      Read a few easy tunes in tenor clef daily, naming the notes aloud. Each note is a fifth higher
      than it would be in bass clef.
    lessonWords: [clef]

  - topic: repertoire
    answer: >-
      Choose a piece that you can nearly play slowly at first sight, with one new challenge in it.
    levels:
      beginner: >-
        Try In the Hall of the Mountain King, or the first tunes and duets in Weissenborn's method.
      intermediate: >-
        Try a Galliard sonata, Elgar's Romance or the slow movement of a Vivaldi concerto.
      advanced: >-
        Try the Mozart or Weber concerto, or the Saint-Saëns sonata.
    why: >-
      A piece just within reach leaves you attention for tone and phrasing.
    more: >-
      For studies, go from Weissenborn to Milde.

  - topic: listening
    answer: >-
      Listen to Klaus Thunemann, Sergio Azzolini, Judith LeClair and Sophie Dervaux.
    why: >-
      The bassoon is often buried in a band, so it helps to hear how it can sing alone.
    more: >-
      Compare two recordings of the Mozart concerto's slow movement and copy a phrase.

  - topic: buying
    answer: >-
      Borrow or rent first, since bassoons are expensive and many schools lend them. Choose a
      German-system instrument from an established maker. Plastic ones are tough and can sound very
      good.
    why: >-
      Condition and tuning vary widely, and repairs are costly.
    more: >-
      Have a specialist check a second-hand one for rot in the boot. A better crook is the first
      upgrade.

  - topic: transposition
    answer: >-
      The bassoon is in C, so the note you read is the note that sounds. Concert B♭ is your B♭, and
      you can read cello music as it stands.
    why: >-
      "Concert pitch" gives a band one name for each sound, since some instruments read that sound
      as a different note.
    more: >-
      The contrabassoon sounds an octave lower than written.
    lessonWords: [transpos]
